import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';
import { SettingsScreen } from './settings';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    Settings: undefined;
  }
}

export const moreScreens: ScreenRegistry = { Settings: { component: SettingsScreen, path: 'settings' } };
