import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NavyGradient } from '@/components/ui/navy-gradient';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { mergeClassNames } from '@/lib/class-names';

import { sumPriceCents } from '../offer';
import type { ChecklistItem } from './checklist';

export function ChecklistProgress({ items }: { items: ChecklistItem[] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const remainingItems = items.filter(({ isBought }) => !isBought);
  const boughtCount = items.length - remainingItems.length;
  const isComplete = items.length > 0 && remainingItems.length === 0;
  return (
    <View accessible aria-live="polite" className="gap-2.5 overflow-hidden rounded-2xl p-4">
      <NavyGradient />
      <Text variant="heading" weight="extrabold" color="white">
        {isComplete
          ? t('shop.checklist.completeTitle')
          : t('shop.checklist.progress', { boughtCount, totalCount: items.length })}
      </Text>
      <View className="flex-row gap-1">
        {items.map((_item, index) => (
          <View
            key={index}
            className={mergeClassNames(
              'h-1.5 flex-1 rounded-full',
              index < boughtCount ? 'bg-gold' : 'bg-white/15',
            )}
          />
        ))}
      </View>
      <Text variant="caption" color="mist">
        {isComplete
          ? t('shop.checklist.completeMessage')
          : t('shop.checklist.remaining', { price: formatMoney(sumPriceCents(remainingItems)) })}
      </Text>
    </View>
  );
}
