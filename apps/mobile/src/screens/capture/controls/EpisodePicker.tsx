import { describeVisit } from '@clinic-photos/domain';
import type { Episode } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDate, today } from '@/format/dates';

interface EpisodePickerProps {
  episodes: readonly Episode[];
  /** Null stands for a new episode of today. */
  episode: Episode | null;
  onChoose: (episodeId: string | null) => void;
}

const titleOf = (episode: Episode | null): string => episode?.title ?? 'New episode';
const dateOf = (episode: Episode | null): string => (episode ? formatDate(episode.procedureDate) : 'Today');
const todayIn = (episode: Episode | null): string =>
  episode && episode.procedureDate !== today() ? describeVisit(episode, today()) : 'Today';

export function EpisodePicker({ episodes, episode, onChoose }: EpisodePickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  const choices = episodes.some(({ procedureDate }) => procedureDate === today()) ? episodes : [...episodes, null];

  function choose(choice: Episode | null): void {
    onChoose(choice?.id ?? null);
    setOpen(false);
  }

  return (
    <View className="flex-1">
      <Touchable
        aria-label={`Episode: ${titleOf(episode)}, ${todayIn(episode)}`}
        onPress={() => setOpen(true)}
        className="min-h-11 flex-row items-center gap-1 rounded-card bg-surface px-3 py-1"
      >
        <View className="flex-1">
          <Text variant="subhead" weight="medium" numberOfLines={1}>
            {titleOf(episode)}
          </Text>
          <Text variant="caption2" color="secondary" numberOfLines={1}>
            {todayIn(episode)}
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
