import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DestinationIcon } from '@/components/destination-icon';
import { RefundSheet } from '@/components/refund-sheet';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/section-label';
import { useFormatters } from '@/hooks/use-formatters';
import type { DeletionPreview, PlanLostByDeletion } from '@/lib/api';

/** The plans and credit that end with the account, each plan with its refund. */
export function DeletionLosses({ preview: { plans, creditCents } }: { preview: DeletionPreview }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (plans.length === 0 && creditCents === 0) {
    return <Notice tone="success" message={t('account.deletion.noLosses')} />;
  }
  return (
    <>
      <SectionLabel>{t('account.deletion.losses')}</SectionLabel>
      <ListGroup>
        {plans.map((plan) => (
          <LostPlan key={plan.id} plan={plan} />
        ))}
        {creditCents > 0 && (
          <ListRow
            icon="wallet"
            tone="accent"
            title={t('account.deletion.credit', { amount: formatMoney(creditCents) })}
            subtitle={t('account.deletion.creditHint')}
          />
        )}
      </ListGroup>
    </>
  );
}

function LostPlan({ plan }: { plan: PlanLostByDeletion }) {
  const { t } = useTranslation();
  const { formatData, formatPlanTitle } = useFormatters();
  const [isRefundOpen, setIsRefundOpen] = useState(false);
  const { orderId, isRefundRequested } = plan;
  const title = formatPlanTitle(plan);
  const details = [
    t('account.deletion.remaining', { data: formatData(plan.remainingMB) }),
    isRefundRequested && t('account.deletion.refundRequested'),
    orderId === null && t('account.deletion.gift'),
  ];
  return (
    <View>
      <ListRow
        leading={<DestinationIcon destination={plan.destination} size={40} />}
        title={title}
        subtitle={details.filter(Boolean).join(' · ')}
      />
      {orderId !== null && !isRefundRequested && (
        <Button
          variant="secondary"
          size="small"
          icon="arrow-undo"
          label={t('account.deletion.refund')}
          accessibilityLabel={t('account.deletion.refundPlan', { plan: title })}
          onPress={() => setIsRefundOpen(true)}
          className="mb-3"
        />
      )}
      {orderId !== null && (
        <RefundSheet
          orderId={orderId}
          isOpen={isRefundOpen}
          onClose={() => setIsRefundOpen(false)}
        />
      )}
    </View>
  );
}
