import { versionsOf } from '@clinic-photos/domain';
import type { Annotation, Pair } from '@clinic-photos/domain';
import { useState } from 'react';
import { ROLES } from './captions';
import type { Role } from './captions';

export interface ComparedAnnotations {
  /** Each photo's latest version, where that has any marks. */
  latest: Partial<Record<Role, Annotation>>;
  /** Those of them that the screen shows. */
  visible: Partial<Record<Role, Annotation>>;
  any: boolean;
  shown: Record<Role, boolean>;
  on: boolean;
  setOn: (on: boolean) => void;
}

/** Each photo follows its own `visibleDefault` until the switch decides for both. */
export function useComparedAnnotations(annotations: readonly Annotation[], pair: Pair): ComparedAnnotations {
  const [chosen, setOn] = useState<boolean>();
  const latest: ComparedAnnotations['latest'] = {};
  const visible: ComparedAnnotations['visible'] = {};
  const shown = { before: false, after: false };
  for (const role of ROLES) {
    const annotation = versionsOf(annotations, pair[role].id).at(-1);
    if (!annotation?.items.length) continue;
    latest[role] = annotation;
    shown[role] = chosen ?? annotation.visibleDefault;
    if (shown[role]) visible[role] = annotation;
  }
  return { latest, visible, any: ROLES.some((role) => latest[role]), shown, on: shown.before || shown.after, setOn };
}
