import {
  afterFlip,
  afterTurn,
  bodySiteSchema,
  calendarDateOf,
  groupBy,
  phaseSchema,
  reasonSchema,
  sideOfView,
  sideSchema,
} from '@clinic-photos/domain';
import type { Media, Oriented, Refile } from '@clinic-photos/domain';
import { z } from 'zod';
import { today } from '@/format/dates';

/** The files differ in this field, and each keeps its own. */
export const MIXED = '(mixed)';
export const NONE = '(none)';
/** They take their own episodes to the other patient. */
export const OWN_EPISODES = '(own)';

const fieldsSchema = z.object({
  patientId: z.string().min(1, 'Choose the patient'),
  episodeId: z.string().min(1, 'Choose an episode'),
  phase: z.string(),
  view: z.string(),
  side: z.string(),
  /** This and the date are empty where the files differ. */
  bodySite: bodySiteSchema,
  date: z.string(),
  /** Each turn and flip that the doctor has pressed, in order. */
  moves: z.array(z.enum(['left', 'right', 'flip'])),
  reason: z.string(),
});
export type RefileValues = z.infer<typeof fieldsSchema>;
type Correction = Omit<Refile, 'mediaIds'>;

export function refileFormSchema(opened: RefileValues): typeof fieldsSchema {
  const isKept = (date: string): boolean => date === opened.date || date === '';
  return fieldsSchema
    .refine(({ date }) => isKept(date) || date >= '1900', { path: ['date'], error: 'The date cannot be before 1900' })
    .refine(({ date }) => isKept(date) || date <= today(), {
      path: ['date'],
      error: 'The date cannot be in the future',
    })
    .refine(({ patientId, reason }) => patientId === opened.patientId || reasonSchema.safeParse(reason).success, {
      path: ['reason'],
      error: 'Give the reason for the change of patient, in up to 500 characters',
    });
}

export function valuesOf(patientId: string, media: readonly Media[]): RefileValues {
  function shared(read: (file: Media) => string | null, mixed = MIXED, none = NONE): string {
    const [only = none, ...others] = new Set(media.map((file) => read(file) ?? none));
    return others.length > 0 ? mixed : only;
  }
  return {
    patientId,
    episodeId: shared(({ episodeId }) => episodeId),
    phase: shared(({ phase }) => phase),
    view: shared(({ view }) => view),
    side: shared(({ side }) => side),
    bodySite: shared(({ bodySite }) => bodySite, '', ''),
    date: shared(({ capturedAt }) => calendarDateOf(capturedAt), ''),
    moves: [],
    reason: '',
  };
}

/** The side that goes with a newly chosen view, so that a left profile is never left marked as right. */
export function sideAfterView(before: RefileValues, view: string): string {
  return sideOfView(view) ?? (sideOfView(before.view) ? NONE : before.side);
}

export function afterMoves(photo: Oriented, moves: RefileValues['moves']): Oriented {
  return moves.reduce<Oriented>(
    (now, move) => (move === 'flip' ? afterFlip(now) : afterTurn(now, move === 'left' ? -1 : 1)),
    photo,
  );
}

/**
 * Only what was changed, so that a colleague's correction of another field survives. A new date keeps each file's time
 * of day, and a turn starts from how each is shown, so the files may need more than one correction between them.
 */
export function correctionsOf(
  opened: RefileValues,
  saved: RefileValues,
  media: readonly Media[],
): [Media[], Correction][] {
  const changed = (field: keyof RefileValues): boolean => saved[field] !== opened[field];
  const common: Correction = {
    ...(changed('patientId') && { patientId: saved.patientId, reason: saved.reason }),
    ...(changed('episodeId') && saved.episodeId !== OWN_EPISODES && { episodeId: saved.episodeId }),
    ...(changed('phase') && { phase: phaseSchema.parse(saved.phase) }),
    ...(changed('view') && { view: saved.view === NONE ? null : saved.view }),
    ...(changed('bodySite') && { bodySite: saved.bodySite || null }),
    // With a site, the side is the site's, and a profile among the files keeps its own.
    ...(changed('side') && {
      side: sideSchema.safeParse(saved.side).data ?? null,
      ...(media.length > 1 && !changed('view') && { siteId: null }),
    }),
  };
  function ownOf(file: Media): Correction {
    const { rotation, flipped } = afterMoves(file, saved.moves);
    const isTurned = file.kind === 'photo' && ((rotation ?? 0) !== (file.rotation ?? 0) || !flipped !== !file.flipped);
    return {
      ...(changed('date') && saved.date && { capturedAt: saved.date + file.capturedAt.slice(saved.date.length) }),
      ...(isTurned && { rotation: rotation ?? 0, flipped: !!flipped }),
    };
  }
  const own = [...groupBy(media, (file) => JSON.stringify(ownOf(file))).values()].map(
    (files): [Media[], Correction] => [files, ownOf(files[0])],
  );
  // A change of patient comes last, since the others name the chart that the doctor saw.
  return [...own, [[...media], common] as [Media[], Correction]].filter(
    ([, correction]) => Object.keys(correction).length > 0,
  );
}
