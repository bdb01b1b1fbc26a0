import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Emblem, type EmblemProps } from '@/components/ui/emblem';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDevice } from '@/hooks/use-device';
import { useFormatters } from '@/hooks/use-formatters';
import type { EsimResponse } from '@/lib/api';

import { CardHeading } from '../card-heading';
import { buildInstallLink } from './activation-code';
import { selectBestMethod, type InstallMethod, type OneTapRestriction } from './install-methods';
import { SimSettingsButton } from './sim-settings-button';

const SHORT_SCREEN_HEIGHT = 700;

/** Shrinks on a short screen, so that the panel's main button shows without scrolling. */
function PanelEmblem(props: EmblemProps) {
  const { height } = useWindowDimensions();
  return <Emblem {...props} size={height < SHORT_SCREEN_HEIGHT ? 56 : 104} />;
}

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

  const install = useAsyncAction(async () => {
    try {
      await links.openUrl(buildInstallLink(platform, activationString));
      setAttempt('opened');
    } catch {
      // No app handles the link.
      setAttempt('failed');
    }
  });

  const retryButton = (
    <Button variant="link" label={t('install.oneTap.retry')} onPress={install.run} />
  );

  if (attempt === 'opened') {
    return (
      <Card className="gap-3">
        <PanelEmblem icon="help" />
        <CardHeading
          title={t('install.oneTap.opened.title')}
          message={t('install.oneTap.opened.message')}
        />
        <View className="gap-2">
          <Button icon="checkmark" label={t('install.oneTap.opened.yes')} onPress={onInstalled} />
          <Button
            variant="secondary"
            label={t('install.oneTap.opened.no')}
            onPress={() => setAttempt('failed')}
          />
          {retryButton}
        </View>
      </Card>
    );
  }

  if (attempt === 'failed') {
    return (
      <Card className="gap-3">
        <PanelEmblem icon="construct" tone="warning" />
        <CardHeading
          title={t('install.oneTap.failed.title')}
          message={t(`install.oneTap.failed.${platform}`)}
        />
        <View className="gap-2">
          {platform === 'android' ? (
            <SimSettingsButton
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
        </View>
      </Card>
    );
  }

  return (
    <Card className="gap-3">
      <PanelEmblem />
      <CardHeading
        title={t(`install.oneTap.title.${platform}`)}
        message={
          nextPlan?.state === 'queued'
            ? t('install.oneTap.planStart', {
                count: nextPlan.validityDays,
                destination: getDestinationName(nextPlan.destination),
              })
            : t('install.oneTap.message')
        }
      />
      <Button
        icon="flash"
        label={t('install.oneTap.install')}
        onPress={install.run}
        isLoading={install.isRunning}
      />
    </Card>
  );
}

interface OneTapUnavailableProps extends Pick<OneTapPanelProps, 'onSelectMethod'> {
  restriction: OneTapRestriction;
}

export function OneTapUnavailable({ restriction, onSelectMethod }: OneTapUnavailableProps) {
  const { t } = useTranslation();
  const method = selectBestMethod(restriction);
  return (
    <Card className="gap-3">
      <PanelEmblem icon="flash-off" />
      <CardHeading
        title={t('install.oneTap.unavailable')}
        message={t(`install.oneTap.restrictions.${restriction}`)}
      />
      <Button
        label={t(method === 'qr' ? 'install.use.qr' : 'install.use.manual')}
        onPress={() => onSelectMethod(method)}
      />
    </Card>
  );
}
