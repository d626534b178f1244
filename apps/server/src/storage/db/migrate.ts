import { type Migration, Migrator, sql } from 'kysely';
import { OperatorError } from '../../runtime/errors';
import { StorageUnavailable } from '../unavailable';
import * as initial from './migrations/0001-initial';
import * as installation from './migrations/0002-installation';
import * as oversight from './migrations/0003-oversight';
import * as damage from './migrations/0004-damage';
import * as corrections from './migrations/0005-corrections';
import * as parcels from './migrations/0006-parcels';
import * as sealedText from './migrations/0007-sealed-text';
import * as waitingRecords from './migrations/0008-waiting-records';
import * as bridges from './migrations/0009-bridges';
import type { Db } from './schema';

const MIGRATIONS: Record<string, Migration> = {
  '0001-initial': initial,
  '0002-installation': installation,
  '0003-oversight': oversight,
  '0004-damage': damage,
  '0005-corrections': corrections,
  '0006-parcels': parcels,
  '0007-sealed-text': sealedText,
  '0008-waiting-records': waitingRecords,
  '0009-bridges': bridges,
};

const MIGRATION_TABLE = 'kysely_migration';

/** In order. None in a new database. */
export async function appliedMigrations(db: Db): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === MIGRATION_TABLE)) return [];
  const { rows } = await sql<{ name: string }>`select name from ${sql.table(MIGRATION_TABLE)}`.execute(db);
  return rows.map(({ name }) => name).sort();
}

/** Goes up to this release's last migration, or to the one that a backup was made at. */
export async function migrate(db: Db, upTo?: string): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error instanceof Error && /migration .* (is missing|doesn't exist)/.test(error.message)) {
    throw new OperatorError('This data was written by a newer release of Clinic Photo Records. Upgrade to open it.');
  }
  if (error instanceof StorageUnavailable) throw error;
  if (error) throw new Error('The database could not be upgraded', { cause: error });
}
