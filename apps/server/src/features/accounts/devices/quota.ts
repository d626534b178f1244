import { calendarDateOf, ERROR_CODES } from '@clinic-photos/domain';
import { Refusal } from '../../../runtime/errors';
import type { StaffWrite } from '../../../storage/writes/write';

/** What one device may add in a day under upload tokens: several times a long day in theatre. */
export const DAILY_QUOTA = { items: 10_000, kibibytes: 5 * 1024 * 1024 };

export async function chargeQuota({ db, clinicId, actor: { deviceId }, at }: StaffWrite, bytes: number): Promise<void> {
  const day = calendarDateOf(at);
  const used = await db
    .selectFrom('uploadQuotas')
    .select(['items', 'kibibytes'])
    .where('clinicId', '=', clinicId)
    .where('deviceId', '=', deviceId)
    .where('day', '=', day)
    .executeTakeFirst();
  const total = { day, items: (used?.items ?? 0) + 1, kibibytes: (used?.kibibytes ?? 0) + Math.ceil(bytes / 1024) };
  if (total.items > DAILY_QUOTA.items || total.kibibytes > DAILY_QUOTA.kibibytes) {
    const message = 'This device has sent all that it may in one day with nobody signed in. The rest follows tomorrow';
    throw new Refusal(429, ERROR_CODES.quotaExceeded, message);
  }
  await db
    .insertInto('uploadQuotas')
    .values({ clinicId, deviceId, ...total })
    .onConflict((conflict) => conflict.columns(['clinicId', 'deviceId']).doUpdateSet(total))
    .execute();
}
