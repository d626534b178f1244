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
const USUAL_PICTURE_BYTES = 512 * 1024;
/** No budget holds the pictures of more, and after an archive is loaded every patient looks current. */
const MOST_CHARTS = 5000;

export interface Wanted {
  chartId: string;
  file: RemoteFile;
  rendition: Rendition;
  need: number;
  bytes: number;
  /** When it came to be wanted. At the budget it replaces only copies last used before that, so none is fetched in circles. */
  since: number;
}

export function isOriginal({ rendition }: Wanted): boolean {
  return rendition === 'content';
}

/** Where one has found no room, neither will the other. */
export function isHarderToFit(wanted: Wanted, refused: Wanted): boolean {
  return isOriginal(wanted) === isOriginal(refused) && wanted.since <= refused.since && wanted.bytes >= refused.bytes;
}

/** Last come the pictures for theatre, then thumbnails, and of each the newest. */
export function leastUrgentFirst(first: Wanted, second: Wanted): number {
  return first.need - second.need || first.since - second.since;
}

function timeOf(instant: string | null | undefined): number {
  return instant ? Date.parse(instant) : 0;
}

/** The charts that may be due, of those given or of all. `now` is the server's time. */
export async function chartsToCheck(replica: Replica, now: number, among?: ReadonlySet<string>): Promise<string[]> {
  const { directory, roster } = replica;
  const booked = new Set(await replica.patientsWithProcedures(now - ACTIVE_MS, now + BEFORE_PROCEDURE_MS));
  const candidates = (): { id: string }[] => [
    ...roster.listings.filter(({ receivedAt }) => now - receivedAt < ACTIVE_MS),
    ...directory.own('patient'),
    ...directory.own('bundle'),
  ];
  const ids = among ?? new Set([...booked, ...candidates().map(({ id }) => id)]);
  const activeAt = (id: string): number => {
    const patient = directory.get('patient', id);
    if (!patient) return directory.get('bundle', id)?.status === 'open' ? now : 0;
    if (patient.deleted) return 0;
    return booked.has(id) ? now : timeOf(patient.lastReceivedAt);
  };
  return [...ids]
    .map((id) => ({ id, at: activeAt(id) }))
    .filter(({ at }) => now - at < ACTIVE_MS)
    .sort((first, second) => second.at - first.at)
    .slice(0, MOST_CHARTS)
    .map(({ id }) => id);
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
  const lastArrival = files.reduce((last, { receivedAt }) => Math.max(last, timeOf(receivedAt)), 0);
  if (!hasProcedureSince(ACTIVE_MS) && now - lastArrival >= ACTIVE_MS) return [];
  const forTheatre = hasProcedureSince(PROCEDURE_DAY_MS);
  const picturesSince = Math.max(lastArrival, forTheatre ? now - DAY_MS : 0);

  function renditionsOf({ hasThumbnail, kind, uploadState, receivedAt }: Media): Rendition[] {
    const isStored = uploadState === 'stored';
    return [
      ...(hasThumbnail ? (['thumbnail'] as const) : []),
      ...(isStored && kind === 'photo' ? (['preview'] as const) : []),
      ...(isStored && holdsOriginals && now - timeOf(receivedAt) < ACTIVE_MS ? (['content'] as const) : []),
    ];
  }

  return files.flatMap((media) =>
    renditionsOf(media).map((rendition) => ({
      chartId,
      file: { id: media.id, bytes: media.bytes, sha256: media.sha256 },
      rendition,
      ...(rendition === 'content'
        ? { need: NEED.content, bytes: media.bytes, since: timeOf(media.receivedAt) }
        : {
            need: NEED[rendition] + (forTheatre ? NEED_OF_THEATRE : 0),
            bytes: USUAL_PICTURE_BYTES,
            since: picturesSince,
          }),
    })),
  );
}
