import { MAX_DICOM_TAGS, type Media, THUMBNAIL_LONG_EDGE } from '@clinic-photos/domain';
import sharp from 'sharp';
import type { Description } from '../describe';
import type { DicomOutcome } from './dicom.worker';
import type { ReadRange } from './lent-file';
import { readStoredDicom } from './reader';

function thumbnailOf({ rgba, width, height, aspectRatio }: NonNullable<DicomOutcome['draft']>): Promise<Buffer> {
  const edge = (share: number): number => Math.ceil(THUMBNAIL_LONG_EDGE * Math.min(1, share));
  return sharp(rgba, { raw: { width, height, channels: 4 } })
    .resize(edge(aspectRatio), edge(1 / aspectRatio), { fit: 'fill' })
    .jpeg()
    .toBuffer();
}

/** A file is stored whether or not it can be described, so a decoder that is busy or broken fails no upload. */
export async function describeDicom(media: Media, read: ReadRange): Promise<Description> {
  const { summary, draft } = await readStoredDicom(media, read, 'draft').catch((): DicomOutcome => ({}));
  if (!summary) return {};
  const { tags, width, height } = summary;
  const dicomTags = { ...tags, ...media.dicomTags };
  return {
    thumbnail: draft && (await thumbnailOf(draft)),
    size: { width: media.width ?? width, height: media.height ?? height },
    // Devices set aside a record with more.
    tags: Object.keys(dicomTags).length <= MAX_DICOM_TAGS ? { dicomTags } : null,
  };
}
