import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { loadNextPage, NextPageFooter } from '@/components/next-page-footer';
import { QueryContent } from '@/components/query-content';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup, ListGroupSlice } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useNow } from '@/hooks/use-now';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { useUnreadCount } from '@/hooks/use-unread-count';
import { useMarkNotificationsReadMutation, useNotificationPagesInfiniteQuery } from '@/lib/api';
import type { ScreenProps } from '@/lib/navigation';

import { NotificationRow } from './notification-row';
import { PermissionNotice } from './permission-notice';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  const query = useNotificationPagesInfiniteQuery();
  const refreshControl = useRefreshControl(query.refetch);
  const now = useNow();
  const notifications = query.currentData?.pages.flatMap(({ items }) => items) ?? [];
  const hasNotifications = notifications.length > 0;
  const header = (
    <ScreenHeader
      title={t('notifications.title')}
      action={
        <IconButton
          icon="options-outline"
          label={t('notifications.settings.title')}
          onPress={() => navigation.navigate('AlertSettings')}
        />
      }
    />
  );

  if (!hasNotifications) {
    return (
      <Screen header={header} onRefresh={query.refetch}>
        <PermissionNotice />
        <QueryContent query={query} skeleton={<NotificationListSkeleton />}>
          {() => <NoNotifications />}
        </QueryContent>
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        data={notifications}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListGroupSlice isFirst={index === 0} isLast={index === notifications.length - 1}>
            <NotificationRow notification={item} now={now} />
          </ListGroupSlice>
        )}
        ListHeaderComponent={ListHeader}
        ListFooterComponent={<NextPageFooter query={query} />}
        onEndReached={() => loadNextPage(query)}
        refreshControl={refreshControl}
        // The default keeps the first row in place, and would hide a new one above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      />
    </Screen>
  );
}

function ListHeader() {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const [markRead] = useMarkNotificationsReadMutation();
  const markAllRead = useAsyncAction(() => markRead({ markReadRequest: {} }).unwrap());
  return (
    <View className="gap-1 py-1">
      <PermissionNotice />
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 px-1">
        <Text variant="label" color="muted" className="uppercase">
          {unreadCount > 0
            ? t('notifications.unreadCount', { count: unreadCount })
            : t('notifications.allRead')}
        </Text>
        {unreadCount > 0 && (
          <Button
            variant="link"
            label={t('notifications.markAllRead')}
            isLoading={markAllRead.isRunning}
            onPress={markAllRead.run}
          />
        )}
      </View>
      {markAllRead.errorMessage && (
        <View className="pb-2">
          <Notice tone="danger" message={markAllRead.errorMessage} />
        </View>
      )}
    </View>
  );
}

function NotificationListSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="mb-2 ms-1 mt-4 h-3 w-1/4" />
      <ListGroup>
        {Array.from({ length: 4 }, (_, index) => (
          <View key={index} className="flex-row gap-3 py-3">
            <SkeletonBlock className="h-10 w-10 rounded-xl" />
            <View className="flex-1 gap-2 py-1">
              <SkeletonBlock className="h-3.5 w-1/2" />
              <SkeletonBlock className="h-3 w-5/6" />
              <SkeletonBlock className="h-2.5 w-1/4" />
            </View>
          </View>
        ))}
      </ListGroup>
    </Skeleton>
  );
}

function NoNotifications() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="notifications"
      size={112}
      title={t('notifications.empty.title')}
      message={t('notifications.empty.message')}
    >
      <Button
        variant="secondary"
        label={t('notifications.empty.action')}
        onPress={() => navigation.navigate('AlertSettings')}
      />
    </EmptyState>
  );
}
