import type { DicomFrame, DicomWindow } from '@clinic-photos/domain';

export interface PixelViewProps {
  frame: DicomFrame;
  window: DicomWindow;
  /** The window is being dragged, so speed counts for more than detail. */
  dragging: boolean;
  /** The picture is stretched to it. */
  box: { width: number; height: number };
  /** How far a view around it magnifies it. */
  scale: number;
}
