import type { AuditAction, AuditEvent } from '@clinic-photos/domain';
import { sql } from 'kysely';
import type { Scope } from '../../../storage/db/schema';

export interface EventFilter {
  /** A chart's id, and those that were merged into it. */
  chartIds?: string[];
  userId?: string;
  action?: AuditAction;
  downloads: boolean;
  before?: number;
  limit?: number;
}

export type PlacedEvent = AuditEvent & { position: number };

/** Newest first, in the order that the server learnt of them. */
export function findEvents({ db, clinicId }: Scope, filter: EventFilter): Promise<PlacedEvent[]> {
  const { chartIds, userId, action, downloads, before, limit } = filter;
  const clinicEvents = db.selectFrom('auditEvents').selectAll().where('clinicId', '=', clinicId);
  return db
    .with(
      // A chart's trail is short, so it is gathered first; the planner might otherwise walk the whole log in order.
      (table) => (chartIds ? table('trail').materialized() : table('trail').notMaterialized()),
      () => (chartIds ? clinicEvents.where('patientId', 'in', chartIds) : clinicEvents),
    )
    .with('event', (query) => {
      let events = query.selectFrom('trail').selectAll().orderBy('position', 'desc');
      if (before) events = events.where('position', '<', before);
      if (userId) events = events.where('userId', '=', userId);
      if (action) events = events.where('action', '=', action);
      // A partial index is used only where the query holds its condition as written.
      if (!action && !downloads) events = events.where('action', '<>', sql.lit('download'));
      return limit ? events.limit(limit) : events;
    })
    .selectFrom('event')
    .leftJoin('patientKeys as patient', (join) =>
      join.on('patient.clinicId', '=', clinicId).onRef('patient.patientId', '=', 'event.patientId'),
    )
    .leftJoin('users', (join) => join.on('users.clinicId', '=', clinicId).onRef('users.id', '=', 'event.userId'))
    .leftJoin('devices', (join) =>
      join.on('devices.clinicId', '=', clinicId).onRef('devices.id', '=', 'event.deviceId'),
    )
    .select(['position', 'event.id', 'event.clinicId', 'action', 'targetType', 'targetId', 'at', 'receivedAt'])
    .select(['event.userId', 'users.displayName as userName', 'deviceId', 'devices.label as deviceLabel'])
    .select(['event.patientId', 'mrn', 'reason'])
    .orderBy('position', 'desc')
    .execute();
}
