import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTheme } from '@/hooks/use-theme';
import { useGetDailyUsageQuery, type DayUsage, type PlanInstanceResponse } from '@/lib/api';
import { mergeClassNames } from '@/lib/class-names';
import { playSelectionHaptic } from '@/lib/haptics';

import { buildDailyUsageArguments, CHART_DAY_COUNT } from './daily-usage';
import { ChartSkeleton } from './skeletons';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;

/** Returns the week that ends with `lastDay`, with zero for the days before the plan started. */
function fillWeek(days: DayUsage[], lastDay: DayUsage): { timestamp: number; usedMB: number }[] {
  return Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
    const day = subDays(parseISO(lastDay.date), CHART_DAY_COUNT - 1 - index);
    const date = formatISO(day, { representation: 'date' });
    const usedMB = days.find((candidate) => candidate.date === date)?.usedMB ?? 0;
    return { timestamp: day.getTime(), usedMB };
  });
}

/** A plan's usage on each of the last days, in the phone's time zone. */
export function DailyChart({ plan }: { plan: PlanInstanceResponse }) {
  const { t } = useTranslation();
  const { formatData } = useFormatters();
  const isOnline = useIsOnline();
  const { currentData, isError, refetch } = useGetDailyUsageQuery(buildDailyUsageArguments(plan));

  if (!currentData && !isOnline) {
    return <Notice icon="bar-chart" message={t('esims.chart.offline')} />;
  }
  if (!currentData) {
    return isError ? (
      <Notice
        icon="bar-chart"
        message={t('esims.chart.unavailable')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    ) : (
      <ChartSkeleton />
    );
  }
  const lastDay = currentData.items.at(-1);
  if (!lastDay) {
    return null;
  }
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" weight="bold">
          {t('esims.chart.title', { count: CHART_DAY_COUNT })}
        </Text>
        {plan.forecast && (
          <Text variant="caption" color="muted">
            {t('esims.chart.dailyRate', { amount: formatData(plan.forecast.dailyRateMB) })}
          </Text>
        )}
      </View>
      <DailyBars days={fillWeek(currentData.items, lastDay)} />
    </View>
  );
}

function DailyBars({ days }: { days: ReturnType<typeof fillWeek> }) {
  const { t } = useTranslation();
  const { formatData, formatDate, formatDatePattern } = useFormatters();
  const [selectedIndex, setSelectedIndex] = useState(days.length - 1);
  const barClassName = useTheme().scheme === 'dark' ? 'bg-outline' : 'bg-navy/85';
  const maxUsedMB = Math.max(...days.map(({ usedMB }) => usedMB), 1);
  const labels = days.map(({ timestamp, usedMB }) =>
    t('esims.chart.day', {
      weekday: formatDatePattern(timestamp, 'EEEE'),
      date: formatDate(timestamp),
      amount: formatData(usedMB),
    }),
  );
  return (
    <>
      <View className="-mx-1 flex-row">
        {days.map(({ timestamp, usedMB }, index) => {
          const isSelected = index === selectedIndex;
          return (
            <Touchable
              key={timestamp}
              label={labels[index] ?? ''}
              onPress={() => {
                playSelectionHaptic();
                setSelectedIndex(index);
              }}
              className="flex-1 gap-1 px-1"
            >
              <View className="justify-end" style={{ height: MAX_BAR_HEIGHT }}>
                <View
                  className={mergeClassNames('rounded-lg', isSelected ? 'bg-gold' : barClassName)}
                  style={{
                    height: Math.max((MAX_BAR_HEIGHT * usedMB) / maxUsedMB, MIN_BAR_HEIGHT),
                  }}
                />
              </View>
              <Text
                variant="label"
                weight={isSelected ? 'extrabold' : 'medium'}
                color={isSelected ? 'foreground' : 'muted'}
                className="text-center uppercase"
              >
                {formatDatePattern(timestamp, 'EEEEE')}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Text variant="caption" weight="semibold" className="text-center">
        {labels[selectedIndex]}
      </Text>
    </>
  );
}
