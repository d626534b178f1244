import { lazy, Suspense } from 'react';
import type { ReactElement } from 'react';
import type { PixelViewProps } from './types';

// Importing Skia starts it, which a launch need not wait for.
const SkiaPixels = lazy(() => import('./SkiaPixels'));

export function PixelView(props: PixelViewProps): ReactElement {
  return (
    <Suspense>
      <SkiaPixels {...props} />
    </Suspense>
  );
}
