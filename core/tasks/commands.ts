import difference from 'lodash/difference';
import { z } from 'zod';
import { deleteAttachments } from '@/core/attachments/commands';
import { applyEdit } from '@/core/commands/applyEdit';
import type { CommandContext } from '@/core/commands/context';
import { defineCommand } from '@/core/commands/definition';
import { assertAllowed, Refusal } from '@/core/commands/refusal';
import { deleteRecord, insertRecord, requireRecord, updateRecord } from '@/core/commands/write';
import { dateSchema, idInputSchema, idSchema, nameSchema, timestampSchema } from '@/core/records/fields';
import {
  canBeAssigned,
  canDecideTasks,
  canDeleteTask,
  requireBoardAccess,
  requireTaskAccess,
  type BoardAccess,
  type TaskAccess,
} from './access';
import { approvalCommands } from './approval';
import { getFirstColumn, getLastColumn } from './boards';
import { appendChecklistItems, checklistCommands, newChecklistSchema } from './checklist';
import { commentCommands } from './comments';
import { notifyMembers } from './notifyMembers';
import {
  assigneeIdsSchema,
  taskDescriptionSchema,
  taskLabelsSchema,
  taskPrioritySchema,
  taskTitleSchema,
  type Board,
  type Task,
  type TaskStatus,
} from './records';
import { getProgressFields, getStatusAfterMove } from './status';

const createTaskInputSchema = z.strictObject({
  id: idSchema,
  boardId: idSchema,
  title: taskTitleSchema,
  description: taskDescriptionSchema.default(''),
  /** Defaults to the first column. */
  column: nameSchema.optional(),
  priority: taskPrioritySchema.default('medium'),
  labels: taskLabelsSchema.default([]),
  assigneeIds: assigneeIdsSchema.default([]),
  dueAt: dateSchema.nullable().default(null),
  remindAt: timestampSchema.nullable().default(null),
  checklist: newChecklistSchema.default([]),
});

const updateTaskInputSchema = z.strictObject({
  id: idSchema,
  title: taskTitleSchema.optional(),
  description: taskDescriptionSchema.optional(),
  column: nameSchema.optional(),
  priority: taskPrioritySchema.optional(),
  labels: taskLabelsSchema.optional(),
  assigneeIds: assigneeIdsSchema.optional(),
  dueAt: dateSchema.nullable().optional(),
  remindAt: timestampSchema.nullable().optional(),
});

/** Returns `column` with the status that a task of `status` takes on entering it. */
async function resolveMove(
  context: CommandContext,
  board: Board,
  status: TaskStatus,
  column: string
): Promise<Pick<Task, 'column' | 'status'>> {
  if (!board.columns.includes(column)) throw new Refusal(422, 'Choose a column of this board');
  const project = board.projectId === null ? null : await requireRecord(context, 'project', board.projectId);
  const isLastColumn = column === getLastColumn(board);
  return {
    column,
    status: getStatusAfterMove(status, { isLastColumn, requireApproval: project?.requireApproval ?? false }),
  };
}

function assertAssignable({ members }: BoardAccess, memberIds: readonly string[]): void {
  for (const memberId of memberIds) {
    const member = members.find(({ id }) => id === memberId);
    assertAllowed(member);
    if (!canBeAssigned(member)) throw new Refusal(409, 'Viewers and former members cannot be assigned tasks');
  }
}

/** Notifies new assignees, and managers of a new submission. `previous` is undefined for a new task. */
async function notifyOfChanges(context: CommandContext, access: TaskAccess, previous?: Task): Promise<void> {
  const { task, members } = access;
  await notifyMembers(context, access, 'taskAssigned', difference(task.assigneeIds, previous?.assigneeIds ?? []));
  if (task.status === 'submitted' && previous?.status !== 'submitted') {
    const managerIds = members.filter(canDecideTasks).map(({ id }) => id);
    await notifyMembers(context, access, 'approvalRequested', managerIds);
  }
}

/** Writes no activity entry: the history shows the creation from `createdBy` and `createdAt`. */
async function createTask(
  context: CommandContext,
  { column, checklist, ...fields }: z.output<typeof createTaskInputSchema>
): Promise<void> {
  const access = await requireBoardAccess(context, fields.boardId);
  const { board } = access;
  const memberId = access.actor?.id ?? null;
  assertAssignable(access, fields.assigneeIds);
  const move = await resolveMove(context, board, 'open', column ?? getFirstColumn(board));
  const task = await insertRecord(context, 'task', {
    ...fields,
    ...move,
    ...getProgressFields(move.status, memberId, context.now),
    teamId: board.teamId,
    userId: board.userId,
    projectId: board.projectId,
    previousColumn: null,
    createdBy: memberId,
    updatedAt: context.now,
  });
  await appendChecklistItems(context, task, checklist);
  await notifyOfChanges(context, { ...access, task });
}

async function updateTask(
  context: CommandContext,
  { id, column, ...fields }: z.output<typeof updateTaskInputSchema>
): Promise<void> {
  const access = await requireTaskAccess(context, id);
  const { task: previous, board, actor } = access;
  assertAssignable(access, difference(fields.assigneeIds, previous.assigneeIds));

  const isMove = column !== undefined && column !== previous.column;
  // The status follows from the column, so the two merge as one field.
  const groups = isMove ? { column: await resolveMove(context, board, previous.status, column) } : {};
  const { record: edited, changedKeys } = applyEdit(context, 'task', previous, { ...fields, column }, groups);
  if (changedKeys.length === 0) return;

  const task = updateRecord(context, 'task', edited, {
    ...(edited.column !== previous.column && { previousColumn: previous.column }),
    ...(edited.status !== previous.status && getProgressFields(edited.status, actor?.id ?? null, context.now)),
    updatedAt: context.now,
  });
  await notifyOfChanges(context, { ...access, task }, previous);
}

async function deleteTask(context: CommandContext, { id }: z.output<typeof idInputSchema>): Promise<void> {
  const { task, actor } = await requireTaskAccess(context, id);
  assertAllowed(canDeleteTask(actor, task));
  const { records } = context;
  for (const item of await records.list('checklistItem', 'taskId', id)) deleteRecord(context, 'checklistItem', item);
  for (const comment of await records.list('comment', 'taskId', id)) deleteRecord(context, 'comment', comment);
  for (const activity of await records.list('activity', 'entityId', id)) {
    if (activity.entityType === 'task') deleteRecord(context, 'activity', activity);
  }
  await deleteAttachments(context, { parentType: 'task', parentId: id });
  deleteRecord(context, 'task', task);
}

export const taskCommands = {
  'task.create': defineCommand({ input: createTaskInputSchema, run: createTask }),
  'task.update': defineCommand({ editedType: 'task', input: updateTaskInputSchema, run: updateTask }),
  'task.delete': defineCommand({ input: idInputSchema, run: deleteTask }),
  ...approvalCommands,
  ...checklistCommands,
  ...commentCommands,
};
