import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Touchable } from '@/components/Touchable';
import { cx } from '@/theme';

interface ShutterProps {
  disabled: boolean;
  /** It still takes the press, so that the doctor can be told that no photo came of it. */
  busy: boolean;
  onPress: () => void;
}

export function Shutter({ disabled, busy, onPress }: ShutterProps): ReactElement {
  return (
    <Touchable
      aria-label="Take photo"
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      hitSlop={12}
      className={cx(
        'h-[76px] w-[76px] items-center justify-center rounded-full border-4 border-white',
        disabled && 'opacity-40',
      )}
    >
      <View className="h-[62px] w-[62px] items-center justify-center rounded-full bg-white">
        {busy && <ActivityIndicator color="black" aria-hidden />}
      </View>
    </Touchable>
  );
}
