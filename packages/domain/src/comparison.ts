import { z } from 'zod';
import { authoredFields, idSchema, paragraphSchema, syncedFields } from './fields';

export const compareModeSchema = z.enum(['sideBySide', 'opacity', 'wipe']);
export type CompareMode = z.infer<typeof compareModeSchema>;

/** `[a,b,c,d,e,f]` takes the fractions (x, y) of one photo to (ax+by+c, dx+ey+f) of the other. */
export const matrixSchema = z.tuple([z.number(), z.number(), z.number(), z.number(), z.number(), z.number()]);
export type Matrix = z.infer<typeof matrixSchema>;

/** The matrix is null where there is no trustworthy match. */
export const alignmentSchema = z.object({ matrix: matrixSchema.nullable() });

export const comparisonNoteSchema = paragraphSchema('A note', 0, 1000);

export const newComparisonSchema = z
  .object({
    id: idSchema,
    episodeId: idSchema,
    beforeMediaId: idSchema,
    afterMediaId: idSchema,
    note: comparisonNoteSchema.nullish(),
    mode: compareModeSchema
      .nullable()
      .transform((mode) => mode ?? 'sideBySide')
      .optional(),
    /** From the after photo to the before photo. */
    alignment: matrixSchema.nullish(),
  })
  .refine((pair) => pair.beforeMediaId !== pair.afterMediaId, {
    path: ['afterMediaId'],
    error: 'Compare needs two different photos',
  });
export type NewComparison = z.infer<typeof newComparisonSchema>;

export const comparisonSchema = z.object({
  ...syncedFields,
  ...authoredFields,
  patientId: z.string(),
  episodeId: z.string(),
  beforeMediaId: z.string(),
  afterMediaId: z.string(),
  note: z.string().nullable(),
  mode: compareModeSchema,
  alignment: matrixSchema.nullable(),
  /** One of its photos was refiled to another patient. */
  withdrawn: z.boolean(),
});
export type Comparison = z.infer<typeof comparisonSchema>;
