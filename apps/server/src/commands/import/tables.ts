import { readFile, stat } from 'node:fs/promises';
import { DOMParser, type Element } from '@xmldom/xmldom';
import { TextWriter, Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { OperatorError } from '../../runtime/errors';

const MAX_MEGABYTES = 100;
/** Of xlsx, and of the older xls and workbooks with a password. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
const DELIMITERS = [',', ';', '\t', '|'];

/** Only a workbook has dates that are not text. */
export type Cell = string | Date;

/** One way to read a file: a sheet of a workbook, or the text split at one delimiter. */
export interface Table {
  sheet?: string;
  rows: Cell[][];
  /** The index of a row that opens a quote and does not close it. */
  brokenRow?: number;
  /** The encoding that it was read in, where that is an old one and only a guess. */
  guessed?: string;
}

export function splitText(text: string, delimiter: string): Table & { rows: string[][] } {
  const spaced = new RegExp(`(?<=^|[${delimiter}]) +(?=")`, 'gm');
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n').replace(spaced, ''), { delimiter });
  return { rows: data, brokenRow: errors[0]?.row };
}

/**
 * Excel keeps 00123 as the number 123 with the format `00000`, which the workbook's reader drops. This gives such formats
 * for each sheet, by the cell's address.
 */
async function paddedCells(bytes: Uint8Array): Promise<Map<string, string>[]> {
  const entries = await new ZipReader(new Uint8ArrayReader(bytes), { useWebWorkers: false }).getEntries();
  async function textOf(name: string): Promise<string> {
    const entry = entries.find(({ filename }) => filename === name);
    return entry && !entry.directory ? entry.getData(new TextWriter()) : '<none/>';
  }
  const elementsOf = async (name: string, tag: string): Promise<Element[]> => [
    ...new DOMParser().parseFromString((await textOf(name)).trim(), 'text/xml').getElementsByTagNameNS('*', tag),
  ];
  const formats = new Map(
    (await elementsOf('xl/styles.xml', 'numFmt'))
      .map((format) => [format.getAttribute('numFmtId'), format.getAttribute('formatCode') ?? ''] as const)
      .filter(([, code]) => /^(0|-|\\.|"[^"]*")+$/.test(code)),
  );
  if (formats.size === 0) return [];
  const styles = (await elementsOf('xl/styles.xml', 'xf'))
    .filter(({ parentNode }) => parentNode?.localName === 'cellXfs')
    .map((style) => formats.get(style.getAttribute('numFmtId')));
  const links = await elementsOf('xl/_rels/workbook.xml.rels', 'Relationship');
  const sheets = (await elementsOf('xl/workbook.xml', 'sheet')).map(async (sheet) => {
    const link = links.find((each) => each.getAttribute('Id') === sheet.getAttribute('r:id'));
    const xml = await textOf(`xl/${link?.getAttribute('Target')?.replace(/^\/xl\//, '')}`);
    const padded = new Map<string, string>();
    for (const [cell] of xml.matchAll(/<(?:\w+:)?c [^>]*>/g)) {
      const format = styles[Number(/ s="(\d+)"/.exec(cell)?.[1] ?? 0)];
      if (format) padded.set(/ r="(\w+)"/.exec(cell)?.[1] ?? '', format);
    }
    return padded;
  });
  return Promise.all(sheets);
}

/** As a format of zeros and fixed text shows a whole number. */
function shownAs(format: string, number: number): string {
  const parts = format.match(/"[^"]*"|\\.|./g) ?? [];
  const places = parts.filter((part) => part === '0').length;
  const digits = String(number).padStart(places, '0');
  const groups = [digits.slice(0, digits.length - places + 1), ...digits.slice(digits.length - places + 1)];
  return parts.map((part) => (part === '0' ? groups.shift() : part.replace(/["\\]/g, ''))).join('');
}

const columnName = (index: number): string =>
  index < 0 ? '' : columnName(Math.floor(index / 26) - 1) + String.fromCharCode(65 + (index % 26));

async function readSheets(bytes: Buffer): Promise<Table[]> {
  const [sheets, padded] = [await readWorkbook(bytes), await paddedCells(bytes)];
  return sheets.map(({ sheet, data }, at) => ({
    sheet,
    rows: data.map((cells, row) =>
      cells.map((cell: unknown, column) => {
        const format = typeof cell === 'number' && padded[at]?.get(`${columnName(column)}${row + 1}`);
        return format
          ? shownAs(format, cell)
          : cell instanceof Date
            ? cell
            : String((cell as string | number | null) ?? '');
      }),
    ),
  }));
}

/** The ways to read a CSV or xlsx file. Which one is right shows by its headings. */
export async function* tablesIn(file: string, encoding?: string): AsyncGenerator<Table> {
  if ((await stat(file)).size > MAX_MEGABYTES * 1024 * 1024) {
    throw new OperatorError(`A list can be up to ${MAX_MEGABYTES} MB, and ${file} is larger. Split it.`);
  }
  const bytes = await readFile(file);
  if (WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4))) {
    yield* await readSheets(bytes).catch(() => {
      throw new OperatorError(`${file} is damaged, has a password, or is not xlsx. Save it again as xlsx or CSV.`);
    });
    return;
  }
  const charset = encoding ?? chardet.detect(bytes) ?? 'utf-8';
  if (!iconv.encodingExists(charset))
    throw new OperatorError(`${file} cannot be read as ${charset}. Give another --encoding.`);
  const guessed = encoding || /^(UTF|ASCII)/i.test(charset) ? undefined : charset;
  const text = iconv.decode(bytes, charset);
  for (const delimiter of DELIMITERS) if (text.includes(delimiter)) yield { ...splitText(text, delimiter), guessed };
}
