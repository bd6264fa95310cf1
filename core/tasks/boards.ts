import type { CommandContext } from '@/core/commands/context';
import { insertRecord } from '@/core/commands/write';
import { deriveId } from '@/core/ids';
import type { Board } from './records';

const DEFAULT_COLUMNS = ['To do', 'In progress', 'Done'];

export function getPersonalBoardId(userId: string): string {
  return deriveId(userId, 'personalBoard');
}

export function getProjectBoardId(projectId: string): string {
  return deriveId(projectId, 'projectBoard');
}

function getColumnAt({ id, columns }: Board, index: number): string {
  const column = columns[index];
  if (column === undefined) throw new Error(`board ${id} has no column at index ${index}`);
  return column;
}

export function getFirstColumn(board: Board): string {
  return getColumnAt(board, 0);
}

export function getLastColumn(board: Board): string {
  return getColumnAt(board, board.columns.length - 1);
}

/** Creates the board of the user `context.actorId`. */
export function createPersonalBoard(context: CommandContext): Promise<Board> {
  return insertRecord(context, 'board', {
    id: getPersonalBoardId(context.actorId),
    teamId: null,
    userId: context.actorId,
    projectId: null,
    columns: DEFAULT_COLUMNS,
  });
}

/** The caller checks permission. */
export function createProjectBoard(
  context: CommandContext,
  { projectId, teamId }: { projectId: string; teamId: string }
): Promise<Board> {
  return insertRecord(context, 'board', {
    id: getProjectBoardId(projectId),
    teamId,
    userId: null,
    projectId,
    columns: DEFAULT_COLUMNS,
  });
}
