import {
  bundleFilingSchema,
  chartDeletionSchema,
  deletionSchema,
  deviceEventSchema,
  episodeEditSchema,
  fileResendSchema,
  newAnnotationSchema,
  newBundleSchema,
  newComparisonSchema,
  newEpisodeSchema,
  newMediaSchema,
  newPatientSchema,
  newShotListSchema,
  patientEditSchema,
  patientMergeSchema,
  patientRestoreSchema,
  type Permission,
  refileSchema,
} from '@clinic-photos/domain';
import type { z } from 'zod';

/** Every write that can wait in the outbox. The keys are stored with queued items, so they never change. */
export const OPERATIONS = {
  createPatient: { label: 'New patient', route: 'POST /patients', schema: newPatientSchema },
  editPatient: { label: 'Patient edit', route: 'PATCH /patients/:id', schema: patientEditSchema },
  deletePatient: { label: 'Patient deletion', route: 'POST /patients/:id/delete', schema: chartDeletionSchema },
  restorePatient: { label: 'Patient restore', route: 'POST /patients/:id/restore', schema: patientRestoreSchema },
  mergePatient: { label: 'Patient merge', route: 'POST /patients/:id/merge', schema: patientMergeSchema },
  createEpisode: { label: 'New episode', route: 'POST /episodes', schema: newEpisodeSchema },
  editEpisode: { label: 'Episode edit', route: 'PATCH /episodes/:id', schema: episodeEditSchema },
  createMedia: { label: 'File', route: 'POST /media', schema: newMediaSchema },
  resendFile: { label: 'Recovered file', route: 'POST /media/:id/resend', schema: fileResendSchema },
  deleteMedia: { label: 'Deletion', route: 'POST /media/:id/delete', schema: deletionSchema },
  refile: { label: 'Refiling', route: 'POST /media/refile', schema: refileSchema },
  annotate: { label: 'Annotation', route: 'POST /annotations', schema: newAnnotationSchema },
  fileComparison: { label: 'Comparison', route: 'POST /comparisons', schema: newComparisonSchema },
  createShotList: { label: 'Shot list', route: 'POST /shot-lists', schema: newShotListSchema },
  createBundle: { label: 'Unidentified patient', route: 'POST /bundles', schema: newBundleSchema },
  fileBundle: { label: 'Filing', route: 'POST /bundles/:id/file', schema: bundleFilingSchema },
  deleteBundle: { label: 'Deletion', route: 'POST /bundles/:id/delete', schema: chartDeletionSchema },
  logEvent: { label: 'Audit event', route: 'POST /audit-events', schema: deviceEventSchema },
} as const;

export type OperationKind = keyof typeof OPERATIONS;
export type BodyOf<Kind extends OperationKind> = z.infer<(typeof OPERATIONS)[Kind]['schema']>;
export type Operation = { [Kind in OperationKind]: { kind: Kind; body: BodyOf<Kind> } }[OperationKind];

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
  return kind === 'logEvent' || kind === 'resendFile' ? 'readCharts' : 'writeCharts';
}

export function routeOf(kind: OperationKind, links: Links & { id: string }): { method: string; path: string } {
  const [method = '', path = ''] = OPERATIONS[kind].route.split(' ');
  return { method, path: path.replace(':id', links.alters[0] ?? links.id) };
}

/** Where a revoked device sends an edit, to be written down and not applied. A refile's note joins its files. */
export function heldEditRoute(kind: OperationKind, { alters, chartIds }: Links): { method: string; path: string } {
  const chartId = chartIds.at(kind === 'refile' ? -1 : 0);
  return { method: 'POST', path: `/bundles/held-edits?kind=${kind}&targetId=${alters[0]}&chartId=${chartId}` };
}
