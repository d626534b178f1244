import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/Touchable';
import { cx } from '@/theme';

export function Shutter({ disabled, onPress }: { disabled: boolean; onPress: () => void }): ReactElement {
  return (
    <Touchable
      aria-label="Take photo"
      disabled={disabled}
      onPress={onPress}
      hitSlop={12}
      className={cx(
        'h-[76px] w-[76px] items-center justify-center rounded-full border-4 border-white',
        disabled && 'opacity-40',
      )}
    >
      <View className="h-[62px] w-[62px] rounded-full bg-white" />
    </Touchable>
  );
}
