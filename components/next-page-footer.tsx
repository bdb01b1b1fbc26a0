import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { getErrorMessage } from '@/lib/api/api-error';

import { Notice } from './ui/notice';

/** The result of an infinite query hook. */
interface PagedQuery {
  error?: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
  refetch: () => Promise<unknown>;
}

/** For a list's `onEndReached`. After a failure, only the footer's action requests the page again. */
export function loadNextPage(query: PagedQuery): void {
  if (!query.hasNextPage || query.isFetchingNextPage || query.isFetchNextPageError) {
    return;
  }
  if (query.isFetching) {
    // RTK Query drops a page request during a refresh. `refetch` resolves when that one ends.
    void query.refetch().then(() => query.fetchNextPage());
  } else {
    query.fetchNextPage();
  }
}

/** The end of a paged list: a spinner while the next page loads, or its failure with a retry. */
export function NextPageFooter({ query }: { query: PagedQuery }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <View className="py-5">
        <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
      </View>
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <View className="pt-3">
        <Notice
          tone="danger"
          message={getErrorMessage(query.error, t)}
          action={{ label: t('common.retry'), onPress: () => query.fetchNextPage() }}
        />
      </View>
    );
  }
  return null;
}
