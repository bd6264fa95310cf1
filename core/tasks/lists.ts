import { compareText, defineSortedList, defineTotals } from '@/core/records/projections';
import { taskPrioritySchema, type Task } from './records';
import { isUnfinished } from './status';

/** Sorts after every valid date. */
const NO_DUE_DATE = '9999-12-31';

const getPriorityRank = ({ priority }: Task): number => taskPrioritySchema.options.indexOf(priority);
const getFinishTime = (task: Task): number => (isUnfinished(task) ? 0 : (task.submittedAt ?? task.completedAt ?? 0));

/** Orders finished tasks newest first, and the others by priority, then due date, then creation. */
export function compareTasks(a: Task, b: Task): number {
  return (
    getFinishTime(b) - getFinishTime(a) ||
    getPriorityRank(b) - getPriorityRank(a) ||
    compareText(a.dueAt ?? NO_DUE_DATE, b.dueAt ?? NO_DUE_DATE) ||
    a.createdAt - b.createdAt
  );
}

export const boardTasks = defineSortedList('task', 'boardId', compareTasks);
export const unfinishedBoardTasks = defineSortedList('task', 'boardId', compareTasks, isUnfinished);
export const boardStatusCounts = defineTotals('task', 'boardId', ({ status }, addToTotal) => addToTotal(status, 1));
export const checklistItemsInOrder = defineSortedList('checklistItem', 'taskId', (a, b) => a.order - b.order);
export const commentsOldestFirst = defineSortedList('comment', 'taskId', (a, b) => a.createdAt - b.createdAt);
