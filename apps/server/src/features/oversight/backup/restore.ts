import { AuditHeads, headNoteName } from '../audit/heads';
import { hasClinic } from '../../accounts/auth/setup';
import { isoTime } from '../../../runtime/clock';
import { readKeyFile } from '../../../storage/crypto/key-file';
import { createKeyring } from '../../../storage/crypto/keyring';
import { appliedMigrations, migrate } from '../../../storage/db/migrate';
import type { Db, MediaKey } from '../../../storage/db/schema';
import { OperatorError } from '../../../runtime/errors';
import { forEachAtOnce } from '../../../runtime/at-once';
import type { BlobStore } from '../../../storage/blobs/blob-store';
import { prepareBulkLoad } from '../../../storage/db/sqlite';
import { isUndamaged } from '../../files/integrity';
import { createServices } from '../../services';
import { connectStorage, openStorage, type Storage, type StorageSettings } from '../../../storage';
import { Archive, type Snapshot } from './archive';
import { type AdminRecovery, readmitAdmins, startNewEpoch } from './new-epoch';
import type { Progress } from './progress';
import { loadTables } from './tables';

export interface RestoreResult {
  snapshot: string;
  recoveries: AdminRecovery[];
  damaged: MediaKey[];
}

/** Only a shorter object, left by a run that was cut off, is replaced. Hashes are checked afterwards. */
async function copyObjects(from: BlobStore, to: BlobStore, progress: Progress): Promise<void> {
  const advance = progress('Copying files');
  await forEachAtOnce(from.list(), async (key) => {
    const [bytes, held] = await Promise.all([from.sizeOf(key), to.sizeOf(key)]);
    if (bytes && (held ?? 0) < bytes) {
      if (held !== null) await to.remove(key);
      await isUndamaged(to.put(key, from.read(key, { start: 0, end: bytes }), bytes));
    }
    advance();
  });
}

async function requireEmpty(db: Db, { migration }: Snapshot): Promise<void> {
  const present = (await appliedMigrations(db)).at(-1);
  if (present && (present > migration || (await hasClinic(db)))) {
    throw new OperatorError('A restore never overwrites data. Give it an empty --data folder, or an empty database.');
  }
}

/** Its database may be live, as in a rehearsal, and would then find its audit log signed by another. */
async function requireUnusedStore({ db, blobs }: Storage, { auditHeads = {} }: Snapshot): Promise<void> {
  // A restore that was cut off has passed this check, and may have left heads of its own.
  if ((await appliedMigrations(db)).length > 0) return;
  for (const clinicId of Object.keys(auditHeads)) {
    if (await blobs.getNote(headNoteName(clinicId))) {
      throw new OperatorError(
        "This folder or bucket holds another database's files. Give an empty --data folder, or an --s3-url that ends in a new folder.",
      );
    }
  }
}

async function restoreAuditHeads(storage: Storage, { auditHeads = {} }: Snapshot): Promise<void> {
  for (const { id } of await storage.db.selectFrom('clinics').select('id').execute()) {
    const head = auditHeads[id];
    // A clinic that was set up during the backup has no head in it.
    if (head === undefined) await new AuditHeads(storage, Date.now).begin(id);
    else await storage.blobs.putNote(headNoteName(id), Buffer.from(head, 'base64'));
  }
}

/** The records go in last and all at once, so a restore that was cut off can simply be run again. */
async function fill(storage: Storage, archive: Archive, snapshot: Snapshot, progress: Progress): Promise<void> {
  const { db, blobs } = storage;
  await requireEmpty(db, snapshot);
  await requireUnusedStore(storage, snapshot);
  if (storage.folder) await prepareBulkLoad(db);
  await migrate(db, snapshot.migration);
  await copyObjects(await archive.openObjects(), blobs, progress);
  await db.transaction().execute(async (transaction) => {
    await requireEmpty(transaction, snapshot);
    await loadTables(transaction, archive, snapshot, progress);
    await restoreAuditHeads({ ...storage, db: transaction }, snapshot);
    await startNewEpoch(transaction, isoTime(Date.now()));
  });
}

/** Fills empty storage, of either kind, from a backup, and checks every file's hash there. */
export async function restore(
  settings: StorageSettings,
  from: { folder: string; snapshot?: string },
  progress: Progress,
): Promise<RestoreResult> {
  const archive = new Archive(from.folder, createKeyring(await readKeyFile(settings.keyFile)));
  const name = await archive.chooseSnapshot(from.snapshot);
  const snapshot = await archive.readSnapshot(name);
  const empty = await connectStorage(settings);
  await fill(empty, archive, snapshot, progress).finally(() => empty.db.destroy());

  const storage = await openStorage(settings);
  try {
    const services = createServices(storage);
    const damaged = await services.damage.survey(progress('Checking hashes'));
    return { snapshot: name, damaged, recoveries: await readmitAdmins(services) };
  } finally {
    await storage.db.destroy();
  }
}
