import { type Role, roleCan } from '@clinic-photos/domain';
import type { Scope } from '../db/schema';
import { invalidInput, Refusal } from '../errors';
import { CHANGE_COLUMNS, type ChangeRow } from '../records/charts';
import { selectRecords } from '../records/store';

export const MAX_PAGE_CHANGES = 2000;

/** Drawings can be large, so a page is bounded by its text as well. */
const MAX_PAGE_LENGTH = 4_000_000;

export interface Pull {
  rows: ChangeRow[];
  cursor: string;
  hasMore: boolean;
  position: number;
  head: number;
}

/** Which records a role is sent. */
type View = 'charts' | 'staff';

function positionOf(cursor: string | undefined, clinic: { epoch: string; seq: number }, view: View): number {
  if (!cursor) return 0;
  const [, epoch, cursorView, seq] = /^([0-9a-f-]{36})\.(charts|staff)\.(\d+)$/.exec(cursor) ?? [];
  if (!seq) throw invalidInput('since must be a cursor from an earlier answer', 'since');
  if (epoch !== clinic.epoch || Number(seq) > clinic.seq) {
    throw new Refusal(
      409,
      'stale_cursor',
      "This cursor is not from the server's present history. Sync again from the start",
    );
  }
  // A cursor from another role has skipped records that this one must get.
  return cursorView === view ? Number(seq) : 0;
}

async function countThatFits(scope: Scope, after: number, limit: number): Promise<number> {
  const rows = await selectRecords(scope)
    .select('bodyLength')
    .where('seq', '>', after)
    .orderBy('seq')
    .limit(limit)
    .execute();
  let length = 0;
  const firstOver = rows.findIndex((row) => (length += row.bodyLength) > MAX_PAGE_LENGTH);
  return firstOver < 0 ? limit : Math.max(firstOver, 1);
}

async function changedRows(scope: Scope, view: View, after: number, limit: number): Promise<ChangeRow[]> {
  const records = selectRecords(scope).select(CHANGE_COLUMNS);
  if (view === 'charts') return records.where('seq', '>', after).orderBy('seq').limit(limit).execute();
  // Staff are few, and found by their key; a search by sequence would walk every chart.
  const staff = await records.where('type', '=', 'user').execute();
  return staff.filter((row) => row.seq > after).sort((first, second) => first.seq - second.seq);
}

/** The next page of changes. The head is read first, so all that it covers had committed before the rows were read. */
export async function pull(scope: Scope, role: Role, since: string | undefined, maxChanges: number): Promise<Pull> {
  const view = roleCan(role, 'readCharts') ? 'charts' : 'staff';
  const clinic = await scope.db
    .selectFrom('clinics')
    .select(['epoch', 'seq'])
    .where('id', '=', scope.clinicId)
    .executeTakeFirstOrThrow();
  const after = positionOf(since, clinic, view);
  const limit = view === 'charts' ? await countThatFits(scope, after, maxChanges) : maxChanges;
  const changed = await changedRows(scope, view, after, limit + 1);
  const rows = changed.slice(0, limit);
  const hasMore = changed.length > limit;
  const head = Math.max(clinic.seq, changed.at(-1)?.seq ?? 0);
  const position = hasMore ? (rows.at(-1)?.seq ?? 0) : head;
  return { rows, cursor: `${clinic.epoch}.${view}.${position}`, hasMore, position, head };
}
