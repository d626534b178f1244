import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { OpeningPage, StandalonePage } from '@/components/StandalonePage';
import { EngineContext } from './index';
import { useRuntime } from './runtime';

export function EngineProvider({ children }: { children: ReactNode }): ReactElement {
  const runtime = useRuntime();
  switch (runtime.phase) {
    case 'opening':
      return <OpeningPage />;
    case 'insecure':
      return (
        <StandalonePage>
          <EmptyState
            icon="lock-open-outline"
            iconColor="warning"
            title="This address needs HTTPS"
            message="A browser can encrypt patient records only on a secure page. Open the address that starts with https://, or ask whoever runs the clinic’s server to give it a certificate."
          />
        </StandalonePage>
      );
    case 'inAnotherTab':
      return (
        <StandalonePage>
          <EmptyState
            icon="browsers-outline"
            title="Open in another tab"
            message="The app runs in one tab at a time, which keeps unsent photos safe. Your place and any half-filled form come with you."
          >
            <Button label="Use here" onPress={runtime.bringHere} />
          </EmptyState>
        </StandalonePage>
      );
    case 'failed':
      return (
        <StandalonePage>
          <ErrorState title="This device’s storage could not be opened" error={runtime.error} onRetry={runtime.retry} />
        </StandalonePage>
      );
    case 'running':
      return <EngineContext value={runtime.engine}>{children}</EngineContext>;
  }
}
