import type { Kysely } from 'kysely';
import { createTable } from './table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('codes').addColumn('label', 'text').execute();
  await db.schema.alterTable('devices').addColumn('outputs', 'text').execute();
  await createTable(db, 'deliveries', {
    columns: { clinicId: 'text', mediaId: 'text', deviceId: 'text', kind: 'text', deliveredAt: 'text' },
    key: ['clinicId', 'mediaId', 'deviceId', 'kind'],
  });
  await createTable(db, 'strayCopies', {
    columns: { clinicId: 'text', id: 'text', deviceId: 'text', body: 'text', listedAt: 'text', done: 'integer' },
    key: ['clinicId', 'id'],
    indexes: [['clinicId', 'done', 'id']],
  });
}
