import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/button';
import type { PlanInstanceResponse } from '@/lib/api';

import { AddDataButton } from './add-data-button';
import type { CardStatus } from './card-status';

const SETUP_STEPS = {
  replacing: { route: 'InstallGuide', icon: 'sync', labelKey: 'esims.actions.progress' },
  ready: { route: 'InstallGuide', icon: 'flash', labelKey: 'esims.actions.install' },
  installed: { route: 'Arrival', icon: 'airplane', labelKey: 'esims.actions.arrival' },
} as const;

type ActionableStatus = Exclude<CardStatus, 'standby' | 'refunded'>;

export function hasMainAction(status: CardStatus): status is ActionableStatus {
  return status !== 'standby' && status !== 'refunded';
}

interface MainActionButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'className'> {
  status: ActionableStatus;
  plan: PlanInstanceResponse;
}

/** The next step of an eSIM's setup, or more data once `plan` has started. */
export function MainActionButton({ status, plan, ...props }: MainActionButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (status === 'active' || status === 'depleted' || status === 'expired') {
    return <AddDataButton {...props} plan={plan} />;
  }
  const { route, icon, labelKey } = SETUP_STEPS[status];
  return (
    <Button
      {...props}
      icon={icon}
      label={t(labelKey)}
      onPress={() => navigation.navigate(route, { esimId: plan.esimId })}
    />
  );
}
