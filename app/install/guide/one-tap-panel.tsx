import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useDevice } from '@/hooks/use-device';
import { useFormatters } from '@/hooks/use-formatters';
import type { EsimResponse } from '@/lib/api';

import { IllustratedCard } from '../illustrated-card';
import { CopyAndOpenSettingsButton } from './copy-and-open-settings-button';
import { selectBestMethod, type InstallMethod, type OneTapRestriction } from './install-methods';
import type { OneTap } from './use-one-tap';

interface OneTapPanelProps {
  esim: EsimResponse;
  activationString: string;
  oneTap: OneTap;
  onInstalled: () => void;
  onSelectMethod: (method: InstallMethod) => void;
}

/** Introduces the system's installer, asks for its result, and offers a fallback after a failure. */
export function OneTapPanel({
  esim,
  activationString,
  oneTap: { attempt, openInstaller, reportFailure },
  onInstalled,
  onSelectMethod,
}: OneTapPanelProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDestinationName } = useFormatters();
  const { platform } = useDevice().esimInstaller.phone;
  const [nextPlan] = esim.planInstances;

  const retryButton = (
    <Button variant="link" label={t('install.oneTap.retry')} onPress={openInstaller.run} />
  );

  if (attempt === 'opened') {
    return (
      <IllustratedCard
        badge={{ icon: 'help', tone: 'neutral' }}
        isoCodes={nextPlan?.countryCodes}
        title={t('install.oneTap.opened.title')}
        message={t('install.oneTap.opened.message')}
      >
        <Button icon="checkmark" label={t('install.oneTap.opened.yes')} onPress={onInstalled} />
        <Button variant="secondary" label={t('install.oneTap.opened.no')} onPress={reportFailure} />
        {retryButton}
      </IllustratedCard>
    );
  }

  if (attempt === 'failed') {
    return (
      <IllustratedCard
        badge={{ icon: 'construct', tone: 'warning' }}
        isoCodes={nextPlan?.countryCodes}
        title={t('install.oneTap.failed.title')}
        message={t(`install.oneTap.failed.${platform}`)}
      >
        {platform === 'android' ? (
          <CopyAndOpenSettingsButton
            activationString={activationString}
            onPress={() => onSelectMethod('manual')}
          />
        ) : (
          <Button label={t('install.use.manual')} onPress={() => onSelectMethod('manual')} />
        )}
        <Button
          variant="secondary"
          label={t('install.oneTap.failed.showedError')}
          onPress={() => navigation.navigate('InstallErrors', { esimId: esim.id })}
        />
        {retryButton}
      </IllustratedCard>
    );
  }

  return (
    <IllustratedCard
      badge={{ icon: 'arrow-down', tone: 'neutral' }}
      isoCodes={nextPlan?.countryCodes}
      title={t(`install.oneTap.title.${platform}`)}
      message={
        nextPlan?.state === 'queued'
          ? t('install.oneTap.planStart', {
              count: nextPlan.validityDays,
              destination: getDestinationName(nextPlan.destination),
            })
          : t('install.oneTap.message')
      }
    >
      {!esim.installedAt && (
        <Button variant="link" label={t('install.guide.markInstalled')} onPress={onInstalled} />
      )}
    </IllustratedCard>
  );
}

interface OneTapUnavailableProps extends Pick<OneTapPanelProps, 'onSelectMethod'> {
  restriction: OneTapRestriction;
}

export function OneTapUnavailable({ restriction, onSelectMethod }: OneTapUnavailableProps) {
  const { t } = useTranslation();
  const method = selectBestMethod(restriction);
  return (
    <IllustratedCard
      badge={{ icon: 'flash-off', tone: 'warning' }}
      title={t('install.oneTap.unavailable')}
      message={t(`install.oneTap.restrictions.${restriction}`)}
    >
      <Button
        label={t(method === 'qr' ? 'install.use.qr' : 'install.use.manual')}
        onPress={() => onSelectMethod(method)}
      />
    </IllustratedCard>
  );
}
