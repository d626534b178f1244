import { type BridgeOutput, MAX_REPORTED_ITEMS, type OutputStatus, type StrayCopy } from '@clinic-photos/domain';
import { v5 as nameBasedId } from 'uuid';
import type { Server } from './server';
import type { State } from './state';

const NAMESPACE = 'c2b7d0a4-81f3-4e65-b0d9-5a37e1c94f28';

/** The same on every bridge and after every restart. */
export const stableId = (...parts: unknown[]): string => nameBasedId(JSON.stringify(parts), NAMESPACE);

/** What the server has yet to be told. It is noted with the work that it tells of, and sent in batches. */
export class Reports {
  private lastOutputs = '';

  constructor(
    private readonly state: State,
    private readonly server: Server,
  ) {}

  noteDelivery(mediaId: string, output: BridgeOutput, isThere: boolean): void {
    const sql = 'insert or replace into deliveries (mediaId, output, isThere) values (?, ?, ?)';
    this.state.run(sql, mediaId, output, Number(isThere));
  }

  noteStrayCopy(copy: StrayCopy): void {
    this.state.run('insert or ignore into strayCopies (id, body) values (?, ?)', copy.id, JSON.stringify(copy));
  }

  repeatStrayCopies(): void {
    this.state.run('update strayCopies set reported = 0');
    this.lastOutputs = '';
  }

  async send(outputs: OutputStatus[]): Promise<void> {
    const { state } = this;
    for (;;) {
      const deliveries = state.all<{ number: number; mediaId: string; output: BridgeOutput; isThere: number }>(
        'select * from deliveries order by number limit ?',
        MAX_REPORTED_ITEMS,
      );
      const strayCopies = state
        .all<{ body: string }>('select body from strayCopies where reported = 0 limit ?', MAX_REPORTED_ITEMS)
        .map(({ body }) => JSON.parse(body) as StrayCopy);
      const count = Math.max(deliveries.length, strayCopies.length);
      if (count === 0 && JSON.stringify(outputs) === this.lastOutputs) return;
      await this.server.report({
        outputs,
        deliveries: deliveries.map(({ mediaId, output, isThere }) => ({ mediaId, output, isThere: isThere === 1 })),
        strayCopies,
      });
      this.lastOutputs = JSON.stringify(outputs);
      state.atomically(() => {
        state.run('delete from deliveries where number <= ?', deliveries.at(-1)?.number ?? 0);
        for (const { id } of strayCopies) state.run('update strayCopies set reported = 1 where id = ?', id);
      });
      if (count < MAX_REPORTED_ITEMS) return;
    }
  }
}
