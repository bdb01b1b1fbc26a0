import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteCodeEntry } from '@/components/invite-code-entry';
import { OfflineBanner } from '@/components/offline-banner';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import { useGetQuoteQuery, type Destination, type Plan, type QuoteRequest } from '@/lib/api';
import { getErrorMessage } from '@/lib/api/api-error';
import type { RootParamList } from '@/lib/navigation';

import { AssigneePicker } from './assignee-picker';
import { CompatibilityChecklist } from './compatibility-checklist';
import { PayFooter } from './pay-footer';
import { PlanSummary } from './plan-summary';
import { PriceChangeSheet } from './price-change-sheet';
import { PurchaseNotices } from './purchase-notices';
import { QuoteCard, QuoteSkeleton } from './quote-card';
import { useCheckout } from './use-checkout';
import { useNeedsInstall } from './use-needs-install';

interface ReviewFormProps {
  destination: Destination;
  plan: Plan;
  target: Omit<RootParamList['Review'], 'destinationId' | 'planId'>;
}

export function ReviewForm({ destination, plan, target }: ReviewFormProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const [chosenPriceCents] = useState(plan.priceCents);
  const [isUsingCredit, setIsUsingCredit] = useState(true);
  const [assigneeId, setAssigneeId] = useState(target.assigneeId);
  const isTopUp = Boolean(target.topUpPlanInstanceId);
  const isForCompanion = assigneeId !== undefined;
  const needsInstall = useNeedsInstall(assigneeId) && !isTopUp;
  const request: QuoteRequest = {
    planId: plan.id,
    useCredit: isUsingCredit,
    assigneeId,
    esimId: isForCompanion ? undefined : target.esimId,
    topUpPlanInstanceId: target.topUpPlanInstanceId,
  };
  const quote = useGetQuoteQuery({ quoteRequest: request });
  const { payment, priceChange, dismissPriceChange } = useCheckout(request);
  const hasQuoteFailed = quote.isError && !quote.isFetching;

  return (
    <Screen
      header={<ScreenHeader title={t('checkout.review.title')} />}
      footer={
        hasQuoteFailed && isOnline ? (
          <>
            <Notice tone="danger" message={getErrorMessage(quote.error, t)} />
            <Button icon="refresh" label={t('common.retry')} onPress={quote.refetch} />
          </>
        ) : (
          <PayFooter
            totalCents={quote.currentData?.totalCents}
            isLoading={payment.isRunning || (quote.isFetching && !quote.currentData)}
            errorMessage={payment.errorMessage}
            onPay={payment.run}
          />
        )
      }
    >
      <OfflineBanner />
      <PlanSummary destination={destination} plan={plan} isTopUp={isTopUp} />
      {!isTopUp && (
        <AssigneePicker
          plan={plan}
          esimId={target.esimId}
          assigneeId={assigneeId}
          onChange={setAssigneeId}
        />
      )}
      {!isForCompanion && <PurchaseNotices plan={plan} />}
      {needsInstall && destination.installBeforeTravel && (
        <Notice tone="warning" icon="airplane" message={t('checkout.review.installBeforeTravel')} />
      )}
      {needsInstall && <CompatibilityChecklist isForCompanion={isForCompanion} />}
      {quote.data && quote.data.subtotalCents !== chosenPriceCents && (
        <Notice
          tone="warning"
          message={t('checkout.review.priceUpdated', {
            oldPrice: formatMoney(chosenPriceCents),
            newPrice: formatMoney(quote.data.subtotalCents),
          })}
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
