import type { Change, ChangeType } from '@clinic-photos/domain';

/** Records of one shape, which name their fields once. That halves what a device decrypts and parses as it starts. */
export interface ChangeTable {
  type: ChangeType;
  fields: string[];
  rows: unknown[][];
}

export function packChanges(changes: readonly Change[]): ChangeTable[] {
  const tables = new Map<string, ChangeTable>();
  for (const { type, record } of changes) {
    const fields = Object.keys(record);
    const shape = `${type} ${fields.join()}`;
    const table = tables.get(shape) ?? { type, fields, rows: [] };
    tables.set(shape, table);
    table.rows.push(Object.values(record));
  }
  return [...tables.values()];
}

export function unpackChanges({ type, fields, rows }: ChangeTable): Change[] {
  // Copies of one object share its layout, which is far quicker than adding each field to an empty one.
  const blank: Record<string, unknown> = Object.fromEntries(fields.map((field) => [field, null]));
  return rows.map((row) => {
    const record = { ...blank };
    fields.forEach((field, at) => (record[field] = row[at]));
    return { type, record } as Change;
  });
}
