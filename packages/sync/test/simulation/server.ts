import { createApp } from '../../../../apps/server/src/app';
import { createServices } from '../../../../apps/server/src/features/services';

const TOKEN_SECONDS = 24 * 60 * 60;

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
}

/** The real app. A crash cuts it off from its storage and its callers, and the next call meets a new app with new services. */
export class SimulatedServer {
  diskIsFull = false;
  /** What a living server did that it never should. */
  misdeeds: string[] = [];
  onAnnounce = () => {};
  onCrash = () => {};
  private process;

  constructor(readonly storage) {}

  async crashAfter(operations) {
    (await this.running()).life.doom(operations);
  }

  async spare() {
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
    });
    const services = createServices(this.fencedStorage(life), { accessTokenSeconds: TOKEN_SECONDS });
    return { life, app: await createApp(services, { logLevel: 'silent' }) };
  }

  private fencedStorage(life) {
    const { db, blobs } = this.storage;
    const alive = (value?) => {
      if (!life.survives()) throw new Error('The server has crashed');
      return value;
    };
    const put = async (key, ...rest) => {
      if (this.diskIsFull) throw Object.assign(new Error('The disk is full'), { code: 'ENOSPC' });
      await blobs.put(alive(key), ...rest);
    };
    const fencedBlobs = new Proxy(blobs, {
      get: (_, name) => (name === 'put' ? put : (...args) => blobs[name](...alive(args))),
    });
    return {
      ...this.storage,
      // A transaction that is cut short rolls back, as it would when its connection died.
      db: db.withPlugin({ transformQuery: ({ node }) => alive(node), transformResult: async ({ result }) => result }),
      blobs: fencedBlobs,
      relay: { publish: () => this.onAnnounce(), listen: () => undefined },
    };
  }
}
