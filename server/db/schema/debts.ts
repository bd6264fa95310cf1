import { sql } from 'drizzle-orm';
import { boolean, check, date, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { debtDirectionSchema, debtStatusSchema } from '@/core/debts/records';
import { amount, checkEnum, checkPositiveAmount, createBaseColumns, currencyCode, epochMilliseconds } from '../columns';
import { users } from './users';

export const debts = pgTable(
  'debts',
  {
    ...createBaseColumns(),
    lenderId: uuid().references(() => users.id),
    borrowerId: uuid().references(() => users.id),
    direction: text().notNull(),
    creatorName: text().notNull(),
    counterpartyName: text().notNull(),
    counterpartyEmail: text(),
    amount: amount().notNull(),
    currency: currencyCode().notNull(),
    dueAt: date(),
    status: text().notNull(),
    wasSignedByBoth: boolean().notNull(),
    settledProofId: uuid(),
    remindedAt: jsonb().notNull(),
  },
  (table) => [
    index().on(table.lenderId),
    index().on(table.borrowerId),
    index().on(table.dueAt),
    checkEnum(table.direction, debtDirectionSchema),
    checkEnum(table.status, debtStatusSchema),
    checkPositiveAmount(table.amount),
    check('debts_parties_check', sql`${table.lenderId} <> ${table.borrowerId}`),
  ]
);

function createDebtChildColumns() {
  return {
    ...createBaseColumns(),
    debtId: uuid()
      .notNull()
      .references(() => debts.id),
  };
}

export const debtSignatures = pgTable(
  'debt_signatures',
  {
    ...createDebtChildColumns(),
    userId: uuid().references(() => users.id),
    signedAt: epochMilliseconds().notNull(),
    hash: text().notNull(),
  },
  (table) => [uniqueIndex().on(table.debtId, table.userId), index().on(table.userId)]
);

export const debtPayments = pgTable(
  'debt_payments',
  {
    ...createDebtChildColumns(),
    amount: amount().notNull(),
    date: date().notNull(),
    proofId: uuid(),
    createdBy: uuid().references(() => users.id),
  },
  (table) => [index().on(table.debtId), index().on(table.createdBy), checkPositiveAmount(table.amount)]
);

export const disputeNotes = pgTable(
  'dispute_notes',
  {
    ...createDebtChildColumns(),
    authorId: uuid().references(() => users.id),
    text: text().notNull(),
    resolvedAt: epochMilliseconds(),
  },
  (table) => [index().on(table.debtId), index().on(table.authorId)]
);

export const debtTables = {
  debt: debts,
  debtSignature: debtSignatures,
  debtPayment: debtPayments,
  disputeNote: disputeNotes,
};
