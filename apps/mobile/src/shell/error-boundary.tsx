import { Component, type ReactNode } from 'react';
import { reportError } from '../platform/error-reports';

interface ErrorBoundaryProps {
  /** Names the failing part in the error report. */
  source: string;
  renderFallback?: (retry: () => void) => ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown) {
    reportError({ error, source: this.props.source });
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return this.props.renderFallback?.(() => this.setState({ hasFailed: false }));
  }
}
