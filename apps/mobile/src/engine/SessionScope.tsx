import type { SessionUser } from '@clinic-photos/sync';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { cancelQuestion } from '@/components/confirm';
import { clearToast } from '@/components/toast';
import { SessionUserContext } from './index';

// The engine decides what offline means: a hospital's network may reach our server and nothing else.
const defaultOptions = {
  queries: { networkMode: 'always', retry: false },
  mutations: { networkMode: 'always' },
} as const;

/** Holds what one person was shown, and forgets it all on unmounting. */
export function SessionScope({ user, children }: { user: SessionUser | null; children: ReactNode }): ReactElement {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions }));
  useEffect(
    () => () => {
      queryClient.clear();
      cancelQuestion();
      clearToast();
    },
    [queryClient],
  );
  return (
    <QueryClientProvider client={queryClient}>
      <SessionUserContext value={user}>{children}</SessionUserContext>
    </QueryClientProvider>
  );
}
