const MEBIBYTE = 1024 * 1024;

export const PHOTO_LONG_EDGE = 4096;
export const PREVIEW_LONG_EDGE = 1600;
export const THUMBNAIL_LONG_EDGE = 320;
export const MAX_THUMBNAIL_BYTES = 128 * 1024;

export const MAX_FILE_BYTES = { photo: 50 * MEBIBYTE, dicom: 200 * MEBIBYTE, document: 50 * MEBIBYTE } as const;
const FILE_KIND_NAMES = { photo: 'Photos', dicom: 'DICOM files', document: 'PDFs' } as const;

/** The reason to refuse a file of this size, or null when it fits. */
export function fileSizeProblem(kind: keyof typeof MAX_FILE_BYTES, bytes: number): string | null {
  if (bytes === 0) return 'The file is empty';
  const limit = MAX_FILE_BYTES[kind];
  return bytes > limit ? `${FILE_KIND_NAMES[kind]} can be up to ${limit / MEBIBYTE} MB; this file is larger` : null;
}

/** Small enough, even encrypted, for a proxy that caps request bodies at 1 MB. */
export const UPLOAD_PART_BYTES = 768 * 1024;
export const MAX_JSON_BODY_BYTES = 1000 * 1000;
export const MAX_SYNC_WAIT_SECONDS = 55;

export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export const LOCK_AFTER_MS = 5 * MINUTE_MS;
export const LOCAL_COPY_LIFETIME_MS = 30 * DAY_MS;
export const CLOCK_SKEW_TOLERANCE_MS = 10 * MINUTE_MS;
