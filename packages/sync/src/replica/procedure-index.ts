import { type Change, DAY_MS } from '@clinic-photos/domain';
import type { SealedStore } from '../storage/sealed-store';

const MONTH_PREFIX = 'replica/procedures/';
/** An episode entered this long after its procedure is history, and is not indexed. */
const LONG_PAST_MS = 60 * DAY_MS;

/** Each episode's patient and procedure date, by the episode's id. */
type Month = Record<string, [patientId: string, date: string]>;

const monthKey = (date: string): string => MONTH_PREFIX + date.slice(0, 7);

/** Adds pulled episodes to an index by month, so that finding who is due scans no chart. */
export async function stageProcedures(
  store: SealedStore,
  changes: readonly Change[],
  batch: Map<string, unknown>,
): Promise<void> {
  const episodes = changes
    .flatMap(({ type, record }) => (type === 'episode' ? [record] : []))
    .filter(
      ({ changedAt, procedureDate }) => !changedAt || Date.parse(changedAt) - Date.parse(procedureDate) < LONG_PAST_MS,
    );
  if (episodes.length === 0) return;
  const keys = [...new Set(episodes.map(({ procedureDate }) => monthKey(procedureDate)))];
  const held = await store.read<Month>(keys);
  const months = new Map(keys.map((key, index) => [key, held[index] ?? {}]));
  for (const { id, patientId, procedureDate } of episodes) {
    const month = months.get(monthKey(procedureDate));
    if (month) month[id] = [patientId, procedureDate];
  }
  for (const [key, month] of months) batch.set(key, month);
}

/** The patients who may have a procedure between two times. One that has been moved is still listed, so check the chart. */
export async function patientsWithProcedures(store: SealedStore, from: number, to: number): Promise<string[]> {
  const dates = new Set<string>();
  for (let time = from; time <= to; time += DAY_MS) dates.add(new Date(time).toISOString().slice(0, 10));
  const months = await store.read<Month>([...new Set([...dates].map(monthKey))]);
  return months.flatMap((month) => Object.values(month ?? {})).flatMap(([id, date]) => (dates.has(date) ? [id] : []));
}
