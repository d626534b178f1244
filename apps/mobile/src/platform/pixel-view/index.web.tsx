import { useLayoutEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import type { PixelViewProps } from './types';

/** A plain canvas, since Skia needs WebGL, which hospital desktops often lack. */
export function PixelView({ picture: { rgba, width, height }, box }: PixelViewProps): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  useLayoutEffect(() => {
    canvas.current?.getContext('2d')?.putImageData(new ImageData(rgba, width, height), 0, 0);
  }, [rgba, width, height]);
  return <canvas ref={canvas} width={width} height={height} style={box} />;
}
