import { type Role, roleCan } from '@clinic-photos/domain';
import { prepared } from '../../../storage/db/prepared';
import type { Scope } from '../../../storage/db/schema';
import { CHANGE_COLUMNS, type ChangeRow } from '../records/charts';
import { selectRecords } from '../../../storage/records/store';
import { type ClinicHistory, clinicHistory, type Cursor, isStale, staleCursor, type View } from './cursor';
import { historyPoint } from '../../../storage/records/history';

export const MAX_PAGE_CHANGES = 2000;

/** Drawings can be large, so a page is bounded by its text as well. */
const MAX_PAGE_LENGTH = 4_000_000;

export interface Pull {
  rows: ChangeRow[];
  cursor: Cursor;
  hasMore: boolean;
  position: number;
  head: number;
}

async function positionOf(scope: Scope, clinic: ClinicHistory, cursor: Cursor | null, view: View): Promise<number> {
  if (!cursor) return 0;
  if (await isStale(scope, clinic, cursor)) throw staleCursor();
  // A cursor from another role has skipped records that this one must get.
  return cursor.view === view ? cursor.position : 0;
}

interface Span {
  after: number;
  limit: number;
}

function changedAfter(scope: Scope, { after, limit }: Span): ReturnType<typeof selectRecords> {
  return selectRecords(scope).where('seq', '>', after).orderBy('seq').limit(limit);
}

const selectLengths = prepared((scope, span: Span) => changedAfter(scope, span).select('bodyLength'));
const selectChanges = prepared((scope, span: Span) => changedAfter(scope, span).select(CHANGE_COLUMNS));

async function countThatFits(scope: Scope, after: number, limit: number): Promise<number> {
  const rows = await selectLengths(scope, { after, limit });
  let length = 0;
  const firstOver = rows.findIndex((row) => (length += row.bodyLength) > MAX_PAGE_LENGTH);
  return firstOver < 0 ? limit : Math.max(firstOver, 1);
}

async function changedRows(scope: Scope, view: View, after: number, limit: number): Promise<ChangeRow[]> {
  if (view === 'charts') return selectChanges(scope, { after, limit });
  // Staff are few, and found by their key; a search by sequence would walk every chart.
  const staff = await selectRecords(scope).select(CHANGE_COLUMNS).where('type', '=', 'user').execute();
  return staff.filter((row) => row.seq > after).sort((first, second) => first.seq - second.seq);
}

/** The next page of changes. The head is read first, so all that it covers had committed before the rows were read. */
export async function pull(scope: Scope, role: Role, since: Cursor | null, maxChanges: number): Promise<Pull> {
  const view = roleCan(role, 'readCharts') ? 'charts' : 'staff';
  const clinic = await clinicHistory(scope);
  const after = await positionOf(scope, clinic, since, view);
  const limit = view === 'charts' ? await countThatFits(scope, after, maxChanges) : maxChanges;
  const changed = await changedRows(scope, view, after, limit + 1);
  const rows = changed.slice(0, limit);
  const hasMore = changed.length > limit;
  const head = Math.max(clinic.seq, changed.at(-1)?.seq ?? 0);
  const position = hasMore ? (rows.at(-1)?.seq ?? 0) : head;
  const cursor = { epoch: clinic.epoch, view, position, point: await historyPoint(scope, head) } as const;
  return { rows, cursor, hasMore, position, head };
}
