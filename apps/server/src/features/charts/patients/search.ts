import { type Patient, patientSearchKey, searchWords } from '@clinic-photos/domain';
import pLimit from 'p-limit';
import { type Page, pageOf, type PageQuery } from '../../../storage/db/paging';
import type { PatientKeysRow, Scope } from '../../../storage/db/schema';
import { historyPoint, isInHistory } from '../../../storage/records/history';
import { findRecord, parseRecord, selectRecords } from '../../../storage/records/store';
import { resolveChartId } from '../records/charts';
import { clinicHistory } from '../sync/cursor';
import { findPatientIdByMrn } from './store';

/** With more candidates than this, a walk in the order of names fills its page sooner than sorting them does. */
const MAX_SORTED = 2000;
/** Past this many changes, reading every key again costs less than reading the changes. */
const MAX_CHANGES = 20_000;

type Entry = Pick<PatientKeysRow, 'patientId' | 'searchKey' | 'deleted'>;

function byName(first: Entry, second: Entry): number {
  if (first.searchKey !== second.searchKey) return first.searchKey < second.searchKey ? -1 : 1;
  return first.patientId < second.patientId ? -1 : Number(first.patientId > second.patientId);
}

function letterPairs(text: string): string[] {
  return Array.from({ length: text.length - 1 }, (_, at) => text.slice(at, at + 2));
}

/** A clinic's search keys, up to a point in its history. Entries that were replaced stay in the lists, and are skipped. */
class KeyIndex {
  seq = -Infinity;
  point = '';
  private readonly latest = new Map<string, Entry>();
  private readonly inOrder: Entry[] = [];
  private readonly byPair = new Map<string, Entry[]>();

  update(entries: Entry[]): void {
    const changed = entries.filter(({ patientId, searchKey, deleted }) => {
      const held = this.latest.get(patientId);
      return held?.searchKey !== searchKey || held.deleted !== deleted;
    });
    for (const entry of changed.sort(byName)) {
      this.latest.set(entry.patientId, entry);
      this.inOrder.splice(this.placeAfter(entry), 0, entry);
      for (const pair of new Set(letterPairs(entry.searchKey))) {
        if (!this.byPair.get(pair)?.push(entry)) this.byPair.set(pair, [entry]);
      }
    }
  }

  find(words: string[], cursor: string | undefined, count: number): string[] {
    const last = cursor ? this.latest.get(cursor) : null;
    if (last === undefined) return [];
    const matches = (entry: Entry): boolean =>
      words.every((word) => entry.searchKey.includes(word)) &&
      !entry.deleted &&
      this.latest.get(entry.patientId) === entry;
    const lists = words.flatMap(letterPairs).map((pair) => this.byPair.get(pair) ?? []);
    const [rarest] = lists.sort((first, second) => first.length - second.length);
    const few = rarest && rarest.length < this.inOrder.length / 4 ? rarest.filter(matches) : null;
    if (few && few.length <= MAX_SORTED) {
      const later = few.filter((entry) => !last || byName(entry, last) > 0).sort(byName);
      return later.slice(0, count).map(({ patientId }) => patientId);
    }
    const found: string[] = [];
    for (let at = last ? this.placeAfter(last) : 0; at < this.inOrder.length && found.length < count; at++) {
      const entry = this.inOrder[at];
      if (entry && matches(entry)) found.push(entry.patientId);
    }
    return found;
  }

  private placeAfter(entry: Entry): number {
    let [low, high] = [0, this.inOrder.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (byName(this.inOrder[middle] ?? entry, entry) <= 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

async function keysChangedSince(scope: Scope, seq: number, head: number): Promise<Entry[]> {
  const keys = scope.db
    .selectFrom('patientKeys')
    .select(['patientId', 'searchKey', 'deleted'])
    .where('clinicId', '=', scope.clinicId);
  if (head - seq > MAX_CHANGES) return keys.execute();
  // A merged patient's alias has that patient's id.
  return keys.where('patientId', 'in', selectRecords(scope).select('id').where('seq', '>', seq)).execute();
}

/** Searches names in memory, since PostgreSQL cannot read them. It catches up with the database before each answer. */
export class PatientSearch {
  private readonly clinics = new Map<string, KeyIndex>();
  private readonly oneAtATime = pLimit(1);

  async search(scope: Scope, query: PageQuery & { q?: string; mrn?: string }): Promise<Page<Patient>> {
    const { q = '', mrn, cursor, limit } = query;
    const words = searchWords(q);
    const ids = mrn
      ? await this.holderOf(scope, mrn, words, cursor)
      : (await this.oneAtATime(() => this.catchUp(scope))).find(words, cursor, limit + 1);
    if (ids.length === 0) return { items: [], nextCursor: null };
    const patients = selectRecords(scope).select(['id', 'body']).where('type', '=', 'patient').where('id', 'in', ids);
    const byId = new Map((await patients.execute()).map((row) => [row.id, parseRecord<'patient'>(row)]));
    return pageOf(
      ids.flatMap((id) => byId.get(id) ?? []),
      limit,
      (patient) => patient.id,
    );
  }

  private async holderOf(scope: Scope, mrn: string, words: string[], cursor?: string): Promise<string[]> {
    const holderId = await findPatientIdByMrn(scope, mrn);
    const patient = holderId && (await findRecord(scope, 'patient', await resolveChartId(scope, holderId)));
    const isMatch = patient && patient.id !== cursor && words.every((word) => patientSearchKey(patient).includes(word));
    return isMatch ? [patient.id] : [];
  }

  private async catchUp(scope: Scope): Promise<KeyIndex> {
    const { seq } = await clinicHistory(scope);
    let index = this.clinics.get(scope.clinicId);
    if (!index || !(await isInHistory(scope, index.point))) index = new KeyIndex();
    if (index.seq < seq) {
      index.update(await keysChangedSince(scope, index.seq, seq));
      Object.assign(index, { seq, point: await historyPoint(scope, seq) });
      this.clinics.set(scope.clinicId, index);
    }
    return index;
  }
}
