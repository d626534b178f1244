import { comparedMarks } from '@clinic-photos/domain';
import type { Annotation, Comparison, Pair } from '@clinic-photos/domain';
import { useState } from 'react';
import { ROLES } from './captions';
import type { Role } from './captions';

export interface ComparedAnnotations {
  /** Each photo's marks, where it has any. */
  all: Partial<Record<Role, Annotation>>;
  /** Those of them that the screen shows. */
  visible: Partial<Record<Role, Annotation>>;
  any: boolean;
  on: boolean;
  setOn: (on: boolean) => void;
}

/** Each photo's marks start shown or hidden by themselves, until the switch decides for both. */
export function useComparedAnnotations(
  annotations: readonly Annotation[],
  pair: Pair,
  filed: Comparison | null,
): ComparedAnnotations {
  const [chosen, setOn] = useState<boolean>();
  const [all, visible]: [ComparedAnnotations['all'], ComparedAnnotations['all']] = [{}, {}];
  for (const role of ROLES) {
    const marks = comparedMarks(annotations, pair[role].id, filed);
    all[role] = marks?.annotation;
    if (chosen ?? marks?.shown) visible[role] = marks?.annotation;
  }
  return { all, visible, any: !!(all.before ?? all.after), on: !!(visible.before ?? visible.after), setOn };
}
