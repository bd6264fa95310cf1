import chunk from 'lodash/chunk';
import { useState } from 'react';
import type { Notification } from '@/core/notifications/records';
import { useCommand } from './useCommand';
import { useUserId } from './useCurrentUser';
import { usePagedHistory, type History } from './useHistory';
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

interface NotificationList extends History<Notification> {
  markRead: (notifications: readonly Notification[]) => Promise<void>;
}

export function useNotifications(): NotificationList {
  const { tryCommand } = useCommand();
  const { entries, loadOlder } = usePagedHistory('/notifications', {}, useDeviceNotifications());
  // A command changes only the records on the device, and older notifications exist only in fetched pages.
  const [markedIds, setMarkedIds] = useState<ReadonlySet<string>>(new Set());

  return {
    entries: entries.map((entry) => (markedIds.has(entry.id) ? { ...entry, read: true } : entry)),
    loadOlder,
    async markRead(notifications) {
      const unreadIds = notifications.filter(({ read }) => !read).map(({ id }) => id);
      for (const ids of chunk(unreadIds, MARK_READ_BATCH_SIZE)) {
        if (!(await tryCommand('notification.markRead', { ids }))) return;
        setMarkedIds((previousIds) => new Set([...previousIds, ...ids]));
      }
    },
  };
}
