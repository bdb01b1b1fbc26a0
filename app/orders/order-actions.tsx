import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClaimStatusBadge } from '@/components/claim-status-badge';
import { CompanionAvatar } from '@/components/companion-avatar';
import { RefundSheet } from '@/components/refund-sheet';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useIsOnline } from '@/hooks/use-is-online';
import { useListCompanionsQuery, type Order } from '@/lib/api';

import { ReceiptRow } from './receipt-row';

export function OrderActions({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isRefundOpen, setIsRefundOpen] = useState(false);
  const { id: orderId, esimId, receiptNumber } = order;
  const companion = useListCompanionsQuery().data?.items.find(({ id }) => id === order.assigneeId);
  return (
    <>
      <ListGroup>
        {companion && (
          <ListRow
            leading={<CompanionAvatar name={companion.name} />}
            title={companion.name}
            footer={<ClaimStatusBadge status={companion.claimStatus} />}
            accessibilityLabel={`${companion.name}, ${t(`companions.status.${companion.claimStatus}`)}`}
            onPress={() =>
              navigation.navigate('CompanionDetail', { companionId: companion.id }, { pop: true })
            }
          />
        )}
        {receiptNumber && <ReceiptRow orderId={orderId} receiptNumber={receiptNumber} />}
        {esimId && !order.esimClaimed && order.status !== 'refunded' && (
          <ListRow
            icon="cellular"
            title={t('orders.detail.viewEsim')}
            onPress={() => navigation.navigate('EsimDetail', { esimId })}
          />
        )}
        {order.status === 'paid' && (
          <ListRow
            icon="arrow-undo"
            title={t('orders.refund.request')}
            disabled={!isOnline}
            onPress={() => setIsRefundOpen(true)}
          />
        )}
        <ListRow
          icon="chatbubbles"
          title={t('orders.detail.support')}
          onPress={() => navigation.navigate('ContactSupport', { orderId })}
        />
      </ListGroup>
      <RefundSheet orderId={orderId} isOpen={isRefundOpen} onClose={() => setIsRefundOpen(false)} />
    </>
  );
}
