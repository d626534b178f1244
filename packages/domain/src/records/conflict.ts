import { z } from 'zod';
import { edit } from '../charts/conflicts';
import { Refusal } from '../errors';
import { authoredFields, syncedFields, valuesSchema } from '../fields';
import { type ChangeType, defineOperation, type RecordDefinition } from './definition';

const conflictSideSchema = z.object({
  values: valuesSchema,
  /** The values in words. */
  text: z.string(),
  by: z.string(),
  at: z.string(),
  reason: z.string().optional(),
});
export type ConflictSide = z.infer<typeof conflictSideSchema>;

/** Two values that were saved without sight of each other. The record holds the current one until a doctor chooses. */
export const conflictSchema = z.object({
  ...syncedFields,
  ...authoredFields,
  /** Null where the record belongs to the whole clinic. */
  patientId: z.string().nullable(),
  targetType: z.string(),
  targetId: z.string(),
  /** The record in words, and the label of its fields. */
  subject: z.string(),
  label: z.string(),
  current: conflictSideSchema,
  proposed: conflictSideSchema,
  /** Once settled, the side that was chosen. */
  status: z.enum(['open', 'current', 'proposed']),
  settledBy: z.string().nullable(),
  settledAt: z.string().nullable(),
});
export type Conflict = z.infer<typeof conflictSchema>;

declare module './definition' {
  interface RecordTypes {
    conflict: Conflict;
  }
}

const settleConflict = defineOperation({
  label: 'Settled conflict',
  summary: 'Settle a conflict',
  route: 'POST /conflicts/:id/settle',
  target: 'conflict',
  input: z.object({ keep: z.enum(['current', 'proposed'], 'Keep the current or the proposed value') }),
  example: (number) => ({ keep: number % 2 ? ('current' as const) : ('proposed' as const) }),
  apply(ledger, { keep }, id) {
    const conflict = ledger.get('conflict', id);
    if (conflict.status === keep) return;
    if (conflict.status !== 'open') {
      throw new Refusal(409, 'already_settled', 'Another doctor has settled this the other way. Check the chart');
    }
    const { userId: settledBy, madeAt: settledAt } = ledger.occasion;
    ledger.audit('edit', 'conflict', ledger.save('conflict', { ...conflict, status: keep, settledBy, settledAt }));
    if (keep === 'current') return;

    const type = conflict.targetType as ChangeType;
    const isChart = type === 'patient' || type === 'bundle';
    const chartId = isChart && ledger.resolveChartId(conflict.targetId);
    // A merged patient's conflict is now about the chart that was kept.
    const [heldType, heldId] =
      chartId && chartId !== conflict.targetId ? (['patient', chartId] as const) : [type, conflict.targetId];
    const record = ledger.get(heldType, heldId);
    const definition = ledger.definitionOf(heldType);
    const { values, reason = 'Chosen in a conflict' } = conflict.proposed;
    if (definition.accept) definition.accept(ledger, record, conflict);
    else edit(ledger, heldType, record, values, { seen: conflict.current.values, reason });
  },
});

export const CONFLICT = {
  name: 'conflict',
  path: '/conflicts',
  schema: conflictSchema,
  home: 'directory',
  references: { targetId: { type: ({ targetType }) => targetType as ChangeType, whenItLeaves: 'follow' } },
  fields: {},
  describe: ({ label }) => label,
  operations: { settleConflict },
  recoverState(ledger, held, { status, settledBy, settledAt }, { isProven }) {
    if (isProven && held.status === 'open' && status !== 'open')
      ledger.save('conflict', { ...held, status, settledBy, settledAt });
  },
} satisfies RecordDefinition<'conflict'>;
