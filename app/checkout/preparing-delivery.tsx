import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { PushPermissionPrompt } from '@/components/push-permission-prompt';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';
import type { Order } from '@/lib/api';
import { isDeliveryDelayed } from '@/lib/delivery';

import { ResultLayout } from './result-layout';
import { useNeedsInstall } from './use-needs-install';

const STEP_ICON_SIZE = 24;

interface PreparingDeliveryProps {
  order: Order;
  onOpenEsims: () => void;
  onContactSupport: () => void;
}

export function PreparingDelivery({
  order,
  onOpenEsims,
  onContactSupport,
}: PreparingDeliveryProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney, formatPlanTitle, formatTimeAgo } = useFormatters();
  const now = useNow(5000);
  const isDelayed = isDeliveryDelayed(order, now);
  const needsInstall = useNeedsInstall(order.assigneeId);
  return (
    <ResultLayout
      title={t(needsInstall ? 'checkout.delivery.preparingEsim' : 'checkout.delivery.addingPlan')}
      message={t(isDelayed ? 'checkout.delivery.delayedMessage' : 'checkout.delivery.usualMessage')}
      actions={
        <>
          <Button
            variant={isDelayed ? 'primary' : 'secondary'}
            label={t('checkout.delivery.goToEsims')}
            onPress={onOpenEsims}
          />
          {isDelayed && (
            <Button
              variant="link"
              icon="chatbubble-ellipses-outline"
              label={t('checkout.delivery.contactSupport')}
              onPress={onContactSupport}
            />
          )}
        </>
      }
    >
      {isDelayed && <PushPermissionPrompt />}
      <ListGroup>
        <ListRow
          leading={<Icon name="checkmark-circle" size={STEP_ICON_SIZE} color="success" />}
          title={t('checkout.delivery.paymentReceived')}
          subtitle={`${formatMoney(order.totalCents)} · ${formatPlanTitle(order)}`}
        />
        <ListRow
          leading={
            <ActivityIndicator
              aria-hidden
              color={colors.accent}
              style={{ width: STEP_ICON_SIZE }}
            />
          }
          title={t(
            needsInstall ? 'checkout.delivery.creatingEsim' : 'checkout.delivery.addingToEsim',
          )}
          subtitle={t('checkout.delivery.started', {
            time: formatTimeAgo(order.paidAt ?? now, now),
          })}
        />
        <ListRow
          leading={<Icon name="ellipse-outline" size={STEP_ICON_SIZE} color="muted" />}
          title={t(
            needsInstall ? 'checkout.delivery.readyToInstall' : 'checkout.delivery.readyToUse',
          )}
          subtitle={t(
            needsInstall
              ? 'checkout.delivery.installDuration'
              : 'checkout.delivery.nothingToInstall',
          )}
        />
      </ListGroup>
    </ResultLayout>
  );
}
