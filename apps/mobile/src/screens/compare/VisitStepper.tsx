import type { Pair } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { visitOf } from './captions';
import type { Steps } from './usePairSteps';

interface VisitStepperProps {
  chart: Chart;
  visits: Steps;
  onPair: (pair: Pair) => void;
}

export function VisitStepper({ chart, visits: { pairs, index }, onPair }: VisitStepperProps): ReactElement | null {
  const [earlier, shown, later] = [pairs[index - 1], pairs[index], pairs[index + 1]];
  if (!shown || pairs.length < 2) return null;
  return (
    <View className="grow flex-row items-center rounded-full bg-surface">
      <IconButton
        icon="chevron-back"
        label="Earlier visit"
        disabled={!earlier}
        onPress={() => earlier && onPair(earlier)}
      />
      <View aria-live="polite" className="grow items-center">
        <Text variant="footnote" weight="semibold">
          {visitOf(shown.after, chart)}
        </Text>
        <Text variant="caption2" color="secondary">{`${index + 1} of ${pairs.length}`}</Text>
      </View>
      <IconButton icon="chevron-forward" label="Later visit" disabled={!later} onPress={() => later && onPair(later)} />
    </View>
  );
}
