import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/hooks/use-formatters';
import type { NotificationKind, NotificationResponse } from '@/lib/api';

import { useOpenNotification } from './use-open-notification';

const KIND_STYLES: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  esimReady: { icon: 'arrow-down-circle', tone: 'success' },
  planAdded: { icon: 'add-circle', tone: 'success' },
  profileReplaced: { icon: 'sync-circle', tone: 'success' },
  planStarted: { icon: 'checkmark-circle', tone: 'success' },
  usageThreshold: { icon: 'speedometer', tone: 'warning' },
  planDepleted: { icon: 'alert-circle', tone: 'danger' },
  planExpiring: { icon: 'hourglass', tone: 'warning' },
  companionClaimed: { icon: 'people', tone: 'neutral' },
  companionPlanRefunded: { icon: 'remove-circle', tone: 'danger' },
  referralCredited: { icon: 'gift', tone: 'accent' },
  referralReversed: { icon: 'gift', tone: 'neutral' },
  orderRefunded: { icon: 'arrow-undo', tone: 'neutral' },
  latePaymentReturned: { icon: 'card', tone: 'neutral' },
};

interface NotificationRowProps {
  notification: NotificationResponse;
  now: number;
}

export function NotificationRow({ notification, now }: NotificationRowProps) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const openNotification = useOpenNotification();
  const { id, kind, title, body, createdAt, readAt } = notification;
  const isUnread = readAt === null;
  const timeAgo = formatTimeAgo(createdAt, now);
  const description = [title, body, timeAgo].join(', ');
  return (
    <Touchable
      label={isUnread ? t('notifications.unreadLabel', { description }) : description}
      onPress={() => openNotification(notification, isUnread ? id : undefined)}
      className="flex-row gap-3 py-3"
    >
      <IconTile {...KIND_STYLES[kind]} />
      <View className="flex-1 gap-0.5">
        <Text weight={isUnread ? 'extrabold' : 'semibold'}>{title}</Text>
        <Text variant="caption" color={isUnread ? 'foreground' : 'muted'}>
          {body}
        </Text>
        <Text variant="label" weight="medium" color="muted">
          {timeAgo}
        </Text>
      </View>
      {isUnread && <View className="mt-1.5 h-2.5 w-2.5 rounded-full bg-primary" />}
    </Touchable>
  );
}
