import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { errorMessage } from './error-message';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry?: () => unknown;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon="warning-outline" iconColor="danger" title={title} message={errorMessage(error)}>
      {onRetry && <Button label="Try again" variant="tinted" onPress={onRetry} />}
    </EmptyState>
  );
}
