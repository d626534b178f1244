import type { Media } from '@clinic-photos/domain';
import { describeDicom } from '../dicom/describe';
import type { ReadRange } from '../dicom/lent-file';
import { pictureSize, reducePicture } from './pictures';

/** What the server works out from an original, where the device did not send it. */
export interface Description {
  thumbnail?: Buffer | null;
  size?: Pick<Media, 'width' | 'height'> | null;
  tags?: Pick<Media, 'dicomTags'> | null;
}

export async function describeOriginal(
  media: Media,
  readOriginal: () => Promise<Buffer>,
  readRange: ReadRange,
): Promise<Description> {
  if (media.kind === 'dicom') return describeDicom(media, readRange);
  if (media.kind !== 'photo') return {};
  let original: Promise<Buffer> | undefined;
  const readOnce = (): Promise<Buffer> => (original ??= readOriginal());
  return {
    thumbnail: media.hasThumbnail ? null : await reducePicture('thumbnail', readOnce),
    size: media.width && media.height ? null : await pictureSize(readOnce),
  };
}
