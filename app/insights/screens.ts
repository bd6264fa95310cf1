import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    Insights: undefined;
  }
}

export const insightScreens: ScreenRegistry = {};
