import { setTimeout as pause } from 'node:timers/promises';
import type { Role } from '@clinic-photos/domain';
import type { Services } from '../../services';
import type { Cursor } from './cursor';
import { type Pull, pull } from './pull';

const UNCROWDED_CALLS = 25;
const LONGEST_PAUSE_MS = 1000;

/** Hundreds of devices that each came straight back for every change would leave no time to take uploads. */
function crowdPauseMs(heldCalls: number): number {
  return Math.min(2 * (heldCalls - UNCROWDED_CALLS), LONGEST_PAUSE_MS);
}

export interface SyncQuery {
  since: Cursor | null;
  wait: number;
  limit: number;
}

export interface Follower {
  clinicId: string;
  /** Asked before each read. It refuses a follower who has lost access meanwhile. */
  roleNow(): Promise<Role>;
}

/** Pulls until there is something to tell, `wait` runs out, the caller hangs up or the server stops. */
export async function holdForChanges(
  { db, feed }: Pick<Services, 'db' | 'feed'>,
  caller: Follower,
  { since, wait, limit }: SyncQuery,
  onHangUp: (listener: () => void) => void,
): Promise<Pull & { role: Role }> {
  let wake = (): void => undefined;
  let over = wait === 0;
  const end = (): void => {
    over = true;
    wake();
  };
  const timer = setTimeout(end, wait * 1000);
  const unsubscribe = feed.subscribe(caller.clinicId, () => wake());
  onHangUp(end);
  try {
    const pauseMs = Math.min(crowdPauseMs(feed.listenerCount(caller.clinicId)), wait * 1000);
    if (pauseMs > 0) await pause(pauseMs);
    for (;;) {
      // Armed before the reads, so that a change made during them is not slept through.
      const woken = new Promise<void>((resolve) => (wake = resolve));
      const role = await caller.roleNow();
      const page = await pull({ db, clinicId: caller.clinicId }, role, since, limit);
      if (page.rows.length > 0 || over || feed.closed) return { ...page, role };
      await woken;
    }
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}
