import type { Media } from '@clinic-photos/domain';
import { useMemo, useState } from 'react';
import { haptic } from '@/platform/haptics';

export interface Selection {
  /** Null while not selecting. */
  ids: ReadonlySet<string> | null;
  /** In order of capture, without any that have left the chart since. */
  media: readonly Media[];
  start: () => void;
  /** Selects these, or deselects them where all are selected. */
  toggle: (media: readonly Media[]) => void;
  end: () => void;
}

export function useSelection(chartMedia: readonly Media[]): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const controls = useMemo<Omit<Selection, 'ids' | 'media'>>(
    () => ({
      start: () => setIds((chosen) => chosen ?? new Set()),
      end: () => setIds(null),
      toggle(media) {
        haptic('light');
        setIds((chosen) => {
          const next = new Set(chosen);
          const change = media.every(({ id }) => next.has(id)) ? 'delete' : 'add';
          for (const { id } of media) next[change](id);
          return next;
        });
      },
    }),
    [],
  );
  // Refiling or deleting them all ends the selection.
  if (ids?.size && !chartMedia.some(({ id }) => ids.has(id))) setIds(null);
  return useMemo(
    () => ({ ...controls, ids, media: chartMedia.filter(({ id }) => ids?.has(id)) }),
    [controls, ids, chartMedia],
  );
}
