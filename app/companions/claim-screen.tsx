import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { MyEsimsButton } from '@/components/my-esims-button';
import { QueryError } from '@/components/query-error';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { showSuccessToast } from '@/components/ui/toast';
import { useEsims } from '@/hooks/use-esims';
import { useTheme } from '@/hooks/use-theme';

import { ClaimRefusal } from './claim-refusal';
import { useClaim, type ClaimTarget } from './use-claim';

export function ClaimScreen({ route: { params: target } }: { route: { params: ClaimTarget } }) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('companions.claim.header')} />}>
      {/* A second link changes the parameters of this screen, and needs a state of its own. */}
      <Claim key={'token' in target ? target.token : target.claimId} target={target} />
    </Screen>
  );
}

function Claim({ target }: { target: ClaimTarget }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { claim, result, refusalCode } = useClaim(target);
  const isListed = useEsims().data?.items.some(({ id }) => id === result?.esimId);
  const readyEsimId = result && (result.isEsimReady || isListed) ? result.esimId : undefined;

  useEffect(() => {
    if (readyEsimId) {
      showSuccessToast(t('companions.claim.claimed'));
      navigation.dispatch(StackActions.replace('InstallGuide', { esimId: readyEsimId }));
    }
  }, [navigation, readyEsimId, t]);

  if (refusalCode) {
    return <ClaimRefusal code={refusalCode} message={claim.errorMessage ?? ''} target={target} />;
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
        <MyEsimsButton />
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
