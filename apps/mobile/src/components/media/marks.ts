import { catalogueOf, firstCapturedAt, isLost } from '@clinic-photos/domain';
import type { ChartPhotos, Media } from '@clinic-photos/domain';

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

export function retakenIds(chart: ChartPhotos): ReadonlySet<string> {
  return new Set(catalogueOf(chart).shots.flatMap(({ photo, replaced }) => (replaced ? photo.id : [])));
}

/** What someone who relies on this file should know of its history. */
export function marksOf(media: Media, retaken: boolean): Mark[] {
  return [
    retaken && MARKS.retaken,
    media.patientChanges.some(({ wasUnidentified }) => !wasUnidentified) && MARKS.refiled,
    media.recovered && !isLost(media) && MARKS.recovered,
    media.clockSkewed && !firstCapturedAt(media) && MARKS.clock,
  ].filter((mark) => mark !== false);
}
