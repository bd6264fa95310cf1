import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { useMemo } from 'react';
import { getSpending, type Spending } from '@/core/business/budgets';
import { listBusinessExpenses } from '@/core/business/expenseLists';
import type { BusinessExpense, Project } from '@/core/business/records';
import { getProjectBoardId } from '@/core/tasks/boards';
import { boardStatusCounts } from '@/core/tasks/lists';
import type { TaskStatus } from '@/core/tasks/records';
import { isCurrentMember } from '@/core/teams/access';
import { useRecordView } from './useRecordView';
import { useTeams, type TeamDetails } from './useTeam';

/** The business teams that the user is a current member of, by name. */
export function useBusinessTeams(): TeamDetails[] {
  const teams = useTeams('business');
  return useMemo(() => teams.filter(({ actor }) => isCurrentMember(actor)), [teams]);
}

/** The projects of one team, or of all the user's teams if `teamId` is omitted, by name. */
export function useProjects(teamId?: string): Project[] {
  const view = useRecordView('project');
  const projects = teamId ? view.list('project', 'teamId', teamId) : view.listAll('project');
  return useMemo(() => sortBy(projects, ({ name }) => name.toLowerCase()), [projects]);
}

/** The spending of one project, or of the whole team if `projectId` is null. */
export function useBudgetSpending(teamId: string, projectId: string | null): Spending {
  return getSpending(useRecordView('businessExpense'), teamId, projectId);
}

/** The expenses of one project, or of the whole team if `projectId` is null, newest first. */
export function useBusinessExpenses(teamId: string, projectId: string | null): readonly BusinessExpense[] {
  return listBusinessExpenses(useRecordView('businessExpense'), teamId, projectId);
}

/** Returns a function that counts the tasks of a project that have one of `statuses`. */
export function useTaskCounter(): (project: Project, statuses: readonly TaskStatus[]) => number {
  const view = useRecordView('task');
  return (project, statuses) => {
    const statusCounts = view.project(boardStatusCounts, getProjectBoardId(project.id));
    return sumBy(statuses, (status) => statusCounts.get(status) ?? 0);
  };
}
