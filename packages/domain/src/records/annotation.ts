import { z } from 'zod';
import { openConflict } from '../charts/conflicts';
import { chartForAddition } from '../charts/intake';
import { derivedId, type Ledger } from '../charts/ledger';
import { markKey, mergeMarks } from '../charts/merge-marks';
import { authoredFields, fractionSchema, idSchema, paragraphSchema, syncedFields } from '../fields';
import type { Conflict } from './conflict';
import { defineOperation, type Draft, type RecordDefinition } from './definition';

export const MAX_ANNOTATION_ITEMS = 500;
export const MAX_STROKE_POINTS = 5000;
export const MAX_NOTE_LENGTH = 500;
/** The version of an annotation that waits in a bundle while its photo is in a chart. Filing gives it the next number. */
export const HELD_VERSION = 0;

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
  /** The version that was edited, or 0 for none. Without it, the save replaces whatever is current. */
  baseVersion: z.int().nonnegative().optional(),
  /** That version's marks, for a device whose own numbering the server may not share. */
  baseItems: z
    .array(annotationItemSchema)
    .max(2 * MAX_ANNOTATION_ITEMS)
    .optional(),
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
  /** The version that it was made from; null for none. */
  baseId: z.string().nullish(),
  /** Set on a version that joins this save with what had been saved meanwhile, which is then its base. */
  joinedId: z.string().optional(),
});
export type Annotation = z.infer<typeof annotationSchema>;

/** One photo's versions, in the order of the chart, which is oldest first. */
export function versionsOf(annotations: readonly Annotation[], mediaId: string): Annotation[] {
  return annotations.filter((annotation) => annotation.mediaId === mediaId);
}

/** For each of a version's marks, the version that gave it its place and words, so that a later save takes no credit. */
export function originsOf(annotation: Annotation, versions: readonly Annotation[]): Annotation[] {
  const keyOf = ({ type, x, y, text }: AnnotationItem): string => `${type} ${x} ${y} ${text ?? ''}`;
  const origins = new Map<string, Map<string, Annotation>>();
  versions.forEach((version, at) => {
    const baseId = version.baseId === undefined ? versions[at - 1]?.id : version.baseId;
    const [base, joined] = [origins.get(baseId ?? ''), origins.get(version.joinedId ?? '')];
    const keys = version.items.map(keyOf);
    origins.set(version.id, new Map(keys.map((key) => [key, base?.get(key) ?? joined?.get(key) ?? version])));
  });
  return annotation.items.map((item) => origins.get(annotation.id)?.get(keyOf(item)) ?? annotation);
}

declare module './definition' {
  interface RecordTypes {
    annotation: Annotation;
  }
}

/** The numbered versions of a photo, oldest first. */
function shownVersions(ledger: Ledger, mediaId: string): Annotation[] {
  return versionsOf(ledger.inChart('annotation', ledger.get('media', mediaId).patientId), mediaId)
    .filter(({ version }) => version !== HELD_VERSION)
    .sort((first, second) => first.version - second.version);
}

function phraseMark(mark: AnnotationItem | null, other: AnnotationItem | null): string {
  if (!mark) return 'Removed';
  const words = mark.text ? `“${mark.text}”` : `A ${mark.type} with no note`;
  const isElsewhere = other && (other.x !== mark.x || other.y !== mark.y);
  return isElsewhere ? `${words}, ${Math.round(mark.x * 100)}% across and ${Math.round(mark.y * 100)}% down` : words;
}

/** A save that was not made from the latest version stays as it was made, and a further version joins the two. */
function joinWith(ledger: Ledger, latest: Annotation, save: Annotation, baseItems: readonly AnnotationItem[]): void {
  const { items, clashes } = mergeMarks(baseItems, latest.items, save.items);
  if (hasMarks(save, items)) return;
  const { mediaId, patientId, visibleDefault, createdBy, createdAt } = save;
  const joined = ledger.save('annotation', {
    ...{ mediaId, patientId, visibleDefault, createdBy, createdAt, items },
    id: derivedId(save.id, 'joined'),
    version: save.version + 1,
    baseId: latest.id,
    joinedId: save.id,
  });
  const origins = originsOf(latest, shownVersions(ledger, mediaId));
  for (const { current, proposed } of clashes) {
    const origin = (current && origins[latest.items.indexOf(current)]) ?? latest;
    const proposal = { values: { mark: proposed }, text: phraseMark(proposed, current), by: createdBy, at: createdAt };
    const standing = { text: phraseMark(current, proposed), by: origin.createdBy, at: origin.createdAt };
    openConflict(ledger, 'annotation', joined, 'Mark', proposal, { ...standing, values: { mark: current } });
  }
}

