import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { importEditActionSchema } from '@/core/imports/records';
import { checkEnum, createBaseColumns, epochMilliseconds } from '../columns';
import { users } from './users';

export const imports = pgTable(
  'imports',
  {
    ...createBaseColumns(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    fileName: text().notNull(),
    // Neither is a foreign key: an import does not stop its emptied account or its group from being deleted.
    accountId: uuid(),
    groupId: uuid(),
    mapping: jsonb(),
    fingerprint: text(),
    addedCount: integer().notNull(),
    matchedCount: integer().notNull(),
    undoneAt: epochMilliseconds(),
  },
  (table) => [index().on(table.userId), index().on(table.accountId)]
);

export const importEdits = pgTable(
  'import_edits',
  {
    ...createBaseColumns(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    importId: uuid()
      .notNull()
      .references(() => imports.id),
    transactionId: uuid().notNull(),
    action: text().notNull(),
    before: jsonb().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.importId), checkEnum(table.action, importEditActionSchema)]
);

export const importTables = { import: imports, importEdit: importEdits };
