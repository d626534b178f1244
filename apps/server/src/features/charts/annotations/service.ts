import { type Annotation, HELD_VERSION, type NewAnnotation } from '@clinic-photos/domain';
import type { Intake } from '../../accounts/access';
import { chartForAddition } from '../bundles/intake';
import { authorship } from '../records/authorship';
import { createOnce, getRecord } from '../../../storage/records/store';
import type { StaffWrite } from '../../../storage/writes/write';
import { nextVersion } from './versions';

/** Every save becomes the next version, so two doctors' saves both survive. */
export function createAnnotation(write: StaffWrite, intake: Intake, details: NewAnnotation): Promise<Annotation> {
  const { id } = details;
  return createOnce(write, {
    type: 'annotation',
    id,
    origin: [details.mediaId],
    build: async () => {
      const media = await getRecord(write, 'media', details.mediaId);
      const patientId = await chartForAddition(write, intake, media.patientId, { id, kind: 'annotation', note: null });
      const version = patientId === media.patientId ? await nextVersion(write, media) : HELD_VERSION;
      return { ...details, ...authorship(write), patientId, version };
    },
  });
}
