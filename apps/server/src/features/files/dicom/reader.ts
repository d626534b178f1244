import type { Media } from '@clinic-photos/domain';
import { WorkerLimitError, WorkerPool } from '../../../runtime/workers/pool';
import type { DicomOutcome, DicomTask } from './dicom.worker';
import { lendFile, type ReadRange } from './lent-file';

const pool = new WorkerPool<DicomTask, DicomOutcome>('dicom', import.meta.url, { timeoutMs: 30_000, heapMb: 256 });

/** Parses and decodes off the main thread. Whatever is wrong with the file comes back as the outcome's `problem`. */
export async function readStoredDicom(
  { bytes }: Media,
  read: ReadRange,
  wanted: DicomTask['wanted'],
): Promise<DicomOutcome> {
  try {
    return await lendFile(bytes, read, (file) => pool.run(() => ({ file, wanted }), [file.port]));
  } catch (error) {
    if (error instanceof WorkerLimitError) return { problem: 'This image takes too much time or memory to decode.' };
    throw error;
  }
}
