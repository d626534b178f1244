import type { NewShotList, ShotList } from '@clinic-photos/domain';
import { authorship } from '../records/authorship';
import { createOnce } from '../../../storage/records/store';
import type { StaffWrite } from '../../../storage/writes/write';

export function createShotList(write: StaffWrite, details: NewShotList): Promise<ShotList> {
  return createOnce(write, { type: 'shotList', id: details.id, build: () => ({ ...details, ...authorship(write) }) });
}
