import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOpenShop } from '@/hooks/use-open-shop';
import type { PlanInstanceResponse } from '@/lib/api';

import type { CardStatus } from './card-status';
import { hasMainAction, MainActionButton } from './main-action-button';

// Two buttons share a row while their labels fit, and stack otherwise.
const BUTTON_PROPS = { size: 'small', className: 'min-w-[40%] grow px-2.5' } as const;

interface EsimCardActionsProps {
  status: CardStatus;
  plan: PlanInstanceResponse;
}

export function EsimCardActions({ status, plan }: EsimCardActionsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const openShop = useOpenShop(plan.esimId);
  return (
    <View className="flex-row flex-wrap gap-2">
      {hasMainAction(status) && (
        <MainActionButton {...BUTTON_PROPS} variant="gold" status={status} plan={plan} />
      )}
      <Button
        {...BUTTON_PROPS}
        variant={status === 'refunded' ? 'gold' : 'translucent'}
        label={t('esims.actions.addDestination')}
        disabled={!isOnline}
        onPress={openShop}
      />
    </View>
  );
}
