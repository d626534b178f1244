import { filedAlignment } from '@clinic-photos/domain';
import type { Comparison, Pair } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCaptureDate } from '@/format/dates';
import type { Navigation } from '@/navigation/routes';
import { intervalOf } from './captions';
import { filedState } from './opening';

const ROW = 'flex-row items-center gap-3 rounded-card bg-surface p-2 pr-3';

export function PairThumbnails({ pair }: { pair: Pair }): ReactElement {
  return (
    <View className="flex-1 flex-row gap-px overflow-hidden rounded-thumb">
      {[pair.before, pair.after].map((media) => (
        <View key={media.id} className="flex-1">
          <Thumbnail media={media} />
        </View>
      ))}
    </View>
  );
}

/** A card as wide as its parent, with no margin. It opens the comparison, or says why that can no longer be done. */
export function FiledComparisonRow({ comparison, chart }: { comparison: Comparison; chart: Chart }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { pair, notice } = filedState(comparison, chart);
  const note = !!comparison.note && (
    <Text variant="footnote" numberOfLines={2}>
      {comparison.note}
    </Text>
  );
  const warning = !!notice && (
    <Text variant="footnote" color="warning">
      {notice}
    </Text>
  );

  if (!pair) {
    return (
      <View testID="filed-comparison" className={ROW}>
        <View className="h-14 w-24 items-center justify-center rounded-thumb bg-fill">
          <Icon name="eye-off-outline" color="secondary" />
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="subhead" weight="semibold">
            Comparison unavailable
          </Text>
          {warning}
          {note}
        </View>
      </View>
    );
  }

  const [from, to] = [pair.before.capturedAt, pair.after.capturedAt];
  const facts = ['Comparison', intervalOf(pair)];
  const sizing = filedAlignment(comparison, pair)?.sizing;
  if (sizing) facts.push(sizing === 'matched' ? 'Scaled: sizes cannot be compared' : 'Aligned');
  return (
    <Touchable
      testID="filed-comparison"
      onPress={() => navigation.navigate('Compare', { patientId: chart.id, comparisonId: comparison.id })}
      className={ROW}
    >
      <View className="h-14 w-24">
        <PairThumbnails pair={pair} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="subhead" weight="semibold">{`${formatCaptureDate(from)} – ${formatCaptureDate(to)}`}</Text>
        <Text variant="footnote" color="secondary">
          {facts.join(' · ')}
        </Text>
        {warning}
        {note}
      </View>
      <Icon name="chevron-forward" size={16} color="outline" />
    </Touchable>
  );
}
