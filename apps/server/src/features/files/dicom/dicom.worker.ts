import { createRequire } from 'node:module';
import {
  DicomError,
  type DicomFrame,
  type DicomHeader,
  type DicomLibraries,
  type DicomSummary,
  dicomSummaryOf,
  encodeDicomFrame,
  isCompressedDicom,
  readDicomFrame,
  readDicomHeader,
  renderDicomFrame,
  type RgbaPicture,
  THUMBNAIL_LONG_EDGE,
} from '@clinic-photos/domain';
import { Inflate } from 'pako';
import { borrowedFile, type LentFile } from './lent-file';

export interface DicomTask {
  file: LentFile;
  wanted: 'frame' | 'draft';
}

export interface DicomOutcome {
  summary?: DicomSummary;
  frame?: Uint8Array;
  /** At the default window, and large enough to be smoothed down to a thumbnail. */
  draft?: RgbaPicture & Pick<DicomFrame, 'aspectRatio'>;
  /** Why there is no image. */
  problem?: string;
}

// The package does not declare its ES build as one, so Node is given the other.
const dcmjs = createRequire(import.meta.url)('dcmjs') as DicomLibraries['dcmjs'];

async function firstFrame(header: DicomHeader): Promise<DicomFrame> {
  return isCompressedDicom(header) ? (await import('./codecs')).decompressFirstFrame(header) : readDicomFrame(header);
}

export default async function readDicom({ file, wanted }: DicomTask): Promise<DicomOutcome> {
  let summary: DicomSummary | undefined;
  try {
    const header = await readDicomHeader({ dcmjs, Inflate }, borrowedFile(file));
    summary = dicomSummaryOf(header);
    const frame = await firstFrame(header);
    if (wanted === 'frame') return { frame: encodeDicomFrame(frame) };
    const picture = renderDicomFrame(frame, frame.window, THUMBNAIL_LONG_EDGE * 4);
    return { summary, draft: { ...picture, aspectRatio: frame.aspectRatio } };
  } catch (error) {
    if (error instanceof DicomError) return { summary, problem: error.message };
    throw error;
  }
}
