import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDevice } from '@/hooks/use-device';
import { useFormatters } from '@/hooks/use-formatters';
import type { EsimResponse } from '@/lib/api';

import { IllustratedCard } from '../illustrated-card';
import { buildInstallLink } from './activation-code';
import { CopyAndOpenSettingsButton } from './copy-and-open-settings-button';
import { selectBestMethod, type InstallMethod, type OneTapRestriction } from './install-methods';

interface OneTapPanelProps {
  esim: EsimResponse;
  activationString: string;
  onInstalled: () => void;
  onSelectMethod: (method: InstallMethod) => void;
}

/** Opens the system's installer. The link reports no result, so the panel then asks for it. */
export function OneTapPanel({
  esim,
  activationString,
  onInstalled,
  onSelectMethod,
}: OneTapPanelProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { esimInstaller, links } = useDevice();
  const { getDestinationName } = useFormatters();
  const [attempt, setAttempt] = useState<'none' | 'opened' | 'failed'>('none');
  const { platform } = esimInstaller.phone;
  const [nextPlan] = esim.planInstances;

  const openInstaller = useAsyncAction(async () => {
    try {
      await links.openUrl(buildInstallLink(platform, activationString));
      setAttempt('opened');
    } catch {
      // No app handles the link.
      setAttempt('failed');
    }
  });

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
        <Button
          variant="secondary"
          label={t('install.oneTap.opened.no')}
          onPress={() => setAttempt('failed')}
        />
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
      <Button
        icon="flash"
        label={t('install.oneTap.install')}
        onPress={openInstaller.run}
        isLoading={openInstaller.isRunning}
      />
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
