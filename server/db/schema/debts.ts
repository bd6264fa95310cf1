import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { debtDirectionSchema, debtStatusSchema } from '@/core/debts/records';
import { amount, checkEnum, checkPositiveAmount, createBaseColumns, currencyCode } from '../columns';
import { users } from './users';

export const debts = pgTable(
  'debts',
  {
    ...createBaseColumns(),
    lenderId: uuid().references(() => users.id),
    borrowerId: uuid().references(() => users.id),
    counterpartyName: text().notNull(),
    direction: text().notNull(),
    amount: amount().notNull(),
    currency: currencyCode().notNull(),
    dueAt: date(),
    status: text().notNull(),
  },
  (table) => [
    index().on(table.lenderId),
    index().on(table.borrowerId),
    checkEnum(table.direction, debtDirectionSchema),
    checkEnum(table.status, debtStatusSchema),
    checkPositiveAmount(table.amount),
  ]
);

export const debtTables = { debt: debts };
