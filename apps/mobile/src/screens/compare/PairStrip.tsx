import { chartPairs, seriesOf, viewKey } from '@clinic-photos/domain';
import type { Pair } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useClinicLists } from '@/hooks/useDirectory';
import { cx } from '@/theme';
import { intervalOf, pairKey, subjectOf, visitOf } from './captions';

/** Pairs to move among. `index` is -1 where the shown pair is none of them. */
export interface Steps {
  pairs: readonly Pair[];
  index: number;
}

export type PairSteps = Record<'views' | 'visits', Steps>;

/** The chart's views, and the later visits of the view that is shown. */
export function usePairSteps(chart: Chart, { before, after }: Pair): PairSteps {
  const pairs = useMemo(() => chartPairs(chart), [chart]);
  return useMemo(() => {
    const key = viewKey(after, chart);
    const later = seriesOf(after, chart).filter(
      (photo) =>
        photo.id === after.id ||
        (photo.id !== before.id && Date.parse(photo.capturedAt) >= Date.parse(before.capturedAt)),
    );
    return {
      views: { pairs, index: pairs.findIndex((pair) => viewKey(pair.after, chart) === key) },
      visits: { pairs: later.map((photo) => ({ before, after: photo })), index: later.indexOf(after) },
    };
  }, [pairs, chart, before, after]);
}

interface PairStripProps {
  chart: Chart;
  steps: PairSteps;
  upright: boolean;
  onPair: (pair: Pair) => void;
}

/** One tile for each view, in which the shown view opens out into its visits. */
export function PairStrip({ chart, steps: { views, visits }, upright, onPair }: PairStripProps): ReactElement | null {
  const shotLists = useClinicLists();
  const pairs = [
    ...views.pairs.slice(0, Math.max(0, views.index)),
    ...visits.pairs,
    ...views.pairs.slice(views.index + 1),
  ];
  const shown = visits.pairs[visits.index];
  const oneSite = new Set(pairs.map(({ after }) => after.bodySite)).size === 1;
  if (pairs.length < 2) return null;
  return (
    <FlatList
      horizontal={!upright}
      data={pairs}
      keyExtractor={pairKey}
      initialNumToRender={12}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: upright ? 1 : 0 }}
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', paddingHorizontal: upright ? 0 : 8 }}
      renderItem={({ item: pair }) => {
        const subject = subjectOf(pair.after, shotLists);
        const { view, bodySite } = pair.after;
        const isVisit = visits.pairs.length > 1 && visits.pairs.includes(pair);
        const word = isVisit
          ? visitOf(pair.after, chart)?.replace(/ \(.*/, '')
          : subjectOf({ view, bodySite: oneSite && view ? null : bodySite }, shotLists);
        return (
          <Touchable
            testID="pair-choice"
            aria-label={[subject, isVisit && word, intervalOf(pair)].filter(Boolean).join(', ')}
            aria-current={pair === shown}
            accessibilityState={{ selected: pair === shown }}
            onPress={() => onPair(pair)}
            className={cx('items-center', !upright && 'w-[72px] wide:w-24')}
          >
            <View
              className={cx(
                'h-11 w-11 rounded-thumb border-2 p-px',
                pair === shown ? 'border-accent' : 'border-transparent',
              )}
            >
              <View className="flex-1 overflow-hidden rounded">
                <Thumbnail media={pair.after} />
              </View>
            </View>
            {!upright && (
              <Text
                variant="caption2"
                color={pair === shown ? 'accent' : 'secondary'}
                numberOfLines={1}
                className="px-0.5"
              >
                {word}
              </Text>
            )}
          </Touchable>
        );
      }}
    />
  );
}
