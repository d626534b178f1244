import { versionsOf } from '@clinic-photos/domain';
import type { Annotation } from '@clinic-photos/domain';
import { createContext, useState } from 'react';

interface Choices {
  annotation: Annotation;
  shown: boolean;
  highlighted: number | null;
}

/** What lies over one photo. */
export interface Overlay extends Choices {
  /** Oldest first. */
  versions: readonly Annotation[];
  choose: (choices: Partial<Choices>) => void;
}

/** Null for a photo that was never annotated. */
export type OverlayOf = (mediaId: string) => Overlay | null;

export const OverlayContext = createContext<OverlayOf>(() => null);

/** Each photo starts from its latest version's `visibleDefault`, and starts afresh when a newer one arrives. */
export function useOverlays(annotations: readonly Annotation[]): OverlayOf {
  const [chosen, setChosen] = useState<Record<string, Partial<Choices>>>({});
  return (mediaId) => {
    const versions = versionsOf(annotations, mediaId);
    const latest = versions.at(-1);
    if (!latest) return null;
    return {
      annotation: latest,
      shown: latest.visibleDefault,
      highlighted: null,
      ...chosen[latest.id],
      versions,
      choose: (choices) => setChosen((all) => ({ ...all, [latest.id]: { ...all[latest.id], ...choices } })),
    };
  };
}
