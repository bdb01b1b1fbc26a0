import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useFormatters } from '@/hooks/use-formatters';
import type { Plan } from '@/lib/api';
import { mergeClassNames } from '@/lib/class-names';
import { playSelectionHaptic } from '@/lib/haptics';
import { formatNetworks, getCentsPerGigabyte } from '@/lib/plans';

import { Badge } from './ui/badge';
import { Card } from './ui/card';
import { SelectionMark } from './ui/selection-mark';
import { SkeletonBlock } from './ui/skeleton';
import { Text } from './ui/text';
import { Touchable } from './ui/touchable';

// On a narrower screen, or with larger text, the badges need a whole line.
const MIN_WIDTH_FOR_PRICE_BESIDE_BADGES = 375;

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  onSelect: () => void;
  /** A few words that set this plan apart, such as "Best value". */
  badge?: string;
}

/** A plan as one radio button of a choice. */
export function PlanOption({ plan, isSelected, onSelect, badge }: PlanOptionProps) {
  const { t } = useTranslation();
  const { formatData, formatDays, formatMoney } = useFormatters();
  const allowance = formatData(plan.dataMB);
  const validity = formatDays(plan.validityDays);
  const price = formatMoney(plan.priceCents);
  const unitPrice = t('shop.plan.pricePerGigabyte', {
    price: formatMoney(Math.round(getCentsPerGigabyte(plan))),
  });
  const coverage =
    plan.countryCodes.length > 1
      ? t('shop.plan.networksInCountries', { count: plan.countryCodes.length })
      : formatNetworks(plan.networks);
  const hotspot = t('shop.plan.hotspot');
  const topUp = t(plan.topUpAllowed ? 'shop.plan.topUp' : 'shop.plan.noTopUp');
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_WIDTH_FOR_PRICE_BESIDE_BADGES;
  const unitPriceText = (
    <Text variant="caption" color="muted">
      {unitPrice}
    </Text>
  );

  return (
    <Touchable
      role="radio"
      label={[allowance, validity, price, badge, unitPrice, hotspot, topUp, coverage]
        .filter(Boolean)
        .join(', ')}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
      // The padding makes up for the border's width, so that selecting moves nothing.
      className={mergeClassNames(
        'flex-row gap-3 rounded-2xl bg-surface',
        isSelected ? 'border-2 border-primary p-[14px]' : 'border border-border p-[15px]',
        badge && 'mt-2',
      )}
    >
      <View className="pt-0.5">
        <SelectionMark type="radio" isSelected={isSelected} />
      </View>
      <View className="flex-1 gap-2">
        <View className="flex-row items-start gap-2">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="heading" weight="extrabold">
              {allowance}
            </Text>
            <Text color="muted">{validity}</Text>
          </View>
          <Text variant="heading" weight="extrabold" style={{ fontSize: 18 }}>
            {price}
          </Text>
        </View>
        <View className="flex-row items-start gap-2">
          <View className="flex-1 flex-row flex-wrap gap-1.5">
            <Badge icon="wifi" label={hotspot} />
            <Badge
              icon={plan.topUpAllowed ? 'add-circle' : 'remove-circle-outline'}
              label={topUp}
            />
          </View>
          {isWide && <View className="pt-[3px]">{unitPriceText}</View>}
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5">
          <Text variant="caption" color="muted" className="shrink">
            {coverage}
          </Text>
          {!isWide && unitPriceText}
        </View>
      </View>
      {badge ? (
        <View className="absolute -top-3.5 end-3.5">
          <Badge tone="accent" label={badge} />
        </View>
      ) : null}
    </Touchable>
  );
}

/** The shapes of `count` options, for use inside a `Skeleton`. */
export function PlanOptionBlocks({ count }: { count: number }) {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index} className="flex-row gap-3">
      <SkeletonBlock className="h-[22px] w-[22px] rounded-full" />
      <View className="flex-1 gap-3">
        <SkeletonBlock className="h-5 w-1/2" />
        <SkeletonBlock className="h-6 w-3/4 rounded-full" />
        <SkeletonBlock className="h-3.5 w-2/3" />
      </View>
      <SkeletonBlock className="h-5 w-14" />
    </Card>
  ));
}
