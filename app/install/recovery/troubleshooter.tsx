import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, BackHandler, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { showSuccessToast } from '@/components/ui/toast';
import type { EsimResponse } from '@/lib/api';
import { mergeClassNames } from '@/lib/class-names';

import { usePhoneFamily } from '../steps/phone-family';
import { CheckContent } from './check-content';
import { listChecks } from './diagnosis';

/** The checks for `esim`, one at a time. */
export function Troubleshooter({ esim }: { esim: EsimResponse | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [family, setFamily] = usePhoneFamily();
  const [startTime] = useState(Date.now);
  const [requestedIndex, setRequestedIndex] = useState(0);
  const checks = listChecks(esim, startTime);
  // A refetch can solve a problem, which shortens the list.
  const index = Math.min(requestedIndex, checks.length - 1);
  const check = checks[index] ?? { type: 'support' };

  // Android's back button returns to the previous check, and leaves the screen from the first.
  useFocusEffect(
    useCallback(() => {
      if (index === 0) {
        return;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setRequestedIndex(index - 1);
        return true;
      });
      return () => subscription.remove();
    }, [index]),
  );

  function formatProgress(checkIndex: number): string {
    return t('install.progress', { step: checkIndex + 1, total: checks.length });
  }

  function showCheck(checkIndex: number): void {
    setRequestedIndex(checkIndex);
    AccessibilityInfo.announceForAccessibility(formatProgress(checkIndex));
  }

  function reportSolved(): void {
    showSuccessToast(t('install.troubleshooter.solved'));
    navigation.goBack();
  }

  return (
    <Screen
      // A new step starts scrolled to its top.
      key={index}
      header={<ScreenHeader title={t('install.troubleshooter.title')} />}
      footer={
        <>
          {check.type === 'support' ? (
            <Button
              icon="chatbubble-ellipses-outline"
              label={t('install.contactSupport')}
              onPress={() => navigation.navigate('ContactSupport', { iccid: esim?.iccid })}
            />
          ) : (
            <Button
              variant={check.type === 'problem' ? 'secondary' : 'primary'}
              label={t(`install.troubleshooter.next.${check.type}`)}
              onPress={() => showCheck(index + 1)}
            />
          )}
          <View className="-mb-1 flex-row flex-wrap justify-evenly gap-x-4">
            {index > 0 && (
              <Button
                variant="link"
                label={t('install.troubleshooter.previous')}
                onPress={() => showCheck(index - 1)}
              />
            )}
            <Button
              variant="link"
              label={t('install.troubleshooter.itWorks')}
              onPress={reportSolved}
            />
          </View>
        </>
      }
    >
      <View className="gap-1">
        <View className="flex-row gap-1">
          {checks.map((_, checkIndex) => (
            <View
              key={checkIndex}
              className={mergeClassNames(
                'h-1 flex-1 rounded-full',
                checkIndex <= index ? 'bg-primary' : 'bg-border',
              )}
            />
          ))}
        </View>
        <Text variant="label" color="muted">
          {formatProgress(index)}
        </Text>
      </View>
      <CheckContent check={check} esim={esim} family={family} onFamilyChange={setFamily} />
    </Screen>
  );
}
