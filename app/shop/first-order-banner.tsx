import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { api } from '@/lib/api';

/** Reads the saved responses, which the app refreshes in the background. */
export function FirstOrderBanner() {
  const { t } = useTranslation();
  const user = api.endpoints.getMe.useQueryState().data;
  const percent = api.endpoints.getConfig.useQueryState().data?.firstOrderDiscountPercent;
  if (!user?.qualifiesForFirstOrderDiscount || !percent) {
    return null;
  }
  return (
    <View
      accessible
      className="flex-row items-center gap-3.5 rounded-2xl bg-accentSoft px-4 py-3.5"
    >
      <Text variant="title" color="accent" style={{ fontSize: 24 }}>
        {t('shop.firstOrder.percent', { percent })}
      </Text>
      <View className="flex-1">
        <Text variant="caption" weight="bold" color="accent" maxFontSizeMultiplier={1.4}>
          {t('shop.firstOrder.title')}
        </Text>
        <Text variant="caption" color="accent" maxFontSizeMultiplier={1.4}>
          {t('shop.firstOrder.message')}
        </Text>
      </View>
      <Icon name="pricetag" size={22} color="accent" />
    </View>
  );
}
