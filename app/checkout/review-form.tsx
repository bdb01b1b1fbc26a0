import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteCodeEntry } from '@/components/invite-code-entry';
import { OfflineBanner } from '@/components/offline-banner';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useFormatters } from '@/hooks/use-formatters';
import { useGetQuoteQuery, type Destination, type Plan, type QuoteRequest } from '@/lib/api';
import { getErrorMessage } from '@/lib/api/api-error';

import { AssigneePicker } from './assignee-picker';
import { CompatibilityChecklist } from './compatibility-checklist';
import { PayFooter } from './pay-footer';
import { PlanSummary } from './plan-summary';
import { PriceChangeSheet } from './price-change-sheet';
import { PurchaseNotices } from './purchase-notices';
import { QuoteCard, QuoteSkeleton } from './quote-card';
import { useCheckout } from './use-checkout';

interface ReviewFormProps {
  destination: Destination;
  plan: Plan;
  target: Omit<QuoteRequest, 'planId' | 'useCredit'>;
}

export function ReviewForm({ destination, plan, target }: ReviewFormProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [chosenPriceCents] = useState(plan.priceCents);
  const [isUsingCredit, setIsUsingCredit] = useState(true);
  const [assigneeId, setAssigneeId] = useState(target.assigneeId ?? undefined);
  const isTopUp = Boolean(target.topUpPlanInstanceId);
  const isForCompanion = assigneeId !== undefined;
  const request: QuoteRequest = {
    planId: plan.id,
    useCredit: isUsingCredit,
    ...(isForCompanion ? { assigneeId } : { ...target, assigneeId: undefined }),
  };
  const quote = useGetQuoteQuery({ quoteRequest: request });
  const { payment, priceChange, dismissPriceChange } = useCheckout(request);
  const hasQuoteFailed = quote.isError && !quote.isFetching;

  return (
    <Screen
      header={<ScreenHeader title={t('checkout.review.title')} />}
      footer={
        <PayFooter
          totalCents={hasQuoteFailed ? undefined : quote.currentData?.totalCents}
          isLoading={payment.isRunning || (quote.isFetching && !quote.currentData)}
          errorMessage={payment.errorMessage}
          onPay={payment.run}
        />
      }
    >
      <OfflineBanner />
      <PlanSummary destination={destination} plan={plan} isTopUp={isTopUp} />
      {!isTopUp && <AssigneePicker assigneeId={assigneeId} onChange={setAssigneeId} />}
      {!isForCompanion && <PurchaseNotices destination={destination} plan={plan} />}
      {!isTopUp && <CompatibilityChecklist isForCompanion={isForCompanion} />}
      {quote.data && quote.data.subtotalCents !== chosenPriceCents && (
        <Notice
          tone="warning"
          message={t('checkout.review.priceUpdated', {
            oldPrice: formatMoney(chosenPriceCents),
            newPrice: formatMoney(quote.data.subtotalCents),
          })}
        />
      )}
      {hasQuoteFailed && (
        <Notice
          tone="danger"
          message={getErrorMessage(quote.error, t)}
          action={{ label: t('common.retry'), onPress: () => quote.refetch() }}
        />
      )}
      {quote.data ? (
        <QuoteCard
          quote={quote.data}
          isUsingCredit={isUsingCredit}
          onChangeUsingCredit={setIsUsingCredit}
        />
      ) : (
        !hasQuoteFailed && <QuoteSkeleton />
      )}
      <InviteCodeEntry />
      <PriceChangeSheet
        priceChange={priceChange}
        onConfirm={payment.run}
        onClose={dismissPriceChange}
      />
    </Screen>
  );
}
