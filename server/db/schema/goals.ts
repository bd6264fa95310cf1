import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { amount, checkPositiveAmount, createBaseColumns, currencyCode } from '../columns';
import { transactions } from './accounts';
import { users } from './users';

export const goals = pgTable(
  'goals',
  {
    ...createBaseColumns(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    target: amount().notNull(),
    currency: currencyCode().notNull(),
    deadline: date(),
  },
  (table) => [index().on(table.userId), checkPositiveAmount(table.target)]
);

export const contributions = pgTable(
  'contributions',
  {
    ...createBaseColumns(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    goalId: uuid()
      .notNull()
      .references(() => goals.id),
    amount: amount().notNull(),
    date: date().notNull(),
    transactionId: uuid().references(() => transactions.id),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.goalId),
    index().on(table.transactionId),
    checkPositiveAmount(table.amount),
  ]
);

export const goalTables = { goal: goals, contribution: contributions };
