import { idSchema } from '@clinic-photos/domain';
import { z } from 'zod';

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(2000).default(500),
  cursor: idSchema.optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const chartPageQuerySchema = pageQuerySchema.extend({
  patientId: idSchema.optional(),
  mediaId: idSchema.optional(),
});

export interface Page<Item> {
  items: Item[];
  /** Pass it as `cursor` for the next page. Null on the last one. */
  nextCursor: string | null;
}

export function pageSchema<Item>(item: z.ZodType<Item, Item>): z.ZodType<Page<Item>, Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Makes a page from a query that asked for `limit + 1` rows. */
export function pageOf<Item>(rows: Item[], limit: number, cursorOf: (last: Item) => string): Page<Item> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? cursorOf(last) : null };
}
