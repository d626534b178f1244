import { z } from 'zod';
import { edit } from '../charts/conflicts';
import type { Ledger } from '../charts/ledger';
import { isSameName } from '../course/sites';
import { Refusal } from '../errors';
import { authoredFields, idSchema, lineSchema, seenField, syncedFields } from '../fields';
import { BUILT_IN_SHOT_LISTS, type ViewList } from '../views';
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
  /** No longer offered. Photos that were taken with it keep their views' names. */
  retired: z.boolean().nullish(),
});
export type ShotList = z.infer<typeof shotListSchema>;

declare module './definition' {
  interface RecordTypes {
    shotList: ShotList;
  }
}

export const LIST_NAME_TAKEN = 'Another list has this name';

/** Among the lists that are offered, apart from the one with this id. */
export function isListNameTaken(name: string, clinicLists: readonly ShotList[], ownId?: string): boolean {
  const offered: ViewList[] = [...BUILT_IN_SHOT_LISTS, ...clinicLists.filter(({ retired }) => !retired)];
  return offered.some((list) => list.id !== ownId && isSameName(list.name, name));
}

/** A list that has waited in a queue may have photos already, so it is told apart by a number and not refused. */
function freeName(ledger: Ledger, id: string, name: string): string {
  const lists = ledger.inChart('shotList', null);
  const { intake, madeAt, at } = ledger.occasion;
  let free = name;
  for (let number = 2; isListNameTaken(free, lists, id); number++) {
    if (!intake.queued && madeAt === at) throw new Refusal(409, 'duplicate_name', LIST_NAME_TAKEN, { field: 'name' });
    free = `${name} (${number})`;
  }
  return free;
}

export const SHOT_LIST = {
  name: 'shot list',
  path: '/shot-lists',
  schema: shotListSchema,
  home: 'directory',
  references: {},
  fields: { name: 'Name', views: 'Views', retired: 'Use' },
  describe: ({ name }) => name,
  phrase({ views, retired }) {
    if (retired !== undefined) return retired ? 'Retired' : 'In use';
    return views?.map(({ name }) => name).join(', ');
  },
  change(ledger, list, values, reason) {
    const wanted = values.name ?? list.name;
    const name = values.name || values.retired === false ? freeName(ledger, list.id, wanted) : wanted;
    ledger.amend('shotList', list, name === wanted ? values : { ...values, name }, reason);
  },
  operations: {
    createShotList: defineOperation({
      label: 'Shot list',
      summary: 'Create a shot list',
      route: 'POST /shot-lists',
      creates: 'shotList',
      input: newShotListSchema,
      example: (number) => ({ name: `List ${number}`, views: [{ id: 'front', name: 'Front', instruction: '' }] }),
      apply: (ledger, { id, name, views }) =>
        ledger.create('shotList', id, [], () => ({
          id,
          name: freeName(ledger, id, name),
          views,
          ...ledger.authorship,
        })),
    }),
    editShotList: defineOperation({
      label: 'Shot list edit',
      summary: 'Change or retire a shot list',
      route: 'PATCH /shot-lists/:id',
      target: 'shotList',
      input: newShotListSchema.omit({ id: true }).extend({ retired: z.boolean() }).partial().extend(seenField),
      example: (number) => ({ name: `Edited list ${number}` }),
      apply: (ledger, { seen, ...values }, id) =>
        edit(ledger, 'shotList', ledger.get('shotList', id), values, { seen }),
    }),
  },
} satisfies RecordDefinition<'shotList'>;
