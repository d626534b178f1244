import type { Bytes } from '@clinic-photos/sync';

export interface PictureHeader {
  pixels: number;
  /** As EXIF writes them, such as `2027:01:06 23:30:00` and `+09:00`. */
  takenAt: string | undefined;
  utcOffset: string | undefined;
  isDisplayP3: boolean;
}

/** Gives a function that reads a picture's header without decoding it, and throws where there is none. */
export type LoadHeaderReader = () => Promise<(bytes: Bytes) => PictureHeader>;
