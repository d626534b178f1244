import { drawingAsSvg } from '@clinic-photos/domain';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import type { SketchViewProps } from './types';

const STYLE = { display: 'flex', pointerEvents: 'none', userSelect: 'none' } as const;

/** Skia in a browser needs WebGL and sees none of the system's fonts. SVG lacks both faults, and is sharp at any zoom. */
export function SketchView({ sketch }: SketchViewProps): ReactElement {
  // `drawingAsSvg` escapes every string.
  const markup = useMemo(() => ({ __html: drawingAsSvg(sketch, () => '') }), [sketch]);
  return <div style={STYLE} dangerouslySetInnerHTML={markup} />;
}
