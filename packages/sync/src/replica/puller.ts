import { ERROR_CODES, type Role, syncPageSchema } from '@clinic-photos/domain';
import { z } from 'zod';
import { ApiError } from '../errors';
import type { Connection } from '../net/connection';
import { readJson, type Send, TRANSFER_TIMEOUT_MS } from '../net/transport';
import type { Clock } from '../ports';
import { pause } from '../signals';
import { DamagedDataError } from '../storage/sealed-store';
import type { Replica } from './replica';

const HOLD_SECONDS = 25;
const HOLD_TIMEOUT_MS = (HOLD_SECONDS + 20) * 1000;
const LONGEST_RETRY_PAUSE_MS = 15_000;

// Each change is checked on its own, so that one unreadable record holds back no other.
const rawPageSchema = syncPageSchema.extend({ changes: z.array(z.unknown()) });

export interface Pulled {
  role: Role;
  position: number;
  head: number;
  hasMore: boolean;
}

export interface PullerParts {
  connection: Connection;
  clock: Clock;
  send: Send;
  /** Null for an admin, who pulls only to hear of a revocation at once. */
  replica: Replica | null;
  /** The role under which the replica was pulled. */
  role: Role;
  /** Gives the server what it has lost, before the replica is pulled afresh. */
  resendLostWork(): Promise<void>;
  unsentCount(): number;
  onPulled(pulled: Pulled): void;
}

function isStaleCursor(error: unknown): boolean {
  return error instanceof ApiError && error.code === ERROR_CODES.staleCursor;
}

/** Follows the server's change feed until the signal aborts. */
export async function pullChanges(parts: PullerParts, signal: AbortSignal): Promise<void> {
  const { connection, clock, replica } = parts;
  let cursorWithoutReplica: string | null = null;
  let { role } = parts;
  let caughtUp = false;
  let failures = 0;

  async function pullPage(): Promise<void> {
    const cursor = replica ? replica.bookmark.cursor : cursorWithoutReplica;
    const since = cursor ? `&since=${encodeURIComponent(cursor)}` : '';
    const path = `/sync?wait=${caughtUp ? HOLD_SECONDS : 0}&unsent=${parts.unsentCount()}${since}`;
    const timeoutMs = caughtUp ? HOLD_TIMEOUT_MS : TRANSFER_TIMEOUT_MS;
    const reply = await untilConnectionChanges(connection, signal, (held) =>
      parts.send({ path, timeoutMs, signal: held }),
    );
    const page = readJson(reply, rawPageSchema);
    if (signal.aborted) return;

    connection.noteServerTime(page.serverTime);
    if (page.role !== role) {
      await replica?.reset();
      role = page.role;
      caughtUp = false;
      return parts.onPulled({ ...page, position: 0, hasMore: true });
    }
    if (!replica) cursorWithoutReplica = page.cursor;
    else if (page.cursor !== cursor || !caughtUp) {
      const { firstSyncDone, lastSyncAt } = replica.bookmark;
      await replica.apply(page.changes, {
        cursor: page.cursor,
        position: page.position,
        firstSyncDone: firstSyncDone || !page.hasMore,
        lastSyncAt: page.hasMore ? lastSyncAt : clock.now(),
      });
    }
    caughtUp = !page.hasMore;
    parts.onPulled(page);
  }

  /** A page is saved only once the usual pull has shown that the server was not put back before it gave that page. */
  async function refillPage(refilled: Replica, cursor: string | null): Promise<void> {
    const path = cursor ? `/sync?since=${encodeURIComponent(cursor)}` : '/sync';
    const reply = await parts.send({ path, timeoutMs: TRANSFER_TIMEOUT_MS, signal }).catch((error: unknown) => {
      if (!isStaleCursor(error)) throw error;
    });
    caughtUp = false;
    await pullPage();
    if (signal.aborted || !refilled.bookmark.refill) return;
    const page = reply ? readJson(reply, rawPageSchema) : { changes: [], cursor: null, hasMore: true };
    await refilled.apply(page.changes, { refill: page.hasMore ? { cursor: page.cursor } : null });
  }

  function pullNext(): Promise<void> {
    const refill = caughtUp && replica?.bookmark.refill;
    return refill ? refillPage(replica, refill.cursor) : pullPage();
  }

  async function startOverIfStale(error: unknown): Promise<void> {
    if (!isStaleCursor(error)) throw error;
    caughtUp = false;
    cursorWithoutReplica = null;
    await parts.resendLostWork();
    if (!signal.aborted) await replica?.reset();
  }

  while (!signal.aborted) {
    await connection.untilOnline(signal);
    try {
      await pullNext().catch(startOverIfStale);
      failures = 0;
    } catch (error) {
      caughtUp = false;
      if (error instanceof DamagedDataError) await replica?.reset().catch(() => undefined);
      if (signal.aborted || !(await connection.probe())) continue;
      await pause(clock, Math.min(100 * 4 ** failures++, LONGEST_RETRY_PAUSE_MS), signal, connection.changed);
    }
  }
}

/** A held call can outlive the network that it was made on, and would then hear nothing until it timed out. */
async function untilConnectionChanges<Result>(
  connection: Connection,
  signal: AbortSignal,
  call: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const held = new AbortController();
  const abort = (): void => held.abort();
  const stopListening = connection.changed.on(abort);
  if (signal.aborted) abort();
  signal.addEventListener('abort', abort);
  try {
    return await call(held.signal);
  } finally {
    stopListening();
    signal.removeEventListener('abort', abort);
  }
}
