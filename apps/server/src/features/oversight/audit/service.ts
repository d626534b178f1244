import {
  auditActionSchema,
  type AuditEvent,
  CLOCK_SKEW_TOLERANCE_MS,
  type DeviceEvent,
  idSchema,
  mrnSchema,
  roleCan,
} from '@clinic-photos/domain';
import { z } from 'zod';
import type { Scope } from '../../../storage/db/schema';
import { type Page, pageOf, pageQuerySchema } from '../../../storage/db/paging';
import { getRecord, parseRecord, selectRecords } from '../../../storage/records/store';
import { chartIdsOf, requireChart } from '../../charts/records/charts';
import { Refusal } from '../../../runtime/errors';
import type { Caller } from '../../accounts/auth/caller';
import type { StaffWrite } from '../../../storage/writes/write';
import { findPatientIdByMrn } from '../../charts/patients/store';
import { findEvents, type PlacedEvent } from './store';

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

/**
 * When an event happened. An upload token may be in anyone's hands, or on a revoked device, so it tells only of what its
 * role could do while it existed. A signed event from outside that time shows a wrong clock, and takes the server's.
 */
function believedTime({ uploadOnly, role, authorship, issuedAt }: Caller, event: DeviceEvent, now: string): string {
  if (!uploadOnly) return event.at;
  const at = Date.parse(event.at);
  const isInTime = Math.max(issuedAt - at, at - Date.parse(now)) <= CLOCK_SKEW_TOLERANCE_MS;
  const isInRole = event.action === 'view' || roleCan(role, 'exportPictures');
  if (isInRole && (authorship === 'proven' || (authorship === 'presumed' && isInTime)))
    return isInTime ? event.at : now;
  throw new Refusal(403, 'unproven_event', 'This cannot be shown to have happened while its user was signed in');
}

export async function recordDeviceEvent(write: StaffWrite, caller: Caller, event: DeviceEvent): Promise<void> {
  const at = believedTime(caller, event, write.at);
  if (await write.isRepeat(event.id)) return;
  await requireChart(write, event.patientId);
  if (event.targetType === 'patient') await requireChart(write, event.targetId);
  else await getRecord(write, event.targetType, event.targetId);
  await write.audit(event.action, event.targetType, event.targetId, { ...event, at });
}

/** Undefined where the filter names no patient, and empty where it names none that exists. */
async function chartIdsFor(scope: Scope, { mrn, patientId }: AuditQuery): Promise<string[] | undefined> {
  const id = mrn ? await findPatientIdByMrn(scope, mrn) : patientId;
  if (!id) return mrn ? [] : undefined;
  const chartIds = await chartIdsOf(scope, id);
  return !patientId || chartIds.includes(patientId) ? chartIds : [];
}

async function withCaptureTimes(scope: Scope, events: PlacedEvent[]): Promise<PlacedEvent[]> {
  const mediaIds = new Set(events.flatMap(({ targetType, targetId }) => (targetType === 'media' ? targetId : [])));
  if (mediaIds.size === 0) return events;
  const rows = await selectRecords(scope)
    .select('body')
    .where('type', '=', 'media')
    .where('id', 'in', [...mediaIds])
    .execute();
  const times = new Map(rows.map(parseRecord<'media'>).map(({ id, capturedAt }) => [id, capturedAt]));
  return events.map((event) => ({ ...event, capturedAt: times.get(event.targetId) }));
}

export async function listAuditEvents(scope: Scope, query: AuditQuery): Promise<Page<AuditEvent>> {
  const { userId, action, cursor, limit } = query;
  const chartIds = await chartIdsFor(scope, query);
  const filter = { chartIds, userId, action, downloads: query.downloads === 'true', before: cursor, limit: limit + 1 };
  const events = chartIds?.length === 0 ? [] : await findEvents(scope, filter);
  return pageOf(await withCaptureTimes(scope, events), limit, (event) => String(event.position));
}
