import { MAX_ANNOTATION_ITEMS, MAX_JSON_BODY_BYTES } from '@clinic-photos/domain';
import type { Annotation, AnnotationItem, NewAnnotation } from '@clinic-photos/domain';

const UNDO_STEPS = 200;
/** Leaves room for the record's other fields. */
const MAX_MARKS_BYTES = 0.9 * MAX_JSON_BODY_BYTES;

type Items = AnnotationItem[];
export type Marks = Pick<NewAnnotation, 'items' | 'visibleDefault'>;

export interface Draft extends Marks {
  /** The version that the work began from, if the photo had one. */
  base: Annotation | null;
  past: Items[];
  future: Items[];
  /** Changes in a row with the same name, such as typing one note, are undone together. */
  lastChange: string | null;
}

export function draftFrom(base: Annotation | null): Draft {
  const { items = [], visibleDefault = true } = base ?? {};
  return { base, items, visibleDefault, past: [], future: [], lastChange: null };
}

export function withItems(draft: Draft, items: Items, change: string | null = null): Draft {
  const continued = change !== null && change === draft.lastChange;
  const past = continued ? draft.past : [...draft.past.slice(1 - UNDO_STEPS), draft.items];
  return { ...draft, items, past, future: [], lastChange: change };
}

export function undone(draft: Draft): Draft {
  const items = draft.past.at(-1);
  if (!items) return draft;
  return { ...draft, items, past: draft.past.slice(0, -1), future: [...draft.future, draft.items], lastChange: null };
}

export function redone(draft: Draft): Draft {
  const items = draft.future.at(-1);
  if (!items) return draft;
  return { ...draft, items, past: [...draft.past, draft.items], future: draft.future.slice(0, -1), lastChange: null };
}

export function isChanged({ base, items, visibleDefault }: Draft): boolean {
  const start = draftFrom(base);
  const same = items.length === start.items.length && JSON.stringify(items) === JSON.stringify(start.items);
  return !same || (items.length > 0 && visibleDefault !== start.visibleDefault);
}

/** Why these marks are more than one version can hold, or null. */
export function sizeProblem(items: Items): string | null {
  if (items.length > MAX_ANNOTATION_ITEMS) return `A photo can hold ${MAX_ANNOTATION_ITEMS} marks. Remove one first.`;
  const bytes = new TextEncoder().encode(JSON.stringify(items)).length;
  return bytes > MAX_MARKS_BYTES ? 'This photo holds as much drawing as it can. Remove a stroke first.' : null;
}
