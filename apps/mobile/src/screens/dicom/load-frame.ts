import {
  decodeDicomFrame,
  DicomError,
  isCompressedDicom,
  readDicomFrame,
  readDicomHeader,
} from '@clinic-photos/domain';
import type { DicomFrame, Media } from '@clinic-photos/domain';
import { ApiError, OfflineError } from '@clinic-photos/sync';
import type { Engine } from '@clinic-photos/sync';
import { loadDicomLibraries } from '@/platform/dicom-libraries';

type Files = Engine['files'];

/** The image may well be sound, and will show once the server has the file. */
export class NotUploadedYet extends Error {}

/** Null where the file is compressed. */
async function decodeHere(files: Files, media: Media): Promise<DicomFrame | null> {
  const header = await readDicomHeader(await loadDicomLibraries(), {
    size: media.bytes,
    read: (offset, length) => files.readRange(media, offset, length),
  });
  return isCompressedDicom(header) ? null : readDicomFrame(header);
}

async function loadUnsent(files: Files, media: Media): Promise<DicomFrame> {
  const frame = await decodeHere(files, media).catch((error: unknown) => {
    const isElsewhere = error instanceof OfflineError || (error instanceof ApiError && error.status === 404);
    throw isElsewhere ? new NotUploadedYet('The file has not reached the server yet.') : error;
  });
  if (!frame) throw new NotUploadedYet('This image is compressed, and opens once the file has reached the server.');
  return frame;
}

/** The server's frame comes first: it is one request however large the file, and the engine keeps it for use offline. */
export async function loadFrame(files: Files, media: Media): Promise<DicomFrame> {
  if (media.uploadState !== 'stored') return loadUnsent(files, media);
  try {
    return decodeDicomFrame(await files.readDerived(media, 'frame'));
  } catch (error) {
    if (error instanceof ApiError && error.status === 422) throw new DicomError(error.message);
    // The device may hold the original.
    const frame = await decodeHere(files, media);
    if (!frame) throw error;
    return frame;
  }
}
