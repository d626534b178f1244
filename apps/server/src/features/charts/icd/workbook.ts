import { readFile } from 'node:fs/promises';
import type { IcdEntry } from '@clinic-photos/domain';
import { readSheet } from 'read-excel-file/node';
import { OperatorError } from '../../../runtime/errors';

const EXPECTED = 'Give SimpleTabulation-ICD-11-MMS-en.xlsx, unzipped from the spreadsheet download at icd.who.int.';
/** Extension codes add detail to a diagnosis, and are none themselves. */
const EXTENSION_CODE = /^X/;
const DEPTH_DASHES = /^(- )+/;

/** The coded categories of WHO's workbook, in its order. Chapters and blocks have no code. */
export async function readWorkbook(file: string): Promise<IcdEntry[]> {
  const [header = [], ...rows] = await readSheet(await readFile(file)).catch(() => {
    throw new OperatorError(`${file} is not an Excel workbook, or is damaged. ${EXPECTED}`);
  });
  function column(name: string): (row: typeof header) => string {
    const at = header.indexOf(name);
    if (at < 0) throw new OperatorError(`${file} has no column "${name}". ${EXPECTED}`);
    return (row) => String(row[at] ?? '');
  }
  const [code, title, uri] = [column('Code'), column('Title'), column('Linearization URI')];
  const entries = rows
    .map((row) => ({ code: code(row), title: title(row).replace(DEPTH_DASHES, ''), uri: uri(row) }))
    .filter((entry) => entry.code !== '' && !EXTENSION_CODE.test(entry.code));
  const incomplete = entries.find((entry) => entry.title === '' || entry.uri === '');
  if (incomplete) throw new OperatorError(`In ${file}, code ${incomplete.code} lacks its title or its URI.`);
  if (entries.length === 0) throw new OperatorError(`${file} holds no codes. ${EXPECTED}`);
  return entries;
}
