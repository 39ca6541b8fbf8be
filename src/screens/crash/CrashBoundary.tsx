import { Component, type PropsWithChildren } from 'react';
import { crashReporter } from '@/crash/reporter';
import { ErrorScreen } from './ErrorScreen';

/** Reports an error in drawing its children, which React keeps from the global handler, and offers to start them again. */
export class CrashBoundary extends Component<PropsWithChildren, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override componentDidCatch(error: unknown) {
    crashReporter.capture(error, 'render');
  }

  private readonly retry = () => this.setState({ failed: false });

  override render() {
    return this.state.failed ? <ErrorScreen onRetry={this.retry} /> : this.props.children;
  }
}
