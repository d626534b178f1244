import { calendarDateOf } from '@clinic-photos/domain';
import type { Media, Phase } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PhaseBadge } from '@/components/media/PhaseBadge';
import { Text } from '@/components/Text';
import { formatDateSpan } from '@/format/dates';
import { formatCount } from '@/format/numbers';

export function PhaseHeading({ phase, media }: { phase: Phase; media: readonly Media[] }): ReactElement {
  const count = formatCount(media.length, media.every(({ kind }) => kind === 'photo') ? 'photo' : 'file');
  const dates = formatDateSpan(media.map(({ capturedAt }) => calendarDateOf(capturedAt)));
  return (
    <View className="flex-row items-center justify-between gap-2 bg-surface px-4 pb-1.5 pt-3">
      <PhaseBadge phase={phase} />
      <Text variant="footnote" color="secondary" className="shrink text-right">{`${count} · ${dates}`}</Text>
    </View>
  );
}
