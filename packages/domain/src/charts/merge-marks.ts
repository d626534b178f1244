import type { AnnotationItem } from '../records/annotation';

type Mark = AnnotationItem;

export interface MarkClash {
  /** Null where that side removed the mark. */
  current: Mark | null;
  proposed: Mark | null;
}

const placeOf = ({ type, x, y, points }: Mark): string => JSON.stringify([type, x, y, points ?? null]);
const wordsOf = ({ type, text }: Mark): string | null => (text ? `${type} ${text}` : null);

export function markKey(mark: Mark): string {
  return JSON.stringify([placeOf(mark), mark.text || null, mark.color, mark.width ?? null]);
}

/** Marks have no ids, so each is known again by all that it is, else by its place, else by its words. */
const LIKENESSES = [markKey, placeOf, wordsOf];

/** What each base mark has become in an edited list, and the marks that are new there. */
function trace(base: readonly Mark[], edited: readonly Mark[]): { became: (Mark | null)[]; added: Mark[] } {
  const became = base.map((): Mark | null => null);
  const unclaimed = new Set(edited.keys());
  for (const likeness of LIKENESSES) {
    const waiting = new Map<string | null, number[]>();
    for (const index of unclaimed) {
      const key = likeness(edited[index] as Mark);
      if (key) waiting.set(key, [...(waiting.get(key) ?? []), index]);
    }
    base.forEach((mark, at) => {
      const index = became[at] ? undefined : waiting.get(likeness(mark))?.shift();
      if (index !== undefined && unclaimed.delete(index)) became[at] = edited[index] ?? null;
    });
  }
  // One that was both moved and reworded still has its position in the list.
  base.forEach((mark, at) => {
    if (!became[at] && edited[at]?.type === mark.type && unclaimed.delete(at)) became[at] = edited[at];
  });
  return { became, added: edited.filter((_, index) => unclaimed.has(index)) };
}

/** Joins two saves from one base, mark by mark. Where both changed a mark, the current one stays. */
export function mergeMarks(
  base: readonly Mark[],
  current: readonly Mark[],
  proposed: readonly Mark[],
): { items: Mark[]; clashes: MarkClash[] } {
  const [theirs, ours] = [trace(base, current), trace(base, proposed)];
  const keyOf = (mark: Mark | null): string | null => mark && markKey(mark);
  const clashes: MarkClash[] = [];
  const kept = base.flatMap((mark, at) => {
    const sides = { current: theirs.became[at] ?? null, proposed: ours.became[at] ?? null };
    if (keyOf(sides.current) === markKey(mark)) return sides.proposed ?? [];
    if (![markKey(mark), keyOf(sides.current)].includes(keyOf(sides.proposed))) clashes.push(sides);
    return sides.current ?? [];
  });
  const addedByThem = new Set(theirs.added.map(markKey));
  return {
    items: [...kept, ...theirs.added, ...ours.added.filter((mark) => !addedByThem.has(markKey(mark)))],
    clashes,
  };
}
