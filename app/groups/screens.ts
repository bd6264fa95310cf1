import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';
import { CategoriesScreen } from './categories';
import { JoinScreen } from './join';
import { MembersScreen } from './members';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    Group: { teamId: string; tab?: 'expenses' | 'balances' | 'insights' };
    /** `categoryId` is "none" for expenses without a category. */
    ExpenseSearch: { teamId: string; categoryId?: string; month?: string; status?: 'unpaid' | 'deleted' };
    Expense: { expenseId: string };
    Payments: { teamId: string };
    Payment: { settlementId: string };
    GroupSettings: { teamId: string };
    Members: { teamId: string };
    Categories: { teamId?: string } | undefined;
    Join: { code?: string } | undefined;
  }
}

export const groupScreens: ScreenRegistry = {
  Members: { component: MembersScreen, path: 'members/:teamId' },
  Categories: { component: CategoriesScreen, path: 'categories' },
  Join: { component: JoinScreen, path: 'join' },
};
