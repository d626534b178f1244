import { randomUUID } from 'node:crypto';
import type { Scope } from '../db/schema';

export async function markHistory({ db, clinicId }: Scope, seq: number): Promise<void> {
  await db
    .insertInto('history')
    .values({ clinicId, seq, mark: randomUUID().slice(-12) })
    .execute();
}

/** Names the clinic's history up to a sequence number. A server put back to an older copy never gives the same name again. */
export async function historyPoint({ db, clinicId }: Scope, seq: number): Promise<string> {
  const row = await db
    .selectFrom('history')
    .select('mark')
    .where('clinicId', '=', clinicId)
    .where('seq', '=', seq)
    .executeTakeFirst();
  return `${seq}-${row?.mark ?? ''}`;
}

export async function isInHistory(scope: Scope, point: string): Promise<boolean> {
  const seq = /^(\d{1,9})-/.exec(point)?.[1];
  return seq !== undefined && (await historyPoint(scope, Number(seq))) === point;
}
