import { type Login, MINUTE_MS } from '@clinic-photos/domain';
import type { Clock } from '../../../runtime/clock';
import { hashSecret } from '../../../storage/crypto/keyring';
import type { Db, UserRow } from '../../../storage/db/schema';
import { findApprovingClinic } from '../devices/store';
import { findAccountByEmail } from '../staff/store';
import { Refusal } from '../../../runtime/errors';
import { type Allowance, dropForgottenTries, giveTryBack, takeTry } from './guess-store';

export const PASSWORDS_FROM_ONE_SOURCE = { free: 5, forgetsEveryMs: 3 * MINUTE_MS };
export const PASSWORDS_FROM_ONE_GROUP = { free: 30, forgetsEveryMs: MINUTE_MS };
/** Whatever accounts they name, since each try costs a slow hash. */
export const PASSWORDS_FROM_ONE_ADDRESS = { free: 100, forgetsEveryMs: 5000 };
/** A code has 79 random bits, so its pace can spare a ward that shares the address. */
export const CODES_FROM_ONE_ADDRESS = { free: 20, forgetsEveryMs: 10_000 };

function describeWait(seconds: number): string {
  const [count, unit] = seconds < 60 ? [seconds, 'second'] : [Math.ceil(seconds / 60), 'minute'];
  return `${count} ${unit}${count === 1 ? '' : 's'}`;
}

export class TooManyTries extends Refusal {
  constructor(readonly waitSeconds: number) {
    super(429, 'too_many_tries', `Too many wrong tries. Try again in ${describeWait(waitSeconds)}`);
  }
}

const subjectOf = (...parts: string[]): string => hashSecret(JSON.stringify(parts));

/** Tries count against one password, so the wrong ones do not keep out someone who has just set a new one. */
function passwordAllowances(email: string, account: UserRow | undefined, group: string, source: string): Allowance[] {
  const guessed = [email, account?.passwordHash ?? '', group];
  return [
    { ...PASSWORDS_FROM_ONE_SOURCE, subject: subjectOf(...guessed, source) },
    { ...PASSWORDS_FROM_ONE_GROUP, subject: subjectOf(...guessed) },
  ];
}

/** Slows the guessing of passwords and codes. The counts are in the database, which all processes share. */
export class Guesses {
  private readonly lastInLine = new Map<string, Promise<unknown>>();

  constructor(
    private readonly db: Db,
    private readonly now: Clock,
  ) {}

  /**
   * Tries count against the typed e-mail address, whether or not it has an account. Each approved device is a
   * source of its own, grouped by clinic; any other caller is known by its network address, and all of those form
   * one group. So no stranger uses up an approved device's tries, and many sources gain little over one.
   */
  async password<Found>(login: Login, address: string, check: () => Promise<Found | null>): Promise<Found | null> {
    const clinicId = await findApprovingClinic(this.db, login);
    const [group, source] = clinicId ? [clinicId, login.deviceId] : ['strangers', address];
    const allowances = passwordAllowances(login.email, await findAccountByEmail(this.db, login.email), group, source);
    const judgeInTurn = (all: Allowance[]): Promise<Found | null> =>
      this.inTurn(subjectOf(login.email, group), () => this.judge(all, check));
    if (clinicId) return judgeInTurn(allowances);
    const subject = subjectOf(group, address);
    return this.inTurn(subject, () => judgeInTurn([{ ...PASSWORDS_FROM_ONE_ADDRESS, subject }, ...allowances]));
  }

  /** Asked of someone who is signed in. It shares the tries that their device has for signing in. */
  ownPassword(account: UserRow, deviceId: string, check: () => Promise<boolean>): Promise<true | null> {
    const { email, clinicId } = account;
    const allowances = passwordAllowances(email, account, clinicId, deviceId);
    return this.inTurn(subjectOf(email, clinicId), () => this.judge(allowances, async () => (await check()) || null));
  }

  code<Found>(address: string, check: () => Promise<Found | null>): Promise<Found | null> {
    const subject = subjectOf(address);
    return this.inTurn(subject, () => this.judge([{ ...CODES_FROM_ONE_ADDRESS, subject }], check));
  }

  /** A try is counted before it is checked, and given back unless `check` finds it wrong, which it says with null. */
  private async judge<Found>(allowances: Allowance[], check: () => Promise<Found | null>): Promise<Found | null> {
    const taken: Allowance[] = [];
    let found: Found | null | undefined;
    try {
      for (const allowance of allowances) {
        const waitMs = await takeTry(this.db, allowance, this.now());
        if (waitMs !== null) throw new TooManyTries(Math.ceil(waitMs / 1000));
        taken.push(allowance);
      }
      found = await check();
      return found;
    } finally {
      if (found === null) await dropForgottenTries(this.db, this.now());
      else for (const allowance of taken) await giveTryBack(this.db, allowance);
    }
  }

  /** Without it, many right tries at once would use up the allowance before the first was given back. */
  private async inTurn<Result>(subject: string, work: () => Promise<Result>): Promise<Result> {
    const turn = (this.lastInLine.get(subject) ?? Promise.resolve()).then(work, work);
    this.lastInLine.set(subject, turn);
    try {
      return await turn;
    } finally {
      if (this.lastInLine.get(subject) === turn) this.lastInLine.delete(subject);
    }
  }
}
