import { z } from 'zod';
import { edit } from '../charts/conflicts';
import { chartForNewWork } from '../charts/intake';
import { authoredFields, calendarDateSchema, idSchema, paragraphSchema, seenField, syncedFields } from '../fields';
import { defineOperation, type RecordDefinition } from './definition';
import { episodeForNewWork } from './episode';

/** An empty one is no longer shown. */
export const visitNoteTextSchema = paragraphSchema('A note', 0, 2000);

export const visitNoteSchema = z.object({
  ...syncedFields,
  ...authoredFields,
  patientId: z.string(),
  episodeId: z.string(),
  /** The day of the visit. */
  date: z.string(),
  text: z.string(),
});
export type VisitNote = z.infer<typeof visitNoteSchema>;

declare module './definition' {
  interface RecordTypes {
    visitNote: VisitNote;
  }
}

export const VISIT_NOTE = {
  name: 'visit note',
  path: '/visit-notes',
  schema: visitNoteSchema,
  home: 'chart',
  references: { episodeId: { type: 'episode', whenItLeaves: 'follow' } },
  fields: { text: 'Note', episodeId: 'Episode' },
  describe: ({ date }) => `visit of ${date}`,
  operations: {
    createVisitNote: defineOperation({
      label: 'Visit note',
      summary: 'Add a note to a visit',
      route: 'POST /visit-notes',
      creates: 'visitNote',
      input: z.object({
        id: idSchema,
        episodeId: idSchema,
        date: calendarDateSchema('The date'),
        text: visitNoteTextSchema,
      }),
      refers: { episodeId: 'episode' },
      example: (number) => ({ date: '2025-03-01', text: `Dressing ${number}` }),
      apply(ledger, input) {
        ledger.create('visitNote', input.id, [input.episodeId], () => {
          const patientId = chartForNewWork(ledger, ledger.get('episode', input.episodeId).patientId);
          return {
            ...input,
            ...ledger.authorship,
            patientId,
            episodeId: episodeForNewWork(ledger, patientId, input.episodeId),
          };
        });
      },
    }),
    editVisitNote: defineOperation({
      label: 'Visit note',
      summary: 'Correct a visit’s note',
      route: 'PATCH /visit-notes/:id',
      target: 'visitNote',
      input: z.object({ ...seenField, text: visitNoteTextSchema }),
      example: (number) => ({ text: `Corrected ${number}` }),
      apply: (ledger, { text, seen }, id) => edit(ledger, 'visitNote', ledger.get('visitNote', id), { text }, { seen }),
    }),
  },
} satisfies RecordDefinition<'visitNote'>;
