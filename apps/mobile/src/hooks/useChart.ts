import type { Chart } from '@clinic-photos/sync';
import { useEffect, useState } from 'react';
import { useEngine } from '@/engine';

export interface WatchedChart {
  /** Null until it has been read. */
  chart: Chart | null;
  error: unknown;
  retry: () => void;
}

export function useChart(patientId: string): WatchedChart {
  const { records } = useEngine();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ patientId: string; chart: Chart | null; error: unknown }>();

  useEffect(
    () =>
      records.watchChart(
        patientId,
        (chart) => setResult({ patientId, chart, error: null }),
        (error) => setResult({ patientId, chart: null, error }),
      ),
    [records, patientId, attempt],
  );

  // One patient's chart must not show for even a frame under another's id.
  const current = result?.patientId === patientId ? result : undefined;
  return { chart: current?.chart ?? null, error: current?.error, retry: () => setAttempt(attempt + 1) };
}
