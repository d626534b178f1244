import type { PictureFacts } from '@clinic-photos/domain';
import type { FileSource } from '@clinic-photos/sync';
import type { PreparedPhoto } from '../photo';

export interface PickedFile extends FileSource {
  /** Its name, after those of its folders where a folder was chosen. */
  path: string;
  /** Takes a picture through the same steps as a shot. */
  toPhoto(picture: PictureFacts, longEdge?: number): Promise<PreparedPhoto>;
  /** Deletes the plain copy that a phone's picker made. The user's own file is never touched. */
  release(): void;
}

/** Gives no files where the user cancels. */
export type PickFiles = () => Promise<PickedFile[]>;

/** Takes files dropped on the window while `enabled`, and says whether some are being dragged over it. */
export type UseFileDrop = (enabled: boolean, onDrop: (files: Promise<PickedFile[]>) => void) => boolean;
