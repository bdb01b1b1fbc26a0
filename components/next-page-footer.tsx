import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { getErrorMessage } from '@/lib/api/api-error';

import { Button } from './ui/button';
import { Notice } from './ui/notice';

/** The result of an infinite query hook. */
interface PagedQuery {
  error?: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

/** For a list's `onEndReached`. After a failure, only the footer's action requests the page again. */
export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
    query.fetchNextPage();
  }
}

/** The end of a paged list: the next page's spinner, its failure, or a button that loads it. */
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
  // The end can be reached during a refresh, when `loadNextPage` has to skip the request.
  return query.hasNextPage ? (
    <Button
      variant="link"
      label={t('orders.showMore')}
      disabled={query.isFetching}
      onPress={query.fetchNextPage}
      className="mt-2"
    />
  ) : null;
}
