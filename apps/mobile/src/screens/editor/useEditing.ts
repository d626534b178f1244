import type { AnnotationItem } from '@clinic-photos/domain';
import { useState } from 'react';
import { toast } from '@/components/toast';
import { haptic } from '@/platform/haptics';
import { redone, sizeProblem, undone, withItems } from './draft';
import type { Draft } from './draft';
import { COLORS, WIDTHS } from './tools';
import type { Tool } from './tools';
import type { ChangeDraft } from './useDraft';

export interface Editing {
  items: AnnotationItem[];
  tool: Tool;
  /** Those of the selected mark, or else of the next. */
  color: string;
  width: number;
  selected: number | null;
  shown: boolean;
  /** The selected mark was placed from the keyboard, so what is typed next is its note. */
  awaitsNote: boolean;
  setTool(tool: Tool): void;
  setPen(pen: { color: string } | { width: number }): void;
  select(index: number | null): void;
  setShown(shown: boolean): void;
  add(item: AnnotationItem, byKey?: boolean): void;
  change(index: number, fields: Partial<AnnotationItem>): void;
  remove(): void;
  undo(): void;
  redo(): void;
}

export function useEditing({ items }: Draft, changeDraft: ChangeDraft): Editing {
  const [tool, setTool] = useState<Tool>('point');
  const [pen, setPen] = useState({ color: COLORS.Blue, width: WIDTHS.Medium });
  const [chosen, choose] = useState<number | null>(null);
  const [shown, setShown] = useState(true);
  const [placedByKey, setPlacedByKey] = useState<AnnotationItem | null>(null);
  const item = chosen === null ? undefined : items[chosen];
  const selected = item ? chosen : null;

  /** Nothing changes unseen. */
  function apply(step: (draft: Draft) => Draft, select: number | null): void {
    changeDraft(step);
    choose(select);
    setShown(true);
  }

  function change(index: number, fields: Partial<AnnotationItem>): void {
    const changed = (each: AnnotationItem, at: number): AnnotationItem =>
      at === index ? { ...each, ...fields } : each;
    apply((now) => withItems(now, now.items.map(changed), 'text' in fields ? `text ${index}` : null), index);
  }

  function add(added: AnnotationItem, byKey = false): void {
    setPlacedByKey(byKey ? added : null);
    setShown(true);
    changeDraft((now) => {
      // A label that was left without words gives way to the next mark.
      const next = [...now.items.filter((each, at) => at !== selected || !isWordless(each)), added];
      const problem = sizeProblem(next);
      if (problem) {
        toast(problem, 'error');
        return now;
      }
      haptic('light');
      choose(added.type === 'stroke' ? null : next.length - 1);
      return withItems(now, next);
    });
  }

  return {
    items,
    tool,
    color: item?.color ?? pen.color,
    width: item?.width ?? pen.width,
    selected,
    shown,
    awaitsNote: item === placedByKey,
    setShown,
    change,
    select: choose,
    setTool(next) {
      setTool(next);
      choose(null);
    },
    setPen(choice) {
      setPen({ ...pen, ...choice });
      if (selected !== null) change(selected, choice);
    },
    add,
    remove: () =>
      apply(
        (now) =>
          withItems(
            now,
            now.items.filter((each) => each !== item),
          ),
        null,
      ),
    undo: () => apply(undone, null),
    redo: () => apply(redone, null),
  };
}

export const isWordless = ({ type, text }: AnnotationItem): boolean => type === 'label' && !text?.trim();
