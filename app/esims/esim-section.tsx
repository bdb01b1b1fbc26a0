import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeCountryNotice } from '@/components/home-country-notice';
import { TroubleshooterRow } from '@/components/troubleshooter-row';
import { ListGroup } from '@/components/ui/list-group';
import { SectionLabel } from '@/components/ui/section-label';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import type { EsimResponse } from '@/lib/api';
import { applyClockToEsim, findCurrentPlan } from '@/lib/plan-usage';

import { EsimCard } from './esim-card';
import { NewPhonePrompt } from './new-phone-prompt';
import { PlanSection } from './plan-section';
import { UsageBanner } from './usage-banner';

const ICCID_SUFFIX_LENGTH = 4;

interface EsimSectionProps {
  esim: EsimResponse;
  /** Names the eSIM, to tell several apart. */
  hasLabel: boolean;
}

/**
 * One eSIM on My eSIMs: its warnings, card and other plans. The cache keeps the identity of an
 * eSIM that a refetch did not change, so a live update renders only the affected section.
 */
export const EsimSection = memo(function EsimSection(props: EsimSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const now = useNow();
  const esim = applyClockToEsim(props.esim, now);
  const currentPlan = findCurrentPlan(esim);
  if (!currentPlan) {
    return null;
  }

  const otherPlans = esim.planInstances.filter((plan) => plan !== currentPlan);
  const otherActivePlans = otherPlans.filter(({ state }) => state === 'active');
  const openDetail = () => navigation.navigate('EsimDetail', { esimId: esim.id });
  return (
    <>
      {props.hasLabel && (
        <SectionLabel>
          {t('esims.list.esimLabel', { digits: esim.iccid.slice(-ICCID_SUFFIX_LENGTH) })}
        </SectionLabel>
      )}
      <UsageBanner esim={esim} plan={currentPlan} now={now} />
      {esim.installedAt && <HomeCountryNotice esim={esim} />}
      <EsimCard esim={esim} plan={currentPlan} now={now} />
      {isOnline ? (
        <NewPhonePrompt esim={esim} />
      ) : (
        <ListGroup>
          <TroubleshooterRow esimId={esim.id} />
        </ListGroup>
      )}
      <PlanSection
        title={t('esims.list.alsoActive')}
        plans={otherActivePlans}
        onPress={openDetail}
      />
      <PlanSection
        title={t('esims.list.upNext')}
        plans={otherPlans.filter(({ state }) => state === 'queued')}
        onPress={openDetail}
      />
    </>
  );
});
