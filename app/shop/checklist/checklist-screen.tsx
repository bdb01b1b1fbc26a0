import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/offline-banner';
import { PlanUnavailable } from '@/components/plan-unavailable';
import { QueryContent } from '@/components/query-content';
import { TravellerChips, type AssigneeId } from '@/components/traveller-chips';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionLabel } from '@/components/ui/section-label';
import { useEsims } from '@/hooks/use-esims';
import { useNow } from '@/hooks/use-now';
import { usePreparingOrders } from '@/hooks/use-preparing-orders';
import { useListCompanionsQuery } from '@/lib/api';
import { isConnectionError } from '@/lib/api/api-error';
import type { ScreenProps } from '@/lib/navigation';

import { OfferListSkeleton } from '../offer-list-skeleton';
import { toggleItem } from '../toggle-item';
import { useOffers } from '../use-offers';
import { buildChecklist, type ChecklistItem } from './checklist';
import { ChecklistAction } from './checklist-action';
import { ChecklistProgress } from './checklist-progress';
import { TravellerPlans } from './traveller-plans';
import { useTravellerSelection } from './use-traveller-selection';

/** An order holds one plan. This screen leads through the orders for several plans or people. */
export function ChecklistScreen({ navigation, route }: ScreenProps<'PlanChecklist'>) {
  const { destinationIds, planIds, esimId, assigneeId } = route.params;
  const { t } = useTranslation();
  const now = useNow();
  const [assigneeIds, setAssigneeIds] = useTravellerSelection(planIds, assigneeId);
  const offersQuery = useOffers(useMemo(() => destinationIds.split(','), [destinationIds]));
  const esimsQuery = useEsims();
  const companionsQuery = useListCompanionsQuery();
  const purchases = {
    esims: esimsQuery.data?.items ?? [],
    companions: companionsQuery.data?.items ?? [],
    preparingOrders: usePreparingOrders(),
  };
  // Without current purchases, the checklist would offer a plan that was just bought.
  const incompleteQuery = [esimsQuery, companionsQuery].find(
    ({ data, error }) => data === undefined || (error !== undefined && !isConnectionError(error)),
  );
  const query = incompleteQuery ? { ...incompleteQuery, currentData: undefined } : offersQuery;

  const chosenPlanIds = planIds.split(',');
  const offers = chosenPlanIds.flatMap(
    (planId) => query.currentData?.find(({ plan }) => plan.id === planId) ?? [],
  );
  const hasAllOffers = offers.length === chosenPlanIds.length;
  const groups = buildChecklist(offers, assigneeIds, purchases, now);
  const items = groups.flatMap((group) => group.items);

  function toggleTraveller(id: AssigneeId): void {
    // Unlike `assigneeIds`, `groups` has no deleted companion.
    const nextIds = toggleItem(
      groups.map(({ companion }) => companion?.id),
      id,
    );
    if (nextIds.length > 0) {
      setAssigneeIds(nextIds);
    }
  }

  function openReview({ destination, plan, companion }: ChecklistItem): void {
    const params = { destinationId: destination.id, planId: plan.id, esimId };
    navigation.navigate('Review', { ...params, assigneeId: companion?.id });
  }

  const travellerPicker = (
    <>
      <SectionLabel>{t('shop.checklist.travellersLabel')}</SectionLabel>
      <TravellerChips role="checkbox" selectedIds={assigneeIds} onPress={toggleTraveller} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('shop.checklist.title')} />}
      footer={
        hasAllOffers &&
        items.length > 0 && (
          <ChecklistAction
            items={items}
            esims={purchases.esims}
            isRefreshing={esimsQuery.isFetching || companionsQuery.isFetching}
            onBuy={openReview}
          />
        )
      }
    >
      <QueryContent
        query={query}
        skeleton={<OfferListSkeleton>{travellerPicker}</OfferListSkeleton>}
      >
        {() =>
          !hasAllOffers ? (
            <PlanUnavailable onChoosePlan={navigation.goBack} />
          ) : (
            <>
              <OfflineBanner />
              <ChecklistProgress items={items} />
              {travellerPicker}
              {groups.map((group) => (
                <TravellerPlans
                  key={group.companion?.id ?? 'buyer'}
                  {...group}
                  onBuy={openReview}
                />
              ))}
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
