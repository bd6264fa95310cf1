import chunk from 'lodash/chunk';
import { useEffect, useState } from 'react';
import { toLocalDate } from '@/core/dates';
import type { Notification } from '@/core/notifications/records';
import { HISTORY_PAGE_SIZE } from '@/core/sync/protocol';
import { useCommand } from './useCommand';
import { useUserId } from './useCurrentUser';
import { usePagedHistory, type History } from './useHistory';
import { useOpenNotificationTarget } from './useOpenNotificationTarget';
import { useRecordView } from './useRecordView';

const MARK_READ_BATCH_SIZE = 500;

function useDeviceNotifications(): readonly Notification[] {
  const userId = useUserId();
  return useRecordView('notification').list('notification', 'userId', userId);
}

/** Counts the notifications that the device keeps, which are the newest. */
export function useUnreadNotificationCount(): number {
  return useDeviceNotifications().filter(({ read }) => !read).length;
}

interface NotificationList extends History<Notification & { date: string }> {
  unreadCount: number;
  markAllRead: () => Promise<void>;
  /** Marks the notification as read and opens its target. */
  openNotification: (notification: Notification) => void;
}

export function useNotifications(): NotificationList {
  const { tryCommand } = useCommand();
  const openTarget = useOpenNotificationTarget();
  const { entries, loadOlder: fetchNextPage } = usePagedHistory('/notifications', {}, useDeviceNotifications());
  const [shownCount, setShownCount] = useState(HISTORY_PAGE_SIZE);
  // A command changes only the records on the device, and older notifications exist only in fetched pages.
  const [markedIds, setMarkedIds] = useState<ReadonlySet<string>>(new Set());

  // The first pages repeat what the device holds, so filling the list can take several.
  useEffect(() => {
    if (entries.length < shownCount) fetchNextPage?.();
  }, [entries, shownCount, fetchNextPage]);

  const notifications = entries.map((entry) => (markedIds.has(entry.id) ? { ...entry, read: true } : entry));
  const unreadIds = notifications.filter(({ read }) => !read).map(({ id }) => id);
  const hasOlder = notifications.length > shownCount || fetchNextPage !== undefined;

  async function markRead(notificationIds: readonly string[]): Promise<void> {
    for (const ids of chunk(notificationIds, MARK_READ_BATCH_SIZE)) {
      if (!(await tryCommand('notification.markRead', { ids }))) return;
      setMarkedIds((previousIds) => new Set([...previousIds, ...ids]));
    }
  }

  return {
    entries: notifications.slice(0, shownCount).map((entry) => ({ ...entry, date: toLocalDate(entry.createdAt) })),
    unreadCount: unreadIds.length,
    loadOlder: hasOlder ? () => setShownCount(shownCount + HISTORY_PAGE_SIZE) : undefined,
    markAllRead: () => markRead(unreadIds),
    openNotification(notification) {
      if (!notification.read) void markRead([notification.id]);
      openTarget(notification);
    },
  };
}
