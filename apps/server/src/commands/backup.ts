import { resolve } from 'node:path';
import { Command } from 'commander';
import { findDamagedPreviews } from '../features/files/integrity';
import { forgetPreview } from '../features/files/store';
import { Archive } from '../features/oversight/backup/archive';
import { backUp } from '../features/oversight/backup/back-up';
import { type AdminRecovery, readmitAdmins, startNewEpoch } from '../features/oversight/backup/new-epoch';
import { noteBackup } from '../features/oversight/backup/record';
import { restore } from '../features/oversight/backup/restore';
import { isoTime } from '../runtime/clock';
import type { MediaKey } from '../storage/db/schema';
import { OperatorError } from '../runtime/errors';
import { isInside } from '../storage';
import { showProgress } from './show-progress';
import { type StorageOptions, storageSettingsOf, withExistingData, withStorageOptions } from './storage-options';

function failOnDamage(damaged: MediaKey[], summary: string): void {
  if (damaged.length === 0) return;
  for (const { clinicId, mediaId } of damaged) console.error(`Damaged: file ${mediaId} of clinic ${clinicId}`);
  throw new OperatorError(`Stored files that are missing or damaged: ${damaged.length}. ${summary}`);
}

function printRecoveries(recoveries: AdminRecovery[]): void {
  console.log(
    'Everyone is signed out. An admin enters a recovery code in the app, then approves each device and gives each member of staff a new password code.',
  );
  for (const { code, email, clinicName, expiresAt } of recoveries) {
    console.log(`Recovery code: ${code}\n  for ${email} of ${clinicName}, until ${expiresAt}`);
  }
}

export function checkBackupFolder(folder: string, options: StorageOptions): void {
  if (options.databaseUrl) {
    throw new OperatorError('Back up PostgreSQL with its own tools, and then the bucket. See docs/install.md.');
  }
  if (isInside(options.data, folder) || isInside(folder, options.data) || isInside(folder, options.keyFile)) {
    throw new OperatorError('Keep the backup apart from the data folder and the master key. Choose another folder.');
  }
}

async function runBackup(folder: string, options: StorageOptions): Promise<void> {
  checkBackupFolder(folder, options);
  await withExistingData(options, async (services) => {
    const { snapshot, newObjects, damaged, setAside } = await backUp(services, folder, showProgress);
    for (const name of setAside) console.log(`Snapshot ${name} can no longer be restored, and was set aside.`);
    failOnDamage(damaged, `Snapshot ${snapshot} lacks them, and holds everything else.`);
    console.log(`Saved snapshot ${snapshot} in ${folder}. New objects: ${newObjects}.`);
  });
}

function runRepair(folder: string, options: StorageOptions): Promise<void> {
  return withExistingData(options, async (services) => {
    const archive = new Archive(folder, services.keys);
    await archive.chooseSnapshot();
    const damaged = await services.damage.survey(showProgress('Checking files'));
    const left = await services.damage.mendFrom(await archive.openObjects(), damaged);
    for (const { clinicId, mediaId } of await findDamagedPreviews(services))
      await forgetPreview({ db: services.db, clinicId }, mediaId);
    console.log(damaged.length === 0 ? 'No stored file is damaged.' : `Mended files: ${damaged.length - left.length}.`);
    failOnDamage(left, 'This backup has no sound copy of them. Try another, or a device that still holds them.');
  });
}

async function runRestore(folder: string, options: StorageOptions & { snapshot?: string }): Promise<void> {
  const from = { folder, snapshot: options.snapshot };
  const { snapshot, recoveries, damaged } = await restore(storageSettingsOf(options), from, showProgress);
  console.log(`Restored snapshot ${snapshot}.${damaged.length === 0 ? ' Every file matches its hash.' : ''}`);
  printRecoveries(recoveries);
  failOnDamage(damaged, 'Everything else was restored.');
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

export function repairCommand(): Command {
  return withStorageOptions(new Command('repair'))
    .description('mend damaged or missing stored files from a backup; the server may be running')
    .argument('<folder>', 'the backup folder', (path) => resolve(path))
    .action(runRepair);
}

export function markBackedUpCommand(): Command {
  return withStorageOptions(new Command('mark-backed-up'))
    .description('tell the status page that a backup with other tools has just succeeded')
    .action((options: StorageOptions) => withExistingData(options, (services) => noteBackup(services, null)));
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
