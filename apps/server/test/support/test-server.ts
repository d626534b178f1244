import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { createApp } from '../../src/app';
import { issueCode } from '../../src/features/accounts/auth/codes';
import { issueFirstSetupCode } from '../../src/features/accounts/auth/setup';
import { backUp } from '../../src/features/oversight/backup/back-up';
import type { AdminRecovery } from '../../src/features/oversight/backup/new-epoch';
import { restore } from '../../src/features/oversight/backup/restore';
import { isoTime } from '../../src/runtime/clock';
import { createServices, type Services, type ServiceSettings } from '../../src/features/services';
import { openStorage, type StorageSettings } from '../../src/storage';
import { newStorageSettings, openTestStorage } from './test-storage';

/** Returns the status to fail a request with, or nothing to let it through. */
export type FailureSwitch = (request: { method: string; url: string }) => number | false | null | undefined;

export interface TestServerOptions extends ServiceSettings {
  webRoot?: string;
  /** Keeps the database and files in memory, also across `restart`. */
  inMemory?: boolean;
  /** SQLite and a folder, also in the run on PostgreSQL and S3. */
  embedded?: boolean;
  failWhen?: FailureSwitch;
}

export interface TestServer {
  url: string;
  setupCode: string;
  readonly storage: StorageSettings;
  backupFolder: string;
  /** The running server's own parts, for what the public API cannot show. */
  readonly services: Services;
  /** Sets the failure switch; null turns it off. */
  failWhen(failure: FailureSwitch | null): void;
  /** A setup code for one more clinic, as `clinic-photos add-clinic` prints. */
  newSetupCode(): Promise<string>;
  /** Stops, runs `whileDown`, and starts again on the same port and data. */
  restart(whileDown?: () => unknown): Promise<void>;
  /** Adds a snapshot to this server's backup, and names it. It needs embedded storage. */
  backUp(): Promise<string>;
  /** Destroys the data, and starts again on the same port from a snapshot: on PostgreSQL and S3 in that run. */
  restore(snapshot?: string): Promise<AdminRecovery[]>;
  /** Destroys the data, and starts again on the same port and other storage. */
  restartOn(storage: StorageSettings): Promise<void>;
  /** Stops for good, and removes the data. */
  stop(): Promise<void>;
}

export const noProgress = () => () => undefined;

/** The real server, in this process, on a free loopback port and a temporary folder. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const root = await mkdtemp(join(tmpdir(), 'clinic-photos-test-'));
  const backupFolder = join(root, 'backup');
  let storage = await newStorageSettings(root, options.embedded || options.inMemory ? null : undefined);
  const memory = options.inMemory ? await openTestStorage() : null;
  let failure = options.failWhen ?? null;
  let services!: Services;
  let app!: FastifyInstance;

  async function start(port: number): Promise<string> {
    services = createServices(memory ?? (await openStorage(storage)), options);
    app = await createApp(services, { webRoot: options.webRoot, logLevel: 'error' });
    app.addHook('onRequest', async ({ method, url }, reply) => {
      const status = failure?.({ method, url });
      if (status) await reply.code(status).send({ code: 'forced_failure', message: 'The server was made to fail' });
    });
    return app.listen({ host: '127.0.0.1', port });
  }

  async function halt(): Promise<void> {
    await app.close();
    if (!memory) await services.db.destroy();
  }

  const url = await start(0);
  const server: TestServer = {
    url,
    setupCode: (await issueFirstSetupCode(services))?.code ?? '',
    backupFolder,
    get storage() {
      return storage;
    },
    get services() {
      return services;
    },
    failWhen: (next) => void (failure = next),
    newSetupCode: async () => (await issueCode(services.db, 'furtherClinic', isoTime(services.now()))).code,
    async restart(whileDown) {
      await halt();
      await whileDown?.();
      await start(Number(new URL(url).port));
    },
    backUp: async () => (await backUp(services, backupFolder, noProgress)).snapshot,
    async restore(snapshot) {
      const empty = await newStorageSettings(root);
      const { recoveries } = await restore(empty, { folder: backupFolder, snapshot }, noProgress);
      await server.restartOn(empty);
      return recoveries;
    },
    restartOn: (other) =>
      server.restart(async () => {
        await rm(storage.data, { recursive: true, force: true });
        storage = other;
      }),
    async stop() {
      // A connection that was opened and never used would be waited for.
      app.server.closeAllConnections();
      await halt();
      await memory?.db.destroy();
      await rm(root, { recursive: true, force: true });
    },
  };
  return server;
}
