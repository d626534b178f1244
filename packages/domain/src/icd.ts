import { z } from 'zod';

/** WHO's licence asks that software shows this, and that a code is never kept without its title and URI. */
export const ICD_CITATION =
  'International Classification of Diseases, Eleventh Revision (ICD-11), World Health Organization (WHO) 2019 https://icd.who.int/browse11. Licensed under the Creative Commons Attribution-NoDerivatives 3.0 IGO licence (CC BY-ND 3.0 IGO).';

export const icdEntrySchema = z.object({ code: z.string(), title: z.string(), uri: z.string() });
export type IcdEntry = z.infer<typeof icdEntrySchema>;

export const icdQuerySchema = z.object({
  q: z.string().max(400, 'A search may have up to 400 characters').default(''),
  limit: z.coerce.number().int().min(1).max(200).default(20),
  cursor: z.coerce.number().int().min(0).default(0),
});
export const icdResultsSchema = z.object({
  items: z.array(icdEntrySchema),
  /** How many entries match, over all pages. */
  total: z.number(),
  nextCursor: z.string().nullable(),
});
