import {Component, type ReactNode} from 'react';
import {CrashScreen} from './FailureScreen';

/** Retry mounts the children again from their initial state. */
export class ErrorBoundary extends Component<{children: ReactNode}, {hasFailed: boolean}> {
  override state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  override render() {
    return this.state.hasFailed ? (
      <CrashScreen onRetry={() => this.setState({hasFailed: false})} />
    ) : (
      this.props.children
    );
  }
}
