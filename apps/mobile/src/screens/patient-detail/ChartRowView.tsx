import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import type { ChartRow } from './chart-rows';
import { EpisodeHeading } from './EpisodeHeading';
import { PhaseHeading } from './PhaseHeading';
import { TileRow } from './TileRow';

/** An episode looks like one card, but is drawn as separate rows. */
export function ChartRowView({ row, columns }: { row: ChartRow; columns: number }): ReactElement {
  switch (row.type) {
    case 'episode':
      return <EpisodeHeading episode={row.episode} />;
    case 'phase':
      return <PhaseHeading phase={row.phase} media={row.media} />;
    case 'tiles':
      return <TileRow media={row.media} columns={columns} />;
    case 'episodeEnd':
      return (
        <View className="mb-4 rounded-b-card bg-surface px-4 pb-3">
          {row.mediaCount === 0 && (
            <Text variant="subhead" color="secondary" className="pt-3">
              No photos in this episode yet.
            </Text>
          )}
        </View>
      );
  }
}
