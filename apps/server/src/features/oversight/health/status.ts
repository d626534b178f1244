import { type ServerStatus, serverStatusSchema } from '@clinic-photos/domain';
import { isoTime } from '../../../runtime/clock';
import { freeBytesIn } from '../../../storage/blobs/durable';
import { readFact, setFact } from '../../../storage/db/installation';
import type { Scope } from '../../../storage/db/schema';
import { selectWaiting } from '../../../storage/records/store';
import type { Access } from '../../accounts/access';
import type { Feature } from '../../api';
import { selectUnsafeFiles } from '../../files/damage';
import type { Services } from '../../services';
import { readBackupRecord } from '../backup/record';

const config: Access = { access: 'manageDevices' };
const response = { 200: serverStatusSchema };

async function readStatus({ blobs, folder, now }: Services, { db, clinicId }: Scope): Promise<ServerStatus> {
  async function count(records: ReturnType<typeof selectWaiting>): Promise<number> {
    const counting = records.where('clinicId', '=', clinicId).select(db.fn.countAll<number>().as('count'));
    return (await counting.executeTakeFirstOrThrow()).count;
  }
  return {
    now: isoTime(now()),
    backup: await readBackupRecord(db),
    keyKeptAt: (await readFact(db, `keyKept ${clinicId}`)) ?? null,
    damagedFiles: await count(selectUnsafeFiles(db, 'damaged')),
    lostFiles: await count(selectUnsafeFiles(db, 'lost')),
    freeBytes: (await blobs.freeBytes?.()) ?? (folder ? await freeBytesIn(folder) : null),
    conflicts: await count(selectWaiting(db).where('type', '=', 'conflict')),
    needsFiling: await count(selectWaiting(db).where('type', '=', 'bundle')),
  };
}

export const statusRoutes: Feature = (api, services) => {
  api.get('/status', { config, schema: { summary: "Whether the clinic's photos are safe", response } }, ({ scope }) =>
    readStatus(services, scope),
  );

  api.post(
    '/status/key-kept',
    { config, schema: { summary: 'Confirm that a copy of the master key is kept elsewhere', response } },
    async ({ scope, commit }) => {
      await commit(async (write) => {
        await setFact(write.db, `keyKept ${write.clinicId}`, write.at);
        await write.audit('edit', 'clinic', write.clinicId);
      });
      return readStatus(services, scope);
    },
  );
};
