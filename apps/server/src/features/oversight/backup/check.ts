import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openEmbeddedDatabase, type Storage } from '../../../storage';
import type { Keyring } from '../../../storage/crypto/keyring';
import { migrate } from '../../../storage/db/migrate';
import type { MediaKey } from '../../../storage/db/schema';
import { prepareBulkLoad } from '../../../storage/db/sqlite';
import { findUnsound, matchesHash, storedFiles } from '../../files/integrity';
import { listParts } from '../../files/store';
import { FileVault } from '../../files/vault';
import type { Archive } from './archive';
import { Copies } from './copies';
import type { Progress } from './progress';
import { findBroken, requireOwnFolder } from './snapshots';
import { loadTables } from './tables';

const FILE_TABLES = ['clinics', 'records', 'files', 'fileParts'];

export interface BackupFindings {
  snapshot: string;
  files: number;
  /** Snapshots that cannot be restored. */
  broken: string[];
  damaged: MediaKey[];
}

/** Reads a snapshot's files as a restore would, through a temporary database that is encrypted like the real one. */
async function findDamagedCopies(
  archive: Archive,
  keys: Keyring,
  name: string,
  progress: Progress,
): Promise<Pick<BackupFindings, 'files' | 'damaged'>> {
  const snapshot = await archive.readSnapshot(name);
  const tables = snapshot.tables.filter((table) => FILE_TABLES.includes(table.name));
  const scratch = await mkdtemp(join(tmpdir(), 'clinic-photos-check-'));
  const { db } = openEmbeddedDatabase(scratch, keys);
  try {
    await prepareBulkLoad(db);
    await migrate(db, snapshot.migration);
    await db.transaction().execute((loading) => loadTables(loading, archive, { ...snapshot, tables }, progress));
    const vault = new FileVault(await archive.openObjects(), keys);
    const advance = progress('Checking files');
    let files = 0;
    const damaged = await findUnsound(
      storedFiles(db),
      (media) => matchesHash({ db, clinicId: media.clinicId }, vault, media),
      () => void (files++, advance()),
    );
    return { files, damaged };
  } finally {
    await db.destroy();
    await rm(scratch, { recursive: true });
  }
}

/** Checks the records of every snapshot, and each file of one against its SHA-256. It needs only the master key. */
export async function checkBackup(
  archive: Archive,
  keys: Keyring,
  progress: Progress,
  wanted?: string,
): Promise<BackupFindings> {
  const snapshot = await archive.chooseSnapshot(wanted);
  await requireOwnFolder(archive);
  const broken = await findBroken(archive, [], progress('Checking snapshots'));
  if (broken.includes(snapshot)) return { snapshot, broken, files: 0, damaged: [] };
  return { snapshot, broken, ...(await findDamagedCopies(archive, keys, snapshot, progress)) };
}

/** Copies a file from the live store again, and says whether the backup now holds it. */
export async function replaceCopy(live: Storage, archive: Archive, file: MediaKey): Promise<boolean> {
  const copies = new Copies(live, await archive.openObjects());
  const parts = await listParts({ db: live.db, clinicId: file.clinicId }, file.mediaId);
  let isWhole = parts.length > 0;
  for (const part of parts) isWhole = (await copies.ensure({ ...file, ...part }, 'content')) && isWhole;
  return isWhole;
}
