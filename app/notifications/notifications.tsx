import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationRow } from '@/src/components/notifications/NotificationRow';
import { EmptyState, LinkButton, MonthList, Screen, Stack } from '@/src/components/ui';
import { useNotifications } from '@/src/hooks/useNotifications';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const { entries, unreadCount, loadOlder, markAllRead, openNotification } = useNotifications();
  return (
    <Screen
      title={t('title')}
      subtitle={unreadCount > 0 ? t('unreadCount', { count: unreadCount }) : undefined}
      trailing={
        unreadCount > 0 && (
          <Stack paddingX="sm">
            <LinkButton label={t('markAllRead')} onPress={markAllRead} />
          </Stack>
        )
      }
    >
      <MonthList
        items={entries}
        renderRow={(notification) => (
          <NotificationRow notification={notification} onPress={() => openNotification(notification)} />
        )}
        footer={loadOlder && <LinkButton label={t('showOlder')} onPress={loadOlder} />}
        emptyState={<EmptyState icon="notifications-outline" title={t('empty.title')} message={t('empty.message')} />}
      />
    </Screen>
  );
}
