import { lazy, Suspense } from 'react';
import type { ReactElement } from 'react';
import type { SketchViewProps } from './types';

// Importing Skia starts it, which a launch need not wait for.
const SkiaSketch = lazy(() => import('./SkiaSketch'));

export function SketchView(props: SketchViewProps): ReactElement {
  return (
    <Suspense>
      <SkiaSketch {...props} />
    </Suspense>
  );
}
