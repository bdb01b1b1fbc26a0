import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { QueryError } from '@/components/query-error';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useEsims } from '@/hooks/use-esims';
import { useTheme } from '@/hooks/use-theme';
import type { ScreenProps } from '@/lib/navigation';

import { SwitchNumberAction } from './switch-number-action';
import { useClaim, type RefusalCode } from './use-claim';

const REFUSAL_ICONS: Record<RefusalCode, IconName> = {
  claim_already_claimed: 'people',
  claim_expired: 'time',
  claim_not_found: 'unlink',
  claim_refunded: 'arrow-undo',
  claim_wrong_number: 'call',
};

export function ClaimScreen({ route, navigation }: ScreenProps<'Claim'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { claim, result, refusalCode } = useClaim(route.params);
  const isListed = useEsims().data?.items.some(({ id }) => id === result?.esimId);
  const readyEsimId = result && (result.isEsimReady || isListed) ? result.esimId : undefined;

  useEffect(() => {
    if (readyEsimId) {
      navigation.replace('InstallGuide', { esimId: readyEsimId });
    }
  }, [navigation, readyEsimId]);

  const exitButton = (
    <Button
      label={t('companions.claim.goToEsims')}
      onPress={() => navigation.popTo('Tabs', { screen: 'MyEsims' })}
    />
  );

  function renderState() {
    if (refusalCode) {
      const { params } = route;
      return (
        <EmptyState
          icon={REFUSAL_ICONS[refusalCode]}
          tone="warning"
          title={t(`companions.claim.titles.${refusalCode}`)}
          message={claim.errorMessage ?? ''}
        >
          {refusalCode === 'claim_wrong_number' && 'token' in params ? (
            <SwitchNumberAction token={params.token} />
          ) : (
            exitButton
          )}
          <Button
            variant="link"
            label={t('companions.claim.contactSupport')}
            onPress={() => navigation.navigate('ContactSupport')}
          />
        </EmptyState>
      );
    }
    if (claim.error !== undefined) {
      return <QueryError error={claim.error} onRetry={claim.run} />;
    }
    if (result && !result.isEsimReady) {
      return (
        <EmptyState
          tone="success"
          title={t('companions.claim.preparingTitle')}
          message={t('companions.claim.preparingMessage')}
        >
          {exitButton}
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon="gift"
        title={t('companions.claim.claimingTitle')}
        message={t('companions.claim.claimingMessage')}
      >
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      </EmptyState>
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('companions.claim.header')} />}>{renderState()}</Screen>
  );
}
