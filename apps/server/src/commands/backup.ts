import { resolve } from 'node:path';
import { Command } from 'commander';
import { backUp } from '../features/oversight/backup/back-up';
import { type AdminRecovery, readmitAdmins, startNewEpoch } from '../features/oversight/backup/new-epoch';
import { restore } from '../features/oversight/backup/restore';
import { isoTime } from '../runtime/clock';
import type { MediaKey } from '../storage/db/schema';
import { OperatorError } from '../runtime/errors';
import { isInside } from '../storage';
import { showProgress } from './show-progress';
import { type StorageOptions, storageSettingsOf, withExistingData, withStorageOptions } from './storage-options';

function reportDamage(damaged: MediaKey[]): void {
  if (damaged.length === 0) return;
  for (const { clinicId, mediaId } of damaged) console.error(`Damaged: file ${mediaId} of clinic ${clinicId}`);
  throw new OperatorError(`Stored files that are missing or damaged: ${damaged.length}. Everything else was copied.`);
}

function printRecoveries(recoveries: AdminRecovery[]): void {
  console.log(
    'Everyone is signed out. An admin enters a recovery code in the app, then approves each device and gives each member of staff a new password code.',
  );
  for (const { code, email, clinicName, expiresAt } of recoveries) {
    console.log(`Recovery code: ${code}\n  for ${email} of ${clinicName}, until ${expiresAt}`);
  }
}

async function runBackup(folder: string, options: StorageOptions): Promise<void> {
  if (options.databaseUrl) {
    throw new OperatorError('Back up PostgreSQL with its own tools, and then the bucket. See docs/install.md.');
  }
  if (isInside(options.data, folder) || isInside(folder, options.data) || isInside(folder, options.keyFile)) {
    throw new OperatorError('Keep the backup apart from the data folder and the master key. Choose another folder.');
  }
  await withExistingData(options, async (services) => {
    const { snapshot, newObjects, damaged } = await backUp(services, folder, showProgress);
    console.log(`Saved snapshot ${snapshot} in ${folder}. New objects: ${newObjects}.`);
    reportDamage(damaged);
  });
}

async function runRestore(folder: string, options: StorageOptions & { snapshot?: string }): Promise<void> {
  const from = { folder, snapshot: options.snapshot };
  const { snapshot, recoveries, damaged } = await restore(storageSettingsOf(options), from, showProgress);
  console.log(`Restored snapshot ${snapshot}.${damaged.length === 0 ? ' Every file matches its hash.' : ''}`);
  printRecoveries(recoveries);
  reportDamage(damaged);
}

export function backupCommand(): Command {
  return withStorageOptions(new Command('backup'))
    .description('add an encrypted snapshot of the embedded storage to a backup folder; the server may be running')
    .argument('<folder>', 'the backup folder', (path) => resolve(path))
    .action(runBackup);
}

export function restoreCommand(): Command {
  return withStorageOptions(new Command('restore'))
    .description('fill empty storage, embedded or PostgreSQL and S3, from a backup')
    .argument('<folder>', 'the backup folder', (path) => resolve(path))
    .option('--snapshot <name>', 'an earlier snapshot than the latest')
    .action(runRestore);
}

export function markRestoredCommand(): Command {
  return withStorageOptions(new Command('mark-restored'))
    .description('sign everyone out and start a new epoch, after the database was put back with other tools')
    .action((options: StorageOptions) =>
      withExistingData(options, async (services) => {
        await services.db.transaction().execute((db) => startNewEpoch(db, isoTime(services.now())));
        await services.auditHeads.declareRestored();
        printRecoveries(await readmitAdmins(services));
      }),
    );
}
