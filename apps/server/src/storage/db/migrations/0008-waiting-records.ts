import { type Kysely, sql } from 'kysely';

interface Row {
  clinicId: string;
  seq: number;
  type: string;
  body: string;
  waits: number | null;
}
type Tables = Kysely<{ records: Row; clinics: { id: string } }>;
const PAGE_ROWS = 2000;

function waits({ type, body }: Pick<Row, 'type' | 'body'>): boolean {
  const { status, recovered, uploadState, deleted } = JSON.parse(body) as Record<string, unknown>;
  return type === 'media' ? recovered === true && uploadState !== 'stored' && !deleted : status === 'open';
}

export async function up(db: Tables): Promise<void> {
  await db.schema.alterTable('records').addColumn('waits', 'bigint').execute();
  for (const { id } of await db.selectFrom('clinics').select('id').execute()) {
    const records = db.selectFrom('records').select(['seq', 'type', 'body']).where('clinicId', '=', id).orderBy('seq');
    for (let after: number | undefined = 0; after !== undefined;) {
      const rows: Omit<Row, 'clinicId' | 'waits'>[] = await records.where('seq', '>', after).limit(PAGE_ROWS).execute();
      const waiting = rows.filter(waits).map(({ seq }) => seq);
      if (waiting.length > 0) {
        await db
          .updateTable('records')
          .set({ waits: 1 })
          .where('clinicId', '=', id)
          .where('seq', 'in', waiting)
          .execute();
      }
      after = rows.at(-1)?.seq;
    }
  }
  const index = db.schema.createIndex('records_waiting').on('records').columns(['clinicId', 'waits', 'type']);
  await index.where(sql<boolean>`waits = 1`).execute();
}
