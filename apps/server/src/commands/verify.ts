import { createPublicKey, type KeyObject } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { Command } from 'commander';
import { verifyAuditLogs } from '../features/oversight/audit/verify';
import { readKeyFile } from '../storage/crypto/key-file';
import { createKeyring } from '../storage/crypto/keyring';
import { signingKeyOf } from '../storage/crypto/signing';
import { findDamagedPages } from '../storage/db/sqlite';
import { OperatorError } from '../runtime/errors';
import { Archive } from '../features/oversight/backup/archive';
import { inTurn } from '../features/oversight/backup/back-up';
import { checkBackup, replaceCopy } from '../features/oversight/backup/check';
import { hasData } from '../storage';
import type { MediaKey } from '../storage/db/schema';
import { selectUnsafeFiles } from '../features/files/damage';
import { findDamagedPreviews } from '../features/files/integrity';
import type { Services } from '../features/services';
import { showProgress } from './show-progress';
import { pathSetting, setting, type StorageOptions, withExistingData, withStorageOptions } from './storage-options';

interface VerifyOptions extends StorageOptions {
  publicKey?: string;
  passphrase?: string;
  snapshot?: string;
}

function failOn(problems: string[]): void {
  for (const problem of problems) console.log(problem);
  if (problems.length > 0) throw new OperatorError(`The check failed. Problems found: ${problems.length}.`);
}

async function readPublicKey(path: string): Promise<KeyObject> {
  const pem = await readFile(path);
  try {
    const key = createPublicKey(pem);
    if (key.asymmetricKeyType === 'ed25519') return key;
  } catch {
    // The same message suits a file that holds no key at all.
  }
  throw new OperatorError(`${path} is not the public key that a server gives at /signing-key.`);
}

async function trustedKey({ publicKey, keyFile }: VerifyOptions): Promise<KeyObject | null> {
  if (publicKey) return readPublicKey(publicKey);
  return existsSync(keyFile) ? createPublicKey(signingKeyOf(createKeyring(await readKeyFile(keyFile)))) : null;
}

async function verifyExport(path: string, options: VerifyOptions): Promise<void> {
  const key = await trustedKey(options);
  const passphrase = options.passphrase?.trim().toUpperCase();
  const { checkExport } = await import('../features/oversight/evidence/check');
  const { problems, filesChecked } = await checkExport(path, key, passphrase);
  if (filesChecked === null) console.log('The export is encrypted. Give --passphrase to check its files one by one.');
  failOn(problems);
  if (!key) {
    throw new OperatorError(
      "No damage was found, but who signed this export is unchecked. Give --public-key, with the key from the server's /signing-key, or the server's --key-file.",
    );
  }
  const files = filesChecked === null ? '' : ` Files checked: ${filesChecked}.`;
  console.log(`The export is unchanged since the server signed it.${files}`);
}

/** The files whose copy the live data has replaced. On another machine there is none, and nothing is written. */
async function replaceCopies(archive: Archive, damaged: MediaKey[], options: VerifyOptions): Promise<Set<MediaKey>> {
  const replaced = new Set<MediaKey>();
  try {
    await archive.dropLedger();
    if (damaged.length === 0 || options.databaseUrl || !(await hasData(options))) return replaced;
    await withExistingData(options, (live) =>
      inTurn(live, showProgress, async () => {
        for (const file of damaged) if (await replaceCopy(live, archive, file)) replaced.add(file);
        // A backup that was under way has written it again.
        await archive.dropLedger();
      }),
    );
  } catch (error) {
    console.log(`The backup could not be mended: ${(error as Error).message}`);
  }
  return replaced;
}

async function verifyBackup(folder: string, options: VerifyOptions): Promise<void> {
  const keys = createKeyring(await readKeyFile(options.keyFile));
  const archive = new Archive(folder, keys);
  const { snapshot, files, broken, damaged } = await checkBackup(archive, keys, showProgress, options.snapshot);
  if (broken.length + damaged.length === 0) {
    return console.log(`The backup is intact. Stored files in snapshot ${snapshot}: ${files}.`);
  }
  const replaced = await replaceCopies(archive, damaged, options);
  failOn([
    ...broken.map((name) => `Snapshot ${name} is damaged. The next backup mends it or sets it aside`),
    ...damaged.map((file) => {
      const outcome = replaced.has(file) ? 'It has been replaced' : 'The next backup tries to replace it';
      return `The copy of file ${file.mediaId} of clinic ${file.clinicId} was missing or damaged. ${outcome}`;
    }),
  ]);
}

async function verifyStorage(services: Services, { databaseUrl }: VerifyOptions): Promise<void> {
  if (!databaseUrl) failOn(await findDamagedPages(services.db));
  let files = 0;
  const advance = showProgress('Checking files');
  const originals = await services.damage.survey(() => {
    files++;
    advance();
  });
  const previews = await findDamagedPreviews(services, showProgress('Checking previews'));
  const lost = await selectUnsafeFiles(services.db, 'lost').select(['clinicId', 'id']).execute();
  const audit = await verifyAuditLogs(services, showProgress('Checking the audit log'));
  for (const remark of audit.remarks) console.log(remark);
  failOn([
    ...originals.map(({ clinicId, mediaId }) => `File ${mediaId} of clinic ${clinicId} is missing or damaged`),
    ...lost.map(
      ({ clinicId, id }) => `File ${id} of clinic ${clinicId} was lost in a restore, and no device has sent it`,
    ),
    ...previews.map(
      ({ clinicId, mediaId }) =>
        `The preview of file ${mediaId} of clinic ${clinicId} is missing or damaged, and is made again when next opened`,
    ),
    ...audit.problems,
  ]);
  console.log(`Everything is intact. Stored files: ${files}. Audit events: ${audit.events}.`);
}

export function verifyCommand(): Command {
  return withStorageOptions(new Command('verify'))
    .description('check a backup, an evidence export, or with no path, the stored files and the audit log')
    .argument('[path]', 'a backup folder, or an exported ZIP')
    .option('--snapshot <name>', "an earlier snapshot's files than the latest's")
    .addOption(pathSetting('--public-key <file>', "the server's public key, in place of its master key"))
    .addOption(setting('--passphrase <text>', "for an admin's export; best given by the variable"))
    .action((path: string | undefined, options: VerifyOptions) => {
      if (path === undefined) return withExistingData(options, (services) => verifyStorage(services, options));
      return statSync(path).isDirectory() ? verifyBackup(path, options) : verifyExport(path, options);
    });
}
