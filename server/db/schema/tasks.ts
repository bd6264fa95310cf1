import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { taskPrioritySchema, taskStatusSchema } from '@/core/tasks/records';
import { checkEnum, checkOneScope, createBaseColumns, epochMilliseconds } from '../columns';
import { projects } from './business';
import { memberships, teams } from './teams';
import { users } from './users';

function createBoardScopeColumns() {
  return {
    ...createBaseColumns(),
    teamId: uuid().references(() => teams.id),
    userId: uuid().references(() => users.id),
  };
}

function createBoardScopeConstraints({
  teamId,
  userId,
}: Record<'teamId' | 'userId', ExtraConfigColumn>): PgTableExtraConfigValue[] {
  return [index().on(teamId), index().on(userId), checkOneScope(teamId, userId)];
}

export const boards = pgTable(
  'boards',
  {
    ...createBoardScopeColumns(),
    projectId: uuid().references(() => projects.id),
    columns: jsonb().notNull(),
  },
  (table) => [...createBoardScopeConstraints(table), index().on(table.projectId)]
);

export const tasks = pgTable(
  'tasks',
  {
    ...createBoardScopeColumns(),
    boardId: uuid()
      .notNull()
      .references(() => boards.id),
    projectId: uuid().references(() => projects.id),
    title: text().notNull(),
    description: text().notNull(),
    column: text().notNull(),
    previousColumn: text(),
    priority: text().notNull(),
    labels: jsonb().notNull(),
    assigneeIds: jsonb().notNull(),
    dueAt: date(),
    remindAt: epochMilliseconds(),
    status: text().notNull(),
    createdBy: uuid().references(() => memberships.id),
    finishedBy: uuid().references(() => memberships.id),
    submittedAt: epochMilliseconds(),
    decidedAt: epochMilliseconds(),
    completedAt: epochMilliseconds(),
    updatedAt: epochMilliseconds().notNull(),
  },
  (table) => [
    ...createBoardScopeConstraints(table),
    index().on(table.boardId),
    index().on(table.projectId),
    index().on(table.createdBy),
    index().on(table.finishedBy),
    index()
      .on(table.remindAt)
      .where(sql`${table.remindAt} is not null`),
    checkEnum(table.priority, taskPrioritySchema),
    checkEnum(table.status, taskStatusSchema),
  ]
);

export const checklistItems = pgTable(
  'checklist_items',
  {
    ...createBoardScopeColumns(),
    taskId: uuid()
      .notNull()
      .references(() => tasks.id),
    text: text().notNull(),
    done: boolean().notNull(),
    order: integer().notNull(),
  },
  (table) => [...createBoardScopeConstraints(table), index().on(table.taskId)]
);

export const comments = pgTable(
  'comments',
  {
    ...createBoardScopeColumns(),
    taskId: uuid()
      .notNull()
      .references(() => tasks.id),
    authorId: uuid().references(() => memberships.id),
    body: text().notNull(),
    isRejection: boolean().notNull(),
  },
  (table) => [...createBoardScopeConstraints(table), index().on(table.taskId), index().on(table.authorId)]
);

export const taskTables = { board: boards, task: tasks, checklistItem: checklistItems, comment: comments };