function hasMarks(annotation: Annotation, items: readonly AnnotationItem[]): boolean {
  return annotation.items.map(markKey).join() === items.map(markKey).join();
}

function annotate(ledger: Ledger, { baseVersion, baseItems, ...input }: NewAnnotation): void {
  const { id, mediaId } = input;
  if (ledger.findRepeat('annotation', id, mediaId)) return;
  const media = ledger.get('media', mediaId);
  const patientId = chartForAddition(ledger, media.patientId, { id, kind: 'annotation', note: null });
  const isHeld = patientId !== media.patientId;
  const versions = shownVersions(ledger, mediaId);
  const latest = versions.at(-1);
  const candidates = [...versions, ...(isHeld ? versionsOf(ledger.inChart('annotation', patientId), mediaId) : [])];
  const base = baseItems
    ? candidates.filter((each) => hasMarks(each, baseItems)).at(-1)
    : versions.find(({ version }) => version === (baseVersion ?? latest?.version));
  const version = isHeld ? HELD_VERSION : (latest?.version ?? 0) + 1;
  const draft: Draft<'annotation'> = { ...input, ...ledger.authorship, patientId, version, baseId: base?.id ?? null };
  const save = ledger.create('annotation', id, [mediaId], () => draft);
  if (latest && !isHeld && base !== latest) joinWith(ledger, latest, save, baseItems ?? base?.items ?? []);
}

/** A held or recovered annotation joins its photo, wherever that is, as the next version. */
function arrive(ledger: Ledger, annotation: Annotation): void {
  const { id, mediaId, baseId } = annotation;
  const { patientId } = ledger.get('media', mediaId);
  if (ledger.find('annotation', id) && annotation.version !== HELD_VERSION) {
    return void ledger.save('annotation', { ...annotation, patientId });
  }
  const versions = shownVersions(ledger, mediaId);
  const latest = versions.at(-1);
  const save = ledger.save('annotation', { ...annotation, patientId, version: (latest?.version ?? 0) + 1 });
  const base = versions.find((each) =>
    baseId === undefined ? each.version === annotation.version - 1 : each.id === baseId,
  );
  if (latest && base !== latest) joinWith(ledger, latest, save, base?.items ?? []);
}

function acceptMark(ledger: Ledger, { mediaId }: Annotation, conflict: Conflict): void {
  const current = conflict.current.values.mark as AnnotationItem | null;
  const proposed = conflict.proposed.values.mark as AnnotationItem | null;
  const latest = shownVersions(ledger, mediaId).at(-1);
  if (!latest) return;
  const place = current ? latest.items.map(markKey).indexOf(markKey(current)) : -1;
  const items = [...latest.items];
  items.splice(place < 0 ? items.length : place, 1, ...(proposed ? [proposed] : []));
  annotate(ledger, { id: ledger.newId('annotation'), mediaId, items, visibleDefault: latest.visibleDefault });
}

export const ANNOTATION = {
  name: 'annotation',
  path: '/annotations',
  schema: annotationSchema,
  home: 'chart',
  references: {
    mediaId: { type: 'media', whenItLeaves: 'follow' },
    baseId: { type: 'annotation', whenItLeaves: 'stay' },
    joinedId: { type: 'annotation', whenItLeaves: 'stay' },
  },
  fields: {},
  describe: ({ version }) => `version ${version}`,
  operations: {
    annotate: defineOperation({
      label: 'Annotation',
      summary: 'Save a new annotation version',
      route: 'POST /annotations',
      creates: 'annotation',
      input: newAnnotationSchema,
      refers: { mediaId: 'media' },
      alters: ['mediaId'],
      example: (number) => ({
        items: [{ type: 'point' as const, x: (number % 97) / 97, y: 0.5, text: `Point ${number}`, color: 'red' }],
        visibleDefault: true,
      }),
      apply: annotate,
    }),
  },
  arrive,
  accept: acceptMark,
} satisfies RecordDefinition<'annotation'>;
