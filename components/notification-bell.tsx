import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnreadCount } from '@/hooks/use-unread-count';

import { IconButton } from './ui/icon-button';
import { Text } from './ui/text';

const MAX_SHOWN_COUNT = 9;

/** Opens the list of notifications. `translucent` is for navy backgrounds. */
export function NotificationBell({ variant }: { variant: 'subtle' | 'translucent' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        variant={variant}
        label={count > 0 ? t('notifications.bellUnread', { count }) : t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute -end-0.5 -top-0.5 min-w-[18px] items-center rounded-full bg-gold px-1 py-px"
        >
          <Text variant="label" color="deepNavy" maxFontSizeMultiplier={1} style={{ fontSize: 11 }}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}
