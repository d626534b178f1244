import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { invalidInput } from '../../runtime/errors';
import { StorageUnavailable } from '../unavailable';
import type { ChangeRelay } from '../writes/change-feed';
import { PostgresClient } from './postgres-client';
import { PostgresRelay } from './postgres-relay';
import type { Db, Tables } from './schema';
import { SealedColumnError } from './sealed-text';

/** SQLSTATE: connection, read-only standby, sign-in, no such database, deadlock, resources, shutdown, I/O. */
const UNAVAILABLE = /^(08|25006|25P03|28|3D|40|42501|53|57|58)/;
const NUL_IN_TEXT = '22021';

/** For one statement, and for a transaction's silence, so a dead connection's locks are free when its caller gives up. */
const DEADLINE_MS = 15_000;

// A write must be on disk before a device hears of it.
const SESSION_SETTINGS = `
  select set_config('synchronous_commit', 'on', false) where current_setting('synchronous_commit') = 'off';
  set default_transaction_isolation = 'read committed'`;

export interface PostgresOptions {
  /** 0, for none, in an upgrade or a restore, whose statements take as long as the data is large. */
  deadlineMs?: number;
}

/** PostgreSQL's own messages can quote a row, so a fault of ours is reported by its code alone. */
function translate(error: unknown): never {
  if (error instanceof SealedColumnError) throw error;
  if (!(error instanceof pg.DatabaseError) || UNAVAILABLE.test(error.code ?? '')) {
    throw new StorageUnavailable('PostgreSQL', error);
  }
  if (error.code === NUL_IN_TEXT) throw invalidInput('Text cannot hold a NUL character');
  const place = error.constraint ?? error.routine;
  throw Object.assign(new Error(`PostgreSQL refused a statement: ${error.code} in ${place}`), { code: error.code });
}

/** Past the deadline the connection is destroyed, which fails the statement and makes the pool open another. */
async function ask(client: pg.Client, deadlineMs: number, text: string, values?: unknown[]): Promise<pg.QueryResult> {
  const giveUp = (): void => void client.connection.stream.destroy(new Error(`no answer in ${deadlineMs / 1000} s`));
  const timer = deadlineMs ? setTimeout(giveUp, deadlineMs) : undefined;
  try {
    return await client.query(text, values);
  } finally {
    clearTimeout(timer);
  }
}

/** Destroying the database also ends the relay. */
export function openPostgres(
  connectionString: string,
  { deadlineMs = DEADLINE_MS }: PostgresOptions = {},
): { db: Db; relay: ChangeRelay } {
  const types = new pg.TypeOverrides();
  for (const type of [pg.types.builtins.INT8, pg.types.builtins.NUMERIC]) types.setTypeParser(type, Number);
  const config = {
    connectionString,
    types,
    fallback_application_name: 'clinic-photos',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const settings = `${SESSION_SETTINGS};
    set statement_timeout = ${deadlineMs}; set idle_in_transaction_session_timeout = ${deadlineMs || 60_000}`;
  const pool = new pg.Pool({
    ...config,
    Client: PostgresClient,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits it, though its type says void
    onConnect: (client) => ask(client as pg.Client, deadlineMs || DEADLINE_MS, settings),
  });
  pool.on('error', () => undefined);

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect().catch(translate);
    return {
      query: (text: string, values: unknown[]) => ask(client, deadlineMs, text, values).catch(translate),
      release: (discard?: boolean) => client.release(discard),
    } as unknown as PostgresPoolClient;
  }

  const relay = new PostgresRelay(config);
  const end = async (): Promise<void> => void (await Promise.all([relay.close(), pool.end()]));
  return { db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool: { connect, end } }) }), relay };
}
