import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CoverageSheet } from '@/components/coverage-sheet';
import { DestinationIcon } from '@/components/destination-icon';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { Destination, Plan } from '@/lib/api';

interface PlanSummaryProps {
  destination: Destination;
  plan: Plan;
  isTopUp: boolean;
}

export function PlanSummary({ destination, plan, isTopUp }: PlanSummaryProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { formatPlanTitle } = useFormatters();
  const [isCoverageOpen, setIsCoverageOpen] = useState(false);
  const validityKey = isTopUp ? 'checkout.review.topUpValidity' : 'checkout.review.validity';
  const coverageLink = (
    <Button
      variant="link"
      label={t('checkout.review.coverage')}
      onPress={() => setIsCoverageOpen(true)}
      className={hasLargeText ? 'self-start' : 'max-w-[35%]'}
    />
  );
  return (
    <Card className="gap-3 py-3.5">
      <View className="flex-row items-center gap-3">
        <DestinationIcon destination={destination} size={46} />
        <View className="flex-1">
          <Text role="heading" variant="subheading">
            {formatPlanTitle({ destination, dataMB: plan.dataMB })}
          </Text>
          <Text variant="caption" color="muted">
            {t(validityKey, { count: plan.validityDays })}
          </Text>
        </View>
        {!hasLargeText && coverageLink}
      </View>
      {hasLargeText && coverageLink}
      <Divider />
      <View className="flex-row gap-2.5">
        <Icon name="information-circle-outline" size={18} color="muted" />
        <Text variant="caption" color="muted" className="flex-1">
          {t('checkout.review.dataOnly')}
        </Text>
      </View>
      <CoverageSheet plan={plan} isOpen={isCoverageOpen} onClose={() => setIsCoverageOpen(false)} />
    </Card>
  );
}
