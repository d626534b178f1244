import type { Media } from '@clinic-photos/domain';
import { chartRecords, findRecord, saveRecord } from '../records/store';
import type { Write } from '../writes/write';

// Captures keep their own UTC offsets, so their text does not sort.
function later(first: string | null, second: string): string {
  return first !== null && Date.parse(first) >= Date.parse(second) ? first : second;
}

async function setLastMediaAt(
  write: Write,
  chartId: string,
  next: (current: string | null) => string | null,
): Promise<void> {
  const patient = await findRecord(write, 'patient', chartId);
  if (!patient) return;
  const lastMediaAt = next(patient.lastMediaAt);
  if (lastMediaAt !== patient.lastMediaAt) await saveRecord(write, 'patient', { ...patient, lastMediaAt });
}

export function noteNewMedia(
  write: Write,
  { patientId, capturedAt }: Pick<Media, 'patientId' | 'capturedAt'>,
): Promise<void> {
  return setLastMediaAt(write, patientId, (current) => later(current, capturedAt));
}

/** For when media were deleted or refiled. */
export async function recountLastMedia(write: Write, chartId: string): Promise<void> {
  const shown = (await chartRecords(write, 'media', chartId)).filter((media) => !media.deleted);
  await setLastMediaAt(write, chartId, () =>
    shown.reduce<string | null>((latest, media) => later(latest, media.capturedAt), null),
  );
}
