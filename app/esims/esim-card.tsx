import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DestinationIcon } from '@/components/destination-icon';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/hooks/use-formatters';
import type { EsimResponse, PlanInstanceResponse } from '@/lib/api';
import { getUsedPercent, isWithinValidity } from '@/lib/plan-usage';
import type { ColorToken } from '@/lib/theme';

import { getCardStatus, type CardStatus } from './card-status';
import { useDailyUsageSubscription } from './daily-usage';
import { EsimCardActions } from './esim-card-actions';
import { EsimCardFrame } from './esim-card-frame';
import { describeMeasurement, describeUsage, describeValidity } from './plan-text';
import { UsageBar } from './usage-bar';
import { USAGE_LEVEL_COLORS } from './usage-level';
import { useUsageLevel } from './use-usage-level';

// A longer name would not fit beside the map on a small phone.
const MAX_LARGE_NAME_LENGTH = 10;

const STATUS_STYLES: Record<CardStatus, { icon: IconName; color: ColorToken }> = {
  replacing: { icon: 'sync', color: 'gold' },
  ready: { icon: 'arrow-down-circle', color: 'gold' },
  installed: { icon: 'checkmark-circle', color: 'mint' },
  standby: { icon: 'checkmark-circle', color: 'mint' },
  active: { icon: 'ellipse', color: 'mint' },
  depleted: { icon: 'alert-circle', color: 'coral' },
  expired: { icon: 'time', color: 'mist' },
  refunded: { icon: 'arrow-undo', color: 'mist' },
};

interface EsimCardProps {
  esim: EsimResponse;
  plan: PlanInstanceResponse;
  now: number;
}

export function EsimCard({ esim, plan, now }: EsimCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const level = useUsageLevel(plan);
  useDailyUsageSubscription(plan);
  const status = getCardStatus(esim, plan);
  const hasEnded = plan.state === 'expired' || plan.state === 'refunded';
  const color = hasEnded ? 'outline' : USAGE_LEVEL_COLORS[level].onNavy;

  const name = formatters.getDestinationName(plan.destination);
  const remaining = formatters.formatData(hasEnded ? 0 : plan.remainingMB);
  const usage = describeUsage(plan, t, formatters);
  const validity = describeValidity(plan, t, formatters);
  const levelLabel = plan.state === 'active' && level !== 'normal' && t(`esims.level.${level}`);

  function getFootnote(): string {
    if (isWithinValidity(plan)) {
      return describeMeasurement(plan, now, t, formatters);
    }
    if (hasEnded) {
      return t('esims.card.reusable');
    }
    return status === 'standby'
      ? t('esims.card.startsOnUse')
      : t('esims.card.startsOnArrival', { count: plan.validityDays });
  }

  const footnote = getFootnote();
  const summary = [
    name,
    t(`esims.status.${status}`),
    t('esims.plan.remaining', { amount: remaining }),
    levelLabel,
    usage,
    validity,
    footnote,
  ];

  return (
    <EsimCardFrame isoCodes={plan.countryCodes} isMapDimmed={hasEnded}>
      <Touchable
        label={summary.filter(Boolean).join(', ')}
        accessibilityHint={t('esims.card.hint')}
        onPress={() => navigation.navigate('EsimDetail', { esimId: esim.id })}
        className="gap-2"
      >
        <View className="min-h-[66px] w-[62%] flex-row flex-wrap content-start items-center gap-x-2 gap-y-1.5">
          <View className="max-w-full flex-row items-center gap-2.5">
            <DestinationIcon destination={plan.destination} size={36} />
            <Text
              variant={name.length > MAX_LARGE_NAME_LENGTH ? 'subheading' : 'heading'}
              color="white"
              maxFontSizeMultiplier={1.1}
              className="shrink"
            >
              {name}
            </Text>
          </View>
          <StatusBadge status={status} />
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="display" color={hasEnded ? 'mist' : 'white'}>
            {remaining}
          </Text>
          <Text color="mist" maxFontSizeMultiplier={1.2}>
            {t('esims.card.remainingCaption')}
          </Text>
        </View>
        <UsageBar usedPercent={getUsedPercent(plan)} color={color} isOnNavy />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption" color="mist">
            {usage}
          </Text>
          <Text variant="caption" weight="bold" color="white">
            {validity}
          </Text>
        </View>
        <View className="-mt-1 flex-row flex-wrap items-center justify-between gap-x-2">
          {levelLabel && (
            <Text variant="caption" weight="bold" color={color}>
              {levelLabel}
            </Text>
          )}
          <Text variant="caption" color="mist" className="shrink">
            {footnote}
          </Text>
        </View>
      </Touchable>
      <EsimCardActions status={status} plan={plan} />
    </EsimCardFrame>
  );
}

function StatusBadge({ status }: { status: CardStatus }) {
  const { t } = useTranslation();
  const { icon, color } = STATUS_STYLES[status];
  return (
    <View className="shrink flex-row items-center gap-1 rounded-xl bg-deepNavy/50 px-2 py-1">
      <Icon name={icon} size={icon === 'ellipse' ? 9 : 13} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.3} className="shrink">
        {t(`esims.status.${status}`)}
      </Text>
    </View>
  );
}
