import { useTranslation } from 'react-i18next';

import { PlanUnavailable } from '@/components/plan-unavailable';
import { QueryError } from '@/components/query-error';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useListDestinationsQuery, useListPlansQuery } from '@/lib/api';
import type { ScreenProps } from '@/lib/navigation';

import { QuoteSkeleton } from './quote-card';
import { ReviewForm } from './review-form';

export function ReviewScreen({ navigation, route }: ScreenProps<'Review'>) {
  const { t } = useTranslation();
  const { destinationId, planId, ...target } = route.params;
  const destinations = useListDestinationsQuery();
  const plans = useListPlansQuery({ destinationId });
  const destination = destinations.data?.items.find(({ id }) => id === destinationId);
  const plan = plans.currentData?.items.find(({ id }) => id === planId);

  if (destination && plan) {
    return <ReviewForm key={plan.id} destination={destination} plan={plan} target={target} />;
  }

  function renderMissingPlan() {
    if (destinations.isFetching || plans.isFetching) {
      return (
        <>
          <ListSkeleton rowCount={2} />
          <QuoteSkeleton />
        </>
      );
    }
    const error = destinations.error ?? (destination && plans.error);
    if (error) {
      return (
        <QueryError
          error={error}
          onRetry={() => Promise.all([destinations.refetch(), plans.refetch()])}
        />
      );
    }
    const { esimId, assigneeId } = target;
    return (
      <PlanUnavailable
        onChoosePlan={() => navigation.popTo('Destination', { destinationId, esimId, assigneeId })}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('checkout.review.title')} />}>
      {renderMissingPlan()}
    </Screen>
  );
}
