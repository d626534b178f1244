import { z } from 'zod';
import { edit } from '../charts/conflicts';
import { chartForAddition, holdsEpisode, isBoundFor, requireEpisodeIn } from '../charts/intake';
import type { Ledger } from '../charts/ledger';
import { shownAlignment, shownSize } from '../course/orientation';
import { Refusal, wrongPatient } from '../errors';
import { authoredFields, idSchema, paragraphSchema, reasonSchema, seenField, syncedFields } from '../fields';
import { alignmentProblem, type PixelSize, pixelSizeOf } from '../similarity';
import { type Annotation, versionsOf } from './annotation';
import { defineOperation, type Draft, type RecordDefinition } from './definition';
import type { Media } from './media';

export const compareModeSchema = z.enum(['sideBySide', 'opacity', 'wipe']);
export type CompareMode = z.infer<typeof compareModeSchema>;

/** `[a,b,c,d,e,f]` takes the fractions (x, y) of one photo to (ax+by+c, dx+ey+f) of the other. */
export const matrixSchema = z.tuple([z.number(), z.number(), z.number(), z.number(), z.number(), z.number()]);
export type Matrix = z.infer<typeof matrixSchema>;

/** Where an alignment's scale came from. `matched` is the one that can hide a change of size. */
export const sizingSchema = z.enum(['unscaled', 'face', 'ruler', 'matched']);
export type Sizing = z.infer<typeof sizingSchema>;

/** How the screen showed a pair when it was filed. */
const shownSchema = z.object({
  wholePhotos: z.boolean(),
  /** Of the dividing line, or the opacity. */
  position: z.number().min(0).max(1),
  zoom: z.object({ scale: z.number().min(1).max(8), x: z.number().min(-8).max(8), y: z.number().min(-8).max(8) }),
  /** The annotation versions that were in sight. */
  annotationIds: z.array(idSchema).max(2),
});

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
    sizing: sizingSchema.nullish(),
    shown: shownSchema.nullish(),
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
  sizing: sizingSchema.nullish(),
  shown: shownSchema.nullish(),
  /** By a doctor, who gave a reason, or because one of its photos was refiled to another patient. */
  withdrawn: z.boolean(),
  withdrawReason: z.string().nullish(),
});
export type Comparison = z.infer<typeof comparisonSchema>;

/** A photo's marks in a comparison, and whether they start in sight. A filed one never gains marks that came later. */
export function comparedMarks(
  annotations: readonly Annotation[],
  mediaId: string,
  filed: Comparison | null,
): { annotation: Annotation; shown: boolean } | null {
  const versions = versionsOf(annotations, mediaId);
  const filedWith = versions.find(({ id }) => filed?.shown?.annotationIds.includes(id));
  if (filedWith) return { annotation: filedWith, shown: true };
  const annotation = versions
    .filter(({ createdAt }) => !filed || Date.parse(createdAt) <= Date.parse(filed.createdAt))
    .at(-1);
  return annotation?.items.length ? { annotation, shown: annotation.visibleDefault && !filed?.shown } : null;
}

declare module './definition' {
  interface RecordTypes {
    comparison: Comparison;
  }
}

/** The photo whose chart takes the comparison. Where one waits in Needs filing for the other's patient, the comparison waits with it. */
function hostPhoto(ledger: Ledger, before: Media, after: Media): Media | null {
  if (isBoundFor(ledger, after.patientId, before.patientId)) return after;
  return isBoundFor(ledger, before.patientId, after.patientId) ? before : null;
}

/** With one photo flipped, the matrix between the originals is a mirror image, so it is judged as the photos are shown. */
function problemWith(alignment: Matrix, before: Media, after: Media): string | null {
  const shown = shownAlignment(alignment, after, before);
  const sizeOf = (photo: Media): PixelSize | null => {
    const size = pixelSizeOf(photo);
    return size && shown ? shownSize(size, photo) : size;
  };
  return alignmentProblem(shown ?? alignment, sizeOf(after), sizeOf(before));
}

