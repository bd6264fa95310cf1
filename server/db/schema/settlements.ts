import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { settlementStatusSchema } from '@/core/settlements/records';
import { amount, checkEnum, checkPositiveAmount, createBaseColumns } from '../columns';
import { expenses } from './expenses';
import { memberships, teams } from './teams';

export const settlements = pgTable(
  'settlements',
  {
    ...createBaseColumns(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
    fromId: uuid()
      .notNull()
      .references(() => memberships.id),
    toId: uuid()
      .notNull()
      .references(() => memberships.id),
    amount: amount().notNull(),
    date: date().notNull(),
    note: text().notNull(),
    status: text().notNull(),
    expenseId: uuid().references(() => expenses.id),
    sequence: integer(),
    mergedIntoId: uuid(),
    createdBy: uuid()
      .notNull()
      .references(() => memberships.id),
    importId: uuid(),
  },
  (table) => [
    index().on(table.teamId),
    index().on(table.fromId),
    index().on(table.expenseId),
    index().on(table.importId),
    checkPositiveAmount(table.amount),
    checkEnum(table.status, settlementStatusSchema),
    check('settlements_parties_check', sql`${table.fromId} <> ${table.toId}`),
  ]
);

export const settlementTables = { settlement: settlements };
