import type { Media, Phase } from '@clinic-photos/domain';
import type { PatientRecord } from './record';

/** Spelt out, since an export's readers are often not clinicians. */
export const PHASE_WORDS: Record<Phase, string> = {
  pre: 'Before treatment',
  intra: 'During treatment',
  post: 'After treatment',
  followup: 'Follow-up',
};

/** As it was recorded, with its own offset: "2025-03-01 23:30:00 UTC+09:00". */
export function timeOf(instant: string): string {
  return instant.replace('T', ' ').replace(/(?:\.\d+)?(?:Z|([+-][\d:]+))$/, ' UTC$1');
}

export function nameOf({ staff }: PatientRecord, userId: string): string {
  return staff.get(userId)?.displayName ?? `Staff member ${userId}`;
}

export function byline(record: PatientRecord, userId: string, instant: string): string {
  return `${nameOf(record, userId)}, ${timeOf(instant)}`;
}

export function serial(index: number): string {
  return String(index + 1).padStart(4, '0');
}

/** The number by which the index, the file names and the audit trail know each file. */
export function numberFiles(media: Media[]): Map<string, string> {
  return new Map(media.map(({ id }, index) => [id, serial(index)]));
}
