import type { PictureFormat } from '@clinic-photos/domain';
import type { FileSource } from '@clinic-photos/sync';
import type { PreparedPhoto } from '../photo';

export interface PickedFile extends FileSource {
  name: string;
  /** Takes a picture through the same steps as a shot. */
  toPhoto(picture: { format: PictureFormat; isDisplayP3: boolean }): Promise<PreparedPhoto>;
  /** Deletes the plain copy that a phone's picker made. The user's own file is never touched. */
  release(): void;
}

/** Gives no files where the user cancels. */
export type PickFiles = () => Promise<PickedFile[]>;

/** Takes files dropped on the window while `enabled`, and says whether some are being dragged over it. */
export type UseFileDrop = (enabled: boolean, onDrop: (files: PickedFile[]) => void) => boolean;
