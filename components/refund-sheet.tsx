import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { useAsyncAction } from '@/hooks/use-async-action';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import { cacheOrder, useOrder } from '@/hooks/use-order';
import { useAppDispatch } from '@/hooks/use-store';
import { useRequestRefundMutation, type Order } from '@/lib/api';
import { playSuccessHaptic } from '@/lib/haptics';
import { describeRefundStage, getRefundStage } from '@/lib/refund-stage';

import { OfflineBanner } from './offline-banner';
import { QueryContent } from './query-content';
import { RefundAmounts } from './refund-amounts';
import { Button } from './ui/button';
import { Emblem } from './ui/emblem';
import { Notice } from './ui/notice';
import { Sheet } from './ui/sheet';
import { Skeleton, SkeletonBlock } from './ui/skeleton';
import { Text } from './ui/text';

interface RefundSheetProps {
  orderId: string;
  isOpen: boolean;
  onClose: () => void;
}

interface RefundContentProps {
  order: Order;
  onClose: () => void;
}

/** Asks for the refund of a paid order, or shows how far its refund has come. */
export function RefundSheet({ orderId, isOpen, onClose }: RefundSheetProps) {
  const { t } = useTranslation();
  const { formatPlanTitle } = useFormatters();
  const query = useOrder(orderId, { skip: !isOpen });
  const title = query.currentData
    ? t(`orders.refund.${getRefundStage(query.currentData)}.title`, {
        plan: formatPlanTitle(query.currentData),
      })
    : t('orders.refund.request');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <QueryContent query={query} skeleton={<RefundSkeleton />}>
        {(order) =>
          order.status === 'paid' ? (
            <RefundRequest order={order} onClose={onClose} />
          ) : (
            <RefundProgress order={order} onClose={onClose} />
          )
        }
      </QueryContent>
    </Sheet>
  );
}

function RefundRequest({ order, onClose }: RefundContentProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [requestRefund] = useRequestRefundMutation();
  const submit = useAsyncAction(async () => {
    dispatch(cacheOrder(await requestRefund({ orderId: order.id }).unwrap()));
    playSuccessHaptic();
    // The focused button disappears, and VoiceOver ignores `aria-live`.
    AccessibilityInfo.announceForAccessibility(t('orders.refund.requested.title'));
  });
  const name = order.assigneeName;
  return (
    <>
      <Text color="muted">{t('orders.refund.available.message')}</Text>
      <RefundAmountsPanel order={order} />
      <Notice
        tone="warning"
        message={
          name ? t('orders.refund.companionDataStops', { name }) : t('orders.refund.dataStops')
        }
      />
      {order.discountCents > 0 && (
        <Text variant="caption" color="muted">
          {t('orders.refund.discountUsed')}
        </Text>
      )}
      <OfflineBanner />
      {isOnline && submit.errorMessage && <Notice tone="danger" message={submit.errorMessage} />}
      <Button
        label={t('orders.refund.request')}
        onPress={submit.run}
        isLoading={submit.isRunning}
        disabled={!isOnline}
      />
      <Button
        variant="secondary"
        label={t(name ? 'orders.refund.keepCompanionPlan' : 'orders.refund.keepPlan')}
        onPress={onClose}
      />
    </>
  );
}

function RefundProgress({ order, onClose }: RefundContentProps) {
  const { t } = useTranslation();
  const stage = getRefundStage(order);
  const isRefunded = stage === 'refunded';
  return (
    <>
      <Emblem
        size={104}
        icon={isRefunded ? 'checkmark' : 'arrow-undo'}
        tone={isRefunded ? 'success' : 'neutral'}
      />
      <Text aria-live="polite" color="muted" className="text-center">
        {describeRefundStage(order, t)}
      </Text>
      {stage !== 'unpaid' && <RefundAmountsPanel order={order} />}
      <Button label={t('orders.refund.done')} onPress={onClose} />
    </>
  );
}

function RefundAmountsPanel({ order }: { order: Order }) {
  return (
    <View className="rounded-control border border-border bg-background px-4 py-3.5">
      <RefundAmounts order={order} />
    </View>
  );
}

function RefundSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-10" />
      <SkeletonBlock className="h-20 rounded-control" />
      <SkeletonBlock className="h-11 rounded-control" />
      <SkeletonBlock className="h-[54px] rounded-control" />
      <SkeletonBlock className="h-[54px] rounded-control" />
    </Skeleton>
  );
}
