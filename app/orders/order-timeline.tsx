import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import type { Order } from '@/lib/api';
import { mergeClassNames } from '@/lib/class-names';

import { listOrderEvents, type OrderEvent } from './order-events';

export function OrderTimeline({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const events = listOrderEvents(order);
  return (
    <Card>
      {events.map((event, index) => {
        const isLast = index === events.length - 1;
        return (
          <View key={event.kind} accessible className="flex-row gap-3">
            <View className="items-center">
              <EventIcon {...event} />
              {!isLast && <View className="w-0.5 flex-1 rounded-full bg-border" />}
            </View>
            <View
              className={mergeClassNames(
                'flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3',
                !isLast && 'pb-4',
              )}
            >
              <Text weight="semibold" color={event.occurredAt ? 'foreground' : 'muted'}>
                {t(`orders.timeline.${event.kind}`)}
              </Text>
              <Text variant="caption" color="muted">
                {event.occurredAt
                  ? formatDateTime(event.occurredAt)
                  : t('orders.timeline.upcoming')}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

function EventIcon({ kind, occurredAt }: OrderEvent) {
  if (!occurredAt) {
    return <Icon name="ellipse-outline" size={22} color="outline" />;
  }
  if (kind === 'failed' || kind === 'cancelled') {
    return <Icon name="close-circle" size={22} color={kind === 'failed' ? 'danger' : 'muted'} />;
  }
  return <Icon name="checkmark-circle" size={22} color="success" />;
}
