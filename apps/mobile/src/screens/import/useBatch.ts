import type { Chart } from '@clinic-photos/sync';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { errorMessage } from '@/components/error-message';
import { toast } from '@/components/toast';
import { useEngine } from '@/engine';
import { useClinicLists } from '@/hooks/useDirectory';
import type { PickedFile } from '@/platform/file-picker';
import { Batch } from './batch';
import { type Plan, planGroups } from './plan';

let dropped: { patientId: string; files: Promise<PickedFile[]> } | null = null;

/** For the Import screen that is about to open, whose address cannot carry files. */
export function handToImport(patientId: string, files: Promise<PickedFile[]>): void {
  dropped = { patientId, files };
}

export async function addToBatch(batch: Batch, files: Promise<PickedFile[]>): Promise<void> {
  try {
    await batch.add(await files);
  } catch (error) {
    toast(errorMessage(error), 'error');
  }
}

export function useBatch(patientId: string, episodeId: string | undefined): Batch {
  const [batch] = useState(() => new Batch({ patientId, episodeId }));
  useEffect(() => {
    if (dropped?.patientId === patientId) void addToBatch(batch, dropped.files);
    dropped = null;
    return () => batch.close();
  }, [batch, patientId]);
  return batch;
}

function useCharts(patientIds: readonly string[]): ReadonlyMap<string, Chart> {
  const { records } = useEngine();
  const [charts, setCharts] = useState<ReadonlyMap<string, Chart>>(new Map());
  const listed = [...new Set(patientIds)].filter(Boolean).sort().join();
  useEffect(() => {
    const stops = (listed ? listed.split(',') : []).map((id) =>
      records.watchChart(
        id,
        (chart) => setCharts((known) => new Map(known).set(id, chart)),
        (error) => toast(errorMessage(error), 'error'),
      ),
    );
    return () => stops.forEach((stop) => stop());
  }, [records, listed]);
  return charts;
}

/** The batch's groups as they would be imported, kept in step with their patients' charts. */
export function usePlans(batch: Batch): Plan[] {
  const { groups, lastListId } = useStore(batch.state);
  const charts = useCharts(groups.map(({ patientId }) => patientId));
  const clinicLists = useClinicLists();
  const [now] = useState(Date.now);
  return useMemo(
    () => planGroups(groups, { charts, clinicLists, lastListId, now }),
    [groups, charts, clinicLists, lastListId, now],
  );
}
