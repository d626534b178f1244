import { z } from 'zod';
import { readJson, type Send } from '../net/transport';
import type { Clock } from '../ports';
import type { Replica } from './replica';

const BRIEF_WAIT_MS = 1500;
const MATCHES_AT_ONCE = 50;
const matchesSchema = z.object({ items: z.array(z.unknown()) });

/** Until the first sync has ended, brings matching patients ahead of it. Nobody waits long for that, and a failure is let go. */
export async function fetchPatientsAhead(
  replica: Replica,
  send: Send,
  clock: Clock,
  filter: 'q' | 'mrn',
  text: string,
): Promise<void> {
  if (replica.bookmark.firstSyncDone || !text.trim()) return;
  async function fetchMatches(): Promise<void> {
    const reply = await send({ path: `/patients?limit=${MATCHES_AT_ONCE}&${filter}=${encodeURIComponent(text)}` });
    await replica.apply(readJson(reply, matchesSchema).items.map((record) => ({ type: 'patient', record })));
  }
  await new Promise<void>((resolve) => {
    const cancelTimer = clock.after(BRIEF_WAIT_MS, resolve);
    void fetchMatches()
      .catch(() => undefined)
      .finally(() => {
        cancelTimer();
        resolve();
      });
  });
}
