import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '@/theme';

/** A viewfinder around a disc that is half before and half after. The same drawing is the app's icon. */
export function AppMark(): ReactElement {
  const { 'accent-fill': ground, 'on-fill': ink } = useColors();
  return (
    <Svg width={72} height={72} viewBox="0 0 72 72" aria-hidden>
      <Rect width={72} height={72} rx={17} fill={ground} />
      <Path
        d="M15 26v-5a6 6 0 0 1 6-6h5M46 15h5a6 6 0 0 1 6 6v5M57 46v5a6 6 0 0 1-6 6h-5M26 57h-5a6 6 0 0 1-6-6v-5"
        fill="none"
        stroke={ink}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle cx={36} cy={36} r={11} fill="none" stroke={ink} strokeWidth={3} />
      <Path d="M36 25a11 11 0 0 1 0 22z" fill={ink} />
    </Svg>
  );
}
