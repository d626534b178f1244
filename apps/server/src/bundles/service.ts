import type { Bundle, NewBundle } from '@clinic-photos/domain';
import { idConflict } from '../errors';
import { authorship } from '../records/authorship';
import { chartExists } from '../records/charts';
import { createOnce } from '../records/store';
import type { StaffWrite } from '../writes/write';

/** Opens a chart for shots that are taken before the patient is known. */
export function createBundle(write: StaffWrite, { id }: NewBundle): Promise<Bundle> {
  return createOnce(write, {
    type: 'bundle',
    id,
    build: async () => {
      if (await chartExists(write, id)) throw idConflict();
      return {
        id,
        ...authorship(write),
        deviceId: write.actor.deviceId,
        reason: 'unidentified',
        typedPatient: null,
        suggestedPatientId: null,
        status: 'open',
      } as const;
    },
  });
}
