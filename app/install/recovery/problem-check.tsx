import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOpenShop } from '@/hooks/use-open-shop';

import { IllustratedCard } from '../illustrated-card';
import type { Problem } from './diagnosis';

const PROBLEM_ICONS = {
  replacing: 'swap-horizontal',
  notInstalled: 'arrow-down',
  noPlan: 'cart',
  depleted: 'speedometer',
  expired: 'hourglass',
} as const;

/** States a known problem and offers its fix. */
export function ProblemCheck({ esimId, problem }: { esimId: string; problem: Problem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openShop = useOpenShop(esimId);
  const isOnline = useIsOnline();
  const { getDestinationName } = useFormatters();
  const { kind } = problem;
  const destination = 'plan' in problem ? getDestinationName(problem.plan.destination) : '';

  function openFix(): void {
    if ('plan' in problem) {
      navigation.navigate('TopUp', { planInstanceId: problem.plan.id });
    } else if (kind === 'noPlan') {
      openShop();
    } else {
      navigation.navigate('InstallGuide', { esimId });
    }
  }

  const needsPurchase = kind !== 'replacing' && kind !== 'notInstalled';
  return (
    <IllustratedCard
      badge={{ icon: PROBLEM_ICONS[kind], tone: 'warning' }}
      isoCodes={'plan' in problem ? problem.plan.countryCodes : undefined}
      title={t(`install.troubleshooter.problems.${kind}.title`, { destination })}
      message={t(`install.troubleshooter.problems.${kind}.message`)}
    >
      <Button
        label={t(needsPurchase ? 'install.troubleshooter.getData' : 'install.openGuide')}
        onPress={openFix}
        disabled={needsPurchase && !isOnline}
      />
      {!isOnline && <Notice icon="wifi" message={t('install.troubleshooter.findWifi')} />}
    </IllustratedCard>
  );
}
