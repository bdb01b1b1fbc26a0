import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOpenShop } from '@/hooks/use-open-shop';

import { CardHeading } from '../card-heading';
import type { Problem } from './diagnosis';

const PROBLEM_ICONS = {
  replacing: 'swap-horizontal',
  notInstalled: 'download',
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
    <Card className="gap-3">
      <Emblem icon={PROBLEM_ICONS[kind]} tone="warning" size={104} />
      <CardHeading
        title={t(`install.troubleshooter.problems.${kind}.title`, { destination })}
        message={t(`install.troubleshooter.problems.${kind}.message`)}
      />
      <Button
        label={t(needsPurchase ? 'install.troubleshooter.getData' : 'install.openGuide')}
        onPress={openFix}
        disabled={needsPurchase && !isOnline}
      />
      {!isOnline && <Notice icon="wifi" message={t('install.troubleshooter.findWifi')} />}
    </Card>
  );
}
