import { useMemo } from 'react';
import { checklistItemsInOrder, commentsOldestFirst, compareTasks, unfinishedBoardTasks } from '@/core/tasks/lists';
import type { ChecklistItem, Task, TaskComment } from '@/core/tasks/records';
import { listResponsibleUserIds } from '@/core/tasks/responsibility';
import { useBoards } from './useBoards';
import { useUserId } from './useCurrentUser';
import { useRecordView } from './useRecordView';
import { useToday } from './useToday';

/** The unfinished tasks that the signed-in user is responsible for, outside archived teams. */
export function useOwnUnfinishedTasks(): Task[] {
  const view = useRecordView('task');
  const boards = useBoards();
  const userId = useUserId();
  return useMemo(
    () =>
      boards
        .filter(({ teamDetails }) => !teamDetails?.team.archived)
        .flatMap(({ id, teamDetails }) =>
          view
            .project(unfinishedBoardTasks, id)
            .filter((task) => listResponsibleUserIds(task, teamDetails?.members ?? []).includes(userId))
        ),
    [view, boards, userId]
  );
}

/** The user's own unfinished tasks that are due today or overdue, most urgent first. */
export function useTasksDueToday(): Task[] {
  const tasks = useOwnUnfinishedTasks();
  const today = useToday();
  return useMemo(
    () => tasks.filter(({ dueAt }) => dueAt !== null && dueAt <= today).sort(compareTasks),
    [tasks, today]
  );
}

export function useChecklist(taskId: string): readonly ChecklistItem[] {
  return useRecordView('checklistItem').project(checklistItemsInOrder, taskId);
}

export function useChecklistProgress(taskId: string): { doneCount: number; totalCount: number } {
  const items = useChecklist(taskId);
  return { doneCount: items.filter(({ done }) => done).length, totalCount: items.length };
}

export function useComments(taskId: string): readonly TaskComment[] {
  return useRecordView('comment').project(commentsOldestFirst, taskId);
}
