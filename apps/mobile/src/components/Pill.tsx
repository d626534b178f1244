import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cx, useScheme } from '@/theme';

/** Room to leave under a list, so that its last row scrolls clear of a FloatingPill and the home bar. */
export const FLOATING_PILL_CLEARANCE = 120;

function Pill({ className, children, ...view }: ViewProps): ReactElement {
  return (
    <View
      className={cx('max-w-full flex-row items-center gap-1 rounded-full p-1.5 shadow-lg shadow-black/15', className)}
      {...view}
    >
      <View className="absolute inset-0 overflow-hidden rounded-full border border-divider bg-surface/80">
        <BlurView intensity={40} tint={useScheme()} style={StyleSheet.absoluteFill} />
      </View>
      {children}
    </View>
  );
}

export function FloatingPill(pill: ViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 items-center px-4" style={{ bottom: bottom + 16 }}>
      <Pill {...pill} />
    </View>
  );
}
