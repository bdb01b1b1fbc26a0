import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOpenShop } from '@/hooks/use-open-shop';
import type { PlanInstanceResponse } from '@/lib/api';

import { AddDataButton } from './add-data-button';
import type { CardStatus } from './card-status';

const SETUP_STEPS = {
  replacing: { route: 'InstallGuide', icon: 'sync', labelKey: 'esims.actions.progress' },
  ready: { route: 'InstallGuide', icon: 'flash', labelKey: 'esims.actions.install' },
  installed: { route: 'Arrival', icon: 'airplane', labelKey: 'esims.actions.arrival' },
} as const;

// Two buttons share a row while their labels fit, and stack otherwise.
const BUTTON_PROPS = { size: 'small', className: 'min-w-[40%] grow px-2.5' } as const;

interface EsimCardActionsProps {
  status: CardStatus;
  plan: PlanInstanceResponse;
}

export function EsimCardActions({ status, plan }: EsimCardActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const openShop = useOpenShop(plan.esimId);
  const needsSetup = status === 'replacing' || status === 'ready' || status === 'installed';
  const step = needsSetup ? SETUP_STEPS[status] : undefined;
  return (
    <View className="flex-row flex-wrap gap-2">
      {step && (
        <Button
          {...BUTTON_PROPS}
          variant="gold"
          icon={step.icon}
          label={t(step.labelKey)}
          onPress={() => navigation.navigate(step.route, { esimId: plan.esimId })}
        />
      )}
      {!step && status !== 'refunded' && (
        <AddDataButton {...BUTTON_PROPS} variant="gold" plan={plan} />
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
