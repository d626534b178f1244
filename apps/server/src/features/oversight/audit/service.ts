import { auditActionSchema, type AuditEvent, type DeviceEvent, idSchema, mrnSchema } from '@clinic-photos/domain';
import { z } from 'zod';
import type { Scope } from '../../../storage/db/schema';
import { type Page, pageOf, pageQuerySchema } from '../../../storage/db/paging';
import { getRecord } from '../../../storage/records/store';
import { chartIdsOf, requireChart } from '../../charts/records/charts';
import type { StaffWrite } from '../../../storage/writes/write';
import { findEvents, findLoggedPatientId } from './store';

export const auditQuerySchema = pageQuerySchema.extend({
  cursor: z.coerce.number().int().min(1).optional(),
  patientId: idSchema.optional(),
  mrn: mrnSchema.optional(),
  userId: idSchema.optional(),
  action: auditActionSchema.optional(),
  /** Devices fetch ahead, so a download is no sign that anyone looked. */
  downloads: z.enum(['true', 'false']).optional(),
});
type AuditQuery = z.infer<typeof auditQuerySchema>;

export async function recordDeviceEvent(write: StaffWrite, event: DeviceEvent): Promise<void> {
  if (await write.isRepeat(event.id)) return;
  await requireChart(write, event.patientId);
  if (event.targetType === 'patient') await requireChart(write, event.targetId);
  else await getRecord(write, event.targetType, event.targetId);
  await write.audit(event.action, event.targetType, event.targetId, event);
}

/** Undefined where the filter names no patient, and empty where it names none that exists. */
async function chartIdsFor(scope: Scope, { mrn, patientId }: AuditQuery): Promise<string[] | undefined> {
  const id = mrn ? await findLoggedPatientId(scope, mrn) : patientId;
  if (!id) return mrn ? [] : undefined;
  const chartIds = await chartIdsOf(scope, id);
  return !patientId || chartIds.includes(patientId) ? chartIds : [];
}

export async function listAuditEvents(scope: Scope, query: AuditQuery): Promise<Page<AuditEvent>> {
  const { userId, action, cursor, limit } = query;
  const chartIds = await chartIdsFor(scope, query);
  const filter = { chartIds, userId, action, downloads: query.downloads === 'true', before: cursor, limit: limit + 1 };
  const events = chartIds?.length === 0 ? [] : await findEvents(scope, filter);
  return pageOf(events, limit, (event) => String(event.position));
}
