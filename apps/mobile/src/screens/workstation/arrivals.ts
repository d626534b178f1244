import { MINUTE_MS } from '@clinic-photos/domain';
import type { Media, Patient } from '@clinic-photos/domain';
import type { Status } from '@clinic-photos/sync';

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
export function latestPatients(patients: readonly Patient[], unsent: ReadonlySet<string>, count: number): Patient[] {
  const latest: { patient: Patient; at: string }[] = [];
  for (const patient of patients) {
    // The server writes UTC, which sorts as text, and before "~".
    const at = unsent.size > 0 && unsent.has(patient.id) ? '~' : patient.lastReceivedAt;
    if (!at || at <= (latest[count - 1]?.at ?? '')) continue;
    const place = latest.findIndex((other) => other.at < at);
    latest.splice(place < 0 ? latest.length : place, 0, { patient, at });
    latest.length = Math.min(latest.length, count);
  }
  return latest.map(({ patient }) => patient);
}

/** The files of a chart's last visit, latest first. */
export function latestVisit(media: readonly Media[]): Media[] {
  const sorted = [...media].reverse().sort((first, second) => arrivalOf(second) - arrivalOf(first));
  const lastArrived = sorted.find(({ receivedAt }) => receivedAt !== null);
  const from = sorted[0]?.receivedAt === null ? Date.now() : lastArrived ? arrivalOf(lastArrived) : 0;
  return sorted.filter((file) => arrivalOf(file) >= from - VISIT_MS);
}
