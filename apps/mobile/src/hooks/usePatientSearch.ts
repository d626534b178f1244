import type { Patient } from '@clinic-photos/domain';
import { useMemo } from 'react';
import { useEngine } from '@/engine';
import { useDirectory } from './useDirectory';

/** The patients who match, kept up to date; everyone for a blank query. */
export function usePatientSearch(query: string): readonly Patient[] {
  const { records } = useEngine();
  const everyone = useDirectory((directory) => directory.patients);
  return useMemo(() => (query.trim() ? records.searchPatients(query) : everyone), [records, query, everyone]);
}
