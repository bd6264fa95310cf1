export const notificationStrings = {
  title: 'Notifications',
  bellWithUnread: 'Notifications, {{count}} unread',
  badgeOverflow: '{{max}}+',
} as const;
