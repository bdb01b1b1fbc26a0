import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import type { EsimResponse, PlanInstanceResponse } from '@/lib/api';
import { findNextPlan, getUsedPercent } from '@/lib/plan-usage';

import { describeForecast } from './plan-text';
import { getUsageWarning } from './usage-warning';
import { useUsageLevel } from './use-usage-level';

interface UsageBannerProps {
  esim: EsimResponse;
  plan: PlanInstanceResponse;
  now: number;
}

/** Warns that a plan's data or days are running out. It needs no notification permission. */
export function UsageBanner({ esim, plan, now }: UsageBannerProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatPlanTitle, getDestinationName } = useFormatters();
  const isOnline = useIsOnline();
  const level = useUsageLevel(plan);
  const warning = getUsageWarning(plan, level, now);
  if (!warning) {
    return null;
  }

  const destination = getDestinationName(plan.destination);
  const nextPlan = findNextPlan(esim, plan);
  const title = t(`esims.warning.${warning}`, { destination, percent: getUsedPercent(plan) });
  if (nextPlan) {
    const message = t('esims.warning.nextPlan', { plan: formatPlanTitle(nextPlan) });
    return <Notice tone="success" title={title} message={message} />;
  }
  switch (warning) {
    case 'depleted': {
      const message = t(
        isOnline ? 'install.troubleshooter.problems.depleted.message' : 'esims.warning.getOnline',
      );
      return <Notice tone="danger" title={title} message={message} />;
    }
    case 'lastDay': {
      const message = t('esims.warning.endsAt', { time: formatDateTime(plan.expiresAt ?? now) });
      return <Notice tone="warning" icon="hourglass" title={title} message={message} />;
    }
    case 'lowData': {
      const message = describeForecast(plan, now, t) ?? t('esims.warning.addDataEarly');
      return <Notice tone="warning" icon="speedometer" title={title} message={message} />;
    }
  }
}
