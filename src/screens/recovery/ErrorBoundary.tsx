import { Component, type ReactNode } from 'react';
import { LaunchFailureScreen } from './LaunchFailureScreen';

interface ErrorBoundaryState {
  hasCrashed: boolean;
}

/** Replaces the screens with a retry message when one of them throws while rendering. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (this.state.hasCrashed) {
      return (
        <LaunchFailureScreen
          reason="crashed"
          onRetry={() => this.setState({ hasCrashed: false })}
        />
      );
    }
    return this.props.children;
  }
}
