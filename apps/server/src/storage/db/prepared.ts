import type { Compilable, CompiledQuery, DialectAdapter } from 'kysely';
import type { Scope } from './schema';
import { Confidential } from './sealed-text';

/**
 * A query that is compiled once, for the paths that every photo and every `/sync` takes: building one costs more than
 * SQLite takes to run it. `build` is given placeholders, so it can pass its values on but cannot look at them.
 */
export function prepared<Values extends object, Row>(
  build: (scope: Scope, values: Values) => Compilable<Row>,
): (scope: Scope, values: Values) => Promise<Row[]> {
  const queries = new WeakMap<DialectAdapter, CompiledQuery<Row>>();

  return async ({ db, clinicId }, values) => {
    const named: Record<string, unknown> = { clinicId, ...values };
    const { adapter } = db.getExecutor();
    let query = queries.get(adapter);
    if (!query) {
      const placeholders = Object.fromEntries(Object.keys(named).map((name) => [name, Symbol(name)]));
      query = build({ ...placeholders, db } as Scope, placeholders as Values).compile();
      queries.set(adapter, query);
    }
    const fill = (value: unknown): unknown => {
      if (value instanceof Confidential) return value.holding(fill(value.value));
      return typeof value === 'symbol' ? named[value.description ?? ''] : value;
    };
    const parameters = query.parameters.map(fill);
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
