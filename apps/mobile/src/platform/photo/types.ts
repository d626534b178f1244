import type { Pixels } from '@clinic-photos/domain';
import type { Bytes } from '@clinic-photos/sync';

export interface Size {
  width: number;
  height: number;
}

/** An asset as Expo's pickers return it: the app's own copy at `uri` on a phone, and `file` in a browser. */
export interface PickedImage {
  uri: string;
  file?: Blob;
}

/** A decoded camera frame, whose type each platform chooses, or an image file. */
export type ShotOf<Frame> = { frame: Frame } | { picked: PickedImage };

export interface PreparedPhoto extends Size {
  jpeg: Bytes;
  thumbnail: Bytes;
  /** A small copy of a camera's shot, for `flawOf`. */
  sample?: Pixels;
}

/**
 * Makes the upright, unmirrored JPEG that becomes the original, free of the source's metadata, and its thumbnail.
 * The shot is used up whether or not this succeeds, unless its file is held. `longEdge` is for a mere look at it.
 */
export type PreparePhoto<Frame> = (shot: ShotOf<Frame>, longEdge?: number) => Promise<PreparedPhoto>;

/** Deletes the unencrypted files that libraries leave behind. For launch and lock. */
export type SweepPlainFiles = () => void;
