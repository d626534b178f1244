import { alignmentProblem, type Comparison, type Media, type NewComparison, pixelSizeOf } from '@clinic-photos/domain';
import type { Intake } from '../../accounts/access';
import { chartForAddition } from '../bundles/intake';
import type { Scope } from '../../../storage/db/schema';
import { Refusal, wrongPatient } from '../../../runtime/errors';
import { authorship } from '../records/authorship';
import { holdsEpisode, requireEpisodeIn, resolveChartId } from '../records/charts';
import { createOnce, findRecord, getRecord } from '../../../storage/records/store';
import type { StaffWrite } from '../../../storage/writes/write';

async function waitsToJoin(scope: Scope, photo: Media, other: Media): Promise<boolean> {
  const suggestedId = (await findRecord(scope, 'bundle', photo.patientId))?.suggestedPatientId;
  return Boolean(suggestedId && (await resolveChartId(scope, suggestedId)) === other.patientId);
}

/** The photo whose chart takes the comparison. Where one waits in Needs filing for the other's patient, the comparison waits with it. */
export async function hostPhoto(scope: Scope, before: Media, after: Media): Promise<Media | null> {
  if (before.patientId === after.patientId || (await waitsToJoin(scope, after, before))) return after;
  return (await waitsToJoin(scope, before, after)) ? before : null;
}

export function createComparison(write: StaffWrite, intake: Intake, details: NewComparison): Promise<Comparison> {
  return createOnce(write, {
    type: 'comparison',
    id: details.id,
    origin: [details.beforeMediaId, details.afterMediaId],
    build: async () => {
      const before = await getRecord(write, 'media', details.beforeMediaId);
      const after = await getRecord(write, 'media', details.afterMediaId);
      const host = await hostPhoto(write, before, after);
      // While it waited in a queue, one of its photos may have been refiled to another patient.
      if (!host && !intake.queued)
        throw wrongPatient('Compare requires two photos of the same patient', 'afterMediaId');
      if (before.kind !== 'photo' || after.kind !== 'photo')
        throw new Refusal(422, 'not_a_photo', 'Only photos can be compared');
      const problem = details.alignment && alignmentProblem(details.alignment, pixelSizeOf(after), pixelSizeOf(before));
      if (problem) throw new Refusal(422, 'invalid_alignment', problem, { field: 'alignment' });

      const photo = host ?? ((await holdsEpisode(write, before.patientId, details.episodeId)) ? before : after);
      const hasMoved = intake.queued && !(await holdsEpisode(write, photo.patientId, details.episodeId));
      const episodeId = hasMoved ? photo.episodeId : details.episodeId;
      await requireEpisodeIn(write, photo.patientId, episodeId);
      const work = { id: details.id, kind: 'comparison', note: null } as const;
      return {
        ...details,
        ...authorship(write),
        patientId: await chartForAddition(write, intake, photo.patientId, work),
        episodeId,
        note: details.note || null,
        mode: details.mode ?? 'sideBySide',
        alignment: details.alignment ?? null,
        withdrawn: !host,
      };
    },
  });
}
