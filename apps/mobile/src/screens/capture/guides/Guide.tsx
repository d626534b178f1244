import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import { PALETTES } from '@/theme';
import { drawingOf } from './drawings';

const PEN = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const EDGE = { stroke: 'black', strokeOpacity: 0.45 } as const;
const DASHES = '5 6';
const LETTER = { fontSize: 15, fontWeight: '600', fontFamily: 'sans-serif', textAnchor: 'middle' } as const;

interface GuideProps {
  viewId: string;
  /** Heavy lines and no landmarks, for a tile. */
  small?: boolean;
  /** For a preview that is a mirror, where the patient's right is on the right. */
  mirrored?: boolean;
}

/** Fills its parent with a view's pose, uncropped. */
export const Guide = memo(function Guide({ viewId, small = false, mirrored = false }: GuideProps): ReactElement {
  const { width, height, outline, detail, landmarks, sides } = drawingOf(viewId);
  const sign = mirrored ? -1 : 1;
  return (
    <View pointerEvents="none" aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox={`${-width / 2} 0 ${width} ${height}`}>
        <G {...PEN} transform={`scale(${sign} 1)`} stroke="white">
          {/* The dark edge keeps the lines visible on pale skin and white walls. */}
          {!small && (
            <>
              <Path {...EDGE} d={landmarks} strokeWidth={2.6} strokeDasharray={DASHES} />
              <Path d={landmarks} stroke={PALETTES.dark.capture} strokeWidth={1.3} strokeDasharray={DASHES} />
              <Path {...EDGE} d={detail} strokeWidth={2.4} />
              <Path {...EDGE} d={outline} strokeWidth={3.6} />
            </>
          )}
          <Path d={outline} strokeWidth={small ? 9 : 2} />
          <Path d={detail} strokeWidth={small ? 5 : 1.3} />
        </G>
        {!small &&
          sides &&
          (['R', 'L'] as const).map((letter) => {
            const x = sides.rightAt * sign * (letter === 'R' ? 1 : -1);
            return (
              <G key={letter}>
                <Path d={`M${x},${sides.y - 5}h0.1`} {...PEN} stroke="black" strokeOpacity={0.55} strokeWidth={24} />
                <Text {...LETTER} x={x} y={sides.y} fill="white">
                  {letter}
                </Text>
              </G>
            );
          })}
      </Svg>
    </View>
  );
});
