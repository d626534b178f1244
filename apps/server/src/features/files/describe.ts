import type { Media } from '@clinic-photos/domain';
import { describeDicom } from './dicom/describe';
import type { ReadRange } from './dicom/lent-file';
import { pictureSize, reducePicture } from './pictures';

/** What the server works out from an original, where the device did not send it. */
export interface Description {
  thumbnail?: Buffer | null;
  size?: Pick<Media, 'width' | 'height'> | null;
  tags?: Pick<Media, 'dicomTags'> | null;
}

/** What all uploads together may keep in memory, to be described while they are flushed. */
const MAX_KEPT_BYTES = 32 * 1024 * 1024;
let keptBytes = 0;

async function describePhoto(media: Media, readOriginal: () => Promise<Buffer>): Promise<Description> {
  let original: Promise<Buffer> | undefined;
  const readOnce = (): Promise<Buffer> => (original ??= readOriginal());
  const [thumbnail, size] = await Promise.all([
    media.hasThumbnail ? null : reducePicture('thumbnail', readOnce),
    media.width && media.height ? null : pictureSize(readOnce),
  ]);
  return { thumbnail, size };
}

export async function describeOriginal(
  media: Media,
  readOriginal: () => Promise<Buffer>,
  readRange: ReadRange,
): Promise<Description> {
  if (media.kind === 'dicom') return describeDicom(media, readRange);
  return media.kind === 'photo' ? describePhoto(media, readOriginal) : {};
}

/**
 * Passes a whole file on. A photo that lacks a thumbnail is described from memory as soon as its last byte is here,
 * which saves waiting for the flush and reading it back. `onStarted` is not called where there is no room for that.
 */
export async function* describeInPassing(
  media: Media,
  body: AsyncIterable<Buffer>,
  onStarted: (description: Promise<Description>) => void,
): AsyncGenerator<Buffer> {
  if (media.kind !== 'photo' || media.hasThumbnail || keptBytes + media.bytes > MAX_KEPT_BYTES) {
    yield* body;
    return;
  }
  keptBytes += media.bytes;
  let description: Promise<Description> | undefined;
  try {
    const pieces: Buffer[] = [];
    for await (const piece of body) {
      pieces.push(piece);
      yield piece;
    }
    description = describePhoto(media, async () => Buffer.concat(pieces));
    onStarted(description);
  } finally {
    void Promise.allSettled([description]).then(() => (keptBytes -= media.bytes));
  }
}
