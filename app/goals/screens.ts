import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    Goals: undefined;
    Goal: { goalId: string };
  }
}

export const goalScreens: ScreenRegistry = {};
