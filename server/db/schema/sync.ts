import { boolean, pgTable, primaryKey, smallint, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../columns';
import { users } from './users';

/** The last stamp issued in each user's feed. Locking the row makes stamps commit in order. */
export const feedClocks = pgTable('feed_clocks', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  clock: epochMilliseconds().notNull(),
});

/** One row per record that a user sees or once saw, stamped at its last change. */
export const feedEntries = pgTable(
  'feed_entries',
  {
    userId: uuid()
      .notNull()
      .references(() => feedClocks.userId, { onDelete: 'cascade' }),
    recordId: uuid().notNull(),
    recordType: text().notNull(),
    stamp: epochMilliseconds().notNull(),
    isVisible: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.recordId, table.recordType, table.userId] }),
    uniqueIndex().on(table.userId, table.stamp),
  ]
);

/** The result of every mutation received, so that one sent twice applies once. */
export const mutationResults = pgTable(
  'mutation_results',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    status: smallint().notNull(),
    message: text(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })]
);
