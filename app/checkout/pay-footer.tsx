import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';

interface PayFooterProps {
  /** Undefined until the server has priced the current selection. */
  totalCents: number | undefined;
  isLoading: boolean;
  errorMessage: string | undefined;
  onPay: (totalCents: number) => void;
}

export function PayFooter({ totalCents, isLoading, errorMessage, onPay }: PayFooterProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();

  function getLabel(): string {
    if (totalCents === undefined) {
      return t('checkout.review.payPending');
    }
    return totalCents === 0
      ? t('checkout.review.payWithCredit')
      : t('checkout.review.pay', { amount: formatMoney(totalCents) });
  }

  return (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        icon="lock-closed"
        label={getLabel()}
        isLoading={isLoading}
        disabled={!isOnline || totalCents === undefined}
        onPress={() => totalCents !== undefined && onPay(totalCents)}
      />
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3} className="text-center">
        {t('checkout.review.refundPromise')}
      </Text>
    </>
  );
}
