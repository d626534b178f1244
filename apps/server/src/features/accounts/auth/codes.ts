import { randomInt } from 'node:crypto';
import { DAY_MS, MINUTE_MS, oneTimeCodeKey } from '@clinic-photos/domain';
import { isoTime } from '../../../runtime/clock';
import { hashSecret } from '../../../storage/crypto/keyring';
import type { CodeRow, Db } from '../../../storage/db/schema';
import { Refusal } from '../../../runtime/errors';

type Purpose = CodeRow['purpose'];

// No 0, 1, I, L or O, which are misread.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const LIFETIME_MS: Record<Purpose, number> = {
  firstClinic: 7 * DAY_MS,
  furtherClinic: 7 * DAY_MS,
  password: 7 * DAY_MS,
  recovery: 60 * MINUTE_MS,
  bridge: 7 * DAY_MS,
};

export interface IssuedCode {
  code: string;
  expiresAt: string;
}

export function readableCode(length: number): string {
  return Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

function hashCode(code: string): string {
  return hashSecret(oneTimeCodeKey(code));
}

export function invalidCode(): Refusal {
  return new Refusal(400, 'invalid_code', 'This code is wrong, used or expired', { field: 'code' });
}

/** A user holds one code for their account at a time: a new one ends all that they were given. */
export async function issueCode(
  db: Db,
  purpose: Purpose,
  at: string,
  user?: { clinicId: string; id: string },
  label?: string,
): Promise<IssuedCode> {
  const code = Array.from({ length: 4 }, () => readableCode(4)).join('-');
  const expiresAt = isoTime(Date.parse(at) + LIFETIME_MS[purpose]);
  if (user && purpose !== 'bridge') await cancelCodes(db, user.id);
  await db
    .insertInto('codes')
    .values({ hash: hashCode(code), purpose, clinicId: user?.clinicId, userId: user?.id, label, expiresAt })
    .execute();
  return { code, expiresAt };
}

export async function cancelCodes(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('codes').where('userId', '=', userId).execute();
}

export async function findCode(db: Db, code: string, purposes: Purpose[], at: string): Promise<CodeRow | null> {
  const row = await db.selectFrom('codes').selectAll().where('hash', '=', hashCode(code)).executeTakeFirst();
  return row && purposes.includes(row.purpose) && row.expiresAt > at ? row : null;
}

/** Of two calls that race with one code, only one gets past this. */
export async function spendCode(db: Db, { hash, purpose }: CodeRow): Promise<void> {
  // Each start with no clinic prints another code, and together they make one clinic.
  const spent = await db
    .deleteFrom('codes')
    .where((row) => (purpose === 'firstClinic' ? row('purpose', '=', purpose) : row('hash', '=', hash)))
    .returning('hash')
    .execute();
  if (spent.length === 0) throw invalidCode();
}
