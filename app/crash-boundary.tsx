import { hideAsync } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';

import { QueryError } from '@/components/query-error';
import { Screen } from '@/components/ui/screen';

/** Replaces a screen that throws while rendering with a way to start again. */
export class CrashBoundary extends Component<{ children: ReactNode }, { error?: unknown }> {
  override state: { error?: unknown } = {};

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  override componentDidCatch(): void {
    void hideAsync();
  }

  override render(): ReactNode {
    if (this.state.error === undefined) {
      return this.props.children;
    }
    return (
      <Screen>
        <QueryError error={this.state.error} onRetry={() => this.setState({ error: undefined })} />
      </Screen>
    );
  }
}
