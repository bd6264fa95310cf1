import { isNull, sql } from 'drizzle-orm';
import { check, date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { frequencySchema } from '@/core/recurrences/records';
import { checkEnum, checkOneScope, createBaseColumns } from '../columns';
import { accounts } from './accounts';
import { memberships, teams } from './teams';
import { users } from './users';

export const recurrences = pgTable(
  'recurrences',
  {
    ...createBaseColumns(),
    teamId: uuid().references(() => teams.id),
    userId: uuid().references(() => users.id),
    createdBy: uuid().references(() => memberships.id),
    template: jsonb().notNull(),
    accountId: uuid().references(() => accounts.id),
    toAccountId: uuid().references(() => accounts.id),
    frequency: text().notNull(),
    anchorDate: date().notNull(),
    lastPostedDate: date().notNull(),
    nextDate: date().notNull(),
    pauseReason: text(),
  },
  (table) => [
    index().on(table.teamId),
    index().on(table.userId),
    index().on(table.createdBy),
    index().on(table.accountId),
    index().on(table.toAccountId),
    index().on(table.nextDate).where(isNull(table.pauseReason)),
    checkOneScope(table.teamId, table.userId),
    checkEnum(table.frequency, frequencySchema),
    check('recurrences_next_date_check', sql`${table.nextDate} > ${table.lastPostedDate}`),
  ]
);

export const recurrenceTables = { recurrence: recurrences };
