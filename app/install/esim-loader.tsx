import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryError } from '@/components/query-error';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { useDeliveryPollInterval } from '@/hooks/use-delivery-poll-interval';
import { useEsims } from '@/hooks/use-esims';
import { useListPastPlansQuery, type EsimResponse } from '@/lib/api';
import { getErrorBody } from '@/lib/api/api-error';

import { MyEsimsButton } from './my-esims-button';

interface EsimLoaderProps {
  esimId: string;
  /** The header's title for the states without a usable eSIM. */
  title: string;
  /** Returns the whole screen. */
  children: (esim: EsimResponse) => ReactNode;
}

/** Renders a screen for an eSIM with current activation details, or the reason that it has none. */
export function EsimLoader({ esimId, title, children }: EsimLoaderProps) {
  const { data, error, isFetching, refetch } = useEsims();
  const esim = data?.items.find(({ id }) => id === esimId);
  if (esim && !esim.replacementPending) {
    return children(esim);
  }

  function renderContent(): ReactNode {
    if (esim) {
      return <AwaitedEsim reason="replacing" iccid={esim.iccid} />;
    }
    if (error && !isFetching) {
      return <QueryError error={error} onRetry={refetch} />;
    }
    return data ? <UnlistedEsim esimId={esimId} /> : <EsimSkeleton />;
  }

  return <Screen header={<ScreenHeader title={title} />}>{renderContent()}</Screen>;
}

function EsimSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-12 rounded-control" />
      <SkeletonBlock className="h-64 rounded-2xl" />
      <SkeletonBlock className="h-44 rounded-2xl" />
    </Skeleton>
  );
}

/** The list omits an eSIM until its first delivery. Its past plans are a 404 only if it is gone. */
function UnlistedEsim({ esimId }: { esimId: string }) {
  const { t } = useTranslation();
  const { currentData, error, refetch } = useListPastPlansQuery({ esimId, limit: 1 });
  if (getErrorBody(error)?.code === 'not_found') {
    return (
      <EmptyState icon="search" title={t('install.gone.title')} message={t('install.gone.message')}>
        <MyEsimsButton />
      </EmptyState>
    );
  }
  if (error) {
    return <QueryError error={error} onRetry={refetch} />;
  }
  return currentData ? <AwaitedEsim reason="preparing" /> : <EsimSkeleton />;
}

function AwaitedEsim({ reason, iccid }: { reason: 'preparing' | 'replacing'; iccid?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useEsims({ pollingInterval: useDeliveryPollInterval() });
  return (
    <EmptyState title={t(`install.${reason}.title`)} message={t(`install.${reason}.message`)}>
      <MyEsimsButton />
      <Button
        variant="secondary"
        icon="chatbubble-ellipses-outline"
        label={t('install.contactSupport')}
        onPress={() => navigation.navigate('ContactSupport', { iccid })}
      />
    </EmptyState>
  );
}
