import type { Sketch } from '@clinic-photos/domain';

export interface SketchViewProps {
  sketch: Sketch;
  /** How much a view around it enlarges it. */
  magnification: number;
}
