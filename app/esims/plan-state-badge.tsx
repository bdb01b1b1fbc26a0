import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { Tone } from '@/components/ui/tones';
import type { PlanState } from '@/lib/api';

const STATE_TONES: Record<PlanState, Tone> = {
  queued: 'neutral',
  active: 'success',
  depleted: 'danger',
  expired: 'neutral',
  refunded: 'neutral',
};

export function PlanStateBadge({ state }: { state: PlanState }) {
  const { t } = useTranslation();
  return (
    <Badge
      tone={STATE_TONES[state]}
      icon={state === 'active' ? 'ellipse' : undefined}
      label={t(`esims.planState.${state}`)}
    />
  );
}
