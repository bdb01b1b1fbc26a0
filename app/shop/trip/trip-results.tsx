import { useTranslation } from 'react-i18next';

import { DestinationIcon } from '@/components/destination-icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';

import { sumPriceCents, type Offer } from '../offer';
import { OFFER_ICON_SIZE, OfferRow } from '../offer-row';
import { useCountryListFormatter } from '../use-country-list-formatter';
import { PriceSummary } from './price-summary';
import {
  getTripShare,
  listCheapestOffers,
  type RejectedRegion,
  type Trip,
  type TripComparison,
  type TripOffer,
} from './trip-comparison';

interface TripResultsProps {
  trip: Trip;
  comparison: TripComparison;
  onChoose: (offers: Offer[]) => void;
  onRemoveCountry: (isoCode: string) => void;
}

export function TripResults({ trip, comparison, onChoose, onRemoveCountry }: TripResultsProps) {
  const { t } = useTranslation();
  const { getCountryName } = useFormatters();
  const { singlePlans, separatePlans, rejectedRegions, uncoveredIsoCodes } = comparison;
  const cheapestOffers = listCheapestOffers(comparison);

  if (uncoveredIsoCodes.length > 0) {
    return uncoveredIsoCodes.map((isoCode) => (
      <Notice
        key={isoCode}
        tone="warning"
        title={t('shop.trip.uncovered.title', { country: getCountryName(isoCode) })}
        message={t('shop.search.notCovered.message')}
        action={{ label: t('shop.trip.uncovered.remove'), onPress: () => onRemoveCountry(isoCode) }}
      />
    ));
  }
  if (cheapestOffers.length === 0) {
    return (
      <Notice
        tone="warning"
        title={t('shop.trip.tooLarge.title')}
        message={t('shop.trip.tooLarge.message')}
      />
    );
  }

  const sections = [
    <SinglePlanList key="single" offers={singlePlans} onChoose={onChoose} />,
    <SeparatePlanList key="separate" trip={trip} offers={separatePlans} onChoose={onChoose} />,
  ];
  return (
    <>
      <PriceSummary
        singleCents={singlePlans[0]?.plan.priceCents}
        separateCents={separatePlans.length > 0 ? sumPriceCents(separatePlans) : undefined}
      />
      {cheapestOffers.length > 1 ? sections.reverse() : sections}
      <RejectedRegionList regions={rejectedRegions} />
    </>
  );
}

interface PlanListProps extends Pick<TripResultsProps, 'onChoose'> {
  offers: TripOffer[];
}

function SinglePlanList({ offers, onChoose }: PlanListProps) {
  const { t } = useTranslation();
  if (offers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('shop.trip.singleSection')}</SectionLabel>
      <ListGroup>
        {offers.map((offer) => (
          <OfferRow key={offer.plan.id} offer={offer} onPress={() => onChoose([offer])} />
        ))}
      </ListGroup>
    </>
  );
}

function SeparatePlanList({ trip, offers, onChoose }: PlanListProps & { trip: Trip }) {
  const { t } = useTranslation();
  const { formatData } = useFormatters();
  const formatCountries = useCountryListFormatter();
  const share = getTripShare(trip, 1);
  if (offers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('shop.trip.separate')}</SectionLabel>
      <ListGroup>
        {offers.map((offer) => (
          <OfferRow
            key={offer.plan.id}
            offer={offer}
            note={
              offer.destination.type === 'country' ? undefined : formatCountries(offer.isoCodes)
            }
            onPress={() => onChoose(offers)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="muted" className="px-1">
        {t('shop.trip.share', { count: share.days, data: formatData(share.dataMB) })}
      </Text>
    </>
  );
}

function RejectedRegionList({ regions }: { regions: RejectedRegion[] }) {
  const { t } = useTranslation();
  const { getDestinationName } = useFormatters();
  const formatCountries = useCountryListFormatter();
  if (regions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('shop.trip.rejectedSection')}</SectionLabel>
      <ListGroup>
        {regions.map(({ destination, missingIsoCodes }) => (
          <ListRow
            key={destination.id}
            title={getDestinationName(destination)}
            subtitle={
              missingIsoCodes.length > 0
                ? t('shop.trip.leavesOut', { countries: formatCountries(missingIsoCodes) })
                : t('shop.trip.noFittingPlan')
            }
            leading={<DestinationIcon destination={destination} size={OFFER_ICON_SIZE} />}
          />
        ))}
      </ListGroup>
    </>
  );
}
