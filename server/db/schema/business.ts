import { boolean, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { approvalStatusSchema } from '@/core/business/records';
import { amount, checkEnum, checkPositiveAmount, createBaseColumns, currencyCode, epochMilliseconds } from '../columns';
import { categories } from './categories';
import { memberships, teams } from './teams';

export const projects = pgTable(
  'projects',
  {
    ...createBaseColumns(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
    name: text().notNull(),
    budgetLimit: amount().notNull(),
    requireApproval: boolean().notNull(),
  },
  (table) => [index().on(table.teamId), checkPositiveAmount(table.budgetLimit)]
);

export const businessExpenses = pgTable(
  'business_expenses',
  {
    ...createBaseColumns(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
    projectId: uuid().references(() => projects.id),
    amount: amount().notNull(),
    currency: currencyCode().notNull(),
    rate: text(),
    chargedAmount: amount(),
    teamAmount: amount().notNull(),
    payerId: uuid()
      .notNull()
      .references(() => memberships.id),
    categoryId: uuid().references(() => categories.id),
    date: date().notNull(),
    note: text().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => memberships.id),
    approvalStatus: text().notNull(),
    submittedAt: epochMilliseconds(),
    decidedAt: epochMilliseconds(),
    decidedBy: uuid().references(() => memberships.id),
    rejectionNote: text(),
  },
  (table) => [
    index().on(table.teamId),
    index().on(table.projectId),
    index().on(table.categoryId),
    checkPositiveAmount(table.amount),
    checkPositiveAmount(table.teamAmount),
    checkEnum(table.approvalStatus, approvalStatusSchema),
  ]
);

export const budgetAlerts = pgTable(
  'budget_alerts',
  {
    ...createBaseColumns(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
    projectId: uuid().references(() => projects.id),
    budgetLimit: amount().notNull(),
    percent: integer().notNull(),
  },
  (table) => [index().on(table.teamId)]
);

export const businessTables = { project: projects, businessExpense: businessExpenses, budgetAlert: budgetAlerts };
