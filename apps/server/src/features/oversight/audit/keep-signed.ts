import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import type { AuditHeads } from './heads';

const SIGN_EVERY_MS = 1000;

/** Signs what any process has added to the audit logs, each second and once more as the server stops. */
export function keepHeadsSigned(app: FastifyInstance, heads: AuditHeads): void {
  const closing = new AbortController();

  async function signUntilClosed(): Promise<void> {
    let wasFailing = false;
    while (!closing.signal.aborted) {
      await pause(SIGN_EVERY_MS, null, { signal: closing.signal, ref: false }).catch(() => undefined);
      try {
        await heads.signAll();
        wasFailing = false;
      } catch (err) {
        if (!wasFailing) app.log.warn({ err }, 'the audit log was not signed');
        wasFailing = true;
      }
    }
  }

  const signing = signUntilClosed();
  app.addHook('onClose', async () => {
    closing.abort();
    await signing;
    // A round that was under way may have missed the last write.
    await heads.signAll().catch(() => undefined);
  });
}
