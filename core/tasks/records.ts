import { z } from 'zod';
import { LIMITS } from '@/core/limits';
import { defineRecord, getScopeFromFields } from '@/core/records/definition';
import {
  baseRecordSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  noteSchema,
  timestampSchema,
} from '@/core/records/fields';

export const TASK_LIMITS = { labelCount: 10, labelLength: 30, checklistItemCount: 100 } as const;

export const taskPrioritySchema = z.enum(['low', 'medium', 'high', 'urgent']);
export type TaskPriority = z.infer<typeof taskPrioritySchema>;

export const taskStatusSchema = z.enum(['open', 'submitted', 'approved', 'rejected', 'done']);
export type TaskStatus = z.infer<typeof taskStatusSchema>;

export const taskTitleSchema = createTextSchema(LIMITS.titleLength).min(1, 'Enter a title');
export const taskDescriptionSchema = createTextSchema(LIMITS.descriptionLength);
export const taskLabelsSchema = z
  .array(createTextSchema(TASK_LIMITS.labelLength).min(1, 'Enter a label'))
  .max(TASK_LIMITS.labelCount, `Use at most ${TASK_LIMITS.labelCount} labels`)
  .overwrite((labels) => [...new Set(labels)]);
export const assigneeIdsSchema = z
  .array(idSchema)
  .max(LIMITS.memberCount)
  .overwrite((ids) => [...new Set(ids)]);
export const checklistTextSchema = createTextSchema(LIMITS.titleLength).min(1, 'Enter the item');
export const commentBodySchema = noteSchema.min(1, 'Write a comment');
export const rejectionNoteSchema = noteSchema.min(1, 'Say what needs to change');

/** Records of a project board have `teamId`. Those of a personal board have `userId`. */
const boardScopeSchema = baseRecordSchema.extend({ teamId: idSchema.nullable(), userId: idSchema.nullable() });

const boardSchema = boardScopeSchema.extend({
  projectId: idSchema.nullable(),
  /** Column names from left to right. The last one holds finished work. */
  columns: z.array(z.string()),
});
export type Board = z.infer<typeof boardSchema>;

/** People are membership ids. On a personal board, those fields are null or empty. */
export const taskSchema = boardScopeSchema.extend({
  boardId: idSchema,
  projectId: idSchema.nullable(),
  title: taskTitleSchema,
  description: taskDescriptionSchema,
  column: z.string(),
  /** The column before the last move. A rejection returns the task to it. */
  previousColumn: z.string().nullable(),
  priority: taskPrioritySchema,
  labels: taskLabelsSchema,
  assigneeIds: assigneeIdsSchema,
  /** A calendar date, so that it reads the same in every member's time zone. */
  dueAt: dateSchema.nullable(),
  remindAt: timestampSchema.nullable(),
  status: taskStatusSchema,
  createdBy: idSchema.nullable(),
  /** Who moved the task to the last column. */
  finishedBy: idSchema.nullable(),
  submittedAt: timestampSchema.nullable(),
  /** When the submission at `submittedAt` was approved or rejected. */
  decidedAt: timestampSchema.nullable(),
  /** Set while the status is `done` or `approved`. */
  completedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});
export type Task = z.infer<typeof taskSchema>;

const checklistItemSchema = boardScopeSchema.extend({
  taskId: idSchema,
  text: checklistTextSchema,
  done: z.boolean(),
  order: z.int(),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

const commentSchema = boardScopeSchema.extend({
  taskId: idSchema,
  /** Membership id. Null on a personal board. */
  authorId: idSchema.nullable(),
  body: commentBodySchema,
  /** True for the note that a manager gave with a rejection. */
  isRejection: z.boolean(),
});
export type TaskComment = z.infer<typeof commentSchema>;

export const taskRecords = {
  board: defineRecord({ schema: boardSchema, indexes: ['teamId', 'userId'], getScope: getScopeFromFields }),
  task: defineRecord({
    schema: taskSchema,
    indexes: ['teamId', 'userId', 'boardId', 'projectId'],
    getScope: getScopeFromFields,
  }),
  checklistItem: defineRecord({
    schema: checklistItemSchema,
    indexes: ['teamId', 'userId', 'taskId'],
    getScope: getScopeFromFields,
  }),
  comment: defineRecord({
    schema: commentSchema,
    indexes: ['teamId', 'userId', 'taskId'],
    getScope: getScopeFromFields,
  }),
};
