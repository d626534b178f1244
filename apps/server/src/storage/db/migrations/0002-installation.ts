import type { Kysely } from 'kysely';
import { createTable } from './table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'installation', { columns: { name: 'text', value: 'text' }, key: ['name'] });
}
