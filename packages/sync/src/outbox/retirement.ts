import { lostReceiptsSchema, MAX_RECEIPTS } from '@clinic-photos/domain';
import pLimit from 'p-limit';
import { fromBase64 } from '../bytes';
import type { DeviceState } from '../device-state';
import { readJson, type Send } from '../net/transport';
import type { OpenCharts } from '../open-charts';
import type { Identity } from '../session/identity';
import type { Sessions } from '../session/sessions';
import { pause } from '../signals';
import { originalName } from '../storage/parts';
import { type Entry, isBeyondHandOver, isUnsent } from './entry';

const RETRY_MS = 10_000;

/** Takes delivered items out of the outbox once the replica shows them, keeps their files as copies, and ends spent tokens. */
export class Retirement {
  private readonly oneAtATime = pLimit(1);
  private hasPulled = false;
  private hasTokensToCheck = false;
  private awaitsRetry = false;

  constructor(
    private readonly device: DeviceState,
    private readonly identity: Identity,
    private readonly sessions: Sessions,
  ) {
    const { outbox, connection } = device;
    outbox.changed.on(({ entry, progressOnly }) => progressOnly || entry.state === 'ready' || this.run());
    outbox.addsEnded.on(() => this.hasTokensToCheck && this.run());
    sessions.pulled.on(() => (this.hasPulled = true));
    for (const news of [sessions.pulled, sessions.changed, connection.changed]) news.on(this.run);
  }

  idle(): Promise<void> {
    return this.oneAtATime(() => undefined);
  }

  private readonly run = (): void => {
    const { stopped, ports } = this.device;
    if (stopped.aborted || this.sessions.state.phase === 'starting' || this.oneAtATime.pendingCount > 0) return;
    this.oneAtATime(() => this.retire()).catch(async () => {
      if (this.awaitsRetry) return;
      this.awaitsRetry = true;
      await pause(ports.clock, RETRY_MS, stopped);
      this.awaitsRetry = false;
      this.run();
    });
  };

  private async retire(): Promise<void> {
    const { outbox, credentials, connection } = this.device;
    const { live } = this.sessions;
    const charts = live?.charts;
    await outbox.remove(
      outbox.entries.filter((entry) => {
        if (isUnsent(entry)) return isBeyondHandOver(entry) && !this.identity.ownsKey(entry.envelope.keyId);
        // No replica here will ever show these.
        const { keyId, kind } = entry.envelope;
        return kind === 'logEvent' || !this.identity.ownsKey(keyId) || (charts && keyId !== charts.key.id);
      }),
    );
    try {
      if (charts && connection.online) await this.retireShown(charts, live.tokens.send);
    } finally {
      this.hasTokensToCheck = outbox.addsUnderWay > 0;
      if (!this.hasTokensToCheck) await credentials.endSpent(this.sessions.holder, outbox.entries, charts?.key ?? null);
    }
  }

  /** The server may have been put back to an older copy since it answered, so each receipt is checked first. */
  private async retireShown(charts: OpenCharts, send: Send): Promise<void> {
    const { outbox } = this.device;
    const { position } = charts.replica.bookmark;
    const isShown = ({ receipt }: Entry): boolean => (receipt?.position ?? Infinity) <= position;
    const pointOf = ({ receipt }: Entry): string => receipt?.point ?? '';
    const delivered = outbox.entries.filter((entry) => !isUnsent(entry) && entry.envelope.keyId === charts.key.id);
    const due = this.hasPulled ? delivered : delivered.filter(isShown);
    this.hasPulled = false;

    for (let start = 0; start < due.length; start += MAX_RECEIPTS) {
      const batch = due.slice(start, start + MAX_RECEIPTS);
      const reply = await send({ path: '/sync/receipts', body: { receipts: batch.map(pointOf) } });
      const lostPoints = new Set(readJson(reply, lostReceiptsSchema).lost);
      const lost = batch.filter((entry) => lostPoints.has(pointOf(entry)));
      const finished = batch.filter((entry) => isShown(entry) && !lostPoints.has(pointOf(entry)));
      await Promise.all(lost.map((entry) => outbox.startOver(entry)));
      await this.keepCopies(finished, charts);
      await outbox.remove(finished);
    }
  }

  private async keepCopies(entries: readonly Entry[], charts: OpenCharts): Promise<void> {
    const { outbox, copies } = this.device;
    const { key, replica } = charts;
    const files = entries.filter(({ envelope }) => envelope.fileBytes !== null);
    const deletedIds = await replica.deletedMediaIds(files.flatMap(({ envelope }) => envelope.chartIds));
    for (const entry of files) {
      const { id, fileBytes } = entry.envelope;
      if (deletedIds.has(id) || this.sessions.live?.charts !== charts) continue;
      await copies.keep(originalName(id), fileBytes ?? 0, ({ name }) => outbox.readSealed(name));
      const operation = await outbox.readOperation(entry, key).catch(() => null);
      if (operation?.kind !== 'createMedia' || !operation.body.thumbnail) continue;
      const thumbnail = fromBase64(operation.body.thumbnail);
      await copies.keep(`${id}.thumbnail`, thumbnail.length, ({ name }) => key.cipher.seal(thumbnail, name));
    }
  }
}
