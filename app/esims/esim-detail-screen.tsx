import { useTranslation } from 'react-i18next';

import { MissingEsim } from '@/components/missing-esim';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryContent } from '@/components/query-content';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useEsims } from '@/hooks/use-esims';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import type { ScreenProps } from '@/lib/navigation';
import { applyClockToEsim, findCurrentPlan } from '@/lib/plan-usage';

import { getCardStatus } from './card-status';
import { EsimDetail } from './esim-detail';
import { LastUpdated } from './last-updated';
import { hasMainAction, MainActionButton } from './main-action-button';
import { EsimDetailSkeleton } from './skeletons';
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
  const plan = esim && findCurrentPlan(esim);
  const status = plan && getCardStatus(esim, plan);
  const footer = plan && status && hasMainAction(status) && (
    <MainActionButton status={status} plan={plan} />
  );
  return (
    <Screen header={header} footer={footer} onRefresh={refreshEsims}>
      <QueryContent query={query} skeleton={<EsimDetailSkeleton />}>
        {() => {
          if (!esim) {
            return query.isFetching ? <EsimDetailSkeleton /> : <MissingEsim />;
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
