import type { Annotation, Media, NewAnnotation } from '@clinic-photos/domain';
import type { Scope } from '../db/schema';
import { authorship } from '../records/authorship';
import { createOnce, getRecord, selectRecords } from '../records/store';
import type { StaffWrite } from '../writes/write';

async function countVersions(scope: Scope, media: Media): Promise<number> {
  const versions = await selectRecords(scope)
    .select('id')
    .where('chartId', '=', media.patientId)
    .where('type', '=', 'annotation')
    .where('mediaId', '=', media.id)
    .execute();
  return versions.length;
}

/** Every save becomes the next version, so two doctors' saves both survive. */
export function createAnnotation(write: StaffWrite, details: NewAnnotation): Promise<Annotation> {
  return createOnce(write, {
    type: 'annotation',
    id: details.id,
    origin: [details.mediaId],
    build: async () => {
      const media = await getRecord(write, 'media', details.mediaId);
      return {
        ...details,
        ...authorship(write),
        patientId: media.patientId,
        version: (await countVersions(write, media)) + 1,
      };
    },
  });
}
