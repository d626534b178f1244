import type { Kysely } from 'kysely';
import { createTable } from './table';

const text = 'text';

export async function up(db: Kysely<unknown>): Promise<void> {
  const ofDevice = { clinicId: text, deviceId: text, id: text, expiresAt: 'integer' } as const;
  const key = ['clinicId', 'deviceId', 'id'];
  const byExpiry = ['clinicId', 'expiresAt'];
  await createTable(db, 'heldParcels', {
    columns: { ...ofDevice, afterId: text, bytes: 'integer', sealedCall: 'bytea', body: 'bytea' },
    key,
    indexes: [byExpiry],
  });
  await createTable(db, 'passedParcels', { columns: ofDevice, key, indexes: [byExpiry] });
  await db.schema.alterTable('files').dropColumn('revision').execute();
}
