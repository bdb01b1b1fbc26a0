import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import type { IconName } from '@/components/ui/icon';
import { OptionRow } from '@/components/ui/option-row';
import { SectionLabel } from '@/components/ui/section-label';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useStoredValue } from '@/hooks/use-stored-value';

import type { DataNeed } from '../plan-choice';
import { storedHabits, storedTripDays } from '../stored-trip';
import { toggleItem } from '../toggle-item';
import { TripDaysStepper } from '../trip-days-stepper';
import {
  BACKGROUND_DAILY_MB,
  DAILY_MB_BY_HABIT,
  estimateDataMB,
  HABIT_IDS,
  SAFETY_MARGIN_PERCENT,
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
  const { formatData } = useFormatters();
  const [days] = useStoredValue(storedTripDays);
  const [habitIds, setHabitIds] = useStoredValue(storedHabits);
  const dataMB = estimateDataMB(days, habitIds);
  // With large text, a pinned result would leave no room for the habits.
  const isResultPinned = !useHasLargeText();

  const result = (
    <View className="gap-3 py-3">
      <View accessible aria-live="polite">
        <Text variant="title">{t('shop.estimate.total', { data: formatData(dataMB) })}</Text>
        <Text variant="caption" color="muted">
          {t('shop.estimate.included', {
            data: formatData(BACKGROUND_DAILY_MB),
            percent: SAFETY_MARGIN_PERCENT,
          })}
        </Text>
      </View>
      {renderAction({ dataMB, days })}
    </View>
  );

  return (
    <Sheet isFullHeight isOpen={isOpen} onClose={onClose} title={t('shop.estimate.title')}>
      <BottomSheetScrollView>
        <TripDaysStepper />
        <Divider />
        <View className="-mx-1 pb-1 pt-2">
          <SectionLabel>{t('shop.estimate.habitsLabel')}</SectionLabel>
        </View>
        {HABIT_IDS.map((id) => (
          <OptionRow
            key={id}
            type="checkbox"
            title={t(`shop.estimate.habits.${id}`)}
            subtitle={t(`shop.estimate.assumptions.${id}`, {
              data: formatData(DAILY_MB_BY_HABIT[id]),
            })}
            icon={HABIT_ICONS[id]}
            tone={habitIds.includes(id) ? 'accent' : 'neutral'}
            isSelected={habitIds.includes(id)}
            onPress={() => setHabitIds(toggleItem(habitIds, id))}
          />
        ))}
        {!isResultPinned && result}
      </BottomSheetScrollView>
      {isResultPinned && <View className="-mx-5 -mt-3 border-t border-border px-5">{result}</View>}
    </Sheet>
  );
}