function draftComparison(ledger: Ledger, input: NewComparison): Draft<'comparison'> {
  const { queued } = ledger.occasion.intake;
  const [before, after] = [ledger.get('media', input.beforeMediaId), ledger.get('media', input.afterMediaId)];
  const host = hostPhoto(ledger, before, after);
  // While it waited in a queue, one of its photos may have been refiled to another patient.
  if (!host && !queued) throw wrongPatient('Compare requires two photos of the same patient', 'afterMediaId');
  if (before.kind !== 'photo' || after.kind !== 'photo')
    throw new Refusal(422, 'not_a_photo', 'Only photos can be compared');
  const problem = input.alignment && problemWith(input.alignment, before, after);
  if (problem) throw new Refusal(422, 'invalid_alignment', problem, { field: 'alignment' });

  const photo = host ?? (holdsEpisode(ledger, before.patientId, input.episodeId) ? before : after);
  const hasMoved = queued && !holdsEpisode(ledger, photo.patientId, input.episodeId);
  const episodeId = hasMoved ? photo.episodeId : input.episodeId;
  requireEpisodeIn(ledger, photo.patientId, episodeId);
  return {
    ...input,
    ...ledger.authorship,
    patientId: chartForAddition(ledger, photo.patientId, { id: input.id, kind: 'comparison', note: null }),
    episodeId,
    note: input.note || null,
    mode: input.mode ?? 'sideBySide',
    alignment: input.alignment ?? null,
    withdrawn: !host,
  };
}

const operations = {
  fileComparison: defineOperation({
    label: 'Comparison',
    summary: 'File a comparison',
    route: 'POST /comparisons',
    creates: 'comparison',
    input: newComparisonSchema,
    refers: { beforeMediaId: 'media', afterMediaId: 'media', episodeId: 'episode' },
    alters: ['beforeMediaId', 'afterMediaId'],
    example: (number) => ({ note: `Week ${number}` }),
    apply(ledger, input) {
      const origin = [input.beforeMediaId, input.afterMediaId];
      ledger.create('comparison', input.id, origin, () => draftComparison(ledger, input));
    },
  }),
  editComparison: defineOperation({
    label: 'Comparison note',
    summary: 'Correct a comparison’s note',
    route: 'PATCH /comparisons/:id',
    target: 'comparison',
    input: z.object({ ...seenField, note: comparisonNoteSchema.nullable() }),
    example: (number) => ({ note: `Corrected ${number}` }),
    apply: (ledger, { note, seen }, id) =>
      edit(ledger, 'comparison', ledger.get('comparison', id), { note: note || null }, { seen }),
  }),
  withdrawComparison: defineOperation({
    label: 'Withdrawn comparison',
    summary: 'Withdraw a comparison',
    route: 'POST /comparisons/:id/withdraw',
    target: 'comparison',
    input: z.object({ reason: reasonSchema }),
    example: (number) => ({ reason: `Wrong pair ${number}` }),
    apply(ledger, { reason }, id) {
      const comparison = ledger.get('comparison', id);
      if (comparison.withdrawn) return;
      ledger.amend('comparison', comparison, { withdrawn: true, withdrawReason: reason }, reason, 'delete');
    },
  }),
};

export const COMPARISON = {
  name: 'comparison',
  path: '/comparisons',
  schema: comparisonSchema,
  home: 'chart',
  references: {
    episodeId: { type: 'episode', whenItLeaves: 'follow' },
    beforeMediaId: { type: 'media', whenItLeaves: { withdrawn: true } },
    afterMediaId: { type: 'media', whenItLeaves: { withdrawn: true } },
  },
  fields: { note: 'Note', withdrawn: 'Withdrawal', withdrawReason: 'Withdrawal' },
  describe: ({ createdAt }) => `filed ${createdAt.slice(0, 10)}`,
  phrase: (values) => ('withdrawn' in values ? (values.withdrawn ? 'Withdrawn' : 'Not withdrawn') : undefined),
  operations,
} satisfies RecordDefinition<'comparison'>;
