import { emailSchema, roleCan } from '@clinic-photos/domain';
import { Command, InvalidArgumentError, Option } from 'commander';
import { findAccountByEmail } from '../../features/accounts/staff/store';
import { OperatorError } from '../../runtime/errors';
import { type StorageOptions, withExistingData, withStorageOptions } from '../storage-options';
import type { PatientOptions } from './patient-rows';
import type { PhotoOptions } from './labels';
import { ImportRun } from './run';

interface CommonOptions extends StorageOptions {
  as: string;
  dryRun?: boolean;
}

function subcommand(name: string): Command {
  return withStorageOptions(new Command(name))
    .requiredOption('--as <email>', 'the doctor who is recorded as the author')
    .option('--dry-run', 'say what would happen, and change nothing');
}

function inDoctorsName(options: CommonOptions, task: (run: ImportRun) => Promise<void>): Promise<void> {
  return withExistingData(options, async (services) => {
    const account = await findAccountByEmail(services.db, emailSchema.safeParse(options.as).data ?? '');
    if (!account?.active || !roleCan(account.role, 'writeCharts')) {
      throw new OperatorError(`--as must be the e-mail address of an active doctor, and ${options.as} is not.`);
    }
    const actor = { clinicId: account.clinicId, userId: account.id, deviceId: null };
    const run = new ImportRun(services, actor, options.dryRun ?? false);
    await task(run).finally(() => run.report());
  });
}

function addColumn(text: string, earlier: Record<string, string> = {}): Record<string, string> {
  const [, field, heading] = /^(\w+)=(.+)$/.exec(text) ?? [];
  if (!field || !heading) throw new InvalidArgumentError('Write it as in mrn="Card no."');
  return { ...earlier, [field]: heading };
}

// The readers load only when they are used, so that no other command pays for them.
export function importCommand(): Command {
  const patients = subcommand('patients')
    .description('add the patients of a CSV or xlsx file')
    .argument('<file>', 'with columns for the MRN, the name and the date of birth')
    .addOption(new Option('--dates <order>', 'the order of day, month and year').choices(['dmy', 'mdy', 'ymd']))
    .option(
      '--column <field=heading>',
      'the column of mrn, name, first, middle, last, dob, sex, code or diagnosis',
      addColumn,
    )
    .option('--sheet <name>', 'the sheet of a workbook')
    .option('--encoding <name>', 'the encoding of a CSV file, such as windows-1250')
    .action((file: string, options: CommonOptions & PatientOptions) =>
      inDoctorsName(options, async (run) => (await import('./patients')).importPatients(run, file, options)),
    );
  const photos = subcommand('photos')
    .description('add photos, DICOM files and PDFs from a folder for each patient')
    .argument('<dir>', 'whose folders are named with MRNs')
    .option('--file-times', 'date a file that says nothing of its date by when it was last saved')
    .option('--other-ids', 'accept DICOM files whose patient ID is not the MRN, if the name and birth date agree')
    .action((folder: string, options: CommonOptions & PhotoOptions) =>
      inDoctorsName(options, async (run) => (await import('./photos')).importPhotos(run, folder, options)),
    );
  return new Command('import').description('move a clinic’s records in').addCommand(patients).addCommand(photos);
}
