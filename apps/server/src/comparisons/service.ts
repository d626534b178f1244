import type { Comparison, NewComparison } from '@clinic-photos/domain';
import { Refusal, wrongPatient } from '../errors';
import { authorship } from '../records/authorship';
import { requireEpisodeIn } from '../records/charts';
import { createOnce, getRecord } from '../records/store';
import type { StaffWrite } from '../writes/write';

export function createComparison(write: StaffWrite, details: NewComparison): Promise<Comparison> {
  return createOnce(write, {
    type: 'comparison',
    id: details.id,
    origin: [details.beforeMediaId, details.afterMediaId],
    build: async () => {
      const before = await getRecord(write, 'media', details.beforeMediaId);
      const after = await getRecord(write, 'media', details.afterMediaId);
      if (before.patientId !== after.patientId)
        throw wrongPatient('Compare requires two photos of the same patient', 'afterMediaId');
      if (before.kind !== 'photo' || after.kind !== 'photo')
        throw new Refusal(422, 'not_a_photo', 'Only photos can be compared');
      await requireEpisodeIn(write, before.patientId, details.episodeId);
      return {
        ...details,
        ...authorship(write),
        patientId: before.patientId,
        note: details.note || null,
        mode: details.mode ?? 'sideBySide',
        alignment: details.alignment ?? null,
        withdrawn: false,
      };
    },
  });
}
