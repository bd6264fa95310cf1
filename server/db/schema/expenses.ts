import { boolean, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { splitModeSchema } from '@/core/expenses/records';
import { amount, checkEnum, checkPositiveAmount, createBaseColumns, currencyCode, epochMilliseconds } from '../columns';
import { categories } from './categories';
import { memberships, teams } from './teams';

export const expenses = pgTable(
  'expenses',
  {
    ...createBaseColumns(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
    amount: amount().notNull(),
    currency: currencyCode().notNull(),
    isRefund: boolean().notNull(),
    rate: text(),
    chargedAmount: amount(),
    payers: jsonb().notNull(),
    splitMode: text().notNull(),
    participants: jsonb().notNull(),
    groupAmount: amount().notNull(),
    paidAmounts: jsonb().notNull(),
    shares: jsonb().notNull(),
    categoryId: uuid().references(() => categories.id),
    date: date().notNull(),
    note: text().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => memberships.id),
    sequence: integer().notNull(),
    recurrenceId: uuid(),
    importId: uuid(),
    deletedAt: epochMilliseconds(),
  },
  (table) => [
    index().on(table.teamId),
    index().on(table.importId),
    index().on(table.categoryId),
    index().on(table.createdBy),
    checkPositiveAmount(table.amount),
    checkEnum(table.splitMode, splitModeSchema),
  ]
);

export const expenseTables = { expense: expenses };
