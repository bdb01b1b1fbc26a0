import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from './use-theme';

/** Returns a list's `refreshControl`. Background refetches do not show its indicator. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.muted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
