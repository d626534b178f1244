import { type Change, DAY_MS } from '@clinic-photos/domain';
import type { SealedStore } from '../storage/sealed-store';

const DAY_PREFIX = 'replica/procedures/';
/** An episode entered this long after its procedure is history, and is not indexed. */
const LONG_PAST_MS = 60 * DAY_MS;
/** More than any theatre sees. It bounds an archive that was loaded under one date. */
const MOST_IN_A_DAY = 1000;

/** Adds the patients of pulled episodes to an index by date, so that finding who is due scans no chart. */
export async function stageProcedures(
  store: SealedStore,
  changes: readonly Change[],
  batch: Map<string, unknown>,
): Promise<void> {
  const booked = new Map<string, Set<string>>();
  for (const { type, record } of changes) {
    if (type !== 'episode') continue;
    const { changedAt, procedureDate, patientId } = record;
    if (changedAt && Date.parse(changedAt) - Date.parse(procedureDate) > LONG_PAST_MS) continue;
    const key = DAY_PREFIX + procedureDate;
    booked.set(key, (booked.get(key) ?? new Set<string>()).add(patientId));
  }
  if (booked.size === 0) return;
  const held = await store.read<string[]>([...booked.keys()]);
  [...booked].forEach(([key, patientIds], index) => {
    batch.set(key, [...new Set([...(held[index] ?? []), ...patientIds])].slice(-MOST_IN_A_DAY));
  });
}

/** The patients who may have a procedure between two times. One that has been moved is still listed, so check the chart. */
export async function patientsWithProcedures(store: SealedStore, from: number, to: number): Promise<string[]> {
  const keys: string[] = [];
  for (let time = from; time <= to; time += DAY_MS) keys.push(DAY_PREFIX + new Date(time).toISOString().slice(0, 10));
  return (await store.read<string[]>(keys)).flatMap((patientIds) => patientIds ?? []);
}
