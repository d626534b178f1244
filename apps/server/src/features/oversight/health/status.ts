import { type ChangeType, type ServerStatus, serverStatusSchema } from '@clinic-photos/domain';
import { sql } from 'kysely';
import { isoTime } from '../../../runtime/clock';
import { freeBytesIn } from '../../../storage/blobs/durable';
import { readFact, setFact } from '../../../storage/db/installation';
import type { Scope } from '../../../storage/db/schema';
import { selectRecords } from '../../../storage/records/store';
import type { Access } from '../../accounts/access';
import type { Feature } from '../../api';
import type { Services } from '../../services';
import { readBackupRecord } from '../backup/record';

const config: Access = { access: 'manageDevices' };
const response = { 200: serverStatusSchema };

async function readStatus({ blobs, folder, now }: Services, scope: Scope): Promise<ServerStatus> {
  const { db, clinicId } = scope;
  const count = db.fn.countAll<number>().as('count');
  // A partial index is used only where the query holds its condition as written.
  const waiting = await selectRecords(scope)
    .where('waits', '=', sql.lit(1))
    .select(['type', count])
    .groupBy('type')
    .execute();
  const waitingOf = (type: ChangeType): number => waiting.find((row) => row.type === type)?.count ?? 0;
  const damaged = db.selectFrom('damagedFiles').select(count).where('clinicId', '=', clinicId);
  return {
    now: isoTime(now()),
    backup: await readBackupRecord(db),
    keyKeptAt: (await readFact(db, `keyKept ${clinicId}`)) ?? null,
    damagedFiles: (await damaged.executeTakeFirstOrThrow()).count,
    lostFiles: waitingOf('media'),
    freeBytes: (await blobs.freeBytes?.()) ?? (folder ? await freeBytesIn(folder) : null),
    conflicts: waitingOf('conflict'),
    needsFiling: waitingOf('bundle'),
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
