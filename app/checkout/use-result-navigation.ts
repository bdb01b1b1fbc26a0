import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '@/components/ui/toast';
import { useAppDispatch } from '@/hooks/use-store';
import { useStoredValue } from '@/hooks/use-stored-value';
import { api, type Order } from '@/lib/api';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import type { ScreenProps } from '@/lib/navigation';

import { getOrderStage, type OrderStage } from './order-stage';
import { unfinishedOrderId } from './stored-values';

const ADDED_MESSAGE_DURATION_MS = 4000;

/** Moves on from the payment result as the order advances, and returns the user's exits. */
export function useResultNavigation(
  { navigation, route }: ScreenProps<'PaymentResult'>,
  order: Order,
) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [unfinishedId, setUnfinishedId] = useStoredValue(unfinishedOrderId);
  const isFocused = useIsFocused();
  const handledStageRef = useRef<OrderStage>(undefined);
  const stage = getOrderStage(order);

  function listChecklistRoutes() {
    return navigation
      .getState()
      .routes.filter(({ name }) => name === 'PlanChecklist')
      .map(({ key, name, params }) => ({ key, name, params }));
  }

  function openEsims(): void {
    navigation.popTo('Tabs', { screen: 'MyEsims' });
  }

  function returnToReview(): void {
    const params = {
      destinationId: order.destination.id,
      planId: order.planId,
      assigneeId: order.assigneeId ?? undefined,
      topUpPlanInstanceId: order.topUpPlanInstanceId ?? undefined,
    };
    navigation.popTo('Review', params, { merge: true });
  }

  /** After a payment, going back leads to the checklist or My eSIMs, not to another Pay button. */
  function removePurchaseScreens(): void {
    const routes = [
      { name: 'Tabs' as const, params: { screen: 'MyEsims' } },
      ...listChecklistRoutes(),
      route,
    ];
    navigation.reset({ index: routes.length - 1, routes });
  }

  const handleStage = useEffectEvent((currentStage: OrderStage) => {
    if (currentStage !== 'awaitingPayment' && unfinishedId === order.id) {
      setUnfinishedId(null);
    }
    if (order.status === 'paid') {
      playSuccessHaptic();
      removePurchaseScreens();
      if (currentStage !== 'preparing' && listChecklistRoutes().length > 0) {
        // The checklist reads both lists, and only a live update would refresh them otherwise.
        dispatch(api.util.invalidateTags(['esims', 'companions']));
        return navigation.goBack();
      }
    }
    switch (currentStage) {
      case 'readyToInstall':
        return navigation.replace('InstallGuide', { esimId: order.esimId ?? '' });
      case 'readyForCompanion':
        return navigation.replace('CompanionHandover', { orderId: order.id });
      case 'refunded':
        return navigation.replace('OrderDetail', { orderId: order.id });
      case 'cancelled':
        showSuccessToast(t('checkout.payment.cancelled'));
        return returnToReview();
      case 'failed':
        return playErrorHaptic();
    }
  });
  const handleMessageEnd = useEffectEvent(openEsims);

  useEffect(() => {
    // Moving on would close the screen on top, such as a half-written message to support.
    if (!isFocused) {
      return;
    }
    if (handledStageRef.current !== stage) {
      handledStageRef.current = stage;
      handleStage(stage);
    }
    if (stage === 'addedToEsim') {
      const timer = setTimeout(() => handleMessageEnd(), ADDED_MESSAGE_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isFocused, stage]);

  return { stage, openEsims, returnToReview };
}
