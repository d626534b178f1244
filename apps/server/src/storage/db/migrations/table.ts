import type { ColumnDataType, Kysely } from 'kysely';

type ColumnType = Extract<ColumnDataType, 'text' | 'integer' | 'bytea'>;

interface TableSpec {
  /** Required, unless the type is given as `{ optional: type }`. */
  columns: Record<string, ColumnType | { optional: ColumnType }>;
  key: string[];
  unique?: string[][];
  indexes?: string[][];
}

// PostgreSQL's `integer` has 32 bits, and SQLite's has 64.
function sqlType(type: ColumnType): ColumnDataType {
  return type === 'integer' ? 'bigint' : type;
}

/** Creates a table and its indexes in the SQL that SQLite and PostgreSQL share. */
export async function createTable(db: Kysely<unknown>, name: string, spec: TableSpec): Promise<void> {
  let table = db.schema
    .createTable<string>(name)
    .$call((builder) => builder.addPrimaryKeyConstraint(`${name}_key`, spec.key as never[]));
  for (const [column, type] of Object.entries(spec.columns)) {
    table =
      typeof type === 'string'
        ? table.addColumn(column, sqlType(type), (builder) => builder.notNull())
        : table.addColumn(column, sqlType(type.optional));
  }
  await table.execute();
  for (const columns of [...(spec.unique ?? []), ...(spec.indexes ?? [])]) {
    const index = db.schema
      .createIndex([name, ...columns].join('_'))
      .on(name)
      .columns(columns);
    await (spec.unique?.includes(columns) ? index.unique() : index).execute();
  }
}
