import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Stack, Text, Touchable } from '@/src/components/ui';
import { MAX_BADGE_COUNT, UNREAD_BADGE_SIZE } from '@/src/constants/notifications.config';
import { SPACE } from '@/src/constants/theme';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useUnreadNotificationCount } from '@/src/hooks/useNotifications';

/** Opens the notifications list. For the `trailing` slot of a screen with a gradient header. */
export function NotificationBell(): ReactNode {
  const { t } = useTranslation('notifications');
  const { openScreen } = useAppNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <Touchable
      aria-label={unreadCount > 0 ? t('bellWithUnread', { count: unreadCount }) : t('title')}
      onPress={() => openScreen('Notifications')}
      style={{ alignItems: 'center' }}
    >
      <Icon name="notifications-outline" color="onGradient" />
      {unreadCount > 0 && (
        <Stack
          paddingX="xs"
          justify="center"
          background="onGradient"
          radius="pill"
          style={{
            position: 'absolute',
            top: 0,
            right: -SPACE.xs,
            minWidth: UNREAD_BADGE_SIZE,
            minHeight: UNREAD_BADGE_SIZE,
          }}
        >
          <Text variant="captionStrong" color="gradientEnd" align="center" numberOfLines={1} maxFontSizeMultiplier={1}>
            {unreadCount > MAX_BADGE_COUNT ? t('badgeOverflow', { max: MAX_BADGE_COUNT }) : unreadCount}
          </Text>
        </Stack>
      )}
    </Touchable>
  );
}
