import { CommonActions, useNavigation } from '@react-navigation/native';

import { useMarkNotificationsReadMutation } from '@/lib/api';

import { getNotificationTarget, type NotificationSubject } from './notification-target';

/** Returns the function that opens a notification's screen, and marks `unreadId` as read. */
export function useOpenNotification(): (subject: NotificationSubject, unreadId?: string) => void {
  const navigation = useNavigation();
  const [markRead] = useMarkNotificationsReadMutation();
  return (subject, unreadId) => {
    const { name, params } = getNotificationTarget(subject);
    navigation.dispatch(CommonActions.navigate(name, params, { pop: name === 'Tabs' }));
    if (unreadId) {
      // If this fails, the notification stays unread, which needs no message.
      void markRead({ markReadRequest: { ids: [unreadId] } });
    }
  };
}
