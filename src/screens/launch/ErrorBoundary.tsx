import { Component, type ReactNode } from 'react';

import { UnexpectedError } from './UnexpectedError';

interface ErrorBoundaryProps {
  readonly onError: () => void;
  readonly children: ReactNode;
}

interface ErrorBoundaryState {
  readonly hasError: boolean;
}

/** The store is outside the boundary, so the drawing and its undo history outlive the screens. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <UnexpectedError onReset={() => this.setState({ hasError: false })} />;
  }
}
