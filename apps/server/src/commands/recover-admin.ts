import { emailSchema } from '@clinic-photos/domain';
import { Command, InvalidArgumentError } from 'commander';
import { issueRecoveryCode } from '../features/accounts/auth/password-codes';
import { type StorageOptions, withExistingData, withStorageOptions } from './storage-options';

function parseEmail(text: string): string {
  const parsed = emailSchema.safeParse(text);
  if (!parsed.success) throw new InvalidArgumentError('It is not an e-mail address.');
  return parsed.data;
}

export function recoverAdminCommand(): Command {
  return withStorageOptions(new Command('recover-admin'))
    .description("print a code that sets a locked-out admin's password and approves their device")
    .argument('<email>', "the admin's e-mail address", parseEmail)
    .action((email: string, options: StorageOptions) =>
      withExistingData(options, async (services) => {
        const { code, expiresAt } = await issueRecoveryCode(services, email);
        console.log(
          `Recovery code: ${code}\nEnter it as an admin recovery code in the app. It works once, until ${expiresAt}.`,
        );
      }),
    );
}
