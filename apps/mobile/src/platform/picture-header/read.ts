import type { Bytes } from '@clinic-photos/sync';
import { load } from 'exifreader';
import type { ExpandedTags } from 'exifreader';
import { imageSize } from 'image-size';
import type { PictureHeader } from './types';

function readTags(bytes: Bytes): ExpandedTags {
  try {
    return load(bytes, { expanded: true, includeTags: { exif: true, icc: true } });
  } catch {
    // Broken metadata does not spoil a picture. The doctor is asked for its date.
    return {};
  }
}

export function readHeader(bytes: Bytes): PictureHeader {
  const { width, height } = imageSize(bytes);
  const { exif, icc } = readTags(bytes);
  return {
    pixels: width * height,
    takenAt: exif?.DateTimeOriginal?.description,
    utcOffset: exif?.OffsetTimeOriginal?.description,
    isDisplayP3: /\bP3\b/.test(icc?.['ICC Description']?.description ?? ''),
  };
}
