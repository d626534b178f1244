import { useState } from 'react';
import type { ListRow } from './letter-sections';

const ROWS_REUSED = 30;

function placesOf(rows: readonly ListRow[]): Map<string, string> {
  const patients = rows.slice(0, ROWS_REUSED).filter((row) => typeof row !== 'string');
  return new Map(patients.map(({ id }, place) => [id, `place ${place}`]));
}

/**
 * A new query's first results take over the rows of the last one's, which is far quicker than making new rows. Until
 * the next query a row keeps its patient, so that a sync cannot put another under a finger or the keyboard's focus.
 */
export function useRowKeys(query: string, rows: readonly ListRow[]): (row: ListRow) => string {
  const [keyed, setKeyed] = useState(() => ({ query, places: placesOf(rows) }));
  if (keyed.query !== query) setKeyed({ query, places: placesOf(rows) });
  return (row) => (typeof row === 'string' ? row : (keyed.places.get(row.id) ?? row.id));
}
