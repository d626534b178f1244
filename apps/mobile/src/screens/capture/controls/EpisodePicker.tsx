import { describeVisit, visitEpisode } from '@clinic-photos/domain';
import type { Episode, Phase } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { today } from '@/format/dates';
import { formatEpisodeDate } from '@/format/visit';

interface EpisodePickerProps {
  episodes: readonly Episode[];
  /** Null stands for a new episode of today. */
  episode: Episode | null;
  phase: Phase;
  onChoose: (episodeId: string | null) => void;
}

const titleOf = (episode: Episode | null): string => episode?.title ?? 'New episode';
const dateOf = (episode: Episode | null): string => (episode ? formatEpisodeDate(episode) : 'Starts today');

export function EpisodePicker({ episodes, episode, phase, onChoose }: EpisodePickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  const visit = episode ? describeVisit(episode, today(), phase) : 'Starts today';
  const hasVisit = episodes.some(({ id, patientId }) => id === visitEpisode(patientId, today()).id);
  const choices = hasVisit ? episodes : [...episodes, null];

  function choose(choice: Episode | null): void {
    onChoose(choice?.id ?? null);
    setOpen(false);
  }

  return (
    <View className="flex-1">
      <Touchable
        aria-label={`Episode: ${titleOf(episode)}, ${visit}`}
        onPress={() => setOpen(true)}
        className="min-h-11 flex-row items-center gap-1 rounded-card bg-surface px-3 py-1"
      >
        <View className="flex-1">
          <Text variant="subhead" weight="medium" numberOfLines={1}>
            {titleOf(episode)}
          </Text>
          <Text variant="caption2" color="secondary" numberOfLines={1}>
            {visit}
          </Text>
        </View>
        <Icon name="chevron-down" size={16} color="secondary" />
      </Touchable>
      <Sheet visible={open} title="Episode" onClose={() => setOpen(false)}>
        {choices.map((choice, index) => (
          <ListRow
            key={choice?.id ?? 'new'}
            title={titleOf(choice)}
            subtitle={dateOf(choice)}
            trailing={choice?.id === episode?.id && <Icon name="checkmark" color="accent" />}
            divider={index < choices.length - 1}
            onPress={() => choose(choice)}
          />
        ))}
      </Sheet>
    </View>
  );
}
