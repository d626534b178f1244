import { type Change, DAY_MS, LOCAL_COPY_LIFETIME_MS, type Media } from '@clinic-photos/domain';
import type { Replica } from '../replica/replica';
import type { Rendition } from '../types';
import type { RemoteFile } from './downloads';

/** No longer than a copy lasts, so that what has expired unviewed is not fetched again for the same visit. */
const ACTIVE_MS = LOCAL_COPY_LIFETIME_MS;
/** Seven days, and one more since the clinic's date may be ahead of UTC's. */
const BEFORE_PROCEDURE_MS = 8 * DAY_MS;
/** Until a procedure's date has ended in every time zone. */
const PROCEDURE_DAY_MS = 1.5 * DAY_MS;
const NEED: Record<Rendition, number> = { thumbnail: 2, preview: 1, content: 0 };
const NEED_OF_THEATRE = 2;

export interface Wanted {
  chartId: string;
  file: RemoteFile;
  rendition: Rendition;
  need: number;
  arrivedAt: number;
}

/** Last come the pictures for theatre, then thumbnails, and of each the newest. */
export function leastUrgentFirst(first: Wanted, second: Wanted): number {
  return first.need - second.need || first.arrivedAt - second.arrivedAt;
}

function isRecent(time: string | null | undefined, now: number): boolean {
  return !!time && now - Date.parse(time) < ACTIVE_MS;
}

/** The charts that may be due, of those given or of all. `now` is the server's time. */
export async function chartsToCheck(replica: Replica, now: number, among?: ReadonlySet<string>): Promise<string[]> {
  const { directory } = replica;
  const booked = new Set(await replica.patientsWithProcedures(now - ACTIVE_MS, now + BEFORE_PROCEDURE_MS));
  const ids = among ?? [...directory.own('patient'), ...directory.own('bundle')].map(({ id }) => id);
  return [...ids].filter((id) => {
    const patient = directory.get('patient', id);
    if (!patient) return directory.get('bundle', id)?.status === 'open';
    return !patient.deleted && (booked.has(id) || isRecent(patient.lastReceivedAt, now));
  });
}

/** What a device should hold of a chart: its pictures if the patient is current, and on a workstation its new originals. */
export function wantedOf(chartId: string, chart: readonly Change[], now: number, holdsOriginals: boolean): Wanted[] {
  const files = chart.flatMap(({ type, record }) =>
    type === 'media' && record.patientId === chartId && !record.deleted ? [record] : [],
  );
  const untilProcedures = chart.flatMap(({ type, record }) =>
    type === 'episode' ? [Date.parse(record.procedureDate) - now] : [],
  );
  const hasProcedureSince = (span: number): boolean =>
    untilProcedures.some((until) => until > -span && until <= BEFORE_PROCEDURE_MS);
  if (!hasProcedureSince(ACTIVE_MS) && !files.some(({ receivedAt }) => isRecent(receivedAt, now))) return [];
  const theatre = hasProcedureSince(PROCEDURE_DAY_MS) ? NEED_OF_THEATRE : 0;

  function renditionsOf({ hasThumbnail, kind, uploadState, receivedAt }: Media): Rendition[] {
    const isStored = uploadState === 'stored';
    return [
      ...(hasThumbnail ? (['thumbnail'] as const) : []),
      ...(isStored && kind === 'photo' ? (['preview'] as const) : []),
      ...(isStored && holdsOriginals && isRecent(receivedAt, now) ? (['content'] as const) : []),
    ];
  }

  return files.flatMap((media) =>
    renditionsOf(media).map((rendition) => ({
      chartId,
      file: { id: media.id, bytes: media.bytes, sha256: media.sha256 },
      rendition,
      need: NEED[rendition] + (rendition === 'content' ? 0 : theatre),
      arrivedAt: Date.parse(media.receivedAt ?? media.capturedAt),
    })),
  );
}
