import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';

/** When the app last heard from the server: exactly while offline, and roughly otherwise. */
export function LastUpdated({ timestamp, className }: { timestamp: number; className?: string }) {
  const { t } = useTranslation();
  const { formatDatePattern, formatDateTime, formatTimeAgo } = useFormatters();
  const isOnline = useIsOnline();
  const now = useNow();
  const exactText = isSameDay(timestamp, now)
    ? t('esims.updated.today', { time: formatDatePattern(timestamp, 'HH:mm') })
    : t('esims.updated.earlier', { time: formatDateTime(timestamp) });
  return (
    <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4} className={className}>
      {isOnline
        ? t('esims.updated.relative', { timeAgo: formatTimeAgo(timestamp, now) })
        : exactText}
    </Text>
  );
}
