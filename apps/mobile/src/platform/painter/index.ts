import type { PaintDrawing } from './types';

// Importing Skia starts it, which a launch need not wait for.
export const paintDrawing: PaintDrawing = async (drawing, readPhoto) =>
  (await import('./skia-painter')).paintWithSkia(drawing, readPhoto);
