import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PriceBreakdown } from '@/components/price-breakdown';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Toggle } from '@/components/ui/toggle';
import { useFormatters } from '@/hooks/use-formatters';
import type { Quote } from '@/lib/api';

interface QuoteCardProps {
  quote: Quote;
  isUsingCredit: boolean;
  onChangeUsingCredit: (isUsingCredit: boolean) => void;
}

export function QuoteCard({ quote, isUsingCredit, onChangeUsingCredit }: QuoteCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Card className="gap-3">
      {quote.availableCreditCents > 0 && (
        <View className="-mt-3">
          <ListRow
            icon="wallet"
            tone="accent"
            title={t('checkout.review.useCredit')}
            subtitle={t('checkout.review.creditAvailable', {
              amount: formatMoney(quote.availableCreditCents),
            })}
            trailing={
              <Toggle
                label={t('checkout.review.useCredit')}
                value={isUsingCredit}
                onChange={onChangeUsingCredit}
              />
            }
          />
          <Divider />
        </View>
      )}
      <PriceBreakdown breakdown={quote} />
      {quote.creditReducedForMinimum && (
        <Notice
          message={t('checkout.review.creditReduced', {
            amount: formatMoney(quote.minimumChargeCents),
          })}
        />
      )}
    </Card>
  );
}

export function QuoteSkeleton() {
  return (
    <Skeleton>
      <Card className="gap-4">
        {['h-4', 'h-4', 'h-6'].map((heightClassName, index) => (
          <View key={index} className="flex-row justify-between">
            <SkeletonBlock className={`${heightClassName} w-1/3`} />
            <SkeletonBlock className={`${heightClassName} w-16`} />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}
