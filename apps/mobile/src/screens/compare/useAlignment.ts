import { applyFit, filedAlignment, foundAlignmentSchema, pixelSizeOf, shownAlignment } from '@clinic-photos/domain';
import type { Aligned, Comparison, Fit, Pair } from '@clinic-photos/domain';
import { OfflineError } from '@clinic-photos/sync';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useEngine, useStatus } from '@/engine';
import { pairKey } from './captions';
import { originalSize } from './geometry';

export type AlignmentState = 'on' | 'off' | 'searching' | 'noMatch' | 'offline' | 'uploading' | 'failed';

export interface Alignment {
  /** What to draw through, in the originals' fractions: null unless the state is `on`. */
  aligned: Aligned | null;
  state: AlignmentState;
  /** False while a photo's size is not known, without which nothing can be aligned. */
  possible: boolean;
  setOn: (on: boolean) => void;
  /** Null goes back to the server's fit. */
  setByHand: (fit: Fit | null) => void;
  isByHand: boolean;
  setMatchSizes: (on: boolean) => void;
}

interface Choice {
  on: boolean;
  byHand: Fit | null;
  matchSizes: boolean;
  /** Wins over any fit, until the doctor changes the alignment. */
  asFiled: Aligned | null;
}

const MIDDLE = { x: 0.5, y: 0.5 };

/** Each pair keeps its choice while the screen is open. A filed comparison starts exactly as it was filed. */
export function useAlignment(pair: Pair, filed: Comparison | null): Alignment {
  const { files } = useEngine();
  const online = useStatus((status) => status.online);
  const [choices, setChoices] = useState<Record<string, Choice>>({});
  const { before, after } = pair;
  const key = `${pairKey(pair)}/${filed?.id}`;
  const asFiled = filed && filedAlignment(filed, originalSize(after), originalSize(before));
  const choice = choices[key] ?? { on: !filed || !!asFiled, byHand: null, matchSizes: false, asFiled };
  const choose = (changes: Partial<Choice>): void => setChoices({ ...choices, [key]: { ...choice, ...changes } });
  const possible = !!pixelSizeOf(before) && !!pixelSizeOf(after);
  const stored = before.uploadState === 'stored' && after.uploadState === 'stored';
  const wanted = choice.on && !choice.byHand && !choice.asFiled;

  const found = useQuery({
    queryKey: ['alignment', pairKey(pair)],
    queryFn: async () => {
      const answer = await files.readDerived(after, `alignment?to=${before.id}&scale=any`);
      return foundAlignmentSchema.parse(JSON.parse(new TextDecoder().decode(answer))).fit;
    },
    // An answer may be on the device, so it is tried once offline, and again when the server is back.
    enabled: (query) => wanted && stored && possible && (online || !query.state.error),
    staleTime: Infinity,
  });
  const fit = choice.byHand ?? found.data;
  const aligned = choice.asFiled ?? (fit ? applyFit(fit, originalSize(after), originalSize(before), choice) : null);

  function stateOf(): AlignmentState {
    if (!choice.on) return 'off';
    if (possible && aligned && shownAlignment(aligned.matrix, after, before)) return 'on';
    if (aligned || found.data === null || (stored && !possible)) return 'noMatch';
    if (!stored) return online ? 'uploading' : 'offline';
    if (found.isFetching || !found.error) return 'searching';
    return found.error instanceof OfflineError || !online ? 'offline' : 'failed';
  }

  const state = stateOf();
  return {
    aligned: state === 'on' ? aligned : null,
    state,
    possible,
    isByHand: !!(choice.byHand ?? choice.asFiled),
    setOn(on) {
      choose({ on });
      if (on && state === 'failed') void found.refetch();
    },
    setByHand: (byHand) => choose({ on: true, byHand, asFiled: null }),
    setMatchSizes(matchSizes) {
      // A filed scale can be taken out of its own matrix, but only a fresh fit can put one in.
      const unscaled: Fit | null = choice.asFiled && { matrix: choice.asFiled.matrix, basis: 'hand', anchor: MIDDLE };
      choose({ matchSizes, asFiled: null, byHand: choice.byHand ?? (matchSizes ? null : unscaled) });
    },
  };
}
