import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { errorMessage } from '@/components/error-message';
import { toast } from '@/components/toast';
import { isUnlocked } from '@/engine/runtime';
import type { PickedFile } from '@/platform/file-picker';
import { Batch } from './batch';

/** The latest batch outlives a lock, so that the doctor comes back to what became of each file. */
let latest: { routeKey: string; batch: Batch } | null = null;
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
  if (latest?.batch !== batch) batch.dropWaiting();
}

export function useBatch(patientId: string): Batch {
  const routeKey = `${useRoute().key} ${patientId}`;
  const [batch] = useState(() => (latest?.routeKey === routeKey ? latest.batch : new Batch()));
  useEffect(() => {
    latest = { routeKey, batch };
    if (dropped?.patientId === patientId) void addToBatch(batch, dropped.files);
    dropped = null;
    return () => {
      if (isUnlocked()) latest = null;
      batch.dropWaiting();
    };
  }, [batch, patientId, routeKey]);
  return batch;
}
