import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import type { EsimResponse } from '@/lib/api';

import type { ChecklistItem } from './checklist';

interface ChecklistActionProps {
  items: ChecklistItem[];
  esims: EsimResponse[];
  /** While true, `items` may not show the latest purchase yet. */
  isRefreshing: boolean;
  onBuy: (item: ChecklistItem) => void;
}

/** Buys the next plan. After the last one it leads to the install guide or to My eSIMs. */
export function ChecklistAction({ items, esims, isRefreshing, onBuy }: ChecklistActionProps) {
  const { t } = useTranslation();
  const { getDestinationName } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const nextItem = items.find(({ isBought }) => !isBought);
  const esimToInstall = esims.find(({ companion, status }) => !companion && status === 'ready');

  if (nextItem) {
    const destination = getDestinationName(nextItem.destination);
    const name = nextItem.companion?.name;
    return (
      <Button
        label={
          name === undefined
            ? t('shop.checklist.next', { destination })
            : t('shop.checklist.nextForCompanion', { destination, name })
        }
        isLoading={isRefreshing}
        disabled={!isOnline}
        onPress={() => onBuy(nextItem)}
      />
    );
  }
  return esimToInstall ? (
    <Button
      label={t('shop.checklist.install')}
      onPress={() => navigation.navigate('InstallGuide', { esimId: esimToInstall.id })}
    />
  ) : (
    <Button
      label={t('checkout.delivery.goToEsims')}
      onPress={() => navigation.navigate('Tabs', { screen: 'MyEsims' }, { pop: true })}
    />
  );
}
