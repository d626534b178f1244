import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { type Command, InvalidArgumentError, Option } from 'commander';
import type { S3Settings } from '../storage/blobs/s3-store';
import { OperatorError } from '../runtime/errors';
import { createServices, type Services } from '../features/services';
import { hasData, openStorage, type StorageSettings } from '../storage';
import { isLoopback } from '../runtime/addresses';

export interface StorageOptions extends Omit<StorageSettings, 's3'> {
  s3Url?: string;
  s3Region: string;
  s3AccessKeyId?: string;
  s3SecretAccessKey?: string;
}

/** With these, the driver refuses a server that has no TLS. */
const ENCRYPTED_MODES = ['verify-full', 'verify-ca', 'require', 'prefer', 'no-verify'];

function userFolder(xdgVariable: string, fallback: string): string {
  return join(process.env[xdgVariable] || join(homedir(), fallback), 'clinic-photos');
}

/** A flag that can also be set by its environment variable: `--key-file` by `CLINIC_PHOTOS_KEY_FILE`. */
export function setting(flags: string, description: string): Option {
  const option = new Option(flags, description);
  return option.env(`CLINIC_PHOTOS_${option.name().replaceAll('-', '_').toUpperCase()}`);
}

export function pathSetting(flags: string, description: string): Option {
  return setting(flags, description).argParser((path) => {
    // An unset shell variable would otherwise mean the current folder.
    if (path === '') throw new InvalidArgumentError('A path cannot be empty.');
    return resolve(path);
  });
}

export function withStorageOptions(command: Command): Command {
  return command
    .addOption(pathSetting('--data <dir>', 'the data folder').default(userFolder('XDG_DATA_HOME', '.local/share')))
    .addOption(
      pathSetting('--key-file <file>', 'the master key, kept outside the data folder').default(
        join(userFolder('XDG_CONFIG_HOME', '.config'), 'master.key'),
      ),
    )
    .addOption(setting('--database-url <url>', 'PostgreSQL in place of SQLite: postgres://user:password@host/database'))
    .addOption(
      setting('--s3-url <url>', 'S3 in place of the data folder: https://host/bucket, or https://host/bucket/folder'),
    )
    .addOption(setting('--s3-region <name>', "the bucket's region").default('us-east-1'))
    .addOption(setting('--s3-access-key-id <id>', 'the S3 access key'))
    .addOption(setting('--s3-secret-access-key <secret>', 'its secret; best given by the variable'));
}

// These settings hold secrets, so they are checked here: Commander would repeat a bad value in its message.
function checkDatabaseUrl(text: string): void {
  const url = URL.canParse(text) ? new URL(text) : null;
  if (!url || !/^postgres(ql)?:$/.test(url.protocol)) {
    throw new OperatorError(
      '--database-url must read postgres://user:password@host/database, with any special character in the password percent-encoded.',
    );
  }
  // Where a parameter is repeated, the driver takes the last.
  const { host: hostParameter, sslmode } = Object.fromEntries(url.searchParams);
  const host = hostParameter || decodeURIComponent(url.hostname) || process.env.PGHOST || 'localhost';
  if (!host.startsWith('/') && !isLoopback(host) && !ENCRYPTED_MODES.includes(sslmode ?? '')) {
    throw new OperatorError(
      `With this sslmode, data could travel to ${host} unencrypted. End --database-url with ?sslmode=verify-full.`,
    );
  }
}

function s3SettingsOf({ s3Url = '', s3Region, s3AccessKeyId, s3SecretAccessKey }: StorageOptions): S3Settings {
  const url = URL.canParse(s3Url) ? new URL(s3Url) : null;
  const [bucket, ...folders] = url?.pathname.split('/').filter(Boolean) ?? [];
  if (!url || !/^https?:$/.test(url.protocol) || !bucket) {
    throw new OperatorError('--s3-url must name the server and the bucket, as in https://s3.hospital.example/photos.');
  }
  if (!s3AccessKeyId || !s3SecretAccessKey) {
    throw new OperatorError('S3 needs both --s3-access-key-id and --s3-secret-access-key.');
  }
  const prefix = folders.map((folder) => `${folder}/`).join('');
  return {
    endpoint: url.origin,
    region: s3Region,
    bucket,
    prefix,
    accessKeyId: s3AccessKeyId,
    secretAccessKey: s3SecretAccessKey,
  };
}

export function storageSettingsOf(options: StorageOptions): StorageSettings {
  const { data, keyFile, databaseUrl, s3Url, s3AccessKeyId, s3SecretAccessKey } = options;
  if (databaseUrl) checkDatabaseUrl(databaseUrl);
  return {
    data,
    keyFile,
    databaseUrl,
    s3: s3Url || s3AccessKeyId || s3SecretAccessKey ? s3SettingsOf(options) : undefined,
  };
}

/** Runs an operator's task on existing data, whether or not the server is running. */
export async function withExistingData(
  options: StorageOptions,
  task: (services: Services) => Promise<void>,
): Promise<void> {
  const settings = storageSettingsOf(options);
  if (!(await hasData(settings))) {
    throw new OperatorError(
      `There is no data in ${settings.databaseUrl ? 'this database' : settings.data}. Give the settings that "clinic-photos serve" runs with.`,
    );
  }
  const storage = await openStorage(settings);
  await task(createServices(storage)).finally(() => storage.db.destroy());
}
