import { Command } from 'commander';
import { issueCode } from '../features/accounts/auth/codes';
import { isoTime } from '../runtime/clock';
import { type StorageOptions, withExistingData, withStorageOptions } from './storage-options';

export function addClinicCommand(): Command {
  return withStorageOptions(new Command('add-clinic'))
    .description('print a setup code that creates another clinic')
    .action((options: StorageOptions) =>
      withExistingData(options, async ({ db, now }) => {
        const { code, expiresAt } = await issueCode(db, 'furtherClinic', isoTime(now()));
        console.log(
          `Setup code: ${code}\nOpen /#setup=${code} on this server. The code works once, until ${expiresAt}.`,
        );
      }),
    );
}
