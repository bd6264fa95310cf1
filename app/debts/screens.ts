import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    Debts: undefined;
    Debt: { debtId: string };
  }
}

export const debtScreens: ScreenRegistry = {};
