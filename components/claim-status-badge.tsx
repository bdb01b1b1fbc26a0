import { useTranslation } from 'react-i18next';

import type { ClaimStatus } from '@/lib/api';

import { Badge } from './ui/badge';
import type { Tone } from './ui/tones';

export type CompanionPlanStatus = ClaimStatus | 'preparing';

const STATUS_TONES: Record<CompanionPlanStatus, Tone> = {
  noPlan: 'neutral',
  preparing: 'neutral',
  waiting: 'warning',
  expired: 'danger',
  claimed: 'success',
  refunded: 'neutral',
};

export function ClaimStatusBadge({ status }: { status: CompanionPlanStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`companions.status.${status}`)} />;
}
