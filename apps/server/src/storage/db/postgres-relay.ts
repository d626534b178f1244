import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import type pg from 'pg';
import type { ChangeRelay } from '../writes/change-feed';
import { PostgresClient } from './postgres-client';

const CHANNEL = 'clinic_photos_changes';
const RECONNECT_MS = 500;
const CATCH_UP_MS = 1000;
const ANSWER_MS = 5000;

/** Passes "this clinic has changed" between server processes, with LISTEN and NOTIFY on a connection of its own. */
export class PostgresRelay implements ChangeRelay {
  private readonly sender = randomUUID();
  private readonly closing = new AbortController();
  private readonly unsent = new Set<string>();
  private client: pg.Client | null = null;
  private sending = false;

  constructor(private readonly config: pg.ClientConfig) {}

  publish(clinicId: string): void {
    this.unsent.add(clinicId);
    void this.send();
  }

  listen(onChange: (clinicId: string) => void): void {
    void (async (): Promise<void> => {
      while (!this.closing.signal.aborted) {
        await this.stayConnected(onChange).catch(() => undefined);
        await pause(RECONNECT_MS, null, { ref: false });
      }
    })();
  }

  async close(): Promise<void> {
    this.closing.abort();
    await this.client?.end();
  }

  /** Changes that commit while one notice is under way share the next. */
  private async send(): Promise<void> {
    if (this.sending) return;
    this.sending = true;
    while (this.client && this.unsent.size > 0) {
      const notices = [...this.unsent].map((clinicId) => `${this.sender} ${clinicId}`);
      this.unsent.clear();
      await this.client
        .query('select pg_notify($1, notice) from unnest($2::text[]) as notice', [CHANNEL, notices])
        .catch(() => undefined);
    }
    this.sending = false;
  }

  private async stayConnected(onChange: (clinicId: string) => void): Promise<void> {
    const lost = new AbortController();
    const client = new PostgresClient({ ...this.config, query_timeout: ANSWER_MS });
    client.on('error', () => lost.abort());
    client.on('notification', ({ payload = '' }) => {
      const [sender, clinicId] = payload.split(' ');
      if (clinicId && sender !== this.sender) onChange(clinicId);
    });
    try {
      await client.connect();
      await client.query(`set synchronous_commit = off; listen ${CHANNEL}`);
      this.client = client;
      void this.send();
      await this.catchUp(client, onChange, AbortSignal.any([lost.signal, this.closing.signal]));
    } finally {
      this.client = null;
      await client.end();
    }
  }

  /** Finds changes whose notice was lost, or never sent by a brief command. The audit position covers revocations. */
  private async catchUp(client: pg.Client, onChange: (clinicId: string) => void, signal: AbortSignal): Promise<void> {
    const seen = new Map<string, number>();
    for (;;) {
      const { rows } = await client.query<{ id: string; progress: number }>(
        'select id, seq + "auditPosition" as progress from clinics',
      );
      for (const { id, progress } of rows) {
        if (seen.get(id) !== progress) onChange(id);
        seen.set(id, progress);
      }
      await pause(CATCH_UP_MS, null, { signal });
    }
  }
}
