export type CsvValue = string | number | null | undefined;

/** Without it, Excel reads the file in a local code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A spreadsheet runs a cell that starts like a formula, quoted or not, unless an apostrophe comes first. */
function csvCell(value: CsvValue): string {
  const text = String(value ?? '').replace(/^(?=\s*[=+\-@＝＋－＠])/, "'");
  return `"${text.replaceAll('"', '""')}"`;
}

export function csvText(rows: readonly (readonly CsvValue[])[]): string {
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(csvCell).join(',')}\r\n`).join('');
}
