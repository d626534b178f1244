import { auditActionSchema, type AuditEvent, type DeviceEvent, idSchema, mrnSchema } from '@clinic-photos/domain';
import { z } from 'zod';
import type { Scope } from '../db/schema';
import { type Page, pageOf, pageQuerySchema } from '../http/paging';
import { findPatientIdByMrn } from '../patients/store';
import { getRecord } from '../records/store';
import { requireChart } from '../records/charts';
import type { StaffWrite } from '../writes/write';

export const auditQuerySchema = pageQuerySchema.extend({
  cursor: z.coerce.number().int().min(1).optional(),
  patientId: idSchema.optional(),
  mrn: mrnSchema.optional(),
  userId: idSchema.optional(),
  action: auditActionSchema.optional(),
  /** Devices fetch ahead, so a download is no sign that anyone looked. */
  downloads: z.enum(['true', 'false']).optional(),
});

export async function recordDeviceEvent(write: StaffWrite, event: DeviceEvent): Promise<void> {
  if (await write.isRepeat(event.id)) return;
  await requireChart(write, event.patientId);
  if (event.targetType === 'patient') await requireChart(write, event.targetId);
  else await getRecord(write, event.targetType, event.targetId);
  await write.audit(event.action, event.targetType, event.targetId, event);
}

/** Newest first, in the order that the server learnt of them. */
export async function listAuditEvents(
  scope: Scope,
  filter: z.infer<typeof auditQuerySchema>,
): Promise<Page<AuditEvent>> {
  let query = scope.db
    .selectFrom('auditEvents as event')
    .leftJoin('patientKeys as patient', (join) =>
      join.onRef('patient.clinicId', '=', 'event.clinicId').onRef('patient.patientId', '=', 'event.patientId'),
    )
    .select([
      'position',
      'id',
      'event.clinicId',
      'userId',
      'deviceId',
      'action',
      'targetType',
      'targetId',
      'event.patientId',
      'mrn',
      'at',
      'receivedAt',
    ])
    .where('event.clinicId', '=', scope.clinicId);
  if (filter.cursor) query = query.where('position', '<', filter.cursor);
  if (filter.patientId) query = query.where('event.patientId', '=', filter.patientId);
  if (filter.mrn) query = query.where('event.patientId', '=', (await findPatientIdByMrn(scope, filter.mrn)) ?? '');
  if (filter.userId) query = query.where('userId', '=', filter.userId);
  if (filter.action) query = query.where('action', '=', filter.action);
  else if (filter.downloads !== 'true') query = query.where('action', '!=', 'download');
  const rows = await query
    .orderBy('position', 'desc')
    .limit(filter.limit + 1)
    .execute();
  return pageOf(rows, filter.limit, (event) => String(event.position));
}
