import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MissingEsim } from '@/components/missing-esim';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryContent } from '@/components/query-content';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ListSkeleton, Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { useEsims } from '@/hooks/use-esims';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import type { EsimResponse } from '@/lib/api';
import type { ScreenProps } from '@/lib/navigation';
import { applyClockToEsim, findCurrentPlan } from '@/lib/plan-usage';

import { AddDataButton } from './add-data-button';
import { getCardStatus } from './card-status';
import { EsimDetail } from './esim-detail';
import { LastUpdated } from './last-updated';
import { useRefreshEsims } from './use-refresh-esims';

export function EsimDetailScreen({ route, navigation }: ScreenProps<'EsimDetail'>) {
  const { t } = useTranslation();
  const query = useEsims();
  const refreshEsims = useRefreshEsims();
  const isOnline = useIsOnline();
  const now = useNow();
  const savedEsim = query.data?.items.find(({ id }) => id === route.params.esimId);
  const esim = savedEsim && applyClockToEsim(savedEsim, now);
  const name = esim?.companion?.name;

  const header = (
    <ScreenHeader
      title={name ? t('esims.detail.companionTitle', { name }) : t('esims.detail.title')}
      action={
        <IconButton
          icon="help-circle-outline"
          label={t('esims.detail.help')}
          onPress={() => navigation.navigate('Help')}
        />
      }
    />
  );
  return (
    <Screen header={header} footer={esim && renderPrimaryAction(esim)} onRefresh={refreshEsims}>
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {() => {
          if (!esim) {
            return query.isFetching ? <DetailSkeleton /> : <MissingEsim />;
          }
          return (
            <>
              <OfflineBanner />
              {!isOnline && query.fulfilledTimeStamp && (
                <LastUpdated timestamp={query.fulfilledTimeStamp} className="text-center" />
              )}
              <EsimDetail esim={esim} now={now} />
            </>
          );
        }}
      </QueryContent>
    </Screen>
  );
}

/** Returns undefined when there is nothing to do, so that the screen has no footer. */
function renderPrimaryAction(esim: EsimResponse) {
  const plan = findCurrentPlan(esim);
  switch (plan && getCardStatus(esim, plan)) {
    case 'ready':
      return <InstallButton esimId={esim.id} />;
    case 'active':
    case 'depleted':
    case 'expired':
      return plan && <AddDataButton plan={plan} />;
    default:
      return undefined;
  }
}

function InstallButton({ esimId }: { esimId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="flash"
      label={t('esims.actions.install')}
      onPress={() => navigation.navigate('InstallGuide', { esimId })}
    />
  );
}

function DetailSkeleton() {
  return (
    <>
      <Skeleton>
        <SkeletonBlock className="h-[340px] rounded-2xl" />
      </Skeleton>
      <ListSkeleton rowCount={3} />
    </>
  );
}
