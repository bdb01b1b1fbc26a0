import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClaimOffers } from '@/components/claim-offers';
import { CompanionPlans } from '@/components/companion-plans';
import { NotificationBell } from '@/components/notification-bell';
import { OfflineBanner } from '@/components/offline-banner';
import { PreparingOrders } from '@/components/preparing-orders';
import { PushPermissionPrompt } from '@/components/push-permission-prompt';
import { QueryContent } from '@/components/query-content';
import { ShareInvitation } from '@/components/share-invitation';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useEsims } from '@/hooks/use-esims';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOpenShop } from '@/hooks/use-open-shop';
import { usePreparingOrders } from '@/hooks/use-preparing-orders';
import type { EsimResponse } from '@/lib/api';

import { EsimSection } from './esim-section';
import { LastUpdated } from './last-updated';
import { EsimListSkeleton } from './skeletons';
import { useRefreshEsims } from './use-refresh-esims';

export function MyEsimsScreen() {
  const { t } = useTranslation();
  const query = useEsims();
  const refreshEsims = useRefreshEsims();
  const hasEsims = Boolean(query.data?.items.length);
  const header = (
    <View className="flex-row items-center gap-3 pb-2 pe-4 ps-5 pt-2">
      <View className="min-h-[53px] flex-1">
        <Text role="heading" variant="title">
          {t('common.tabs.esims')}
        </Text>
        {hasEsims && query.fulfilledTimeStamp && (
          <LastUpdated timestamp={query.fulfilledTimeStamp} />
        )}
      </View>
      <NotificationBell variant="subtle" />
    </View>
  );
  return (
    <Screen header={header} onRefresh={refreshEsims}>
      <QueryContent query={query} skeleton={<EsimListSkeleton />}>
        {({ items }) => <EsimList esims={items} />}
      </QueryContent>
    </Screen>
  );
}

function EsimList({ esims }: { esims: EsimResponse[] }) {
  const isPreparing = usePreparingOrders().length > 0;
  const isOnline = useIsOnline();
  const ownEsims = esims.filter(({ companion }) => !companion);
  const shouldInviteToShare =
    isOnline && ownEsims.some(({ status }) => status === 'active' || status === 'installed');
  return (
    <>
      <OfflineBanner />
      <ClaimOffers />
      <PreparingOrders />
      {ownEsims.map((esim) => (
        <EsimSection key={esim.id} esim={esim} hasLabel={ownEsims.length > 1} />
      ))}
      {isOnline && (esims.length > 0 || isPreparing) && <PushPermissionPrompt />}
      <CompanionPlans />
      {ownEsims.length === 0 && !isPreparing && <NoEsims />}
      {shouldInviteToShare && <ShareInvitation />}
    </>
  );
}

function NoEsims() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openShop = useOpenShop();
  return (
    <EmptyState size={120} title={t('esims.empty.title')} message={t('esims.empty.message')}>
      <Button label={t('esims.empty.findDestination')} onPress={openShop} />
      <Button
        variant="link"
        label={t('esims.empty.compatibility')}
        onPress={() => navigation.navigate('Compatibility')}
      />
    </EmptyState>
  );
}
