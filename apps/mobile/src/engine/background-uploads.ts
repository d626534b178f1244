import { MINUTE_MS, roleCan } from '@clinic-photos/domain';
import type { Engine, Status } from '@clinic-photos/sync';
import pLimit from 'p-limit';
import { courier } from '@/platform/courier';
import { allSaved } from './unsaved-work';

const HOUR_MS = 60 * MINUTE_MS;
// The lock screen shows this to anyone, so it names nobody.
const REMINDER_TITLE = 'Photos not yet sent';
const REMINDER_TEXT = 'Some photos are still only on this device. Open the app where it can reach the clinic’s server.';

function oldestUnsentFile({ outbox }: Status): number | undefined {
  return outbox.find(({ totalBytes }) => totalBytes > 0)?.queuedAt;
}

/** An hour after the photo was taken. Once that has passed, at the next full hour of its wait. */
function remindOf(queuedAt: number | undefined): Promise<void> {
  if (queuedAt === undefined) return courier.dropReminder();
  return courier.remind(HOUR_MS - (Math.max(0, Date.now() - queuedAt) % HOUR_MS), REMINDER_TITLE, REMINDER_TEXT);
}

/**
 * Hands unsent work to the system whenever the app is left, until the returned function is called. The engine keeps
 * every item and goes on sending while it can, so whatever fails here only leaves the work for the next visit.
 */
export function uploadInBackground(engine: Pick<Engine, 'status' | 'packParcels'>): () => void {
  const { status } = engine;
  const inTurn = pLimit(1);
  const attempt = (step: () => Promise<void>): void => void inTurn(step).catch(() => undefined);
  let isAway = false;
  let hasAsked = false;
  let latestReview = 0;

  async function handOver(number: number): Promise<void> {
    if (isAway) await allSaved();
    if (number !== latestReview) return;
    await courier.recall();
    // Before the parcels go, since their delivery drops it.
    await remindOf(oldestUnsentFile(status.getState()));
    if (!isAway) return;
    const { online, unsentCount } = status.getState();
    if (unsentCount > 0) await courier.send(engine.packParcels());
    // While the server answers, the app itself is quicker than the system, so it uses the time that is left.
    if (number === latestReview && (!online || unsentCount === 0)) await courier.endExtraTime();
  }

  function review(): void {
    const number = ++latestReview;
    attempt(() => handOver(number));
  }

  function follow(now: Status, before: Status): void {
    const oldest = oldestUnsentFile(now);
    const hasGrown = now.unsentCount > before.unsentCount;
    if (isAway && (hasGrown || (now.unsentCount === 0 && before.unsentCount > 0))) review();
    // Also while the app is open, in case it ends without notice.
    else if (!isAway && oldest !== oldestUnsentFile(before)) attempt(() => remindOf(oldest));

    if (hasAsked || now.session.phase !== 'active' || !roleCan(now.session.user.role, 'writeCharts')) return;
    hasAsked = true;
    courier.askToRemind().catch(() => undefined);
  }

  const stops = [
    status.subscribe(follow),
    courier.watchLeaving((away) => {
      isAway = away;
      review();
    }),
  ];
  review();
  return () => stops.forEach((stop) => stop());
}
