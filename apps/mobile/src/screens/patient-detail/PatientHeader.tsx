import type { Patient } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { formatAge, formatCaptureDate, today } from '@/format/dates';
import { cx } from '@/theme';

/** How far the chart scrolls before the name has given way to the one in the header. */
export function collapseDistance(beside: boolean): number {
  return beside ? 40 : 110;
}

interface PatientHeaderProps {
  patient: Patient;
  /** Whether the name stands beside the avatar, and not under it. */
  beside: boolean;
  scrolled: SharedValue<number>;
}

export function PatientHeader({ patient, beside, scrolled }: PatientHeaderProps): ReactElement {
  const lastMedia = patient.lastMediaAt && `Last media ${formatCaptureDate(patient.lastMediaAt)}`;
  const distance = collapseDistance(beside);
  const shrinking = useAnimatedStyle(() => {
    const progress = Math.min(1, Math.max(0, scrolled.get() / distance));
    return { opacity: 1 - progress, transform: [{ translateY: progress * 20 }, { scale: 1 - progress / 2 }] };
  });
  return (
    <View className={cx('items-center', beside ? 'flex-1 flex-row gap-4' : 'gap-2.5')}>
      <Animated.View style={shrinking}>
        <Avatar name={patient.fullName} size={beside ? 68 : 80} />
      </Animated.View>
      <View className="max-w-full shrink gap-0.5">
        <Text variant="title1" heading className={cx(!beside && 'text-center')}>
          {patient.fullName}
        </Text>
        <Text variant="subhead" color="secondary" className={cx(!beside && 'text-center')}>
          {[formatAge(patient.dob, today()), lastMedia].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
