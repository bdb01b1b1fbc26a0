import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { DestinationIcon } from '@/components/destination-icon';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { showSuccessToast } from '@/components/ui/toast';
import { useEsims } from '@/hooks/use-esims';
import { useFormatters } from '@/hooks/use-formatters';
import type { EsimResponse } from '@/lib/api';
import { mergeClassNames } from '@/lib/class-names';
import type { ScreenProps } from '@/lib/navigation';

import { usePhoneFamily } from '../steps/phone-family';
import { CheckContent, CheckHeading } from './check-content';
import { listChecks } from './diagnosis';

/** Without an eSIM, such as before sign-in, it runs the checks that need none. */
export function TroubleshooterScreen({ route, navigation }: ScreenProps<'Troubleshooter'>) {
  const { t } = useTranslation();
  const { formatPlanTitle } = useFormatters();
  const { data, isLoading, isError } = useEsims();
  const esimId = route.params?.esimId;
  const candidates = data?.items.filter(({ id }) => esimId === undefined || id === esimId) ?? [];
  const header = <ScreenHeader title={t('install.troubleshooter.title')} />;

  if (isLoading && !isError) {
    return (
      <Screen header={header}>
        <ListSkeleton rowCount={3} />
      </Screen>
    );
  }
  if (candidates.length > 1) {
    return (
      <Screen header={header}>
        <CheckHeading
          title={t('install.troubleshooter.chooseEsim')}
          message={t('install.troubleshooter.chooseEsimHint')}
        />
        <ListGroup>
          {candidates.map(({ id, companion, planInstances: [plan] }) => (
            <ListRow
              key={id}
              leading={plan && <DestinationIcon destination={plan.destination} size={40} />}
              title={companion?.name ?? t('install.troubleshooter.ownEsim')}
              subtitle={plan && formatPlanTitle(plan)}
              onPress={() => navigation.setParams({ esimId: id })}
            />
          ))}
        </ListGroup>
      </Screen>
    );
  }
  return <Troubleshooter esim={candidates[0]} />;
}

function Troubleshooter({ esim }: { esim: EsimResponse | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [family, setFamily] = usePhoneFamily();
  const [startTime] = useState(Date.now);
  const [requestedIndex, setRequestedIndex] = useState(0);
  const checks = listChecks(esim, startTime);
  // A refetch can solve a problem, which shortens the list.
  const index = Math.min(requestedIndex, checks.length - 1);
  const check = checks[index] ?? { type: 'support' };

  function formatProgress(checkIndex: number): string {
    return t('install.troubleshooter.progress', { step: checkIndex + 1, total: checks.length });
  }

  function showCheck(checkIndex: number): void {
    setRequestedIndex(checkIndex);
    AccessibilityInfo.announceForAccessibility(formatProgress(checkIndex));
  }

  function finish(): void {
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
            <Button variant="link" label={t('install.troubleshooter.itWorks')} onPress={finish} />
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
