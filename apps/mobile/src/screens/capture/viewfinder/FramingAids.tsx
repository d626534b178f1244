import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { watchGravity } from '@/platform/camera/gravity';
import { cx } from '@/theme';
import { rollOf } from './level';

const SHOWN_WITHIN_DEGREES = 15;
const LEVEL_WITHIN_DEGREES = 1.5;

export function Grid(): ReactElement {
  return (
    <View testID="grid" pointerEvents="none" className="absolute inset-0">
      <View className="absolute inset-y-0 left-1/3 w-1/3 border-x border-white/30" />
      <View className="absolute inset-x-0 top-1/3 h-1/3 border-y border-white/30" />
    </View>
  );
}

/** The true horizon between two fixed marks. It joins them, and turns yellow, once the camera is level. */
export function LevelLine(): ReactElement | null {
  const [roll, setRoll] = useState<number | null>(null);
  useEffect(
    () =>
      watchGravity((gravity) => {
        const degrees = rollOf(gravity);
        if (degrees === null || Math.abs(degrees) > SHOWN_WITHIN_DEGREES) setRoll(null);
        else setRoll(Math.abs(degrees) <= LEVEL_WITHIN_DEGREES ? 0 : Math.round(degrees));
      }),
    [],
  );
  if (roll === null) return null;
  const line = cx('h-0.5', roll === 0 ? 'bg-warning' : 'bg-white/80');
  return (
    <View testID="level-line" pointerEvents="none" className="absolute inset-0 flex-row items-center justify-center">
      <View className={cx(line, 'w-5')} />
      <View className={cx(line, 'w-2/5')} style={{ transform: [{ rotate: `${-roll}deg` }] }} />
      <View className={cx(line, 'w-5')} />
    </View>
  );
}
