import { icdResultsSchema } from '@clinic-photos/domain';
import type { IcdEntry } from '@clinic-photos/domain';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEngine, useStatus } from '@/engine';

const MIN_QUERY_LENGTH = 2;
const PATIENCE_MS = 3000;
/** Few enough to leave the form in sight. Each further page is longer. */
const FIRST_PAGE = 'limit=6';

export interface DiagnosisSearch {
  state: 'idle' | 'searching' | 'found' | 'none' | 'unreachable';
  entries: readonly IcdEntry[];
  /** The matches beyond `entries`. */
  more?: { count: number; show: () => void };
}

export function useDiagnosisSearch(typed: string): DiagnosisSearch {
  const { server } = useEngine();
  const online = useStatus((status) => status.online);
  const query = typed.trim();
  const wanted = query.length >= MIN_QUERY_LENGTH;
  const { data, isError, fetchNextPage } = useInfiniteQuery({
    queryKey: ['/icd/search', query],
    queryFn: ({ pageParam }) =>
      server.json(
        { path: `/icd/search?q=${encodeURIComponent(query)}&${pageParam}`, timeoutMs: PATIENCE_MS },
        icdResultsSchema,
      ),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: ({ nextCursor }) => nextCursor && `cursor=${nextCursor}`,
    enabled: wanted && online,
    placeholderData: keepPreviousData,
    retry: false,
  });

  if (!wanted) return { state: 'idle', entries: [] };
  if (!online || isError) return { state: 'unreachable', entries: [] };
  if (!data) return { state: 'searching', entries: [] };
  const entries = data.pages.flatMap(({ items }) => items);
  const count = (data.pages[0]?.total ?? 0) - entries.length;
  const more = count > 0 ? { count, show: () => void fetchNextPage() } : undefined;
  return { state: entries.length > 0 ? 'found' : 'none', entries, more };
}
