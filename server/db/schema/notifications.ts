import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { amount, createBaseColumns, currencyCode } from '../columns';
import { users } from './users';

export const notifications = pgTable(
  'notifications',
  {
    ...createBaseColumns(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text().notNull(),
    targetType: text().notNull(),
    targetId: uuid().notNull(),
    read: boolean().notNull(),
    actorId: uuid().references(() => users.id),
    actorName: text().notNull(),
    subject: text().notNull(),
    amount: amount(),
    currency: currencyCode(),
  },
  (table) => [index().on(table.userId, table.createdAt), index().on(table.actorId)]
);

export const notificationTables = { notification: notifications };
