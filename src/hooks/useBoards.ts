import { t } from 'i18next';
import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import type { RecordView } from '@/core/records/memoryDatabase';
import type { Totals } from '@/core/records/projections';
import { canEditTasks } from '@/core/tasks/access';
import { boardStatusCounts, boardTasks } from '@/core/tasks/lists';
import type { Board, Task } from '@/core/tasks/records';
import { useUserId } from './useCurrentUser';
import { useRecordView } from './useRecordView';
import { getTeamDetails, type TeamDetails } from './useTeam';

/** A board as the signed-in user sees it. */
export interface BoardDetails extends Board {
  name: string;
  /** Undefined for the personal board. */
  teamDetails: TeamDetails | undefined;
  requireApproval: boolean;
  canEdit: boolean;
  /** Returns "You" for the signed-in user, who is the only person on the personal board. */
  getMemberName: (memberId: string | null) => string;
  /** Like `getMemberName`, for a user id. */
  getUserName: (userId: string | null) => string;
}

export interface ColumnTasks {
  name: string;
  tasks: readonly Task[];
}

function getBoardDetails(
  view: RecordView<'project' | 'team' | 'membership'>,
  board: Board,
  userId: string
): BoardDetails {
  const project = view.get('project', board.projectId);
  const teamDetails = getTeamDetails(view, board.teamId, userId);
  return {
    ...board,
    name: project?.name ?? t('tasks:personalBoard'),
    teamDetails,
    requireApproval: project?.requireApproval ?? false,
    canEdit: canEditTasks(teamDetails?.actor, board) && !teamDetails?.team.archived,
    getMemberName: (memberId) => teamDetails?.getMemberName(memberId) ?? t('common:you'),
    getUserName: (id) => teamDetails?.getUserName(id) ?? t('common:you'),
  };
}

/** Undefined if the board does not exist or the user cannot see it. */
export function useBoard(boardId: string | undefined): BoardDetails | undefined {
  const view = useRecordView('board', 'project', 'team', 'membership');
  const userId = useUserId();
  return useMemo(() => {
    const board = view.get('board', boardId);
    return board && getBoardDetails(view, board, userId);
  }, [view, boardId, userId]);
}

/** The personal board and every project board, by name. */
export function useBoards(): BoardDetails[] {
  const view = useRecordView('board', 'project', 'team', 'membership');
  const userId = useUserId();
  return useMemo(() => {
    const boards = view.listAll('board').map((board) => getBoardDetails(view, board, userId));
    return sortBy(boards, ({ name }) => name.toLowerCase());
  }, [view, userId]);
}

export function useBoardColumns({ id, columns }: Board): ColumnTasks[] {
  const tasks = useRecordView('task').project(boardTasks, id);
  return useMemo(
    () => columns.map((name) => ({ name, tasks: tasks.filter(({ column }) => column === name) })),
    [columns, tasks]
  );
}

/** The number of tasks on the board, keyed by status. */
export function useBoardStatusCounts(boardId: string): Totals {
  return useRecordView('task').project(boardStatusCounts, boardId);
}
