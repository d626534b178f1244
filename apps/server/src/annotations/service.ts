import type { Annotation, Media, NewAnnotation } from '@clinic-photos/domain';
import { type Intake, requireMayAddTo } from '../bundles/intake';
import type { Scope } from '../db/schema';
import { authorship } from '../records/authorship';
import { createOnce, getRecord, parseRecord, selectRecords } from '../records/store';
import type { StaffWrite } from '../writes/write';

export async function annotationVersions(scope: Scope, media: Media): Promise<number[]> {
  const rows = await selectRecords(scope)
    .select('body')
    .where('chartId', '=', media.patientId)
    .where('type', '=', 'annotation')
    .where('mediaId', '=', media.id)
    .execute();
  return rows.map((row) => parseRecord<'annotation'>(row).version);
}

/** Every save becomes the next version, so two doctors' saves both survive. */
export function createAnnotation(write: StaffWrite, intake: Intake, details: NewAnnotation): Promise<Annotation> {
  return createOnce(write, {
    type: 'annotation',
    id: details.id,
    origin: [details.mediaId],
    build: async () => {
      const media = await getRecord(write, 'media', details.mediaId);
      await requireMayAddTo(write, intake, media.patientId);
      return {
        ...details,
        ...authorship(write),
        patientId: media.patientId,
        version: Math.max(0, ...(await annotationVersions(write, media))) + 1,
      };
    },
  });
}
