import { useContext, useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import { EngineContext } from '@/engine';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { errorMessage } from './error-message';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry?: () => unknown;
}

/** Tries again by itself when the server comes back within reach. */
export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactElement {
  // It also tells of an engine that did not start.
  const status = useContext(EngineContext)?.status;
  const retry = useEffectEvent(() => onRetry?.());
  useEffect(() => status?.subscribe((now, before) => now.online && !before.online && retry()), [status]);
  return (
    <EmptyState icon="warning-outline" iconColor="danger" title={title} message={errorMessage(error)}>
      {onRetry && <Button label="Try again" variant="tinted" onPress={onRetry} />}
    </EmptyState>
  );
}
