import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-formatters';
import { useStoredValue } from '@/hooks/use-stored-value';

import { Stepper } from './stepper';
import { storedTripDays } from './stored-trip';

const DAY_STEPS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 14, 15, 18, 21, 25, 30, 45, 60, 90];

export function TripDaysStepper() {
  const { t } = useTranslation();
  const { formatDays } = useFormatters();
  const [days, setDays] = useStoredValue(storedTripDays);
  return (
    <Stepper
      label={t('shop.tripLength')}
      steps={DAY_STEPS}
      value={days}
      formatValue={formatDays}
      onChange={setDays}
    />
  );
}
