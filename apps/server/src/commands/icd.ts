import { ICD_CITATION } from '@clinic-photos/domain';
import { Command } from 'commander';
import { type StorageOptions, withExistingData, withStorageOptions } from './storage-options';
import { saveRelease } from '../features/charts/icd/store';

export function icdCommand(): Command {
  const importCommand = withStorageOptions(new Command('import'))
    .description("load WHO's full ICD-11 release in place of the starter table")
    .argument('<file>', 'SimpleTabulation-ICD-11-MMS-en.xlsx')
    .action((file: string, options: StorageOptions) =>
      withExistingData(options, async ({ db }) => {
        // Loaded here, so that no other command pays for the spreadsheet reader.
        const { readWorkbook } = await import('../features/charts/icd/workbook');
        const entries = await readWorkbook(file);
        await saveRelease(db, entries);
        console.log(`Imported ${entries.length} codes.\n${ICD_CITATION}`);
      }),
    );
  return new Command('icd').description('manage the diagnosis list').addCommand(importCommand);
}
