import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Divider } from '@/components/ui/divider';
import type { IconName } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useStoredValue } from '@/hooks/use-stored-value';

import type { DataNeed } from '../plan-choice';
import { storedHabits, storedTripDays } from '../stored-trip';
import { toggleItem } from '../toggle-item';
import { TripDaysStepper } from '../trip-days-stepper';
import {
  estimateData,
  HABIT_IDS,
  SAFETY_MARGIN_PERCENT,
  type DataEstimate,
  type HabitId,
} from './data-estimate';

const HABIT_ICONS: Record<HabitId, IconName> = {
  maps: 'navigate',
  browsing: 'globe-outline',
  social: 'heart',
  music: 'musical-notes',
  videoCalls: 'videocam',
  video: 'play-circle',
  hotspot: 'laptop-outline',
};

interface EstimateSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Renders what the traveller can do with the estimate. */
  renderAction: (need: DataNeed) => ReactNode;
}

export function EstimateSheet({ isOpen, onClose, renderAction }: EstimateSheetProps) {
  const { t } = useTranslation();
  const [days] = useStoredValue(storedTripDays);
  const [habitIds, setHabitIds] = useStoredValue(storedHabits);
  const estimate = estimateData(days, habitIds);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('shop.estimate.title')}>
      <TripDaysStepper />
      <Text weight="semibold">{t('shop.estimate.habitsLabel')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {HABIT_IDS.map((id) => (
          <Chip
            key={id}
            role="checkbox"
            icon={HABIT_ICONS[id]}
            label={t(`shop.estimate.habits.${id}`)}
            isSelected={habitIds.includes(id)}
            onPress={() => setHabitIds(toggleItem(habitIds, id))}
            className="grow px-3"
          />
        ))}
      </View>
      <EstimateCard estimate={estimate} days={days} />
      {renderAction({ dataMB: estimate.dataMB, days })}
    </Sheet>
  );
}

function EstimateCard({ estimate, days }: { estimate: DataEstimate; days: number }) {
  const { t } = useTranslation();
  const { formatData } = useFormatters();
  return (
    <Card className="gap-2 bg-background">
      <View accessible aria-live="polite">
        <Text variant="title">
          {t('shop.estimate.total', { data: formatData(estimate.dataMB) })}
        </Text>
        <Text variant="caption" color="muted">
          {t('shop.estimate.margin', { count: days, percent: SAFETY_MARGIN_PERCENT })}
        </Text>
      </View>
      <Divider />
      <Text variant="caption" weight="bold">
        {t('shop.estimate.assumptionsLabel')}
      </Text>
      {estimate.assumptions.map(({ id, dailyMB }) => (
        <View key={id} accessible className="flex-row gap-3">
          <Text variant="caption" color="muted" className="flex-1">
            {t(`shop.estimate.assumptions.${id}`)}
          </Text>
          <Text variant="caption" weight="semibold">
            {formatData(dailyMB)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
