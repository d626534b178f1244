import type { Media, Patient } from '@clinic-photos/domain';
import { chartRecords, findRecord, saveRecord } from '../../../storage/records/store';
import type { Write } from '../../../storage/writes/write';

// Captures keep their own UTC offsets, so their text does not sort.
function later(first: string | null, second: string): string {
  return first !== null && Date.parse(first) >= Date.parse(second) ? first : second;
}

type LastMedia = Pick<Patient, 'lastMediaAt' | 'lastReceivedAt'>;

function including(last: LastMedia, { capturedAt, receivedAt }: Pick<Media, 'capturedAt' | 'receivedAt'>): LastMedia {
  const lastReceivedAt = last.lastReceivedAt ?? null;
  return {
    lastMediaAt: later(last.lastMediaAt, capturedAt),
    lastReceivedAt: receivedAt ? later(lastReceivedAt, receivedAt) : lastReceivedAt,
  };
}

async function setLastMedia(write: Write, chartId: string, next: (current: LastMedia) => LastMedia): Promise<void> {
  const patient = await findRecord(write, 'patient', chartId);
  if (!patient) return;
  const last = next(patient);
  const isSame = last.lastMediaAt === patient.lastMediaAt && last.lastReceivedAt === (patient.lastReceivedAt ?? null);
  if (!isSame) await saveRecord(write, 'patient', { ...patient, ...last });
}

export function noteNewMedia(
  write: Write,
  { patientId, capturedAt }: Pick<Media, 'patientId' | 'capturedAt'>,
): Promise<void> {
  return setLastMedia(write, patientId, (current) => including(current, { capturedAt, receivedAt: write.at }));
}

/** For when media were deleted or refiled. */
export async function recountLastMedia(write: Write, chartId: string): Promise<void> {
  const shown = (await chartRecords(write, 'media', chartId)).filter((media) => !media.deleted);
  await setLastMedia(write, chartId, () => shown.reduce(including, { lastMediaAt: null, lastReceivedAt: null }));
}
