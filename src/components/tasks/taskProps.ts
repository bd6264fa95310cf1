import type { Task } from '@/core/tasks/records';
import type { BoardDetails } from '@/src/hooks/useBoards';

export interface TaskProps {
  task: Task;
  /** The board that `task` is on. */
  board: BoardDetails;
}
