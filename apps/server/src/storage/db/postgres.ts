import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { invalidInput } from '../../runtime/errors';
import { StorageUnavailable } from '../unavailable';
import type { ChangeRelay } from '../writes/change-feed';
import { PostgresRelay } from './postgres-relay';
import type { Db, Tables } from './schema';

/** SQLSTATE: connection, read-only standby, sign-in, no such database, deadlock, resources, shutdown, I/O. */
const UNAVAILABLE = /^(08|25006|25P03|28|3D|40|42501|53|57|58)/;
const NUL_IN_TEXT = '22021';

// A write must be on disk before a device hears of it, and a frozen process must not keep a clinic's lock.
const SESSION_SETTINGS = `
  select set_config('synchronous_commit', 'on', false) where current_setting('synchronous_commit') = 'off';
  set idle_in_transaction_session_timeout = '60s';
  set default_transaction_isolation = 'read committed'`;

/** PostgreSQL's own messages can quote a row, so a fault of ours is reported by its code alone. */
function translate(error: unknown): never {
  if (!(error instanceof pg.DatabaseError) || UNAVAILABLE.test(error.code ?? '')) {
    throw new StorageUnavailable('PostgreSQL', error);
  }
  if (error.code === NUL_IN_TEXT) throw invalidInput('Text cannot hold a NUL character');
  const place = error.constraint ?? error.routine;
  throw Object.assign(new Error(`PostgreSQL refused a statement: ${error.code} in ${place}`), { code: error.code });
}

async function checkOut(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch(translate);
  return {
    query: (text: string, values: unknown[]) => client.query(text, values).catch(translate),
    release: (discard?: boolean) => client.release(discard),
  } as unknown as PostgresPoolClient;
}

/** Destroying the database also ends the relay. */
export function openPostgres(connectionString: string): { db: Db; relay: ChangeRelay } {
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
  // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits it, though its type says void
  const pool = new pg.Pool({ ...config, onConnect: (client) => client.query(SESSION_SETTINGS) });
  // A lost connection fails its query and leaves the pool. Unheard, its event would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  const relay = new PostgresRelay(config);
  const end = async (): Promise<void> => void (await Promise.all([relay.close(), pool.end()]));
  const dialect = new PostgresDialect({ pool: { connect: () => checkOut(pool), end } });
  return { db: new Kysely<Tables>({ dialect }), relay };
}
