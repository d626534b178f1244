import { currentShots } from '@clinic-photos/domain';
import type { Media } from '@clinic-photos/domain';

const MARKS = {
  retaken: {
    label: 'Retaken',
    tone: 'neutral',
    icon: 'refresh-outline',
    meaning: 'A later shot replaced this one. Both are kept.',
  },
  refiled: {
    label: 'Refiled',
    tone: 'purple',
    icon: 'return-down-forward-outline',
    meaning: 'This was first filed under another patient.',
  },
  recovered: {
    label: 'Recovered',
    tone: 'capture',
    icon: 'medkit-outline',
    meaning: 'A device sent this again after the server was restored from a backup.',
  },
  clock: {
    label: 'Clock off',
    tone: 'warning',
    icon: 'time-outline',
    meaning: 'The device’s clock was far off, so the capture time may be wrong.',
  },
} as const;

export type Mark = (typeof MARKS)[keyof typeof MARKS];

export function retakenIds(media: readonly Media[]): ReadonlySet<string> {
  const current = new Set(currentShots(media));
  return new Set(media.filter((item) => item.kind === 'photo' && !current.has(item)).map(({ id }) => id));
}

/** What someone who relies on this file should know of its history. */
export function marksOf(media: Media, retaken: boolean): Mark[] {
  return [
    retaken && MARKS.retaken,
    media.patientChanges.length > 0 && MARKS.refiled,
    media.recovered && MARKS.recovered,
    media.clockSkewed && MARKS.clock,
  ].filter((mark) => mark !== false);
}
