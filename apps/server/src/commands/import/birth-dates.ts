import { DAY_MS, monthNamed } from '@clinic-photos/domain';
import { OperatorError } from '../../runtime/errors';
import type { Cell } from './tables';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

/** A year in two digits is asked about where someone born a century earlier could be alive. */
const OLDEST_YEARS = 105;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const TIME_OF_DAY = /(T|,?\s+)\d\d?:\d\d.*$/;

export interface DatedRow {
  number: number;
  dob: Cell;
}

/** The parts of a date, and the order that they show by themselves. */
interface Written {
  parts: string[];
  order?: DateOrder;
}

const isoParts = (date: Date): Written => ({ parts: date.toISOString().slice(0, 10).split('-'), order: 'ymd' });

function split(cell: Cell): Written {
  if (cell instanceof Date) return isoParts(cell);
  const text = cell
    .normalize('NFKC')
    .replace(TIME_OF_DAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '');
  // A spreadsheet's count of days, where the cell has lost its format.
  if (/^\d{5}(\.\d+)?$/.test(text)) return isoParts(new Date(SPREADSHEET_EPOCH_MS + parseInt(text) * DAY_MS));
  const packed = /^((?:18|19|20)\d\d)(0\d|1[0-2])(\d\d)$/.exec(text) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(text);
  const parts =
    packed?.slice(1) ??
    text.match(/\d+|[a-z]+/gi)?.filter((part) => !/^(mon|tue|wed|thu|fri|sat|sun)/i.test(part)) ??
    [];
  const named = parts.findIndex((part) => monthNamed(part) > 0);
  if (named >= 0) parts[named] = String(monthNamed(parts[named] ?? ''));
  return { parts, order: parts[0]?.length === 4 ? 'ymd' : (['mdy', 'dmy'] as const)[named] };
}

/** Null where it is no date in this order. A year in two digits stays so. */
function readAs({ parts, order: own }: Written, given: DateOrder): string | null {
  const [year = '', month = '', day = ''] = [...'ymd'].map((letter) => parts[(own ?? given).indexOf(letter)]);
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (parts.length !== 3 || !/^(\d\d){1,2}-\d\d-\d\d$/.test(date)) return null;
  const full = date.padStart(10, '20');
  return new Date(Date.parse(full) || 0).toISOString().startsWith(full) ? date : null;
}

/** The one order in which the whole column can be read. */
function orderOf(rows: readonly DatedRow[]): DateOrder {
  const open = rows.map((row) => ({ ...row, written: split(row.dob) })).filter(({ written }) => !written.order);
  const both = open.map((row) => ({ ...row, dmy: readAs(row.written, 'dmy'), mdy: readAs(row.written, 'mdy') }));
  const dayFirst = both.find(({ dmy, mdy }) => dmy && !mdy);
  const monthFirst = both.find(({ dmy, mdy }) => mdy && !dmy);
  const yearFirst = both.find(({ dmy, mdy, written }) => !dmy && !mdy && readAs(written, 'ymd'));
  const quote = ({ number, dob }: DatedRow): string => `row ${number} has ${String(dob)}`;
  const stop = (cause: string): never => {
    throw new OperatorError(
      `${cause} Give --dates dmy if the day comes first, --dates mdy if the month does, or --dates ymd.`,
    );
  };
  if (dayFirst && monthFirst)
    stop(`The dates of birth are in two orders: ${quote(dayFirst)}, and ${quote(monthFirst)}.`);
  if (yearFirst && !both.some(({ written }) => Number(written.parts[2]) > 31))
    stop(`The year may come first: ${quote(yearFirst)}.`);
  const unclear = both.find(({ dmy, mdy }) => dmy !== mdy);
  if (unclear && !dayFirst && !monthFirst)
    stop(`The dates of birth could have the day or the month first: ${quote(unclear)}.`);
  return monthFirst ? 'mdy' : 'dmy';
}

/** Excel, set to another order than a file that it opens, swaps the dates that it can and leaves the others as text. */
function requireUnswapped(rows: readonly DatedRow[]): void {
  const dates = rows.flatMap(({ dob }) => (dob instanceof Date ? dob : []));
  const texts = rows.filter(({ dob }) => typeof dob === 'string' && /^\d\d?[/.-]\d\d?[/.-]\d+$/.test(dob));
  const fitsOneOrder = ({ dob }: DatedRow): boolean =>
    split(dob)
      .parts.slice(0, 2)
      .some((part) => Number(part) > 12);
  const isSwappable = (date: Date): boolean => date.getUTCDate() <= 12;
  if (texts[0] && dates.length > 0 && texts.every(fitsOneOrder) && dates.every(isSwappable)) {
    throw new OperatorError(
      `Some dates of birth are dates and some are text, as in row ${texts[0].number}, so the spreadsheet may have swapped day and month in the others. Import the file that it was made from, or check them and give --dates.`,
    );
  }
}

/** Gives the reader of a column's dates of birth, which answers a date or says what is wrong. */
export function birthDateReader(
  rows: readonly DatedRow[],
  given: DateOrder | undefined,
  today: string,
): (cell: Cell) => { dob: string } | { problem: string } {
  if (!given) requireUnswapped(rows);
  const order = given ?? orderOf(rows);
  return (cell) => {
    const date = readAs(split(cell), order);
    if (!date)
      return { problem: cell ? `The date of birth “${String(cell)}” is not a date.` : 'It has no date of birth.' };
    if (date.length === 10) return { dob: date };
    if (`20${date}` > today) return { dob: `19${date}` };
    const couldBeOld = parseInt(today) - parseInt(`19${date}`) <= OLDEST_YEARS;
    return couldBeOld ? { problem: `The date of birth “${String(cell)}” needs its century.` } : { dob: `20${date}` };
  };
}
