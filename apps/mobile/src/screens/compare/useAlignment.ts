import { alignmentSchema, pixelSizeOf, shownAlignment } from '@clinic-photos/domain';
import type { Comparison, Matrix, Pair } from '@clinic-photos/domain';
import { OfflineError } from '@clinic-photos/sync';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useEngine, useStatus } from '@/engine';
import { pairKey } from './captions';

export type AlignmentState = 'on' | 'off' | 'searching' | 'noMatch' | 'offline' | 'uploading' | 'failed';

export interface Alignment {
  /** Between the originals, as it is filed: null unless the state is `on`. */
  matrix: Matrix | null;
  /** The same between the photos as they are turned, which is what to draw through. */
  shown: Matrix | null;
  state: AlignmentState;
  /** False while a photo's size is not known, without which nothing can be aligned. */
  possible: boolean;
  setOn: (on: boolean) => void;
  /** Null goes back to the server's alignment. */
  setOwn: (matrix: Matrix | null) => void;
  isOwn: boolean;
}

/** `own` came from landmarks or from the filed record, and wins over the server's. */
interface Choice {
  on: boolean;
  own: Matrix | null;
}

/** Each pair keeps its choice while the screen is open. A filed comparison starts exactly as it was filed. */
export function useAlignment(pair: Pair, filed: Comparison | null): Alignment {
  const { files } = useEngine();
  const online = useStatus((status) => status.online);
  const [choices, setChoices] = useState<Record<string, Choice>>({});
  const { before, after } = pair;
  const key = pairKey(pair);
  const choice = choices[key] ?? { on: !filed || filed.alignment !== null, own: filed?.alignment ?? null };
  const possible = !!pixelSizeOf(before) && !!pixelSizeOf(after);
  const stored = before.uploadState === 'stored' && after.uploadState === 'stored';

  const found = useQuery({
    queryKey: ['alignment', key],
    queryFn: async () => {
      const answer = await files.readDerived(after, `alignment?to=${before.id}`);
      return alignmentSchema.parse(JSON.parse(new TextDecoder().decode(answer))).matrix;
    },
    // An answer may be on the device, so it is tried once offline, and again when the server is back.
    enabled: (query) => choice.on && !choice.own && stored && possible && (online || !query.state.error),
    staleTime: Infinity,
  });

  const matrix = choice.own ?? found.data ?? null;
  const shown = shownAlignment(matrix, after, before);

  function stateOf(): AlignmentState {
    if (!choice.on) return 'off';
    if (possible && shown) return 'on';
    if (matrix || found.data === null || (stored && !possible)) return 'noMatch';
    if (!stored) return online ? 'uploading' : 'offline';
    if (found.isFetching || !found.error) return 'searching';
    return found.error instanceof OfflineError || !online ? 'offline' : 'failed';
  }

  const state = stateOf();
  return {
    matrix: state === 'on' ? matrix : null,
    shown: state === 'on' ? shown : null,
    state,
    possible,
    isOwn: choice.own !== null,
    setOn(on) {
      setChoices({ ...choices, [key]: { ...choice, on } });
      if (on && state === 'failed') void found.refetch();
    },
    setOwn: (own) => setChoices({ ...choices, [key]: { on: true, own } }),
  };
}
