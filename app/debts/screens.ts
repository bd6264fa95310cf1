import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';
import { DebtScreen } from './debt';
import { DebtsScreen } from './debts';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    Debts: undefined;
    Debt: { debtId: string };
  }
}

export const debtScreens: ScreenRegistry = {
  Debts: { component: DebtsScreen, path: 'debts' },
  Debt: { component: DebtScreen, path: 'debt/:debtId' },
};
