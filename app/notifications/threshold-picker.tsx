import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useEsims } from '@/hooks/use-esims';
import { useFormatters } from '@/hooks/use-formatters';

const PRESET_THRESHOLDS = [50, 70, 80, 90, 95];
const MAX_THRESHOLD_COUNT = 5;
const EXAMPLE_ALLOWANCE_MB = 10_000;

interface ThresholdPickerProps {
  thresholds: number[];
  onChange: (thresholds: number[]) => void;
}

function sortAscending(numbers: number[]): number[] {
  return [...new Set(numbers)].sort((first, second) => first - second);
}

export function ThresholdPicker({ thresholds, onChange }: ThresholdPickerProps) {
  const { t } = useTranslation();
  const isFull = thresholds.length >= MAX_THRESHOLD_COUNT;
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap gap-1.5">
        {sortAscending([...PRESET_THRESHOLDS, ...thresholds]).map((percent) => {
          const isSelected = thresholds.includes(percent);
          const others = thresholds.filter((threshold) => threshold !== percent);
          return (
            <Chip
              key={percent}
              role="checkbox"
              label={t('notifications.settings.percent', { percent })}
              isSelected={isSelected}
              disabled={isFull && !isSelected}
              onPress={() => onChange(isSelected ? others : sortAscending([...others, percent]))}
              className="min-w-11 grow px-1.5"
            />
          );
        })}
      </View>
      <ThresholdPreview thresholds={thresholds} />
    </Card>
  );
}

/** Turns the percentages into data amounts, of the user's active plan if there is one. */
function ThresholdPreview({ thresholds }: { thresholds: number[] }) {
  const { t } = useTranslation();
  const { formatData, getDestinationName } = useFormatters();
  const plan = useEsims()
    .data?.items.filter(({ companion }) => !companion)
    .flatMap(({ planInstances }) => planInstances)
    .find(({ state }) => state === 'active');
  const allowanceMB = plan?.dataMB ?? EXAMPLE_ALLOWANCE_MB;

  function describeThresholds(): string {
    const values = thresholds.map((percent) => formatData((allowanceMB * (100 - percent)) / 100));
    const last = values.pop();
    if (!last) {
      return t('notifications.settings.noThresholds');
    }
    const start = values.join(t('notifications.settings.listSeparator'));
    const amounts = start ? t('notifications.settings.listEnd', { start, last }) : last;
    return plan
      ? t('notifications.settings.preview', {
          destination: getDestinationName(plan.destination),
          amounts,
        })
      : t('notifications.settings.previewExample', { allowance: formatData(allowanceMB), amounts });
  }

  return (
    <Text variant="caption" color="muted">
      {describeThresholds()}
    </Text>
  );
}
