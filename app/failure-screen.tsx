import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { QueryError } from '@/components/query-error';
import { Screen } from '@/components/ui/screen';

/** Takes the place of the navigator, which would otherwise hide the splash screen. */
export function FailureScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  useEffect(() => void hideAsync(), []);
  return (
    <Screen>
      <QueryError error={error} onRetry={onRetry} />
    </Screen>
  );
}
