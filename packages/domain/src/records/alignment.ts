import { z } from 'zod';
import { syncedFields } from '../fields';
import { matrixSchema } from './comparison';
import type { RecordDefinition } from './definition';

/** How one photo lies on another, at whatever scale fits best. `applyFit` decides whether that scale may be used. */
export const fitSchema = z.object({
  matrix: matrixSchema,
  basis: z.enum(['face', 'features', 'hand']),
  /** The middle of what the fit rests on, in fractions of the photo that is moved. It stays put at any scale. */
  anchor: z.object({ x: z.number(), y: z.number() }),
});
export type Fit = z.infer<typeof fitSchema>;

/** What the server found for one of a course's pairs as its photo arrived, so that devices have it offline. */
const storedFitSchema = z.object({
  ...syncedFields,
  patientId: z.string(),
  beforeMediaId: z.string(),
  afterMediaId: z.string(),
  /** How the two were turned at the time, by `turnKeyOf`. */
  turned: z.string(),
  fit: fitSchema.nullable(),
});
export type StoredFit = z.infer<typeof storedFitSchema>;

declare module './definition' {
  interface RecordTypes {
    alignment: StoredFit;
  }
}

export const ALIGNMENT = {
  name: 'alignment',
  path: null,
  schema: storedFitSchema,
  home: 'chart',
  references: {
    beforeMediaId: { type: 'media', whenItLeaves: 'stay' },
    afterMediaId: { type: 'media', whenItLeaves: 'stay' },
  },
  fields: {},
  describe: ({ fit }) => (fit ? `by ${fit.basis}` : 'no match'),
  operations: {},
} satisfies RecordDefinition<'alignment'>;
