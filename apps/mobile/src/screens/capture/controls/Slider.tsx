import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useColors } from '@/theme';

const KEY_STEPS: Record<string, number> = { ArrowLeft: -0.05, ArrowRight: 0.05, Home: -1, End: 1 };

interface SliderProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  onChange: (value: number) => void;
}

export function Slider({ label, value, onChange }: SliderProps): ReactElement {
  const colors = useColors();
  // In a browser the library takes no keys.
  function onKeyDown({ nativeEvent: { key } }: { nativeEvent: { key: string } }): void {
    onChange(Math.min(1, Math.max(0, value + (KEY_STEPS[key] ?? 0))));
  }
  return (
    <NativeSlider
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(value * 100)}
      tabIndex={0}
      {...{ onKeyDown }}
      tapToSeek
      value={value}
      onValueChange={onChange}
      minimumTrackTintColor={colors.capture}
      maximumTrackTintColor={colors.outline}
      thumbTintColor="white"
      style={{ height: 44 }}
    />
  );
}
