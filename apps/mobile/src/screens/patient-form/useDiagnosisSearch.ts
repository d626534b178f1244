import { icdResultsSchema } from '@clinic-photos/domain';
import type { IcdEntry } from '@clinic-photos/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEngine, useStatus } from '@/engine';

const MIN_QUERY_LENGTH = 2;
const PATIENCE_MS = 3000;

export interface DiagnosisSearch {
  state: 'idle' | 'searching' | 'found' | 'none' | 'unreachable';
  entries: readonly IcdEntry[];
}

export function useDiagnosisSearch(typed: string): DiagnosisSearch {
  const { server } = useEngine();
  const online = useStatus((status) => status.online);
  const query = typed.trim();
  const wanted = query.length >= MIN_QUERY_LENGTH;
  const { data, isError } = useQuery({
    queryKey: ['/icd/search', query],
    queryFn: () =>
      server.json({ path: `/icd/search?q=${encodeURIComponent(query)}`, timeoutMs: PATIENCE_MS }, icdResultsSchema),
    enabled: wanted && online,
    placeholderData: keepPreviousData,
    retry: false,
  });

  if (!wanted) return { state: 'idle', entries: [] };
  if (!online || isError) return { state: 'unreachable', entries: [] };
  if (!data) return { state: 'searching', entries: [] };
  return { state: data.items.length > 0 ? 'found' : 'none', entries: data.items };
}
