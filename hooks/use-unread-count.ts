import { useNotificationPagesInfiniteQuery } from '@/lib/api';

/** The number of unread notifications. It reads the cache, which live updates keep current. */
export function useUnreadCount(): number {
  return useNotificationPagesInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: false,
    selectFromResult: ({ data }) => ({ unreadCount: data?.pages[0]?.unreadCount ?? 0 }),
  }).unreadCount;
}
