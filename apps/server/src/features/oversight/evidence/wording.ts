import type { Media, Phase } from '@clinic-photos/domain';
import type { PatientRecord } from './record';

/** Spelt out, since an export's readers are often not clinicians. */
export const PHASE_WORDS: Record<Phase, string> = {
  pre: 'Before treatment',
  intra: 'During treatment',
  post: 'After treatment',
  followup: 'Follow-up',
};

/** A device may know a zone that this server does not. The index names its zone, so UTC then misleads nobody. */
export function clockIn(timeZone = 'UTC'): Intl.DateTimeFormat {
  const date = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const time = { hour: '2-digit', minute: '2-digit', second: '2-digit', hourCycle: 'h23' } as const;
  try {
    return new Intl.DateTimeFormat('en', { ...date, ...time, timeZone, timeZoneName: 'longOffset' });
  } catch {
    return clockIn('UTC');
  }
}

/** In the export's one zone: "2025-03-01 23:30:00 UTC+09:00". */
export function timeOf({ order }: PatientRecord, instant: string): string {
  if (!instant) return 'at an unknown time';
  const parts = Object.fromEntries(
    order.clock.formatToParts(new Date(instant)).map(({ type, value }) => [type, value]),
  );
  const { year, month, day, hour, minute, second, timeZoneName = '' } = parts;
  return `${year}-${month}-${day} ${hour}:${minute}:${second} ${timeZoneName.replace(/^GMT(\+00:00)?/, 'UTC')}`;
}

/** With its code, since many devices carry the same label. */
export function deviceNameOf({ devices }: PatientRecord, deviceId: string | null): string | undefined {
  const device = devices.get(deviceId ?? '');
  return device && `${device.label} (${device.shortCode})`;
}

export function nameOf({ staff }: PatientRecord, userId: string): string {
  return staff.get(userId)?.displayName ?? `Staff member ${userId}`;
}

export function byline(record: PatientRecord, userId: string, instant: string): string {
  return `${nameOf(record, userId)}, ${timeOf(record, instant)}`;
}

export function serial(index: number): string {
  return String(index + 1).padStart(4, '0');
}

/** The number by which the index, the file names and the audit trail know each file. */
export function numberFiles(media: Media[]): Map<string, string> {
  return new Map(media.map(({ id }, index) => [id, serial(index)]));
}
