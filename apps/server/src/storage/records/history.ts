import { randomUUID } from 'node:crypto';
import { prepared } from '../db/prepared';
import type { Scope } from '../db/schema';

const insertMark = prepared(({ db, clinicId }, row: { seq: number; mark: string }) =>
  db.insertInto('history').values({ ...row, clinicId }),
);

const selectMark = prepared(({ db, clinicId }, { seq }: { seq: number }) =>
  db.selectFrom('history').select('mark').where('clinicId', '=', clinicId).where('seq', '=', seq),
);

export async function markHistory(scope: Scope, seq: number): Promise<void> {
  await insertMark(scope, { seq, mark: randomUUID().slice(-12) });
}

/** Names the clinic's history up to a sequence number. A server put back to an older copy never gives the same name again. */
export async function historyPoint(scope: Scope, seq: number): Promise<string> {
  const [row] = await selectMark(scope, { seq });
  return `${seq}-${row?.mark ?? ''}`;
}

export async function isInHistory(scope: Scope, point: string): Promise<boolean> {
  const seq = /^(\d{1,9})-/.exec(point)?.[1];
  return seq !== undefined && (await historyPoint(scope, Number(seq))) === point;
}
