import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    Investments: undefined;
    Holding: { holdingId: string };
  }
}

export const investmentScreens: ScreenRegistry = {};
