import type { Episode, EpisodeEdit, NewEpisode } from '@clinic-photos/domain';
import type { Intake } from '../../accounts/access';
import { chartForNewWork } from '../bundles/intake';
import { authorship } from '../records/authorship';
import { createOnce, getRecord, saveRecord } from '../../../storage/records/store';
import type { StaffWrite } from '../../../storage/writes/write';

export function createEpisode(write: StaffWrite, intake: Intake, details: NewEpisode): Promise<Episode> {
  return createOnce(write, {
    type: 'episode',
    id: details.id,
    origin: [details.patientId],
    build: async () => ({
      ...details,
      ...authorship(write),
      patientId: await chartForNewWork(write, intake, details.patientId),
    }),
  });
}

export async function editEpisode(
  write: StaffWrite,
  id: string,
  { changeId, ...changed }: EpisodeEdit,
): Promise<Episode> {
  const episode = await getRecord(write, 'episode', id);
  if (await write.isRepeat(changeId)) return episode;
  await write.audit('edit', 'episode', id, { patientId: episode.patientId });
  return saveRecord(write, 'episode', { ...episode, ...changed });
}
