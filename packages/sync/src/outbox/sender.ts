import { ERROR_CODES, MAX_UPLOAD_TRIES, MINUTE_MS, retryDelayMs } from '@clinic-photos/domain';
import { ApiError, OfflineError } from '../errors';
import type { Connection } from '../net/connection';
import type { Clock } from '../ports';
import { DamagedDataError } from '../storage/sealed-store';
import { type Answer, type Courier, deliverNextPiece } from './delivery';
import type { Entry } from './entry';
import type { Outbox } from './outbox';
import { nextToSend } from './schedule';

const QUOTA_PAUSE_MS = 15 * MINUTE_MS;
/** Time for the puller to notice that the server has lost records, and to start sending them back. */
const MISMATCH_PAUSE_MS = 3000;

/** The item is not at fault: it goes under another credential, or when its author signs in again. */
function isAboutSender({ status, code }: ApiError): boolean {
  return status === 401 || code === ERROR_CODES.devicePending || code === ERROR_CODES.forbidden;
}

export interface SenderParts {
  outbox: Outbox;
  connection: Connection;
  clock: Clock;
  stopped: AbortSignal;
  /** Null while nobody here may send the item. */
  courierFor(entry: Entry): Courier | null;
  /** It is left from before a revocation, so nobody is there to press Retry. */
  isHandOver(entry: Entry): boolean;
  onNeedsAuthor(entry: Entry): void;
  onStolen(entry: Entry): Promise<void>;
}

/** Drains the outbox under the spec's rules for tries and backoff. It never waits for a pull. */
export class Sender {
  private readonly underWay = new Set<Promise<void>>();
  private readonly restTimers = new Map<Entry, () => void>();

  constructor(private readonly parts: SenderParts) {}

  /** Starts whatever may be sent now. Call it after anything that could let an item go. */
  readonly pump = (): void => {
    const { outbox, connection, stopped } = this.parts;
    if (stopped.aborted || !connection.online) return;
    const entries = nextToSend(outbox.entries, (entry) => this.parts.courierFor(entry) !== null);
    for (const entry of entries) entry.inFlight = true;
    for (const entry of entries) {
      const attempt = this.attempt(entry).finally(() => {
        this.underWay.delete(attempt);
        entry.inFlight = false;
        outbox.noteProgress(entry);
        this.pump();
      });
      this.underWay.add(attempt);
    }
  };

  async retry(isChosen: (entry: Entry) => boolean): Promise<void> {
    const { outbox } = this.parts;
    const chosen = outbox.entries.filter((entry) => (entry.envelope.failed || entry.resting) && isChosen(entry));
    for (const entry of chosen) {
      this.endRest(entry);
      entry.offset = null;
      await outbox.update(entry, { failed: false, refused: false, tries: 0, problem: null });
    }
    this.pump();
  }

  /** Ends the waits of items that had no working credential, after a sign-in. */
  resume(): void {
    for (const entry of [...this.restTimers.keys()]) if (entry.envelope.tries === 0) this.endRest(entry);
    this.pump();
  }

  async finish(): Promise<void> {
    await Promise.all(this.underWay);
    for (const entry of [...this.restTimers.keys()]) this.endRest(entry);
  }

  private async attempt(entry: Entry): Promise<void> {
    const { outbox } = this.parts;
    const courier = this.parts.courierFor(entry);
    if (!courier) return;
    outbox.noteProgress(entry);
    try {
      await this.accept(entry, await deliverNextPiece(outbox, entry, courier));
    } catch (error) {
      if (!this.parts.stopped.aborted) await this.handleFailure(entry, error);
    }
  }

  private async accept(entry: Entry, { progress, doneAtPosition, receipt }: Answer): Promise<void> {
    const { envelope } = entry;
    const offset = progress?.offset ?? 0;
    if (doneAtPosition === null && offset === entry.offset) throw new Error('The server did not take this part');
    const advanced = !envelope.recordSent || (entry.offset !== null && offset > entry.furthestOffset);
    entry.offset = offset;
    entry.furthestOffset = Math.max(entry.furthestOffset, offset);
    if (doneAtPosition !== null || !envelope.recordSent || (advanced && envelope.tries > 0)) {
      await this.parts.outbox.update(entry, { recordSent: true, doneAtPosition, receipt, tries: 0, problem: null });
    }
  }

  private async handleFailure(entry: Entry, error: unknown): Promise<void> {
    const { outbox, connection } = this.parts;
    const problem = error instanceof Error ? error.message : 'The upload failed';
    // A silence counts as a try only while our server answers; otherwise the device is offline.
    if (error instanceof OfflineError) {
      if (await connection.probe()) await this.countTry(entry, 'The server did not answer this upload');
    } else if (error instanceof ApiError && error.status < 500) {
      await this.handleRefusal(entry, error);
    } else if (error instanceof DamagedDataError) {
      await outbox.update(entry, { failed: true, refused: true, problem });
    } else {
      await this.countTry(entry, problem);
    }
  }

  private async handleRefusal(entry: Entry, refusal: ApiError): Promise<void> {
    const { outbox } = this.parts;
    const { code, message: problem } = refusal;
    if (code === ERROR_CODES.deviceStolen) return this.parts.onStolen(entry).catch(() => this.rest(entry, MINUTE_MS));
    if (code === ERROR_CODES.needsSignIn) return this.parts.onNeedsAuthor(entry);
    // The server was put back to a time before it had this file's record.
    if (code === ERROR_CODES.notFound && entry.offset !== null) return outbox.startOver(entry);
    if ((code === ERROR_CODES.notFound || code === ERROR_CODES.wrongPatient) && !entry.mismatched) {
      entry.mismatched = true;
      return this.rest(entry, MISMATCH_PAUSE_MS);
    }
    if (code === ERROR_CODES.quotaExceeded) this.rest(entry, QUOTA_PAUSE_MS);
    else if (isAboutSender(refusal)) this.rest(entry, entry.envelope.problem === problem ? MINUTE_MS : 1000);
    await outbox.update(entry, entry.resting ? { problem } : { failed: true, refused: true, problem });
  }

  private async countTry(entry: Entry, problem: string): Promise<void> {
    const tries = entry.envelope.tries + 1;
    const failed = tries >= MAX_UPLOAD_TRIES && !this.parts.isHandOver(entry);
    if (!failed) this.rest(entry, retryDelayMs(tries));
    await this.parts.outbox.update(entry, { tries, failed, problem });
  }

  private rest(entry: Entry, delayMs: number): void {
    entry.resting = true;
    const cancel = this.parts.clock.after(delayMs, () => {
      this.endRest(entry);
      this.pump();
    });
    this.restTimers.set(entry, cancel);
  }

  private endRest(entry: Entry): void {
    this.restTimers.get(entry)?.();
    this.restTimers.delete(entry);
    entry.resting = false;
  }
}
