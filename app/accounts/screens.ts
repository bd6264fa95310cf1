import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';
import { AccountScreen } from './account';
import { TransactionScreen } from './transaction';
import { TransactionsScreen } from './transactions';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    Account: { accountId: string };
    Transaction: { transactionId: string };
    /** `categoryId` is "none" for transactions without a category. */
    Transactions: { categoryId?: string; month?: string } | undefined;
  }
}

export const accountScreens: ScreenRegistry = {
  Account: { component: AccountScreen, path: 'account/:accountId' },
  Transaction: { component: TransactionScreen, path: 'transaction/:transactionId' },
  Transactions: { component: TransactionsScreen, path: 'transactions' },
};
