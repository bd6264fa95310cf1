import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../columns';
import { accounts } from './accounts';

/** One row per reminder sent, written in the transaction of its notifications so that none is sent twice. */
export const sentReminders = pgTable(
  'sent_reminders',
  {
    /** The id of a task, debt or account. */
    targetId: uuid().notNull(),
    /** Distinguishes the reminders of one target, for example by due date. */
    occurrence: text().notNull(),
    sentAt: epochMilliseconds().notNull(),
  },
  (table) => [primaryKey({ columns: [table.targetId, table.occurrence] }), index().on(table.sentAt)]
);

/** The last check of each card's bill. Its result holds until `expiresAt` or until the owner's records change. */
export const cardBillChecks = pgTable('card_bill_checks', {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  /** The owner's feed clock before the check. */
  feedClock: epochMilliseconds().notNull(),
  expiresAt: epochMilliseconds().notNull(),
});
