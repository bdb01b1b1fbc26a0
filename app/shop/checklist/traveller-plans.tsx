import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DestinationIcon } from '@/components/destination-icon';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { useFormatters } from '@/hooks/use-formatters';

import { OFFER_ICON_SIZE, OfferRow } from '../offer-row';
import type { ChecklistGroup, ChecklistItem } from './checklist';

interface TravellerPlansProps extends ChecklistGroup {
  onBuy: (item: ChecklistItem) => void;
}

export function TravellerPlans({ companion, items, onBuy }: TravellerPlansProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isComplete = items.every(({ isBought }) => isBought);
  return (
    <>
      <SectionLabel>{companion?.name ?? t('companions.picker.me')}</SectionLabel>
      <ListGroup>
        {items.map((item) =>
          item.isBought ? (
            <BoughtRow key={item.plan.id} item={item} />
          ) : (
            <OfferRow key={item.plan.id} offer={item} onPress={() => onBuy(item)} />
          ),
        )}
        {isComplete && companion?.claimStatus === 'waiting' && (
          <ListRow
            icon="paper-plane"
            tone="accent"
            title={t('shop.checklist.sendLink', { name: companion.name })}
            onPress={() => navigation.navigate('CompanionDetail', { companionId: companion.id })}
          />
        )}
      </ListGroup>
    </>
  );
}

function BoughtRow({ item: { destination, plan } }: { item: ChecklistItem }) {
  const { t } = useTranslation();
  const { formatData, getDestinationName } = useFormatters();
  return (
    <ListRow
      title={getDestinationName(destination)}
      subtitle={`${formatData(plan.dataMB)} · ${t('shop.checklist.bought')}`}
      leading={<DestinationIcon destination={destination} size={OFFER_ICON_SIZE} />}
      trailing={<Icon name="checkmark-circle" size={24} color="success" />}
    />
  );
}
