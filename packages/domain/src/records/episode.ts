import { z } from 'zod';
import { edit } from '../charts/conflicts';
import { chartForNewWork } from '../charts/intake';
import { authoredFields, calendarDateSchema, idSchema, lineSchema, seenField, syncedFields } from '../fields';
import { defineOperation, type RecordDefinition } from './definition';

export const episodeDetailsSchema = z.object({
  title: lineSchema('A title', 1, 120),
  procedureDate: calendarDateSchema('The procedure date'),
});
export type EpisodeDetails = z.infer<typeof episodeDetailsSchema>;

export const episodeSchema = z.object({
  ...syncedFields,
  ...authoredFields,
  patientId: z.string(),
  title: z.string(),
  procedureDate: z.string(),
});
export type Episode = z.infer<typeof episodeSchema>;

declare module './definition' {
  interface RecordTypes {
    episode: Episode;
  }
}

const operations = {
  createEpisode: defineOperation({
    label: 'New episode',
    summary: 'Create an episode',
    route: 'POST /episodes',
    creates: 'episode',
    input: episodeDetailsSchema.extend({ id: idSchema, patientId: idSchema }),
    refers: { patientId: 'patient' },
    example: (number) => ({ title: `Operation ${number}`, procedureDate: '2025-03-01' }),
    apply(ledger, input) {
      ledger.create('episode', input.id, [input.patientId], () => ({
        ...input,
        ...ledger.authorship,
        patientId: chartForNewWork(ledger, input.patientId),
      }));
    },
  }),
  editEpisode: defineOperation({
    label: 'Episode edit',
    summary: 'Change an episode',
    route: 'PATCH /episodes/:id',
    target: 'episode',
    input: episodeDetailsSchema.partial().extend(seenField),
    example: (number) => ({ title: `Revision ${number}` }),
    apply: (ledger, { seen, ...values }, id) => edit(ledger, 'episode', ledger.get('episode', id), values, { seen }),
  }),
};

export const EPISODE = {
  name: 'episode',
  path: '/episodes',
  schema: episodeSchema,
  home: 'chart',
  references: {},
  fields: { title: 'Title', procedureDate: 'Procedure date' },
  describe: ({ title }) => title,
  operations,
} satisfies RecordDefinition<'episode'>;
