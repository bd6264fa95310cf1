import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    Notifications: undefined;
  }
}

export const notificationScreens: ScreenRegistry = {};
