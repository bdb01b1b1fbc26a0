import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import type { EsimResponse } from '@/lib/api';
import { listUsablePlans } from '@/lib/plan-usage';

import { IllustratedCard } from '../illustrated-card';

/** The state of `esim`: not installed, installed, or attached to a network. */
export function ArrivalStatus({ esim }: { esim: EsimResponse }) {
  const { t } = useTranslation();
  const { getDestinationName } = useFormatters();
  const { installedAt, lastAttachAt, companion } = esim;
  const [plan] = listUsablePlans(esim, useNow());
  const destination = plan ? getDestinationName(plan.destination) : '';

  if (!installedAt) {
    return (
      <IllustratedCard
        badge={{ icon: 'arrow-down', tone: 'warning' }}
        isoCodes={plan?.countryCodes}
        title={t('install.troubleshooter.problems.notInstalled.title')}
        message={t('install.arrival.notInstalled')}
      />
    );
  }
  // An attach from before `installedAt` belongs to a replaced profile.
  const hasAttached = lastAttachAt !== null && Date.parse(lastAttachAt) >= Date.parse(installedAt);
  if (hasAttached && plan?.state === 'active') {
    return (
      <IllustratedCard
        badge={{ icon: 'cellular', tone: 'success' }}
        isoCodes={plan.countryCodes}
        title={t('install.arrival.started', { destination })}
        message={t('install.arrival.connected')}
      />
    );
  }
  return (
    <IllustratedCard
      badge={{ icon: 'checkmark', tone: 'success' }}
      isoCodes={plan?.countryCodes}
      title={
        companion
          ? t('install.arrival.companionInstalled', { name: companion.name })
          : t('install.arrival.installed')
      }
      message={
        plan?.state === 'queued'
          ? t('install.arrival.planStart', { destination })
          : t('install.arrival.checkSettings')
      }
    />
  );
}
