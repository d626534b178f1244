import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { paintInk } from '../painter/skia-ink';
import type { SketchViewProps } from './types';

const MAX_CANVAS_PIXELS = 3072;
const SHARPEN_FROM = 1.5;

/** A canvas has only the pixels of its layout, so once zoomed in it is laid out larger and scaled back. */
export default function SkiaSketch({ sketch, magnification }: SketchViewProps): ReactElement {
  const { width, height } = sketch;
  const most = MAX_CANVAS_PIXELS / PixelRatio.get() / Math.max(width, height);
  const detail = magnification < SHARPEN_FROM ? 1 : Math.max(1, most);
  const picture = useMemo(
    () =>
      createPicture((canvas) => {
        canvas.scale(detail, detail);
        for (const mark of sketch.marks) paintInk(canvas, mark);
      }),
    [sketch, detail],
  );
  return (
    <Canvas
      style={{
        width: width * detail,
        height: height * detail,
        transformOrigin: 'top left',
        transform: [{ scale: 1 / detail }],
      }}
    >
      <Picture picture={picture} />
    </Canvas>
  );
}
