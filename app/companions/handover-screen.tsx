import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DestinationIcon } from '@/components/destination-icon';
import { QueryContent } from '@/components/query-content';
import { Button } from '@/components/ui/button';
import { Emblem } from '@/components/ui/emblem';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useOrder } from '@/hooks/use-order';
import { useListCompanionsQuery } from '@/lib/api';
import type { ScreenProps } from '@/lib/navigation';

import { ClaimLinkCard } from './claim-link-card';

/** Follows the payment of a plan for a companion. */
export function HandoverScreen({ route, navigation }: ScreenProps<'CompanionHandover'>) {
  const { t } = useTranslation();
  const { formatPlanTitle } = useFormatters();
  const isShortScreen = useIsShortScreen();
  const query = useOrder(route.params.orderId);
  const companions = useListCompanionsQuery().data?.items;
  const companion = companions?.find(({ id }) => id === query.currentData?.assigneeId);
  return (
    <Screen
      header={<ScreenHeader title={t('companions.handover.header')} />}
      footer={
        <Button
          variant="secondary"
          label={t('companions.handover.done')}
          onPress={() => navigation.popTo('Tabs', { screen: 'MyEsims' })}
        />
      }
    >
      <QueryContent query={query} skeleton={<HandoverSkeleton hasEmblem={!isShortScreen} />}>
        {(order) => (
          <>
            <View className="gap-2 px-2 py-2">
              {!isShortScreen && <Emblem icon="gift" tone="success" size={112} />}
              <Text role="heading" variant="title" className="text-center">
                {t('companions.handover.title', { name: order.assigneeName })}
              </Text>
              <Text color="muted" className="text-center">
                {t(
                  order.esimClaimed
                    ? 'companions.handover.addedMessage'
                    : 'companions.handover.sendMessage',
                )}
              </Text>
            </View>
            {companion && !order.esimClaimed && <ClaimLinkCard companion={companion} />}
            <ListGroup>
              <ListRow
                leading={<DestinationIcon destination={order.destination} size={40} />}
                title={t('companions.handover.buyAgain')}
                subtitle={formatPlanTitle(order)}
                onPress={() =>
                  navigation.navigate('PlanChecklist', {
                    destinationIds: order.destination.id,
                    planIds: order.planId,
                    assigneeId: order.assigneeId ?? undefined,
                  })
                }
              />
            </ListGroup>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function HandoverSkeleton({ hasEmblem }: { hasEmblem: boolean }) {
  return (
    <Skeleton>
      <View className="items-center gap-3 py-2">
        {hasEmblem && <SkeletonBlock className="h-28 w-28 rounded-full" />}
        <SkeletonBlock className="h-7 w-2/3" />
        <SkeletonBlock className="h-9 w-5/6" />
      </View>
      <SkeletonBlock className="h-56 rounded-2xl" />
    </Skeleton>
  );
}
