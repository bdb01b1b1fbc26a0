import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PriceRow } from '@/components/price-row';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/tones';
import { useFormatters } from '@/hooks/use-formatters';
import type { CreditHistoryItem, CreditHistoryKind } from '@/lib/api';
import type { ColorToken } from '@/lib/theme';

interface Appearance {
  icon: IconName;
  tone: Tone;
  amountColor: ColorToken;
  amountFormat: 'expected' | 'added' | 'removed';
}

const APPEARANCES: Record<CreditHistoryKind, Appearance> = {
  waiting: { icon: 'hourglass', tone: 'neutral', amountColor: 'muted', amountFormat: 'expected' },
  earned: { icon: 'gift', tone: 'success', amountColor: 'success', amountFormat: 'added' },
  reversed: {
    icon: 'remove-circle',
    tone: 'warning',
    amountColor: 'foreground',
    amountFormat: 'removed',
  },
  spent: { icon: 'bag-check', tone: 'neutral', amountColor: 'foreground', amountFormat: 'removed' },
  released: { icon: 'arrow-undo', tone: 'neutral', amountColor: 'success', amountFormat: 'added' },
  refunded: { icon: 'arrow-undo', tone: 'neutral', amountColor: 'success', amountFormat: 'added' },
};

export function CreditHistoryRow({ item }: { item: CreditHistoryItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney, formatPlanTitle } = useFormatters();
  const { kind, amountCents, friendPhoneSuffix, destination, dataMB, orderId } = item;
  const { icon, tone, amountColor, amountFormat } = APPEARANCES[kind];
  const plan =
    destination && dataMB
      ? formatPlanTitle({ destination, dataMB })
      : t('referrals.history.unknownPlan');

  function formatTitle(friendKey: 'friend' | 'friendLabel'): string {
    const friend = friendPhoneSuffix
      ? t(`referrals.history.${friendKey}`, { digits: friendPhoneSuffix })
      : t('referrals.history.formerFriend');
    return t(`referrals.history.${kind}.title`, { friend, plan });
  }

  const detail = t(`referrals.history.${kind}.detail`, { date: formatDate(item.createdAt) });
  const amount = t(`referrals.history.${amountFormat}`, {
    amount: formatMoney(Math.abs(amountCents)),
  });
  const label = [formatTitle('friendLabel'), detail, amount].join(', ');
  const row = (
    <PriceRow
      icon={icon}
      tone={tone}
      title={formatTitle('friend')}
      subtitle={detail}
      price={
        <Text weight="bold" color={amountColor}>
          {amount}
        </Text>
      }
      onPress={orderId ? () => navigation.navigate('OrderDetail', { orderId }) : undefined}
      hasChevron={false}
      accessibilityLabel={label}
    />
  );
  // A row without `onPress` is otherwise three screen reader stops, one with four spoken dots.
  return orderId ? (
    row
  ) : (
    <View accessible role="group" aria-label={label}>
      {row}
    </View>
  );
}
