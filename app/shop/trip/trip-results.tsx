import { useTranslation } from 'react-i18next';

import { DestinationIcon } from '@/components/destination-icon';
import { Flag } from '@/components/flag';
import { QueryContent } from '@/components/query-content';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/section-label';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Destination, Plan } from '@/lib/api';

import { PriceSummary } from './price-summary';
import type { Offer, RejectedRegion, SeparatePlans, Trip } from './trip-comparison';
import { useTripComparison } from './use-trip-comparison';

const ICON_SIZE = 38;

interface ChoiceProps {
  onChoose: (plan: Plan) => void;
}

interface TripResultsProps extends ChoiceProps {
  trip: Trip;
  destinations: Destination[];
  onRemoveCountry: (isoCode: string) => void;
}

export function TripResults({ trip, destinations, onChoose, onRemoveCountry }: TripResultsProps) {
  const { t } = useTranslation();
  const { getCountryName } = useFormatters();
  const query = useTripComparison(trip, destinations);
  return (
    <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} />}>
      {({ singlePlans, separatePlans, rejectedRegions, uncoveredIsoCodes }) =>
        uncoveredIsoCodes.length > 0 ? (
          uncoveredIsoCodes.map((isoCode) => (
            <Notice
              key={isoCode}
              tone="warning"
              title={t('shop.trip.uncovered.title', { country: getCountryName(isoCode) })}
              message={t('shop.search.notCovered.message')}
              action={{
                label: t('shop.trip.uncovered.remove'),
                onPress: () => onRemoveCountry(isoCode),
              }}
            />
          ))
        ) : (
          <>
            <PriceSummary
              singleCents={singlePlans[0]?.plan.priceCents}
              separateCents={separatePlans.totalCents}
            />
            {singlePlans.length > 0 && (
              <>
                <SectionLabel>{t('shop.trip.singleSection')}</SectionLabel>
                <ListGroup>
                  {singlePlans.map((offer) => (
                    <OfferRow key={offer.plan.id} offer={offer} onChoose={onChoose} />
                  ))}
                </ListGroup>
              </>
            )}
            <SeparatePlanList separatePlans={separatePlans} onChoose={onChoose} />
            <RejectedRegionList regions={rejectedRegions} />
          </>
        )
      }
    </QueryContent>
  );
}

function OfferRow({ offer: { destination, plan }, onChoose }: ChoiceProps & { offer: Offer }) {
  const { formatData, formatDays, formatMoney, getDestinationName } = useFormatters();
  const isOnline = useIsOnline();
  const name = getDestinationName(destination);
  const terms = `${formatData(plan.dataMB)} · ${formatDays(plan.validityDays)}`;
  const price = formatMoney(plan.priceCents);
  return (
    <ListRow
      title={name}
      subtitle={terms}
      accessibilityLabel={[name, terms, price].join(', ')}
      leading={<DestinationIcon destination={destination} size={ICON_SIZE} />}
      trailing={<Text variant="subheading">{price}</Text>}
      disabled={!isOnline}
      onPress={() => onChoose(plan)}
    />
  );
}

function SeparatePlanList({
  separatePlans: { share, countries },
  onChoose,
}: ChoiceProps & { separatePlans: SeparatePlans }) {
  const { t } = useTranslation();
  const { formatData, getCountryName } = useFormatters();
  return (
    <>
      <SectionLabel>{t('shop.trip.separateSection')}</SectionLabel>
      <ListGroup>
        {countries.map(({ isoCode, offer }) =>
          offer ? (
            <OfferRow key={isoCode} offer={offer} onChoose={onChoose} />
          ) : (
            <ListRow
              key={isoCode}
              title={getCountryName(isoCode)}
              subtitle={t('shop.trip.noCountryPlan')}
              leading={<Flag isoCode={isoCode} size={ICON_SIZE} />}
            />
          ),
        )}
      </ListGroup>
      <Text variant="caption" color="muted" className="px-1">
        {t('shop.trip.share', { count: share.days, data: formatData(share.dataMB) })}
      </Text>
    </>
  );
}

function RejectedRegionList({ regions }: { regions: RejectedRegion[] }) {
  const { t } = useTranslation();
  const { getCountryName, getDestinationName } = useFormatters();
  if (regions.length === 0) {
    return null;
  }

  function describeRejection({ missingIsoCodes }: RejectedRegion): string {
    const countries = missingIsoCodes.map(getCountryName).join(t('shop.trip.listSeparator'));
    return countries ? t('shop.trip.leavesOut', { countries }) : t('shop.trip.noFittingPlan');
  }

  return (
    <>
      <SectionLabel>{t('shop.trip.rejectedSection')}</SectionLabel>
      <ListGroup>
        {regions.map((region) => (
          <ListRow
            key={region.destination.id}
            title={getDestinationName(region.destination)}
            subtitle={describeRejection(region)}
            leading={<DestinationIcon destination={region.destination} size={ICON_SIZE} />}
          />
        ))}
      </ListGroup>
    </>
  );
}
