import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import type { EsimResponse } from '@/lib/api';
import type { ScreenProps } from '@/lib/navigation';
import { listUsablePlans } from '@/lib/plan-usage';

import { EsimLoader } from '../esim-loader';
import { IllustratedCard } from '../illustrated-card';
import { usePhoneFamily } from '../steps/phone-family';
import { PhoneFamilyPicker } from '../steps/phone-family-picker';
import { StepInstruction } from '../steps/step-list';
import { PlanList } from './plan-list';
import { ReplacementSheet } from './replacement-sheet';

export function ReinstallScreen({ route, navigation }: ScreenProps<'Reinstall'>) {
  const { t } = useTranslation();
  const { esimId } = route.params;
  // Fixed when the sheet opens, so that a retry after a timeout cannot replace the new profile too.
  const [iccidToReplace, setIccidToReplace] = useState<string>();
  return (
    <>
      <EsimLoader esimId={esimId} title={t('install.reinstallHelp')}>
        {(esim) => <ReinstallHelp esim={esim} onReplace={() => setIccidToReplace(esim.iccid)} />}
      </EsimLoader>
      <ReplacementSheet
        esimId={esimId}
        iccid={iccidToReplace}
        onClose={() => setIccidToReplace(undefined)}
        onRequested={() => {
          setIccidToReplace(undefined);
          navigation.popTo('InstallGuide', { esimId });
        }}
      />
    </>
  );
}

function ReinstallHelp({ esim, onReplace }: { esim: EsimResponse; onReplace: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [family, setFamily] = usePhoneFamily();
  const plans = listUsablePlans(esim, useNow());
  const canReplace = esim.replacementsLeft > 0;
  return (
    <Screen
      header={<ScreenHeader title={t('install.reinstallHelp')} />}
      footer={
        canReplace ? (
          <>
            <Button
              icon="refresh"
              label={t('install.reinstall.start')}
              onPress={onReplace}
              disabled={!isOnline}
            />
            <Text
              variant="caption"
              color="muted"
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {t('install.reinstall.replacementsLeft', { count: esim.replacementsLeft })}
            </Text>
          </>
        ) : (
          <Button
            icon="chatbubble-ellipses-outline"
            label={t('install.contactSupport')}
            onPress={() => navigation.navigate('ContactSupport', { iccid: esim.iccid })}
          />
        )
      }
    >
      {!canReplace && <Notice tone="warning" message={t('install.reinstall.limitReached')} />}
      {!isOnline && <Notice icon="cloud-offline" message={t('install.reinstall.offline')} />}
      {plans.some(({ installBeforeTravel }) => installBeforeTravel) && (
        <Notice tone="warning" icon="airplane" message={t('install.reinstall.downloadBlocked')} />
      )}
      {!esim.installedAt && (
        <Notice
          message={t('install.reinstall.notInstalled')}
          action={{
            label: t('install.openGuide'),
            onPress: () =>
              navigation.dispatch(StackActions.popTo('InstallGuide', { esimId: esim.id })),
          }}
        />
      )}
      <IllustratedCard
        hasPreviousPhone
        title={t('install.reinstall.title')}
        message={t('install.reinstall.message')}
      />
      {plans.length > 0 && (
        <>
          <SectionLabel>{t('install.reinstall.kept')}</SectionLabel>
          <PlanList plans={plans} />
        </>
      )}
      <PhoneFamilyPicker family={family} onChange={setFamily} />
      <Card className="gap-2">
        <Text variant="subheading">{t('install.stepTitles.findLine')}</Text>
        <StepInstruction family={family} step="findLine" />
      </Card>
    </Screen>
  );
}
