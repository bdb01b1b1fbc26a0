import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MissingEsim } from '@/components/missing-esim';
import { MyEsimsButton } from '@/components/my-esims-button';
import { QueryError } from '@/components/query-error';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ListSkeleton, Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { useDeliveryPollInterval } from '@/hooks/use-delivery-poll-interval';
import { useEsims } from '@/hooks/use-esims';
import type { EsimResponse } from '@/lib/api';

import { useIllustrationHeight } from './phone-illustration';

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
      return <PendingReplacement iccid={esim.iccid} />;
    }
    // The cached list lacks an eSIM that was delivered or claimed a moment ago.
    if (isFetching) {
      return <EsimSkeleton />;
    }
    return error ? <QueryError error={error} onRetry={refetch} /> : <MissingEsim />;
  }

  return <Screen header={<ScreenHeader title={title} />}>{renderContent()}</Screen>;
}

function EsimSkeleton() {
  const illustrationHeight = useIllustrationHeight();
  return (
    <>
      <Skeleton>
        <View className="mb-5 flex-row gap-1.5">
          <SkeletonBlock className="h-1 flex-1" />
          <SkeletonBlock className="h-1 flex-1" />
          <SkeletonBlock className="h-1 flex-1" />
        </View>
        <SkeletonBlock className="h-[52px] rounded-control" />
        <Card className="items-center gap-3 overflow-hidden p-0">
          <View className="self-stretch bg-border" style={{ height: illustrationHeight }} />
          <SkeletonBlock className="mt-2 h-5 w-3/5" />
          <SkeletonBlock className="h-3 w-4/5" />
          <SkeletonBlock className="m-4 h-[54px] self-stretch rounded-control" />
        </Card>
      </Skeleton>
      <ListSkeleton rowCount={3} />
    </>
  );
}

function PendingReplacement({ iccid }: { iccid: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useEsims({ pollingInterval: useDeliveryPollInterval() });
  return (
    <EmptyState title={t('install.replacing.title')} message={t('install.replacing.message')}>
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
