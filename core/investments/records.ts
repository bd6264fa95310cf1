import { z } from 'zod';
import { defineRecord, getScopeFromFields } from '@/core/records/definition';
import {
  baseRecordSchema,
  dateSchema,
  decimalSchema,
  idSchema,
  positiveDecimalSchema,
  signedAmountSchema,
  timestampSchema,
} from '@/core/records/fields';

const MAX_SYMBOL_LENGTH = 24;
// Covers BRK.B, ^GSPC, EURUSD=X, BTC/USD, NSE:M&M and the like. ".." is excluded because a symbol goes into a URL.
const SYMBOL_PATTERN = /^(?!.*\.\.)[A-Z0-9^][A-Z0-9.=:/&_-]*$/;

export const symbolSchema = z
  .string()
  .trim()
  .toUpperCase()
  .min(1, 'Enter a symbol')
  .max(MAX_SYMBOL_LENGTH, `Use at most ${MAX_SYMBOL_LENGTH} characters`)
  .regex(SYMBOL_PATTERN, 'Enter a symbol without spaces, such as ACME or BRK.B');

const nonNegativeAmountSchema = signedAmountSchema.min(0, 'Enter zero or more');

export const holdingSchema = baseRecordSchema.extend({
  userId: idSchema,
  accountId: idSchema,
  symbol: symbolSchema,
  /** `quantity` and `costBasis` are the opening position. `computePosition` applies the trades to it. */
  quantity: decimalSchema,
  costBasis: nonNegativeAmountSchema,
  /** Prices are per unit, in major units of the account's currency. */
  lastPrice: positiveDecimalSchema.nullable(),
  priceAt: timestampSchema.nullable(),
  previousClose: positiveDecimalSchema.nullable(),
  isManualPrice: z.boolean(),
});
export type Holding = z.infer<typeof holdingSchema>;

export const tradeSideSchema = z.enum(['buy', 'sell']);
export type TradeSide = z.infer<typeof tradeSideSchema>;

/** The fields of a trade that merge as one. */
export const tradeTermsSchema = z.strictObject({
  quantity: positiveDecimalSchema,
  /** The total paid or received after fees, in the account's currency. */
  amount: nonNegativeAmountSchema,
  date: dateSchema,
  /** True if `amount` leaves or enters the account's cash. */
  usesCash: z.boolean(),
});
export type TradeTerms = z.infer<typeof tradeTermsSchema>;

const tradeSchema = baseRecordSchema.extend({
  userId: idSchema,
  holdingId: idSchema,
  side: tradeSideSchema,
  ...tradeTermsSchema.shape,
  /** Orders a holding's trades of one date. `createdAt` cannot: edits sent in one batch may share it. */
  sequence: z.int(),
});
export type Trade = z.infer<typeof tradeSchema>;

export const investmentRecords = {
  holding: defineRecord({ schema: holdingSchema, indexes: ['userId', 'accountId'], getScope: getScopeFromFields }),
  trade: defineRecord({ schema: tradeSchema, indexes: ['userId', 'holdingId'], getScope: getScopeFromFields }),
};
