import {
  applyFit,
  filedAlignment,
  foundAlignmentSchema,
  pixelSizeOf,
  rulerWidths,
  storedFitOf,
  turnKeyOf,
} from '@clinic-photos/domain';
import type { Aligned, Comparison, Fit, Pair } from '@clinic-photos/domain';
import { OfflineError } from '@clinic-photos/sync';
import type { Chart } from '@clinic-photos/sync';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useEngine, useStatus } from '@/engine';
import { pairKey } from './captions';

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
  /** The filed alignment wins over any fit, until the doctor changes it. */
  asFiled: boolean;
}

const MIDDLE = { x: 0.5, y: 0.5 };

/** Each pair keeps its choice while the screen is open. A filed comparison starts exactly as it was filed. */
export function useAlignment(chart: Chart, pair: Pair, filed: Comparison | null): Alignment {
  const { files } = useEngine();
  const online = useStatus((status) => status.online);
  const [choices, setChoices] = useState<Record<string, Choice>>({});
  const { before, after } = pair;
  const key = `${pairKey(pair)}/${filed?.id}`;
  const choice = choices[key] ?? {
    on: !filed || !!filed.alignment,
    byHand: null,
    matchSizes: false,
    asFiled: !!filed?.alignment,
  };
  const { byHand, matchSizes, asFiled } = choice;
  const choose = (changes: Partial<Choice>): void => setChoices({ ...choices, [key]: { ...choice, ...changes } });
  const possible = !!pixelSizeOf(before) && !!pixelSizeOf(after);
  const stored = before.uploadState === 'stored' && after.uploadState === 'stored';
  const synced = storedFitOf(chart.records.alignment, pair);
  const wanted = choice.on && !byHand && !asFiled && synced === undefined;

  const path = `alignment?to=${before.id}&turned=${turnKeyOf(before, after)}`;
  const asked = useQuery({
    queryKey: ['alignment', after.id, path],
    queryFn: async () =>
      foundAlignmentSchema.parse(JSON.parse(new TextDecoder().decode(await files.readDerived(after, path)))).fit,
    // An answer may be on the device, so it is tried once offline, and again when the server is back.
    enabled: (query) => wanted && stored && possible && (online || !query.state.error),
    staleTime: Infinity,
  });
  const fit = byHand ?? (synced === undefined ? asked.data : synced);
  const measurements = chart.records.measurement;
  const aligned = useMemo(() => {
    if (filed && asFiled) return filedAlignment(filed, pair);
    return fit ? applyFit(fit, pair, { matchSizes, millimetres: rulerWidths(measurements, pair) }) : null;
  }, [filed, asFiled, fit, pair, matchSizes, measurements]);

  function stateOf(): AlignmentState {
    if (!choice.on) return 'off';
    if (possible && aligned) return 'on';
    if (asFiled || fit !== undefined || (stored && !possible)) return 'noMatch';
    if (!stored) return online ? 'uploading' : 'offline';
    if (asked.isFetching || !asked.error) return 'searching';
    return asked.error instanceof OfflineError || !online ? 'offline' : 'failed';
  }

  const state = stateOf();
  return {
    aligned: state === 'on' ? aligned : null,
    state,
    possible,
    isByHand: !!byHand || asFiled,
    setOn(on) {
      choose({ on });
      if (on && state === 'failed') void asked.refetch();
    },
    setByHand: (own) => choose({ on: true, byHand: own, asFiled: false }),
    setMatchSizes(match) {
      // A filed scale can be taken out of its own matrix, but only a fresh fit can put one in.
      const own =
        asFiled && aligned && !match ? ({ matrix: aligned.matrix, basis: 'hand', anchor: MIDDLE } as const) : byHand;
      choose({ matchSizes: match, asFiled: false, byHand: own });
    },
  };
}
