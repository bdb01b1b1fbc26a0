import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionLabel } from '@/components/ui/section-label';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { EsimResponse } from '@/lib/api';
import type { ScreenProps } from '@/lib/navigation';

import { EsimLoader } from '../esim-loader';
import { ProgressSteps } from '../progress-steps';
import { usePhoneFamily } from '../steps/phone-family';
import { PhoneFamilyPicker } from '../steps/phone-family-picker';
import { StepList } from '../steps/step-list';
import { buildActivationString } from './activation-code';
import { ConfirmationCode } from './confirmation-code';
import { GuideNotices } from './guide-notices';
import { METHOD_STEPS } from './install-methods';
import { ManualPanel } from './manual-panel';
import { OneTapPanel, OneTapUnavailable } from './one-tap-panel';
import { QrPanel } from './qr-panel';
import { useInstallMethod } from './use-install-method';
import { useInstallation } from './use-installation';
import { useOneTap } from './use-one-tap';

export function InstallGuideScreen({ route, navigation }: ScreenProps<'InstallGuide'>) {
  const { t } = useTranslation();
  const title = t('install.guide.title');
  return (
    <EsimLoader esimId={route.params.esimId} title={title}>
      {(esim) => {
        const activationString = buildActivationString(esim);
        return activationString ? (
          <InstallGuide key={esim.iccid} esim={esim} activationString={activationString} />
        ) : (
          <Screen header={<ScreenHeader title={title} />}>
            <EmptyState
              icon="construct"
              tone="warning"
              title={t('install.guide.invalid.title')}
              message={t('install.guide.invalid.message')}
            >
              <Button
                label={t('install.contactSupport')}
                onPress={() => navigation.navigate('ContactSupport', { iccid: esim.iccid })}
              />
            </EmptyState>
          </Screen>
        );
      }}
    </EsimLoader>
  );
}

interface InstallGuideProps {
  esim: EsimResponse;
  activationString: string;
}

function InstallGuide({ esim, activationString }: InstallGuideProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { methods, method, setMethod, restriction } = useInstallMethod(esim);
  const { isInstalled, completeInstallation } = useInstallation(esim);
  const oneTap = useOneTap(activationString);
  const [family, setFamily] = usePhoneFamily();
  const companionName = esim.companion?.name;
  const isMethodUnavailable = method === 'oneTap' && restriction !== undefined;
  const isOneTapNext = method === 'oneTap' && !restriction && oneTap.attempt === 'none';

  return (
    <Screen
      header={
        <ScreenHeader
          title={
            companionName === undefined
              ? t('install.guide.title')
              : t('install.guide.companionTitle', { name: companionName })
          }
          action={
            <IconButton
              icon="help-circle-outline"
              label={t('install.errors.title')}
              onPress={() => navigation.navigate('InstallErrors', { esimId: esim.id })}
            />
          }
        />
      }
      footer={
        isOneTapNext ? (
          <Button
            icon="flash"
            label={t('install.oneTap.install')}
            onPress={oneTap.openInstaller.run}
            isLoading={oneTap.openInstaller.isRunning}
          />
        ) : (
          <Button
            variant={method === 'manual' ? 'primary' : 'secondary'}
            label={t(isInstalled ? 'install.guide.seeArrival' : 'install.guide.markInstalled')}
            onPress={completeInstallation}
          />
        )
      }
    >
      <ProgressSteps stage="install" />
      <GuideNotices esim={esim} />
      <SegmentedControl
        options={methods.map((value) => ({ value, label: t(`install.methods.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      {restriction && method !== 'oneTap' && (
        <Notice message={t(`install.oneTap.restrictions.${restriction}`)} />
      )}
      {method === 'oneTap' &&
        (restriction ? (
          <OneTapUnavailable restriction={restriction} onSelectMethod={setMethod} />
        ) : (
          <OneTapPanel
            esim={esim}
            activationString={activationString}
            oneTap={oneTap}
            onInstalled={completeInstallation}
            onSelectMethod={setMethod}
          />
        ))}
      {method === 'qr' && (
        <QrPanel activationString={activationString} companionName={companionName} />
      )}
      {method === 'manual' && (
        <ManualPanel esim={esim} activationString={activationString} family={family} />
      )}
      {!isMethodUnavailable && (
        <>
          {method !== 'manual' && <ConfirmationCode esim={esim} />}
          <PhoneFamilyPicker family={family} onChange={setFamily} />
          <StepList family={family} steps={METHOD_STEPS[method]} />
        </>
      )}
      <ArrivalSummary />
    </Screen>
  );
}

function ArrivalSummary() {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('install.guide.whenYouArrive')}</SectionLabel>
      <ListGroup>
        <ListRow icon="toggle" title={t('install.stepTitles.enableLine')} />
        <ListRow icon="cellular" title={t('install.stepTitles.selectData')} />
        <ListRow icon="airplane" title={t('install.stepTitles.enableRoaming')} />
      </ListGroup>
    </>
  );
}
