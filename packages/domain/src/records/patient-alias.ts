import { z } from 'zod';
import { makerOf, nameOfChart, openConflict } from '../charts/conflicts';
import type { Ledger } from '../charts/ledger';
import { joinCharts, undoMerge } from '../charts/merge';
import { reasonSchema, syncedFields } from '../fields';
import { mrnSchema } from '../mrn';
import { storedDetailsSchema } from '../patient-details';
import { defineOperation, type RecordDefinition, type Report } from './definition';

const deedFields = { reason: z.string(), by: z.string(), at: z.string() };

/** Says that `id`, a merged patient or a filed bundle, now means `patientId`. */
export const patientAliasSchema = z.object({
  ...syncedFields,
  patientId: z.string(),
  merge: z
    .object({
      ...deedFields,
      changeId: z.string(),
      duplicate: storedDetailsSchema,
      undone: z.object({ ...deedFields, patientId: z.string() }).optional(),
    })
    .optional(),
});
export type PatientAlias = z.infer<typeof patientAliasSchema>;

declare module './definition' {
  interface RecordTypes {
    patientAlias: PatientAlias;
  }
}

/** A lost merge is made again only on a doctor's word, and where nothing has since happened to the duplicate. */
function recoverMerge(ledger: Ledger, lost: PatientAlias, { isProven, isByDoctor }: Report): void {
  const into = ledger.find('patient', ledger.resolveChartId(lost.patientId));
  if (!into || into.id === lost.id) return;
  const duplicate = ledger.find('patient', lost.id);
  const held = duplicate ?? ledger.find('bundle', lost.id);
  const isUntouched = (held?.changedAt ?? '') <= (lost.changedAt ?? '');
  // Filing a bundle merges no two patients, so any device may report it.
  if (isProven && !into.deleted && (!duplicate || (isByDoctor && isUntouched))) {
    return joinCharts(ledger, { ...lost, patientId: into.id });
  }
  if (!held) return;
  const values = { intoPatientId: into.id };
  const made = isProven && lost.merge && { by: lost.merge.by, at: lost.merge.at, reason: lost.merge.reason };
  const proposal = { values, text: `Merged into ${nameOfChart(ledger, into.id)}`, ...made };
  const current = { values: {}, text: 'A chart of its own', ...makerOf(held) };
  openConflict(ledger, duplicate ? 'patient' : 'bundle', held, 'Merge', proposal, current);
}

export const PATIENT_ALIAS = {
  name: 'merge',
  path: null,
  schema: patientAliasSchema,
  home: 'directory',
  references: {},
  fields: {},
  describe: ({ merge }) => (merge ? `${merge.duplicate.fullName}, MRN ${merge.duplicate.mrn}` : 'Filed photos'),
  operations: {
    undoMerge: defineOperation({
      label: 'Undone merge',
      summary: 'Undo a merge',
      route: 'POST /patients/:id/unmerge',
      target: 'patientAlias',
      input: z.object({ reason: reasonSchema, mrn: mrnSchema.optional() }),
      example: (number) => ({ reason: `Two people ${number}`, mrn: `UNDONE-${number}` }),
      apply: (ledger, { mrn, reason }, id) => undoMerge(ledger, ledger.get('patientAlias', id), mrn, reason),
    }),
  },
  recoverMissing: recoverMerge,
  recoverState(ledger, held, lost, { isProven }) {
    const isUndone = isProven && lost.merge?.undone && held.merge && !held.merge.undone;
    if (isUndone && ledger.find('patient', lost.patientId)) ledger.save('patientAlias', lost);
  },
} satisfies RecordDefinition<'patientAlias'>;
