import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDevice } from '@/hooks/use-device';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTheme } from '@/hooks/use-theme';
import { api } from '@/lib/api';

export function ReceiptRow({ orderId, receiptNumber }: { orderId: string; receiptNumber: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { links } = useDevice();
  const isOnline = useIsOnline();
  const [fetchOrder] = api.useLazyGetOrderQuery();

  const openReceipt = useAsyncAction(async () => {
    // A cached `receiptUrl` may have expired, and is null after a restart.
    const { receiptUrl } = await fetchOrder({ orderId }).unwrap();
    if (!receiptUrl) {
      throw new Error(`Order ${orderId} has receipt ${receiptNumber} but no receiptUrl.`);
    }
    await links.openUrl(receiptUrl);
  });

  return (
    <>
      <ListRow
        icon="receipt"
        title={t('orders.detail.receipt')}
        subtitle={
          isOnline
            ? t('orders.detail.receiptDetail', { number: receiptNumber })
            : t('orders.detail.receiptOffline')
        }
        trailing={
          openReceipt.isRunning ? (
            <ActivityIndicator aria-hidden color={colors.muted} />
          ) : (
            <Icon name="open-outline" size={18} color="muted" />
          )
        }
        hasChevron={false}
        disabled={!isOnline}
        onPress={() => openReceipt.run()}
      />
      {openReceipt.errorMessage && (
        <View className="pb-3">
          <Notice tone="danger" message={openReceipt.errorMessage} />
        </View>
      )}
    </>
  );
}
