import { ERROR_CODES, MAX_UPLOAD_TRIES, MINUTE_MS, retryDelayMs } from '@clinic-photos/domain';
import type { DeviceState } from '../device-state';
import { ApiError, OfflineError } from '../errors';
import type { Sessions } from '../session/sessions';
import { DamagedDataError } from '../storage/sealed-store';
import type { Answer, Couriers } from './couriers';
import { awaitsRetry, type Entry, isUnsent, type Progress } from './entry';

const FILES_AT_ONCE = 3;
const QUOTA_PAUSE_MS = 15 * MINUTE_MS;
/** Time for the puller to notice that the server has lost records, and to start sending them back. */
const MISMATCH_PAUSE_MS = 3000;

/**
 * The records that may go, in order, provided that each one before them gets through. A stuck item holds back only
 * what depends on it. A refused edit holds back nothing, and a refused patient or episode holds back no photo, which
 * the server then puts in Needs filing.
 */
export function* recordsInTurn(entries: readonly Entry[], canGo: (entry: Entry) => boolean): Generator<Entry, void> {
  const uncreated = new Set<string>();
  const refusedIds = new Set<string>();
  const beingAltered = new Set<string>();
  for (const entry of entries) {
    const { state, recordSent, envelope } = entry;
    if (recordSent || !isUnsent(entry)) continue;
    const { kind, creates, alters, needs } = envelope;
    const passesRefusals = kind === 'createMedia' || kind === 'createEpisode';
    const isMissing = (id: string): boolean => uncreated.has(id) || (refusedIds.has(id) && !passesRefusals);
    const isHeldBack = [...needs, ...alters].some(isMissing) || alters.some((id) => beingAltered.has(id));
    if (!isHeldBack && canGo(entry)) {
      yield entry;
      continue;
    }
    if (creates) (state === 'refused' ? refusedIds : uncreated).add(creates);
    if (state !== 'awaitingAuthor' && state !== 'refused') for (const id of alters) beingAltered.add(id);
  }
}

/** The items that may be sent now. Records go one at a time and in order, and all of them go before any original. */
function nextToSend(entries: readonly Entry[], hasCourier: (entry: Entry) => boolean): Entry[] {
  if (entries.some(({ state, recordSent }) => (state === 'sending' || state === 'amending') && !recordSent)) return [];
  const isReady = (entry: Entry): boolean => entry.state === 'ready' && hasCourier(entry);
  const [record] = recordsInTurn(entries, isReady);
  if (record) return [record];

  const room = FILES_AT_ONCE - entries.filter(({ state }) => state === 'sending').length;
  const files: Entry[] = [];
  for (const entry of entries) if (files.length < room && entry.recordSent && isReady(entry)) files.push(entry);
  return files;
}

/** The item is not at fault: it goes under another credential, or when its author signs in again. */
function isAboutCourier({ status, code }: ApiError): boolean {
  return status === 401 || code === ERROR_CODES.devicePending || code === ERROR_CODES.forbidden;
}

/** Drains the outbox, whoever is signed in, under the spec's rules for tries and backoff. It never waits for a pull. */
export class Sender {
  private readonly underWay = new Set<Promise<void>>();
  private readonly restTimers = new Map<Entry, () => void>();

  constructor(
    private readonly device: DeviceState,
    private readonly sessions: Sessions,
    private readonly couriers: Couriers,
  ) {
    const { outbox, connection, credentials } = device;
    outbox.changed.on(({ progressOnly }) => progressOnly || this.pump());
    for (const opening of [connection.changed, credentials.gained, sessions.pulled]) opening.on(() => this.pump());
    sessions.changed.on(() => this.reconsider());
    // What was refused may have named a record that the server now has again.
    sessions.recovered.on(() => void this.retry(({ state, mismatched }) => state === 'refused' || mismatched));
  }

  async retry(isChosen: (entry: Entry) => boolean): Promise<void> {
    const { outbox } = this.device;
    const chosen = outbox.entries.filter(
      (entry) => (awaitsRetry(entry) || entry.state === 'resting') && isChosen(entry),
    );
    const saves = chosen.map((entry) =>
      outbox.update(entry, { state: 'ready', offset: null, tries: 0, problem: null }),
    );
    this.pump();
    await Promise.all(saves);
  }

  async finish(): Promise<void> {
    await Promise.all(this.underWay);
    for (const cancel of this.restTimers.values()) cancel();
  }

  /** A change of session ends the waits of items that had no working credential, and may begin others. */
  private reconsider(): void {
    const { couriers } = this;
    const { outbox } = this.device;
    for (const entry of outbox.entries) {
      const { state, tries } = entry;
      const isWaiting = state === 'ready' || state === 'awaitingAuthor' || (state === 'resting' && tries === 0);
      const next = couriers.needsAuthor(entry) && !couriers.authorOf(entry) ? 'awaitingAuthor' : 'ready';
      if (isWaiting && next !== state) outbox.move(entry, { state: next });
    }
    void this.retry((entry) => couriers.isHandOver(entry) && awaitsRetry(entry));
  }

