import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { OfflineBanner } from '@/components/offline-banner';
import { QueryContent } from '@/components/query-content';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { useListPlansQuery } from '@/lib/api';
import type { ScreenProps } from '@/lib/navigation';

import { useDestinations } from '../use-destinations';
import { DestinationHero } from './destination-hero';
import { PlanFacts } from './plan-facts';
import { PlanPicker, PlanPickerSkeleton } from './plan-picker';

export function DestinationScreen({ navigation, route }: ScreenProps<'Destination'>) {
  const { destinationId, ...target } = route.params;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const destination = useDestinations().data?.items.find(({ id }) => id === destinationId);
  const plansQuery = useListPlansQuery({ destinationId });
  const refreshControl = useRefreshControl(plansQuery.refetch);
  const scrollRef = useRef<ScrollView>(null);
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const plans = plansQuery.currentData?.items ?? [];
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];

  return (
    <View className="flex-1 bg-background">
      <DestinationHero destination={destination} />
      <ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        contentContainerClassName="grow gap-3 px-4 pb-4"
      >
        <QueryContent query={plansQuery} skeleton={<PlanPickerSkeleton />}>
          {() =>
            selectedPlan ? (
              <>
                <OfflineBanner />
                <PlanPicker
                  plans={plans}
                  selectedPlan={selectedPlan}
                  onSelect={setSelectedPlanId}
                  onScrollTo={(y) => scrollRef.current?.scrollTo({ y })}
                />
                <PlanFacts mustInstallBeforeTravel={destination?.installBeforeTravel ?? false} />
              </>
            ) : (
              <EmptyState
                icon="globe-outline"
                size={112}
                title={t('shop.destination.empty.title')}
                message={t('shop.destination.empty.message')}
              >
                <Button
                  label={t('shop.browseAll')}
                  onPress={() => navigation.popTo('Tabs', { screen: 'Shop', params: target })}
                />
              </EmptyState>
            )
          }
        </QueryContent>
      </ScrollView>
      {selectedPlan && (
        <ScreenFooter>
          <Button
            label={t('shop.destination.continue', { price: formatMoney(selectedPlan.priceCents) })}
            disabled={!isOnline}
            onPress={() =>
              navigation.navigate('Review', { destinationId, planId: selectedPlan.id, ...target })
            }
          />
        </ScreenFooter>
      )}
    </View>
  );
}
