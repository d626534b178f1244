import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import type { ComponentProps, ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/theme';
import type { ColorName } from '@/theme';

/** What Ionicons lacks, on its grid of 512 and in its stroke: an outline, and the part that is filled. */
const DRAWN = {
  compare: {
    outline:
      'M96 96h320a48 48 0 0 1 48 48v224a48 48 0 0 1-48 48H96a48 48 0 0 1-48-48V144a48 48 0 0 1 48-48ZM256 48v416',
    filled: 'M256 96v320H96a48 48 0 0 1-48-48V144a48 48 0 0 1 48-48Z',
  },
  'side-by-side': {
    outline:
      'M80 96h104a32 32 0 0 1 32 32v256a32 32 0 0 1-32 32H80a32 32 0 0 1-32-32V128a32 32 0 0 1 32-32ZM328 96h104a32 32 0 0 1 32 32v256a32 32 0 0 1-32 32H328a32 32 0 0 1-32-32V128a32 32 0 0 1 32-32Z',
    filled: 'M80 96h104a32 32 0 0 1 32 32v256a32 32 0 0 1-32 32H80a32 32 0 0 1-32-32V128a32 32 0 0 1 32-32Z',
  },
};

export type IconName = ComponentProps<typeof Ionicons>['name'] | keyof typeof DRAWN;

const isDrawn = (name: IconName): name is keyof typeof DRAWN => name in DRAWN;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the name. */
export const Icon = memo(function Icon({ name, size = 22, color = 'label' }: IconProps): ReactElement {
  const ink = useColors()[color];
  if (!isDrawn(name)) return <Ionicons name={name} size={size} color={ink} aria-hidden />;
  return (
    <Svg width={size} height={size} viewBox="0 0 512 512" aria-hidden>
      <Path d={DRAWN[name].filled} fill={ink} fillOpacity={0.45} />
      <Path d={DRAWN[name].outline} fill="none" stroke={ink} strokeWidth={32} strokeLinecap="round" />
    </Svg>
  );
});