  /** Starts whatever may be sent now. */
  private pump(): void {
    const { outbox, connection, stopped } = this.device;
    if (stopped.aborted || !connection.online || this.sessions.state.phase === 'starting') return;
    for (const entry of nextToSend(outbox.entries, (other) => this.couriers.courierFor(other) !== null)) {
      const attempt = this.attempt(entry).finally(() => this.underWay.delete(attempt));
      this.underWay.add(attempt);
    }
  }

  private async attempt(entry: Entry): Promise<void> {
    const { outbox, stopped } = this.device;
    const courier = this.couriers.courierFor(entry);
    if (!courier) return;
    outbox.move(entry, { state: 'sending' });
    try {
      await this.accept(entry, await this.couriers.sendNextPiece(entry, courier));
    } catch (error) {
      if (!stopped.aborted) await this.handleFailure(entry, error);
    }
  }

  /** Ends an attempt. The next one does not wait for the disk. */
  private async settle(entry: Entry, outcome: Partial<Progress> & Pick<Progress, 'state'>): Promise<void> {
    const saved = this.device.outbox.update(entry, outcome);
    this.pump();
    await saved;
  }

  private async accept(entry: Entry, { progress, receipt }: Answer): Promise<void> {
    const offset = progress?.offset ?? 0;
    if (!receipt && offset === entry.offset) throw new Error('The server did not take this part');
    const reached = { offset, furthestOffset: Math.max(entry.furthestOffset, offset) };
    const hasAdvanced = entry.offset !== null && offset > entry.furthestOffset;
    if (receipt || !entry.recordSent || (hasAdvanced && entry.tries > 0)) {
      const state = receipt ? 'delivered' : 'ready';
      return this.settle(entry, { ...reached, state, receipt, recordSent: true, tries: 0, problem: null });
    }
    this.device.outbox.move(entry, { ...reached, state: 'ready' });
    this.pump();
  }

  private async handleFailure(entry: Entry, error: unknown): Promise<void> {
    const problem = error instanceof Error ? error.message : 'The upload failed';
    if (error instanceof ApiError && error.status < 500) return this.handleRefusal(entry, error);
    if (error instanceof DamagedDataError) return this.settle(entry, { state: 'refused', problem });
    if (!(error instanceof OfflineError)) return this.countTry(entry, problem);
    // A silence counts as a try only while our server answers; otherwise the device is offline.
    if (await this.device.connection.probe()) return this.countTry(entry, 'The server did not answer this upload');
    return this.settle(entry, { state: 'ready' });
  }

  private async handleRefusal(entry: Entry, refusal: ApiError): Promise<void> {
    const { code, message: problem } = refusal;
    if (code === ERROR_CODES.deviceStolen) return this.dropStolen(entry).catch(() => this.rest(entry, MINUTE_MS));
    if (code === ERROR_CODES.needsSignIn) {
      const { couriers } = this;
      // While the call was on its way, its author may have signed in, or an edit may have become a note to hand over.
      const hasOtherWay = couriers.authorOf(entry) || (couriers.isHandOver(entry) && !entry.envelope.creates);
      const state = hasOtherWay && entry.problem !== problem ? 'ready' : 'awaitingAuthor';
      return this.settle(entry, { state, problem: state === 'ready' ? problem : null });
    }
    // The server was put back to a time before it had this file's record.
    if (code === ERROR_CODES.notFound && entry.offset !== null) {
      await this.device.outbox.startOver(entry);
      return this.pump();
    }
    if ((code === ERROR_CODES.notFound || code === ERROR_CODES.wrongPatient) && !entry.mismatched) {
      return this.rest(entry, MISMATCH_PAUSE_MS, { mismatched: true });
    }
    if (code === ERROR_CODES.quotaExceeded) return this.rest(entry, QUOTA_PAUSE_MS, { problem });
    if (isAboutCourier(refusal)) return this.rest(entry, entry.problem === problem ? MINUTE_MS : 1000, { problem });
    return this.settle(entry, { state: 'refused', problem });
  }

  private async dropStolen(entry: Entry): Promise<void> {
    const { outbox } = this.device;
    if (!this.couriers.isHandOver(entry)) await this.sessions.end('revoked');
    await outbox.remove(outbox.entries.filter(({ envelope }) => envelope.keyId === entry.envelope.keyId));
  }

  private countTry(entry: Entry, problem: string): Promise<void> {
    const tries = entry.tries + 1;
    return tries >= MAX_UPLOAD_TRIES && !this.couriers.isHandOver(entry)
      ? this.settle(entry, { state: 'failed', tries, problem })
      : this.rest(entry, retryDelayMs(tries), { tries, problem });
  }

  private rest(entry: Entry, delayMs: number, changes: Partial<Progress> = {}): Promise<void> {
    const { outbox, ports } = this.device;
    this.restTimers.get(entry)?.();
    const cancel = ports.clock.after(delayMs, () => {
      this.restTimers.delete(entry);
      if (entry.state === 'resting') outbox.move(entry, { state: 'ready' });
      this.pump();
    });
    this.restTimers.set(entry, cancel);
    return this.settle(entry, { ...changes, state: 'resting' });
  }
}
