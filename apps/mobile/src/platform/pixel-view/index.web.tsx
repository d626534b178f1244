import { renderDicomFrame } from '@clinic-photos/domain';
import { useLayoutEffect, useMemo, useRef } from 'react';
import type { ReactElement } from 'react';
import type { PixelViewProps } from './types';

/** A slow computer cannot follow a drag with every pixel of an X-ray. */
const DRAFT_LONG_EDGE = 640;

/** A plain canvas, since Skia needs WebGL, which hospital desktops often lack. */
export function PixelView({ frame, window: { center, width: span }, dragging, box }: PixelViewProps): ReactElement {
  const { rgba, width, height } = useMemo(
    () => renderDicomFrame(frame, { center, width: span }, dragging ? DRAFT_LONG_EDGE : Infinity),
    [frame, center, span, dragging],
  );
  const canvas = useRef<HTMLCanvasElement>(null);
  useLayoutEffect(() => {
    canvas.current?.getContext('2d')?.putImageData(new ImageData(rgba, width, height), 0, 0);
  }, [rgba, width, height]);
  return <canvas ref={canvas} width={width} height={height} style={box} />;
}
