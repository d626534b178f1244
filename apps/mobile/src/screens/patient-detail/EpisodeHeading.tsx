import { describeVisit, kindOf } from '@clinic-photos/domain';
import type { Episode } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionSheet } from '@/components/ActionSheet';
import { offered } from '@/components/chart/actions';
import { IconButton } from '@/components/IconButton';
import { ReasonDialog } from '@/components/ReasonDialog';
import { Text } from '@/components/Text';
import { useCan, useEngine } from '@/engine';
import { today } from '@/format/dates';
import { formatEpisodeDate } from '@/format/visit';

/** Such as "Procedure date 6 Oct 2026 · day 18 today". */
function standingOf(episode: Episode): string {
  const date = formatEpisodeDate(episode);
  if (kindOf(episode) === 'planned') return `${date} · no date yet`;
  return episode.procedureDate < today()
    ? `${date} · ${describeVisit(episode, today()).replace(/ \(.*/, '').toLowerCase()} today`
    : date;
}

export function EpisodeHeading({ chart, episode }: { chart: Chart; episode: Episode }): ReactElement {
  const { navigate } = useNavigation();
  const { write } = useEngine();
  const canWrite = useCan('writeCharts');
  const [asking, setAsking] = useState<'menu' | 'removal' | null>(null);
  const ids = { patientId: episode.patientId, episodeId: episode.id };
  const actions = offered([
    {
      label: kindOf(episode) === 'planned' ? 'Set the date, or edit' : 'Edit',
      icon: 'create-outline',
      onPress: () => navigate('EditEpisode', ids),
    },
    chart.episodes.length > 1 && {
      label: 'Merge into another episode',
      icon: 'git-merge-outline',
      onPress: () => navigate('MergeEpisode', ids),
    },
    {
      label: 'Move to another patient',
      icon: 'return-up-forward-outline',
      onPress: () => navigate('MoveEpisode', ids),
    },
    !chart.media.some(({ episodeId }) => episodeId === episode.id) && {
      label: 'Remove',
      icon: 'trash-outline',
      destructive: true,
      onPress: () => setAsking('removal'),
    },
  ]);
  return (
    <View className="flex-row items-center rounded-t-card bg-surface pb-1 pl-4 pr-1 pt-2.5">
      <View className="flex-1">
        <Text variant="title3" heading>
          {episode.title}
        </Text>
        <Text variant="footnote" color="secondary">
          {standingOf(episode)}
        </Text>
      </View>
      {canWrite && (
        <>
          {chart.episodes.length > 1 && (
            <IconButton
              icon="camera-outline"
              label={`Add photos to ${episode.title}`}
              onPress={() => navigate('Capture', ids)}
            />
          )}
          <IconButton
            icon="ellipsis-horizontal"
            label={`Edit episode ${episode.title}`}
            onPress={() => setAsking('menu')}
          />
          <ActionSheet
            visible={asking === 'menu'}
            title={episode.title}
            actions={actions}
            onClose={() => setAsking(null)}
          />
        </>
      )}
      {asking === 'removal' && (
        <ReasonDialog
          title={`Remove ${episode.title}?`}
          message="It holds no files. The audit log keeps the removal."
          confirmLabel="Remove"
          onConfirm={async ({ reason }) => void (await write.run('deleteEpisode', { reason }, episode))}
          onClose={() => setAsking(null)}
        />
      )}
    </View>
  );
}
