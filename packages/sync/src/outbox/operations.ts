import {
  type DeviceEvent,
  deviceEventSchema,
  fileResendSchema,
  type InputOf,
  type OperationName,
  type Permission,
  RECORD_OPERATIONS,
} from '@clinic-photos/domain';
import type { z } from 'zod';

/** What a device queues besides the operations on records. Any reader of charts may send these. */
const REPORTS = {
  resendFile: {
    label: 'Recovered file',
    route: 'POST /media/:id/resend',
    input: fileResendSchema,
    permission: 'readCharts',
  },
  logEvent: { label: 'Audit event', route: 'POST /audit-events', input: deviceEventSchema, permission: 'readCharts' },
} as const;

/** Every write that can wait in the outbox. The keys are stored with queued items, so they never change. */
export const OPERATIONS = { ...RECORD_OPERATIONS, ...REPORTS };

export type OperationKind = keyof typeof OPERATIONS;
export type Operation =
  | { [Name in OperationName]: { kind: Name; body: InputOf<Name> } }[OperationName]
  | { kind: 'resendFile'; body: z.infer<typeof fileResendSchema> }
  | { kind: 'logEvent'; body: DeviceEvent };

/** How an item relates to the others. It holds only ids, so it can be read without the key. */
export interface Links {
  /** The record that it creates, if any. */
  creates: string | null;
  /** Records that it alters; the first fills `:id` in its route. Items that alter one record keep their order. */
  alters: string[];
  /** Records that must exist on the server first. */
  needs: string[];
  /** The charts in which it shows. A refile names its destination last. */
  chartIds: string[];
}

export function permissionFor(kind: OperationKind): Permission {
  return OPERATIONS[kind].permission ?? 'writeCharts';
}

export function routeOf(kind: OperationKind, links: Links & { id: string }): { method: string; path: string } {
  const [method = '', path = ''] = OPERATIONS[kind].route.split(' ');
  return { method, path: path.replace(':id', links.alters[0] ?? links.id) };
}

/** Where a revoked device sends an edit, to be written down and not applied. A refile's note joins its files. */
export function heldEditRoute(kind: OperationKind, { alters, chartIds }: Links): { method: string; path: string } {
  const chartId = chartIds.at(kind === 'refile' ? -1 : 0) ?? alters[0];
  return { method: 'POST', path: `/bundles/held-edits?kind=${kind}&targetId=${alters[0]}&chartId=${chartId}` };
}
