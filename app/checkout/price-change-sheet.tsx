import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { mergeClassNames } from '@/lib/class-names';

import type { PriceChange } from './use-checkout';

interface PriceChangeSheetProps {
  priceChange: PriceChange | undefined;
  onConfirm: (totalCents: number) => void;
  onClose: () => void;
}

export function PriceChangeSheet({ priceChange, onConfirm, onClose }: PriceChangeSheetProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const hasLargeText = useHasLargeText();
  return (
    <Sheet
      isOpen={priceChange !== undefined}
      onClose={onClose}
      title={t('checkout.priceChange.title')}
    >
      {priceChange && (
        <>
          <Text color="muted">{t('checkout.priceChange.message')}</Text>
          <Card
            className={mergeClassNames(
              'items-center justify-around bg-background',
              !hasLargeText && 'flex-row',
            )}
          >
            <View accessible className="items-center">
              <Text variant="caption" color="muted">
                {t('checkout.priceChange.before')}
              </Text>
              <Text variant="heading" color="muted" className="line-through">
                {formatMoney(priceChange.oldTotalCents)}
              </Text>
            </View>
            <Icon name={hasLargeText ? 'arrow-down' : 'arrow-forward'} color="muted" />
            <View accessible className="items-center">
              <Text variant="caption" color="muted">
                {t('checkout.priceChange.now')}
              </Text>
              <Text variant="title">{formatMoney(priceChange.newTotalCents)}</Text>
            </View>
          </Card>
          <Button
            icon="lock-closed"
            label={t('checkout.review.pay', { amount: formatMoney(priceChange.newTotalCents) })}
            onPress={() => onConfirm(priceChange.newTotalCents)}
          />
          <Button variant="secondary" label={t('checkout.priceChange.notNow')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
