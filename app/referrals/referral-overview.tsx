import { useTranslation } from 'react-i18next';

import { InviteCodeEntry } from '@/components/invite-code-entry';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOpenShop } from '@/hooks/use-open-shop';
import type { ReferralSummary } from '@/lib/api';

import { ReferralLinkCard } from './referral-link-card';

interface ReferralOverviewProps {
  summary: ReferralSummary;
  /** When `summary` was fetched, in milliseconds since the epoch. */
  fetchedAt: number | undefined;
}

/** Everything between the balance and the history. */
export function ReferralOverview({ summary, fetchedAt }: ReferralOverviewProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const openShop = useOpenShop();
  const owedAmount = formatMoney(summary.owedCents);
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
          title={t('referrals.balance.owedTitle', { amount: owedAmount })}
          message={t('referrals.balance.owed', { amount: owedAmount })}
        />
      )}
      <ReferralLinkCard summary={summary} />
      {summary.spendableCents > 0 && (
        <ListGroup>
          <ListRow
            icon="wallet"
            tone="accent"
            title={t('referrals.spend.title', { amount: formatMoney(summary.spendableCents) })}
            subtitle={t('referrals.spend.message')}
            onPress={openShop}
          />
        </ListGroup>
      )}
      <InviteCodeEntry />
    </>
  );
}
