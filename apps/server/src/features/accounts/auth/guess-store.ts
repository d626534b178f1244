import { MINUTE_MS } from '@clinic-photos/domain';
import type { Db } from '../../../storage/db/schema';

const CLOCK_SLACK_MS = 5 * MINUTE_MS;

/** Some wrong tries are free; after those, one more is allowed each time that one is forgotten. */
export interface Allowance {
  subject: string;
  free: number;
  forgetsEveryMs: number;
}

/**
 * Counts one try, or answers how many milliseconds remain until one is allowed. It is a single statement,
 * so processes that race cannot share a try. A refused try is not counted, and so never lengthens the wait.
 */
export async function takeTry(db: Db, allowance: Allowance, now: number): Promise<number | null> {
  const { subject, free, forgetsEveryMs } = allowance;
  const limit = now + (free - 1) * forgetsEveryMs;
  // No try is counted this far ahead, so the clock has been set back, which must not shut anyone out.
  const horizon = limit + forgetsEveryMs + CLOCK_SLACK_MS;
  const counted = await db
    .insertInto('guesses')
    .values({ subject, forgottenAt: now + forgetsEveryMs })
    .onConflict((conflict) =>
      conflict
        .column('subject')
        .doUpdateSet((row) => ({
          forgottenAt: row
            .case()
            .when(row.between('guesses.forgottenAt', now, horizon))
            .then(row('guesses.forgottenAt', '+', forgetsEveryMs))
            .else(row.ref('excluded.forgottenAt'))
            .end(),
        }))
        .where((row) => row.not(row.between('guesses.forgottenAt', limit + 1, horizon))),
    )
    .returning('subject')
    .executeTakeFirst();
  if (counted) return null;
  const held = await db.selectFrom('guesses').select('forgottenAt').where('subject', '=', subject).executeTakeFirst();
  return Math.max(1, (held?.forgottenAt ?? 0) - limit);
}

export async function giveTryBack(db: Db, { subject, forgetsEveryMs }: Allowance): Promise<void> {
  await db
    .updateTable('guesses')
    .set((row) => ({ forgottenAt: row('forgottenAt', '-', forgetsEveryMs) }))
    .where('subject', '=', subject)
    .execute();
}

export async function dropForgottenTries(db: Db, now: number): Promise<void> {
  await db.deleteFrom('guesses').where('forgottenAt', '<', now).execute();
}
