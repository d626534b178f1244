import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { type Clock, isoTime } from '../../runtime/clock';
import { prepared } from '../db/prepared';
import type { Db } from '../db/schema';
import { notFound } from '../../runtime/errors';
import type { ChangeFeed } from './change-feed';
import { type Actor, type ClinicHead, Write } from './write';

const MAX_GROUP_SIZE = 64;

export interface Committed<Result> {
  result: Result;
  /** A sync that has reached this sequence number includes the write. */
  position: number;
}

interface Job {
  /** Does the work, and returns how to report its success once the group has committed. */
  run(db: Db, head: ClinicHead): Promise<{ wakesDevices: boolean; report: () => void }>;
  fail(error: unknown): void;
}

// An update takes the row lock in every dialect, so sequence numbers follow the order of commits.
const lockClinic = prepared(({ db, clinicId }) =>
  db
    .updateTable('clinics')
    .set((row) => ({ seq: row.ref('seq') }))
    .where('id', '=', clinicId)
    .returning(['seq', 'auditPosition', 'auditHash']),
);

const saveHead = prepared(({ db, clinicId }, { seq, auditPosition, auditHash }: ClinicHead) =>
  db.updateTable('clinics').set({ seq, auditPosition, auditHash }).where('id', '=', clinicId),
);

/**
 * The one way to change a clinic. Writes that arrive together share a transaction, and so one
 * flush to disk; each has its own savepoint, and none is answered before the commit.
 */
export class Writer {
  private readonly queues = new Map<string, Job[]>();
  /** When each clinic's present transaction began. */
  private readonly underway = new Map<string, number>();

  constructor(
    private readonly db: Db,
    private readonly auditKey: Buffer,
    private readonly feed: ChangeFeed,
    private readonly now: Clock,
  ) {}

  write<By extends Actor, Result>(actor: By, work: (write: Write<By>) => Promise<Result>): Promise<Committed<Result>> {
    return new Promise((resolve, reject) => {
      this.enqueue(actor.clinicId, {
        run: async (db, head) => {
          const write = this.begin(db, actor, head);
          const result = await work(write);
          return { wakesDevices: write.wakesDevices, report: () => resolve({ result, position: head.seq }) };
        },
        fail: reject,
      });
    });
  }

  /** Creates the actor's clinic together with its first write. */
  foundClinic<By extends Actor, Result>(
    name: string,
    actor: By,
    work: (write: Write<By>) => Promise<Result>,
  ): Promise<Result> {
    return this.db.transaction().execute(async (db) => {
      const head = { seq: 0, auditPosition: 0, auditHash: '' };
      const write = this.begin(db, actor, head);
      await db
        .insertInto('clinics')
        .values({ id: actor.clinicId, name, createdAt: write.at, epoch: randomUUID(), ...head })
        .execute();
      const result = await work(write);
      await saveHead(write, head);
      return result;
    });
  }

  /** How long the slowest transaction under way has taken so far. */
  longestWaitMs(): number {
    return performance.now() - Math.min(performance.now(), ...this.underway.values());
  }

  private begin<By extends Actor>(db: Db, actor: By, head: ClinicHead): Write<By> {
    return new Write(db, actor, isoTime(this.now()), head, this.auditKey);
  }

  private enqueue(clinicId: string, job: Job): void {
    const queue = this.queues.get(clinicId);
    if (queue) queue.push(job);
    else void this.drain(clinicId, [job]);
  }

  private async drain(clinicId: string, queue: Job[]): Promise<void> {
    this.queues.set(clinicId, queue);
    while (queue.length > 0) {
      await nextTurn();
      const group = queue.splice(0, MAX_GROUP_SIZE);
      this.underway.set(clinicId, performance.now());
      try {
        const reports = await this.db.transaction().execute((db) => this.runGroup(db, clinicId, group));
        for (const report of reports) report();
      } catch (error) {
        for (const job of group) job.fail(error);
      }
    }
    this.queues.delete(clinicId);
    this.underway.delete(clinicId);
  }

  // Refusals wait for the commit too, since they may rest on an earlier write in the group.
  private async runGroup(db: Db, clinicId: string, group: Job[]): Promise<(() => void)[]> {
    const [locked] = await lockClinic({ db, clinicId }, {});
    if (!locked) throw notFound('clinic');
    let head = locked;
    let wakesDevices = false;
    const reports: (() => void)[] = [];
    // Under a savepoint each statement of SQLite's slows with the size of the write, and a lone job needs none.
    const isAlone = group.length === 1;
    for (const job of group) {
      if (!isAlone) await sql`savepoint job`.execute(db);
      try {
        const advanced = { ...head };
        const done = await job.run(db, advanced);
        head = advanced;
        wakesDevices ||= done.wakesDevices;
        reports.push(done.report);
      } catch (error) {
        if (isAlone) throw error;
        // A full disk ends the whole transaction, and is then the error worth reporting.
        await sql`rollback to savepoint job`.execute(db).catch(() => {
          throw error;
        });
        reports.push(() => job.fail(error));
      }
      if (!isAlone) await sql`release savepoint job`.execute(db);
    }
    await saveHead({ db, clinicId }, head);
    if (wakesDevices) reports.push(() => this.feed.announce(clinicId));
    return reports;
  }
}
