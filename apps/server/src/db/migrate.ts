import { type Migration, Migrator } from 'kysely';
import { OperatorError } from '../errors';
import * as initial from './migrations/0001-initial';
import type { Db } from './schema';

const MIGRATIONS: Record<string, Migration> = {
  '0001-initial': initial,
};

export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new OperatorError('This data was written by a newer release of Clinic Photo Records. Upgrade to open it.');
  }
  if (error) throw new Error('The database could not be upgraded', { cause: error });
}
