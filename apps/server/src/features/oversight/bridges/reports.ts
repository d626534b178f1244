import type { BridgeReport, Deliveries, ListedCopy, StrayCopy } from '@clinic-photos/domain';
import { notFound } from '../../../runtime/errors';
import { type Page, pageOf, type PageQuery } from '../../../storage/db/paging';
import type { Scope } from '../../../storage/db/schema';
import type { StaffWrite, Write } from '../../../storage/writes/write';
import type { BridgeCaller } from '../../accounts/devices/bridges';
import { updateDevice } from '../../accounts/devices/store';

/** None of this is a synced record, so it wakes no device and fills no replica. A repeat changes nothing. */
export async function saveReport(write: Write<BridgeCaller>, report: BridgeReport): Promise<void> {
  const { db, clinicId, at } = write;
  const { deviceId } = write.actor;
  await updateDevice(write, deviceId, { outputs: JSON.stringify(report.outputs) });

  const there = report.deliveries.filter(({ isThere }) => isThere);
  if (there.length > 0) {
    await db
      .insertInto('deliveries')
      .values(there.map(({ mediaId, output }) => ({ clinicId, mediaId, deviceId, kind: output, deliveredAt: at })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  for (const { mediaId, output } of report.deliveries.filter(({ isThere }) => !isThere)) {
    await db
      .deleteFrom('deliveries')
      .where((row) => row.and({ clinicId, mediaId, deviceId, kind: output }))
      .execute();
  }
  for (const copy of report.strayCopies) {
    await db
      .insertInto('strayCopies')
      .values({ clinicId, id: copy.id, deviceId, body: JSON.stringify(copy), listedAt: at, done: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function listDeliveries({ db, clinicId }: Scope, mediaId: string): Promise<Deliveries> {
  const items = await db
    .selectFrom('deliveries')
    .innerJoin('devices', (join) => join.on('devices.clinicId', '=', clinicId).onRef('devices.id', '=', 'deviceId'))
    .select(['label', 'deliveries.kind', 'deliveredAt'])
    .where('deliveries.clinicId', '=', clinicId)
    .where('mediaId', '=', mediaId)
    .orderBy('deliveredAt')
    .execute();
  return { items: items.map(({ label, kind, deliveredAt }) => ({ bridgeLabel: label, output: kind, deliveredAt })) };
}

export async function listStrayCopies(
  { db, clinicId }: Scope,
  { cursor = '', limit }: PageQuery,
): Promise<Page<ListedCopy>> {
  const rows = await db
    .selectFrom('strayCopies')
    .innerJoin('devices', (join) => join.on('devices.clinicId', '=', clinicId).onRef('devices.id', '=', 'deviceId'))
    .select(['body', 'listedAt', 'label'])
    .where('strayCopies.clinicId', '=', clinicId)
    .where('done', '=', 0)
    .where('strayCopies.id', '>', cursor)
    .orderBy('strayCopies.id')
    .limit(limit + 1)
    .execute();
  const copies = rows.map(({ body, listedAt, label }) => ({
    ...(JSON.parse(body) as StrayCopy),
    listedAt,
    bridgeLabel: label,
  }));
  return pageOf(copies, limit, ({ id }) => id);
}

/** The row stays, so that a bridge which reports the copy again does not put it back on the list. */
export async function tickOffStrayCopy(write: StaffWrite, id: string): Promise<void> {
  const { db, clinicId } = write;
  const { done } = await db
    .selectFrom('strayCopies')
    .select('done')
    .where((row) => row.and({ clinicId, id }))
    .executeTakeFirstOrThrow(() => notFound('copy'));
  if (done) return;
  await db
    .updateTable('strayCopies')
    .set({ done: 1 })
    .where((row) => row.and({ clinicId, id }))
    .execute();
  await write.audit('delete', 'stray_copy', id);
}
