import { useMemo } from 'react';
import { listApprovals, type Approval } from '@/core/business/approvalQueue';
import { useRecordView } from './useRecordView';
import { useTeams } from './useTeam';

/** The tasks and expenses that the signed-in user can decide, longest waiting first. */
export function useWaitingApprovals(): Approval[] {
  const view = useRecordView('task', 'businessExpense');
  const teams = useTeams('business');
  return useMemo(() => {
    const managedTeamIds = teams.filter(({ canManage }) => canManage).map(({ team }) => team.id);
    return listApprovals(view, managedTeamIds);
  }, [view, teams]);
}

/** The queue of one team, whatever the signed-in user's role. Empty if `teamId` is undefined. */
export function useTeamApprovals(teamId: string | undefined): Approval[] {
  const view = useRecordView('task', 'businessExpense');
  return useMemo(() => (teamId ? listApprovals(view, [teamId]) : []), [view, teamId]);
}
