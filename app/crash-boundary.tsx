import { Component, type ReactNode } from 'react';

import { FailureScreen } from './failure-screen';

/** Replaces a screen that throws while rendering with a way to start again. */
export class CrashBoundary extends Component<{ children: ReactNode }, { error?: unknown }> {
  override state: { error?: unknown } = {};

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  override render(): ReactNode {
    if (this.state.error === undefined) {
      return this.props.children;
    }
    return (
      <FailureScreen error={this.state.error} onRetry={() => this.setState({ error: undefined })} />
    );
  }
}
