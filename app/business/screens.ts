import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';
import { ApprovalsScreen } from './approvals';
import { BusinessExpenseScreen } from './business-expense';
import { ProjectScreen } from './project';
import { ReportsScreen } from './reports';
import { TeamScreen } from './team';
import { TeamsScreen } from './teams';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    Teams: undefined;
    Team: { teamId: string; tab?: 'overview' | 'expenses' };
    Project: { projectId: string };
    BusinessExpense: { businessExpenseId: string };
    /** With `teamId`, the queue of that team. Without it, everything that the user can decide. */
    Approvals: { teamId?: string } | undefined;
    Reports: { projectId?: string } | undefined;
  }
}

export const businessScreens: ScreenRegistry = {
  Teams: { component: TeamsScreen, path: 'teams' },
  Team: { component: TeamScreen, path: 'team/:teamId' },
  Project: { component: ProjectScreen, path: 'project/:projectId' },
  BusinessExpense: { component: BusinessExpenseScreen, path: 'business-expense/:businessExpenseId' },
  Approvals: { component: ApprovalsScreen, path: 'approvals' },
  Reports: { component: ReportsScreen, path: 'reports' },
};
