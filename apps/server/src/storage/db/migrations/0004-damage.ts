import type { Kysely } from 'kysely';
import { createTable } from './table';

const ownedByMedia = { clinicId: 'text', mediaId: 'text' } as const;
const key = ['clinicId', 'mediaId'];

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'damagedFiles', { columns: { ...ownedByMedia, foundAt: 'text' }, key });
  await createTable(db, 'spareParts', {
    columns: { ...ownedByMedia, start: 'integer', bytes: 'integer', objectKey: 'text' },
    key: [...key, 'objectKey'],
  });
}
