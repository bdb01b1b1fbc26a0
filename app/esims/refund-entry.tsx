import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RefundSheet } from '@/components/refund-sheet';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOrder } from '@/hooks/use-order';
import type { PlanInstanceResponse } from '@/lib/api';

import { PlanRow } from './plan-row';

/** Opens the refund of the only plan in `plans`, or first asks which plan is meant. */
export function RefundEntry({ plans }: { plans: PlanInstanceResponse[] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'choice' | 'refund'>();
  const [orderId, setOrderId] = useState<string>();
  const refundablePlans = plans.filter(({ state }) => state !== 'refunded');
  const [firstPlan, ...otherPlans] = refundablePlans;
  // Skipped, because live updates keep the cached list of orders current.
  const firstOrder = useOrder(firstPlan?.orderId ?? '', { skip: true }).currentData;
  const isRequested = otherPlans.length === 0 && firstOrder?.status === 'refundRequested';

  function openRefund(plan: PlanInstanceResponse): void {
    setOrderId(plan.orderId);
    setOpenSheet('refund');
  }

  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      {firstPlan && (
        <ListGroup>
          <ListRow
            icon="arrow-undo"
            title={t(isRequested ? 'orders.status.refundRequested' : 'esims.actions.refund')}
            subtitle={t(isRequested ? 'esims.actions.progress' : 'esims.actions.refundDescription')}
            disabled={!isOnline}
            onPress={() => (otherPlans.length > 0 ? setOpenSheet('choice') : openRefund(firstPlan))}
          />
        </ListGroup>
      )}
      <Sheet
        isOpen={openSheet === 'choice'}
        onClose={closeSheet}
        title={t('esims.detail.chooseRefund')}
      >
        <ListGroup>
          {refundablePlans.map((plan) => (
            <PlanRow key={plan.id} plan={plan} onPress={() => openRefund(plan)} />
          ))}
        </ListGroup>
      </Sheet>
      {orderId && (
        <RefundSheet
          key={orderId}
          orderId={orderId}
          isOpen={openSheet === 'refund'}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
