import type { Listing } from '@clinic-photos/sync';
import { useEffect, useMemo } from 'react';
import { useEngine } from '@/engine';
import { useDirectory } from './useDirectory';

const TYPING_PAUSE_MS = 200;

/** The patients who match, kept up to date; everyone for a blank query. */
export function usePatientSearch(query: string, withDeleted = false): readonly Listing[] {
  const { records } = useEngine();
  const everyone = useDirectory((directory) => directory.patients);
  const finder = useDirectory((directory) => directory.finder);
  // During the first sync the server knows patients whom this device does not.
  useEffect(() => {
    const timer = setTimeout(() => void records.fetchMatches(query), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [records, query]);
  return useMemo(
    () => (query.trim() ? finder.search(query, { withDeleted }) : everyone),
    [finder, query, withDeleted, everyone],
  );
}
