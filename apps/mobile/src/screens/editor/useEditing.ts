import type { AnnotationItem } from '@clinic-photos/domain';
import { useState } from 'react';
import { toast } from '@/components/toast';
import { haptic } from '@/platform/haptics';
import { redone, sizeProblem, undone, withItems } from './draft';
import type { Draft } from './draft';
import { COLORS, WIDTHS } from './tools';
import type { Tool } from './tools';

export interface Editing {
  items: AnnotationItem[];
  tool: Tool;
  /** Those of the selected mark, or else of the next. */
  color: string;
  width: number;
  selected: number | null;
  shown: boolean;
  setTool(tool: Tool): void;
  setPen(pen: { color: string } | { width: number }): void;
  select(index: number | null): void;
  setShown(shown: boolean): void;
  add(item: AnnotationItem): void;
  change(index: number, fields: Partial<AnnotationItem>): void;
  remove(): void;
  undo(): void;
  redo(): void;
}

export function useEditing(draft: Draft, setDraft: (draft: Draft) => void): Editing {
  const { items } = draft;
  const [tool, setTool] = useState<Tool>('point');
  const [pen, setPen] = useState({ color: COLORS.Blue, width: WIDTHS.Medium });
  const [chosen, choose] = useState<number | null>(null);
  const [shown, setShown] = useState(true);
  const item = chosen === null ? undefined : items[chosen];
  const selected = item ? chosen : null;

  /** Nothing changes unseen. */
  function show(next: Draft, select: number | null): void {
    setDraft(next);
    choose(select);
    setShown(true);
  }

  function change(index: number, fields: Partial<AnnotationItem>): void {
    const changed = items.map((each, at) => (at === index ? { ...each, ...fields } : each));
    show(withItems(draft, changed, 'text' in fields ? `text ${index}` : null), index);
  }

  return {
    items,
    tool,
    color: item?.color ?? pen.color,
    width: item?.width ?? pen.width,
    selected,
    shown,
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
    add(added) {
      // A label that was left without words gives way to the next mark.
      const next = [...items.filter((each, at) => at !== selected || !isWordless(each)), added];
      const problem = sizeProblem(next);
      if (problem) return toast(problem, 'error');
      haptic('light');
      show(withItems(draft, next), added.type === 'stroke' ? null : next.length - 1);
    },
    remove() {
      const others = items.filter((_item, at) => at !== selected);
      if (item) show(withItems(draft, others), null);
    },
    undo: () => show(undone(draft), null),
    redo: () => show(redone(draft), null),
  };
}

export const isWordless = ({ type, text }: AnnotationItem): boolean => type === 'label' && !text?.trim();
