import type { RgbaPicture } from '@clinic-photos/domain';

export interface PixelViewProps {
  picture: RgbaPicture;
  /** The picture is stretched to it. */
  box: { width: number; height: number };
  /** How far a view around it magnifies it. */
  scale: number;
}
