import { setImmediate as nextTurn } from 'node:timers/promises';
import { vi } from 'vitest';
import { createApp } from '../../../../apps/server/src/app';
import { createServices } from '../../../../apps/server/src/features/services';

vi.mock('../../../../apps/server/src/features/accounts/auth/passwords', () => ({
  hashPassword: async (password) => password,
  passwordMatches: async (hash, password) => hash === password,
}));
// It runs on the real clock, and would move the point at which a server dies.
vi.mock('../../../../apps/server/src/features/oversight/audit/keep-signed', () => ({ keepHeadsSigned: () => {} }));
// Its timers wait for a socket, which an injected request lacks, and would keep every crashed server in memory.
vi.mock('../../../../apps/server/src/http/stalls', async (real) => ({
  ...(await real()),
  dropStalledBodies: () => {},
}));

const TOKEN_SECONDS = 24 * 60 * 60;
/** Long enough for an answer that did not wait for the commit to get out. */
const FLUSH_TURNS = 20;

/** One run of a process. It can be doomed to die after some more operations, in the middle of whatever it is doing. */
export class Life {
  over = false;
  private operationsLeft = Infinity;

  constructor(private readonly onDeath: () => void) {}

  doom(operations) {
    this.operationsLeft = operations;
  }

  /** Counts one operation, and says whether the process lives to do it. */
  survives() {
    if (!this.over && this.operationsLeft-- <= 0) {
      this.over = true;
      this.onDeath();
    }
    return !this.over;
  }

  end() {
    this.doom(0);
    this.survives();
  }
}

/** The real app. A crash cuts it off from its storage and its callers, and the next call meets a new app with new services. */
export class SimulatedServer {
  diskIsFull = false;
  /** It dies while it flushes its next commit. */
  diesInCommit = false;
  /** What a living server did that it never should. */
  misdeeds: string[] = [];
  now = () => Date.now();
  onAnnounce = () => {};
  onCrash = () => {};
  private process;
  /** The objects that have been written since the backup, while there is one. */
  private sinceBackup: Set<string> | null = null;

  constructor(readonly storage) {}

  async crashAfter(operations) {
    (await this.running()).life.doom(operations);
  }

  async spare() {
    this.diskIsFull = this.diesInCommit = false;
    await this.crashAfter(Infinity);
  }

  /** Null where the server died before it had answered. */
  async inject(request) {
    const { app, life } = await this.running();
    const reply = life.over ? null : await app.inject(request);
    if (!life.survives()) return null;
    if (reply.statusCode === 500) this.misdeeds.push(`500 from ${request.method} ${request.url}`);
    return reply;
  }

  /** Copies one clinic, and returns a function that stops the server and puts the copy back. Call both while it is idle. */
  async backUp(clinicId) {
    const { db, blobs } = this.storage;
    const tables = await Promise.all(
      (await db.introspection.getTables())
        .map(({ name, columns }) => ({ name, columns, owner: name === 'clinics' ? 'id' : 'clinicId' }))
        .filter(({ columns, owner }) => columns.some(({ name }) => name === owner))
        .map(async ({ name, owner }) => ({
          name,
          owner,
          rows: await db.selectFrom(name).selectAll().where(owner, '=', clinicId).execute(),
        })),
    );
    const written = (this.sinceBackup = new Set());
    return async () => {
      (await this.process)?.life.end();
      this.sinceBackup = null;
      for (const key of written) await blobs.remove(key);
      for (const { name, owner, rows } of tables) {
        await db.deleteFrom(name).where(owner, '=', clinicId).execute();
        if (rows.length > 0) await db.insertInto(name).values(rows).execute();
      }
    };
  }

  async close() {
    await (await this.process)?.app.close();
    await this.storage.db.destroy();
  }

  private running() {
    return (this.process ??= this.start());
  }

  private async start() {
    const life = new Life(() => {
      this.process = undefined;
      this.onCrash();
      // Its timers would keep all of it in memory.
      void nextTurn().then(() => app.close());
    });
    const settings = { accessTokenSeconds: TOKEN_SECONDS, now: () => this.now() };
    const app = await createApp(createServices(this.fencedStorage(life), settings), { logLevel: 'silent' });
    return { life, app };
  }

  private fencedStorage(life) {
    const { db, blobs } = this.storage;
    const alive = (value?) => {
      if (!life.survives()) throw new Error('The server has crashed');
      return value;
    };
    const own = {
      put: async (key, ...rest) => {
        if (this.diskIsFull) throw Object.assign(new Error('The disk is full'), { code: 'ENOSPC' });
        this.sinceBackup?.add(key);
        await blobs.put(alive(key), ...rest);
      },
      check: async () => blobs.check(alive()),
      remove: async (key) => (alive(this.sinceBackup)?.has(key) === false ? undefined : blobs.remove(key)),
    };
    const fencedBlobs = new Proxy(blobs, { get: (_, name) => own[name] ?? ((...args) => blobs[name](...alive(args))) });

    // A transaction that is cut short rolls back, as it would when its connection died.
    const fencedDb = db.withPlugin({
      transformQuery: ({ node }) => (life.over ? alive() : node),
      transformResult: async ({ result }) => alive(result),
    });
    const begin = fencedDb.transaction.bind(fencedDb);
    const flush = async () => {
      if (this.diesInCommit && !life.over) {
        this.diesInCommit = false;
        for (let turn = 0; turn < FLUSH_TURNS; turn++) await nextTurn();
        life.end();
      }
      alive();
    };
    fencedDb.transaction = () => ({ execute: (work) => begin().execute((open) => work(open).finally(flush)) });
    return {
      ...this.storage,
      db: fencedDb,
      blobs: fencedBlobs,
      relay: { publish: () => this.onAnnounce(), listen: () => undefined },
    };
  }
}
