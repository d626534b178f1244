import { z } from 'zod';
import { authoredFields, idSchema, lineSchema, syncedFields } from '../fields';
import { defineOperation, type RecordDefinition } from './definition';
import { viewIdSchema } from './media';

export const shotViewSchema = z.object({
  id: viewIdSchema,
  name: lineSchema('A view name', 1, 60),
  instruction: lineSchema('An instruction', 0, 160),
});
export type ShotView = z.infer<typeof shotViewSchema>;

export const newShotListSchema = z.object({
  id: idSchema,
  name: lineSchema('A list name', 1, 60),
  views: z.array(shotViewSchema).min(1, 'Add at least one view').max(30, 'A list can hold 30 views'),
});
export type NewShotList = z.infer<typeof newShotListSchema>;

export const shotListSchema = z.object({
  ...syncedFields,
  ...authoredFields,
  name: z.string(),
  views: z.array(shotViewSchema),
});
export type ShotList = z.infer<typeof shotListSchema>;

declare module './definition' {
  interface RecordTypes {
    shotList: ShotList;
  }
}

export const SHOT_LIST = {
  name: 'shot list',
  path: '/shot-lists',
  schema: shotListSchema,
  home: 'directory',
  references: {},
  fields: {},
  describe: ({ name }) => name,
  operations: {
    createShotList: defineOperation({
      label: 'Shot list',
      summary: 'Create a shot list',
      route: 'POST /shot-lists',
      creates: 'shotList',
      input: newShotListSchema,
      example: (number) => ({ name: `List ${number}`, views: [{ id: 'front', name: 'Front', instruction: '' }] }),
      apply: (ledger, input) => ledger.create('shotList', input.id, [], () => ({ ...input, ...ledger.authorship })),
    }),
  },
} satisfies RecordDefinition<'shotList'>;
