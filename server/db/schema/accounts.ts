import { boolean, date, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { accountTypeSchema, transactionKindSchema, transactionPurposeSchema } from '@/core/accounts/records';
import { amount, checkEnum, checkPositiveAmount, checkRange, createBaseColumns, currencyCode } from '../columns';
import { categories } from './categories';
import { users } from './users';

export const accounts = pgTable(
  'accounts',
  {
    ...createBaseColumns(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    type: text().notNull(),
    currency: currencyCode().notNull(),
    openingBalance: amount().notNull(),
    archived: boolean().notNull(),
    creditLimit: amount(),
    lastFourDigits: text(),
    statementDay: smallint(),
    dueDay: smallint(),
  },
  (table) => [
    index().on(table.userId),
    checkEnum(table.type, accountTypeSchema),
    checkPositiveAmount(table.creditLimit),
    checkRange(table.statementDay, 1, 31),
    checkRange(table.dueDay, 1, 31),
  ]
);

export const transactions = pgTable(
  'transactions',
  {
    ...createBaseColumns(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    kind: text().notNull(),
    purpose: text().notNull(),
    amount: amount().notNull(),
    categoryId: uuid().references(() => categories.id),
    date: date().notNull(),
    note: text().notNull(),
    transferPairId: uuid(),
    linkedId: uuid(),
    linkedAmount: amount(),
    linkedCurrency: currencyCode(),
    recurrenceId: uuid(),
    importId: uuid(),
    importKey: text(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.accountId),
    index().on(table.categoryId),
    index().on(table.linkedId),
    index().on(table.recurrenceId),
    index().on(table.importId),
    checkEnum(table.kind, transactionKindSchema),
    checkEnum(table.purpose, transactionPurposeSchema),
    checkPositiveAmount(table.amount),
  ]
);

export const accountTables = { account: accounts, transaction: transactions };
