import { MINUTE_MS } from '@clinic-photos/domain';
import type { Media, Patient } from '@clinic-photos/domain';
import type { Listing, Status } from '@clinic-photos/sync';

/** Files that arrived this close to a patient's latest belong to the same visit. */
const VISIT_MS = 6 * 60 * MINUTE_MS;

// Order is by the server's clock, so a phone whose own is wrong can neither stay on top nor hide.
// What this device has not sent yet is newer than anything that has arrived.
const NOT_SENT = Number.MAX_SAFE_INTEGER;

function arrivalOf({ receivedAt }: Media): number {
  return receivedAt === null ? NOT_SENT : Date.parse(receivedAt);
}

export function patientsWithUnsentFiles({ outbox }: Status): string[] {
  return [...new Set(outbox.flatMap(({ media }) => media?.patientId ?? []))];
}

/** The patients whose files arrived last, latest first. One pass, since it runs after every sync. */
export function latestPatients(listings: readonly Listing[], unsent: ReadonlySet<string>, count: number): Patient[] {
  const latest: { listing: Listing; at: number }[] = [];
  for (const listing of listings) {
    const at = unsent.size > 0 && unsent.has(listing.id) ? NOT_SENT : listing.receivedAt;
    if (at <= (latest[count - 1]?.at ?? 0)) continue;
    const place = latest.findIndex((other) => other.at < at);
    latest.splice(place < 0 ? latest.length : place, 0, { listing, at });
    latest.length = Math.min(latest.length, count);
  }
  return latest.map(({ listing }) => listing.patient);
}

/** The files of a chart's last visit, latest first. */
export function latestVisit(media: readonly Media[]): Media[] {
  const sorted = [...media].reverse().sort((first, second) => arrivalOf(second) - arrivalOf(first));
  const lastArrived = sorted.find(({ receivedAt }) => receivedAt !== null);
  const from = sorted[0]?.receivedAt === null ? Date.now() : lastArrived ? arrivalOf(lastArrived) : 0;
  return sorted.filter((file) => arrivalOf(file) >= from - VISIT_MS);
}
