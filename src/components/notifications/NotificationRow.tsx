import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Notification } from '@/core/notifications/records';
import { IconTile, Inline, Stack, Text, Touchable } from '@/src/components/ui';
import { UNREAD_DOT_SIZE } from '@/src/constants/notifications.config';
import { formatTimestamp, joinDetails } from '@/src/utils/format';
import { describeNotification } from './describeNotification';

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactNode {
  const { t } = useTranslation('notifications');
  const { icon, tone, sentence, details } = describeNotification(notification);
  const time = formatTimestamp(notification.createdAt);
  const isUnread = !notification.read;
  return (
    <Touchable aria-label={joinDetails(sentence, details, time, isUnread && t('unread'))} onPress={onPress}>
      <Inline gap="md" paddingY="md">
        <IconTile icon={icon} tone={isUnread ? tone : 'neutral'} />
        <Stack grows>
          <Text variant={isUnread ? 'strong' : 'body'}>{sentence}</Text>
          {details !== '' && (
            <Text variant="caption" numberOfLines={3}>
              {details}
            </Text>
          )}
          <Text variant="caption" color="muted">
            {time}
          </Text>
        </Stack>
        {isUnread && (
          <Stack background="primary" radius="pill" style={{ width: UNREAD_DOT_SIZE, height: UNREAD_DOT_SIZE }} />
        )}
      </Inline>
    </Touchable>
  );
}
