import type { Pair } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDirectory } from '@/hooks/useDirectory';
import { cx } from '@/theme';
import { intervalOf, pairKey, subjectOf } from './captions';
import { PairThumbnails } from './FiledComparisonRow';
import type { Steps } from './usePairSteps';

interface PairStripProps {
  views: Steps;
  /** A list with names, for the side panel. Otherwise a filmstrip. */
  upright: boolean;
  onPair: (pair: Pair) => void;
}

export function PairStrip({ views: { pairs, index }, upright, onPair }: PairStripProps): ReactElement | null {
  const shotLists = useDirectory((directory) => directory.shotLists);
  if (pairs.length === 0 || (pairs.length === 1 && index === 0)) return null;
  return (
    <FlatList
      horizontal={!upright}
      data={pairs}
      extraData={index}
      keyExtractor={pairKey}
      initialNumToRender={8}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: upright ? 1 : 0 }}
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', gap: 2, paddingHorizontal: 12 }}
      renderItem={({ item: pair, index: at }) => {
        const subject = subjectOf(pair.after, shotLists);
        return (
          <Touchable
            testID="pair-choice"
            aria-label={`${subject}, ${intervalOf(pair)}`}
            aria-current={at === index}
            accessibilityState={{ selected: at === index }}
            onPress={() => onPair(pair)}
            className={cx('flex-row items-center gap-3 rounded-card', upright && at === index && 'bg-surface')}
          >
            <View
              className={cx(
                'h-[52px] w-[76px] rounded-card border-2 p-0.5',
                at === index ? 'border-accent' : 'border-transparent',
              )}
            >
              <PairThumbnails pair={pair} />
            </View>
            {upright && (
              <View className="flex-1">
                <Text variant="subhead" weight="medium" numberOfLines={1}>
                  {subject}
                </Text>
                <Text variant="caption" color="secondary">
                  {intervalOf(pair)}
                </Text>
              </View>
            )}
          </Touchable>
        );
      }}
    />
  );
}
