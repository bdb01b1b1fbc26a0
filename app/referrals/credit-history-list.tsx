import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { loadNextPage, NextPageFooter } from '@/components/next-page-footer';
import { ListGroup, ListGroupSlice } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/section-label';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useReferralOffer } from '@/hooks/use-referral-offer';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { useCreditHistoryPagesInfiniteQuery } from '@/lib/api';
import { getErrorMessage } from '@/lib/api/api-error';

import { CreditHistoryRow } from './credit-history-row';
import { ReferralSteps } from './referral-steps';

interface CreditHistoryListProps {
  /** Scrolls with the list, above it. */
  header: ReactNode;
  /** Refreshes the data of `header`. */
  onRefresh: () => Promise<unknown>;
}

export function CreditHistoryList({ header, onRefresh }: CreditHistoryListProps) {
  const { t } = useTranslation();
  const query = useCreditHistoryPagesInfiniteQuery();
  const refreshControl = useRefreshControl(() => Promise.all([onRefresh(), query.refetch()]));
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  function renderPlaceholder() {
    if (pages) {
      return <EmptyHistory />;
    }
    if (query.isError && !query.isFetching) {
      return <HistoryError error={query.error} onRetry={query.refetch} />;
    }
    return <CreditHistorySkeleton />;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <ListGroupSlice isFirst={index === 0} isLast={index === items.length - 1}>
          <CreditHistoryRow item={item} />
        </ListGroupSlice>
      )}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {header}
          {items.length > 0 && <SectionLabel>{t('referrals.history.title')}</SectionLabel>}
        </View>
      }
      ListEmptyComponent={<View className="gap-3">{renderPlaceholder()}</View>}
      ListFooterComponent={<NextPageFooter query={query} />}
      onEndReached={() => loadNextPage(query)}
      // The default keeps the first row in position, which would scroll the header out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
    />
  );
}

export function CreditHistorySkeleton() {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('referrals.history.title')}</SectionLabel>
      <ListSkeleton rowCount={3} />
    </>
  );
}

function HistoryError({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('referrals.history.title')}</SectionLabel>
      <Notice
        tone="danger"
        message={getErrorMessage(error, t)}
        action={{ label: t('common.retry'), onPress: () => onRetry() }}
      />
    </>
  );
}

function EmptyHistory() {
  const { t } = useTranslation();
  const offer = useReferralOffer();
  return (
    <>
      {offer && (
        <>
          <SectionLabel>{t('referrals.steps.title')}</SectionLabel>
          <ReferralSteps offer={offer} />
        </>
      )}
      <SectionLabel>{t('referrals.history.title')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="people"
          title={t('referrals.history.emptyTitle')}
          subtitle={t('referrals.history.empty')}
        />
      </ListGroup>
    </>
  );
}
