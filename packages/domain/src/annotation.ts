import { z } from 'zod';
import { authoredFields, idSchema, paragraphSchema, syncedFields } from './fields';

export const MAX_ANNOTATION_ITEMS = 500;
export const MAX_STROKE_POINTS = 5000;
export const MAX_NOTE_LENGTH = 500;

const FRACTION_RULE = 'Coordinates are fractions of the picture, from 0 to 1';
const fractionSchema = z.number(FRACTION_RULE).min(0, FRACTION_RULE).max(1, FRACTION_RULE);

export const annotationItemSchema = z.object({
  type: z.enum(['point', 'stroke', 'label']),
  x: fractionSchema,
  y: fractionSchema,
  points: z
    .array(z.tuple([fractionSchema, fractionSchema]))
    .max(MAX_STROKE_POINTS)
    .nullish(),
  /** A stroke's width as a fraction of the picture's long edge. */
  width: fractionSchema.nullish(),
  text: paragraphSchema('A note', 0, MAX_NOTE_LENGTH).nullish(),
  color: z.string().regex(/^(#[0-9a-fA-F]{3,8}|[a-zA-Z]{3,20})$/, 'A colour is a name or a hex value such as #FF3B30'),
});
export type AnnotationItem = z.infer<typeof annotationItemSchema>;

export const newAnnotationSchema = z.object({
  id: idSchema,
  mediaId: idSchema,
  items: z.array(annotationItemSchema).max(MAX_ANNOTATION_ITEMS, `A photo can hold ${MAX_ANNOTATION_ITEMS} marks`),
  visibleDefault: z.boolean(),
});
export type NewAnnotation = z.infer<typeof newAnnotationSchema>;

export const annotationSchema = z.object({
  ...syncedFields,
  ...authoredFields,
  /** Follows the photo's patient. */
  patientId: z.string(),
  mediaId: z.string(),
  version: z.number(),
  items: z.array(annotationItemSchema),
  visibleDefault: z.boolean(),
});
export type Annotation = z.infer<typeof annotationSchema>;

/** One photo's versions, in the order of the chart, which is oldest first. */
export function versionsOf(annotations: readonly Annotation[], mediaId: string): Annotation[] {
  return annotations.filter((annotation) => annotation.mediaId === mediaId);
}

/** For each of a version's marks, the version that gave it its place and words, so that a later save takes no credit. */
export function originsOf(annotation: Annotation, versions: readonly Annotation[]): Annotation[] {
  const keyOf = ({ type, x, y, text }: AnnotationItem): string => `${type} ${x} ${y} ${text ?? ''}`;
  let origins = new Map<string, Annotation>();
  for (const version of versions) {
    const earlier = origins;
    origins = new Map(version.items.map(keyOf).map((key) => [key, earlier.get(key) ?? version]));
    if (version.id === annotation.id) break;
  }
  return annotation.items.map((item) => origins.get(keyOf(item)) ?? annotation);
}
