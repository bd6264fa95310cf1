import { boolean, date, index, integer, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { tradeSideSchema } from '@/core/investments/records';
import { LIMITS } from '@/core/limits';
import { amount, checkEnum, checkRange, createBaseColumns, epochMilliseconds } from '../columns';
import { accounts } from './accounts';
import { users } from './users';

export const holdings = pgTable(
  'holdings',
  {
    ...createBaseColumns(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    symbol: text().notNull(),
    quantity: numeric().notNull(),
    costBasis: amount().notNull(),
    lastPrice: numeric(),
    priceAt: epochMilliseconds(),
    previousClose: numeric(),
    isManualPrice: boolean().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.accountId),
    checkRange(table.costBasis, 0, LIMITS.amountMinorUnits),
  ]
);

export const trades = pgTable(
  'trades',
  {
    ...createBaseColumns(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    holdingId: uuid()
      .notNull()
      .references(() => holdings.id),
    side: text().notNull(),
    quantity: numeric().notNull(),
    amount: amount().notNull(),
    date: date().notNull(),
    usesCash: boolean().notNull(),
    sequence: integer().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.holdingId),
    checkEnum(table.side, tradeSideSchema),
    checkRange(table.amount, 0, LIMITS.amountMinorUnits),
  ]
);

/** The feed's last quote per symbol, shared by all users. Not synced. */
export const quotes = pgTable('quotes', {
  symbol: text().primaryKey(),
  price: numeric().notNull(),
  priceAt: epochMilliseconds().notNull(),
  currency: text(),
  previousClose: numeric(),
  fetchedAt: epochMilliseconds().notNull(),
});

export const investmentTables = { holding: holdings, trade: trades };
