import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/button';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import type { PlanInstanceResponse } from '@/lib/api';
import { canTopUp } from '@/lib/plan-usage';

interface AddDataButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'className'> {
  plan: PlanInstanceResponse;
}

/** Offers a top-up where the plan allows one, and otherwise a new plan for its destination. */
export function AddDataButton({ plan, ...props }: AddDataButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDestinationName } = useFormatters();
  const isOnline = useIsOnline();
  const action = canTopUp(plan) ? 'topUp' : 'newPlan';
  const destination = getDestinationName(plan.destination);
  const fullLabel = t(`esims.actions.${action}Named`, { destination });
  return (
    <Button
      icon="add"
      label={props.size === 'small' ? t(`esims.actions.${action}`) : fullLabel}
      accessibilityLabel={fullLabel}
      disabled={!isOnline}
      onPress={() => navigation.navigate('TopUp', { planInstanceId: plan.id })}
      {...props}
    />
  );
}
