import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { FieldValues } from '@/core/activity/records';
import { createBaseColumns } from '../columns';
import { createScopeColumns, createScopeConstraints } from '../scopeColumns';
import { users } from './users';

export const activities = pgTable(
  'activities',
  {
    ...createBaseColumns(),
    ...createScopeColumns(),
    entityType: text().notNull(),
    entityId: uuid().notNull(),
    actorId: uuid().references(() => users.id),
    action: text().notNull(),
    before: jsonb().$type<FieldValues>().notNull(),
    after: jsonb().$type<FieldValues>().notNull(),
  },
  (table) => [...createScopeConstraints(table), index().on(table.entityId, table.createdAt), index().on(table.actorId)]
);

export const activityTables = { activity: activities };
