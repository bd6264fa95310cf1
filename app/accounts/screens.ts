import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    Account: { accountId: string };
    Transaction: { transactionId: string };
    /** `categoryId` is "none" for transactions without a category. */
    Transactions: { categoryId?: string; month?: string } | undefined;
  }
}

export const accountScreens: ScreenRegistry = {};
