import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { categoryKindSchema } from '@/core/categories/records';
import { checkEnum, checkOneScope, createBaseColumns } from '../columns';
import { teams } from './teams';
import { users } from './users';

export const categories = pgTable(
  'categories',
  {
    ...createBaseColumns(),
    teamId: uuid().references(() => teams.id),
    userId: uuid().references(() => users.id),
    name: text().notNull(),
    kind: text().notNull(),
    icon: text().notNull(),
    position: integer().notNull(),
    archived: boolean().notNull(),
  },
  (table) => [
    index().on(table.teamId),
    index().on(table.userId),
    checkOneScope(table.teamId, table.userId),
    checkEnum(table.kind, categoryKindSchema),
  ]
);

export const categoryTables = { category: categories };
