import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';
import { NotificationsScreen } from './notifications';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    Notifications: undefined;
  }
}

export const notificationScreens: ScreenRegistry = {
  Notifications: { component: NotificationsScreen, path: 'notifications' },
};
