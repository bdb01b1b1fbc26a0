import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { useFormatters } from '@/hooks/use-formatters';

import { EstimateSheet } from '../estimate/estimate-sheet';
import { Stepper } from '../stepper';
import { TripDaysStepper } from '../trip-days-stepper';

const DATA_STEPS_MB = [1000, 2000, 3000, 5000, 10_000, 15_000, 20_000, 30_000, 50_000];

interface TripNeedsProps {
  dataMB: number;
  onChangeDataMB: (dataMB: number) => void;
}

export function TripNeeds({ dataMB, onChangeDataMB }: TripNeedsProps) {
  const { t } = useTranslation();
  const { formatData } = useFormatters();
  const [isEstimateOpen, setIsEstimateOpen] = useState(false);
  return (
    <Card className="py-0">
      <TripDaysStepper />
      <Divider />
      <Stepper
        label={t('shop.trip.dataLabel')}
        steps={DATA_STEPS_MB}
        value={dataMB}
        formatValue={formatData}
        onChange={onChangeDataMB}
      />
      <Divider />
      <Button
        variant="link"
        label={t('shop.estimate.title')}
        onPress={() => setIsEstimateOpen(true)}
      />
      <EstimateSheet
        isOpen={isEstimateOpen}
        onClose={() => setIsEstimateOpen(false)}
        renderAction={(need) => (
          <Button
            label={t('shop.estimate.compareFor', { data: formatData(need.dataMB) })}
            onPress={() => {
              onChangeDataMB(need.dataMB);
              setIsEstimateOpen(false);
            }}
          />
        )}
      />
    </Card>
  );
}
