import { customType, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { attachmentParentTypeSchema } from '@/core/attachments/records';
import { checkEnum, createBaseColumns } from '../columns';
import { createScopeColumns, createScopeConstraints } from '../scopeColumns';
import { users } from './users';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const attachments = pgTable(
  'attachments',
  {
    ...createBaseColumns(),
    ...createScopeColumns(),
    parentType: text().notNull(),
    parentId: uuid().notNull(),
    fileKey: text().notNull(),
    fileName: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    uploadedBy: uuid().references(() => users.id),
  },
  (table) => [
    ...createScopeConstraints(table),
    index().on(table.parentId),
    index().on(table.uploadedBy),
    checkEnum(table.parentType, attachmentParentTypeSchema),
  ]
);

/** Not synced. The cascade removes the bytes whichever way their attachment is deleted. */
export const attachmentContents = pgTable('attachment_contents', {
  attachmentId: uuid()
    .primaryKey()
    .references(() => attachments.id, { onDelete: 'cascade' }),
  bytes: bytea().notNull(),
});

export const attachmentTables = { attachment: attachments };
