import { Component } from 'react';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { StandalonePage } from './StandalonePage';

interface ErrorBoundaryProps {
  /** Whether it stands outside every screen's frame. */
  standalone?: boolean;
  children: ReactNode;
}
interface ErrorBoundaryState {
  caught: { error: unknown } | null;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { caught: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { caught: { error } };
  }

  override render(): ReactNode {
    if (!this.state.caught) return this.props.children;
    const problem = (
      <ErrorState
        title="This screen could not be shown"
        error={this.state.caught.error}
        onRetry={() => this.setState({ caught: null })}
      />
    );
    return this.props.standalone ? <StandalonePage>{problem}</StandalonePage> : problem;
  }
}
