import { patientSearchKey } from '@clinic-photos/domain';
import type { Scope } from '../../../storage/db/schema';
import { parseRecord, selectRecords } from '../../../storage/records/store';
import { clinicHistory } from '../sync/cursor';
import { historyPoint, isInHistory } from '../../../storage/records/history';

/** With more matches than this, a walk in the order of names fills its page soon enough. */
const MAX_SHORTLIST = 1000;
/** Past this many changes, reading every key again costs less than reading the changes. */
const MAX_CHANGES = 20_000;

interface Entry {
  patientId: string;
  searchKey: string;
}

function letterPairs(text: string): string[] {
  return Array.from({ length: text.length - 1 }, (_, at) => text.slice(at, at + 2));
}

/** Every search key that a clinic's patients have had, up to a point in its history. */
class KeyIndex {
  seq = -Infinity;
  point = '';
  private readonly latest = new Map<string, string>();
  private readonly byPair = new Map<string, Entry[]>();

  add(entry: Entry): void {
    if (this.latest.get(entry.patientId) === entry.searchKey) return;
    this.latest.set(entry.patientId, entry.searchKey);
    for (const pair of letterPairs(entry.searchKey)) {
      const entries = this.byPair.get(pair);
      if (!entries) this.byPair.set(pair, [entry]);
      else if (entries.at(-1) !== entry) entries.push(entry);
    }
  }

  find(words: readonly string[]): string[] | null {
    const lists = words.flatMap(letterPairs).map((pair) => this.byPair.get(pair) ?? []);
    const [rarest] = lists.sort((first, second) => first.length - second.length);
    const matches = rarest?.filter(({ searchKey }) => words.every((word) => searchKey.includes(word)));
    return matches && matches.length <= MAX_SHORTLIST ? [...new Set(matches.map(({ patientId }) => patientId))] : null;
  }
}

async function keysChangedSince(scope: Scope, seq: number, head: number): Promise<Entry[]> {
  if (head - seq > MAX_CHANGES) {
    const keys = scope.db.selectFrom('patientKeys').where('clinicId', '=', scope.clinicId);
    return keys.select(['patientId', 'searchKey']).execute();
  }
  // Filtering by type in SQL would make SQLite walk every patient.
  const rows = await selectRecords(scope).select(['type', 'body']).where('seq', '>', seq).execute();
  return rows
    .filter(({ type }) => type === 'patient')
    .map(parseRecord<'patient'>)
    .map((patient) => ({ patientId: patient.id, searchKey: patientSearchKey(patient) }));
}

/**
 * Narrows a search by part of a name, which no SQL index serves, to a few patients. It may list too many, never too
 * few, and catches up with the database before each answer, so the query that follows stays the authority.
 */
export class Shortlists {
  private readonly clinics = new Map<string, KeyIndex>();

  /** Null where the words are too short or too common to narrow anything. */
  async find(scope: Scope, words: readonly string[]): Promise<string[] | null> {
    if (words.length === 0) return null;
    const { seq } = await clinicHistory(scope);
    let index = this.clinics.get(scope.clinicId);
    if (!index || !(await isInHistory(scope, index.point))) index = new KeyIndex();
    if (index.seq < seq) {
      for (const entry of await keysChangedSince(scope, index.seq, seq)) index.add(entry);
      Object.assign(index, { seq, point: await historyPoint(scope, seq) });
      this.clinics.set(scope.clinicId, index);
    }
    return index.find(words);
  }
}
