import { describeVisit } from '@clinic-photos/domain';
import type { Episode } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import type { Visit } from '@/components/chart/visits';
import { PhaseBadge } from '@/components/media/PhaseBadge';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/dates';
import { PHASE_NAMES } from '@/format/media';
import type { Selection } from './useSelection';

interface VisitHeadingProps {
  episode: Episode;
  visit: Visit;
  selection: Selection;
}

export function VisitHeading({ episode, visit, selection: { ids, toggle } }: VisitHeadingProps): ReactElement {
  const date = formatDate(visit.date);
  const toggleAll = visit.media.every(({ id }) => ids?.has(id)) ? 'Deselect all' : 'Select all';
  return (
    <View className="min-h-11 flex-row items-center gap-2 bg-surface px-4">
      <PhaseBadge phase={visit.phase} />
      <Text variant="subhead" weight="semibold" heading={3} className="flex-1">
        {describeVisit(episode, visit.date, visit.phase)}
      </Text>
      {ids ? (
        <Button
          label={toggleAll}
          accessibilityLabel={`${toggleAll}: ${PHASE_NAMES[visit.phase]}, ${date}`}
          variant="plain"
          size="small"
          className="-mr-3"
          onPress={() => toggle(visit.media)}
        />
      ) : (
        <Text variant="footnote" color="secondary">
          {date}
        </Text>
      )}
    </View>
  );
}
