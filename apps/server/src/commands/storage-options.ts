import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { type Command, Option } from 'commander';
import { OperatorError } from '../errors';
import { createServices, type Services } from '../services';
import { hasData, openStorage, type StorageSettings } from '../storage';

function userFolder(xdgVariable: string, fallback: string): string {
  return join(process.env[xdgVariable] || join(homedir(), fallback), 'clinic-photos');
}

/** A flag that can also be set by its environment variable: `--key-file` by `CLINIC_PHOTOS_KEY_FILE`. */
export function setting(flags: string, description: string): Option {
  const option = new Option(flags, description);
  return option.env(`CLINIC_PHOTOS_${option.name().replaceAll('-', '_').toUpperCase()}`);
}

export function pathSetting(flags: string, description: string): Option {
  return setting(flags, description).argParser((path) => resolve(path));
}

export function withStorageOptions(command: Command): Command {
  return command
    .addOption(pathSetting('--data <dir>', 'the data folder').default(userFolder('XDG_DATA_HOME', '.local/share')))
    .addOption(
      pathSetting('--key-file <file>', 'the master key, kept outside the data folder').default(
        join(userFolder('XDG_CONFIG_HOME', '.config'), 'master.key'),
      ),
    );
}

/** Runs an operator's task on existing data, whether or not the server is running. */
export async function withExistingData(
  settings: StorageSettings,
  task: (services: Services) => Promise<void>,
): Promise<void> {
  if (!hasData(settings)) {
    throw new OperatorError(
      `There is no data in ${settings.data}. Name the folder with --data, or run "clinic-photos serve" first.`,
    );
  }
  const storage = await openStorage(settings);
  await task(createServices(storage)).finally(() => storage.db.destroy());
}
