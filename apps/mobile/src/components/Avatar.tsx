import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AVATAR_GRADIENT } from '@/theme';
import { Text } from './Text';

/** One element, which React therefore never draws again. */
const GROUND = <LinearGradient colors={AVATAR_GRADIENT} style={StyleSheet.absoluteFill} />;

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return letters
    .filter((_letter, at) => at === 0 || at === letters.length - 1)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 36 }: { name: string; size?: number }): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size }}
    >
      {GROUND}
      <Text
        color="on-fill"
        weight="semibold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}
