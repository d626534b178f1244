import { z } from 'zod';
import { authoredFields, idSchema, lineSchema, syncedFields } from './fields';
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
