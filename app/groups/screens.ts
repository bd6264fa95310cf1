import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';
import { CategoriesScreen } from './categories';
import { ExpenseScreen } from './expense';
import { ExpenseSearchScreen } from './expense-search';
import { GroupScreen } from './group';
import { GroupSettingsScreen } from './group-settings';
import { JoinScreen } from './join';
import { MembersScreen } from './members';
import { PaymentScreen } from './payment';
import { PaymentsScreen } from './payments';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    Group: { teamId: string; tab?: 'expenses' | 'balances' | 'insights' };
    /** `categoryId` is "none" for expenses without a category. */
    ExpenseSearch: {
      teamId: string;
      categoryId?: string;
      memberId?: string;
      month?: string;
      status?: 'unpaid' | 'deleted';
    };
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
  Group: { component: GroupScreen, path: 'group/:teamId' },
  ExpenseSearch: { component: ExpenseSearchScreen, path: 'group/:teamId/search' },
  GroupSettings: { component: GroupSettingsScreen, path: 'group/:teamId/settings' },
  Payments: { component: PaymentsScreen, path: 'group/:teamId/payments' },
  Expense: { component: ExpenseScreen, path: 'expense/:expenseId' },
  Payment: { component: PaymentScreen, path: 'payment/:settlementId' },
  Members: { component: MembersScreen, path: 'members/:teamId' },
  Categories: { component: CategoriesScreen, path: 'categories' },
  Join: { component: JoinScreen, path: 'join' },
};
