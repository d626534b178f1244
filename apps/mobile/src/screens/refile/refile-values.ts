import { phaseSchema, reasonSchema, sideOfView, sideSchema } from '@clinic-photos/domain';
import type { Media, Refile } from '@clinic-photos/domain';
import { z } from 'zod';

/** The files differ in this field, and each keeps its own. */
export const MIXED = '(mixed)';
export const NONE = '(none)';
export const NEW_EPISODE = '(new)';

const fieldsSchema = z.object({
  patientId: z.string().min(1, 'Choose the patient'),
  episodeId: z.string().min(1, 'Choose an episode'),
  phase: z.string(),
  view: z.string(),
  side: z.string(),
  reason: z.string(),
});
export type RefileValues = z.infer<typeof fieldsSchema>;

export function refileFormSchema(fromPatientId: string): typeof fieldsSchema {
  return fieldsSchema.refine(
    ({ patientId, reason }) => patientId === fromPatientId || reasonSchema.safeParse(reason).success,
    { path: ['reason'], error: 'Give the reason for the change of patient, in up to 500 characters' },
  );
}

export function valuesOf(patientId: string, media: readonly Media[]): RefileValues {
  function shared(field: 'episodeId' | 'phase' | 'view' | 'side'): string {
    const [only = NONE, ...others] = new Set(media.map((item) => item[field] ?? NONE));
    return others.length > 0 ? MIXED : only;
  }
  const filing = { episodeId: shared('episodeId'), phase: shared('phase'), view: shared('view'), side: shared('side') };
  return { patientId, ...filing, reason: '' };
}

/** The side that goes with a newly chosen view, so that a left profile is never left marked as right. */
export function sideAfterView(before: RefileValues, view: string): string {
  return sideOfView(view) ?? (sideOfView(before.view) ? NONE : before.side);
}

/** Only what was changed, so that a colleague's correction of another field survives. */
export function correctionOf(opened: RefileValues, saved: RefileValues): Omit<Refile, 'mediaIds' | 'changeId'> {
  const changed = (field: keyof RefileValues): boolean => saved[field] !== opened[field];
  return {
    ...(changed('patientId') && { patientId: saved.patientId, reason: saved.reason }),
    ...(changed('episodeId') && { episodeId: saved.episodeId }),
    ...(changed('phase') && { phase: phaseSchema.parse(saved.phase) }),
    ...(changed('view') && { view: saved.view === NONE ? null : saved.view }),
    ...(changed('side') && { side: saved.side === NONE ? null : sideSchema.parse(saved.side) }),
  };
}
