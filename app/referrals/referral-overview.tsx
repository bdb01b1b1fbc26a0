import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { ListSkeleton, Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import type { ReferralSummary } from '@/lib/api';

import { ReferralLinkCard } from './referral-link-card';

interface ReferralOverviewProps {
  summary: ReferralSummary;
  /** When `summary` was fetched, in milliseconds since the epoch. */
  fetchedAt: number | undefined;
}

/** The link, under whatever the balance needs explained. */
export function ReferralOverview({ summary, fetchedAt }: ReferralOverviewProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const amount = formatMoney(summary.owedCents);
  return (
    <>
      {!isOnline && fetchedAt !== undefined && (
        <Notice
          icon="cloud-offline"
          message={t('referrals.offline', { time: formatDateTime(fetchedAt) })}
        />
      )}
      {summary.owedCents > 0 && (
        <Notice
          tone="warning"
          icon="information-circle"
          title={t('referrals.balance.owedTitle', { amount })}
          message={t('referrals.balance.owed', { amount })}
        />
      )}
      <ReferralLinkCard summary={summary} />
    </>
  );
}

export function ReferralOverviewSkeleton() {
  return (
    <>
      <Skeleton>
        <Card className="gap-3">
          <SkeletonBlock className="h-[52px] rounded-control" />
          <SkeletonBlock className="h-[54px] rounded-control" />
        </Card>
      </Skeleton>
      <ListSkeleton rowCount={3} />
    </>
  );
}
