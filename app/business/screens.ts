import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    Teams: undefined;
    Team: { teamId: string };
    Project: { projectId: string };
    BusinessExpense: { businessExpenseId: string };
    Approvals: undefined;
    Reports: { projectId?: string } | undefined;
  }
}

export const businessScreens: ScreenRegistry = {};
