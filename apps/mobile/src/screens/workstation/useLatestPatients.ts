import type { Patient } from '@clinic-photos/domain';
import { useMemo } from 'react';
import { useStatus } from '@/engine';
import { useDirectory } from '@/hooks/useDirectory';
import { latestPatients, patientsWithUnsentFiles } from './arrivals';

export function useLatestPatients(count: number): Patient[] {
  const patients = useDirectory((directory) => directory.patients);
  // As text, so that an upload's progress does not count as a change.
  const unsent = useStatus((status) => patientsWithUnsentFiles(status).join(' '));
  return useMemo(() => latestPatients(patients, new Set(unsent.match(/\S+/g)), count), [patients, unsent, count]);
}
