import { useEffect, useState } from 'react';
import { errorMessage } from '@/components/error-message';
import { toast } from '@/components/toast';
import type { PickedFile } from '@/platform/file-picker';
import { Batch } from './batch';

let open: Batch | null = null;
let dropped: { patientId: string; files: PickedFile[] } | null = null;

/** For the Import screen that is about to open, whose address cannot carry files. */
export function handToImport(patientId: string, files: PickedFile[]): void {
  dropped = { patientId, files };
}

export async function addToBatch(batch: Batch, files: PickedFile[] | Promise<PickedFile[]>): Promise<void> {
  try {
    await batch.add(await files);
  } catch (error) {
    toast(errorMessage(error), 'error');
  }
  // A picker can take long enough over its copies for the screen to have closed.
  if (open !== batch) batch.dropWaiting();
}

export function useBatch(patientId: string): Batch {
  const [batch] = useState(() => new Batch());
  useEffect(() => {
    open = batch;
    if (dropped?.patientId === patientId) void addToBatch(batch, dropped.files);
    dropped = null;
    return () => {
      if (open === batch) open = null;
      batch.dropWaiting();
    };
  }, [batch, patientId]);
  return batch;
}
