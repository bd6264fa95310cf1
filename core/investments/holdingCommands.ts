import clamp from 'lodash/clamp';
import isMatch from 'lodash/isMatch';
import { z } from 'zod';
import { applyEdit } from '@/core/commands/applyEdit';
import type { CommandContext } from '@/core/commands/context';
import { Refusal } from '@/core/commands/refusal';
import { deleteRecord, insertRecord, requireOwnRecord, updateRecord } from '@/core/commands/write';
import { idSchema, positiveDecimalSchema } from '@/core/records/fields';
import { isOpenPosition } from './position';
import { quoteSchema, resolvePreviousClose, toPricePoint, type PricePoint } from './quotes';
import { holdingSchema, symbolSchema, type Holding } from './records';
import { assertValidPosition, deleteTradeRecords } from './tradeCommands';

const NO_PRICE = { lastPrice: null, priceAt: null, previousClose: null, isManualPrice: false };

const openingPositionSchema = z.strictObject(holdingSchema.pick({ quantity: true, costBasis: true }).shape);

export const createHoldingInputSchema = z.strictObject({
  id: idSchema,
  accountId: idSchema,
  symbol: symbolSchema,
  ...openingPositionSchema.shape,
});
export const updateHoldingInputSchema = z.strictObject({
  id: idSchema,
  symbol: symbolSchema.optional(),
  openingPosition: openingPositionSchema.optional(),
});
export const setPriceInputSchema = z.strictObject({ id: idSchema, price: positiveDecimalSchema });
export const applyQuoteInputSchema = z.strictObject({ id: idSchema, quote: quoteSchema });

function assertValidOpening(opening: z.output<typeof openingPositionSchema>): void {
  if (!isOpenPosition(opening) && opening.costBasis > 0)
    throw new Refusal(422, 'Enter the quantity that this cost bought');
}

export async function createHolding(
  context: CommandContext,
  input: z.output<typeof createHoldingInputSchema>
): Promise<void> {
  const { type, userId } = await requireOwnRecord(context, 'account', input.accountId);
  if (type !== 'investment') throw new Refusal(422, 'Choose an investment account');
  assertValidOpening(input);
  await insertRecord(context, 'holding', { ...input, userId, ...NO_PRICE });
}

export async function updateHolding(
  context: CommandContext,
  { id, symbol, openingPosition }: z.output<typeof updateHoldingInputSchema>
): Promise<void> {
  const holding = await requireOwnRecord(context, 'holding', id);
  const { record, changedKeys } = applyEdit(context, 'holding', holding, { symbol }, { openingPosition });
  assertValidOpening(record);
  await assertValidPosition(context, record);
  if (changedKeys.includes('symbol') && !record.isManualPrice) updateRecord(context, 'holding', record, NO_PRICE);
}

export async function deleteHolding(context: CommandContext, { id }: { id: string }): Promise<void> {
  const holding = await requireOwnRecord(context, 'holding', id);
  for (const trade of await context.records.list('trade', 'holdingId', id)) await deleteTradeRecords(context, trade);
  deleteRecord(context, 'holding', holding);
}

/** Returns the price fields of `holding` after `next`, or null if `next` is older or changes nothing. */
export function createPricePatch(holding: Holding, next: PricePoint, isManualPrice: boolean): Partial<Holding> | null {
  const { lastPrice: price, priceAt, previousClose } = holding;
  const last = price !== null && priceAt !== null ? { price, priceAt, previousClose } : undefined;
  if (last && next.priceAt < last.priceAt) return null;
  const patch = {
    lastPrice: next.price,
    priceAt: next.priceAt,
    previousClose: resolvePreviousClose(last, next),
    isManualPrice,
  };
  return isMatch(holding, patch) ? null : patch;
}

export async function setManualPrice(
  context: CommandContext,
  { id, price }: z.output<typeof setPriceInputSchema>
): Promise<void> {
  const holding = await requireOwnRecord(context, 'holding', id);
  // The stamp is when the price was entered, which is before `now` if the device was offline.
  const priceAt = Math.min(context.stamps?.price ?? context.now, context.now);
  const patch = createPricePatch(holding, { price, priceAt, previousClose: null }, true);
  if (patch) updateRecord(context, 'holding', holding, patch);
}

/** A quote is not the user's edit, so one that no longer fits its holding is dropped without a refusal. */
export async function applyQuote(
  context: CommandContext,
  { id, quote }: z.output<typeof applyQuoteInputSchema>
): Promise<void> {
  const holding = await context.records.get('holding', id);
  if (!holding) return;
  const { currency } = await requireOwnRecord(context, 'account', holding.accountId);
  const point = toPricePoint(quote, currency);
  if (!point || quote.symbol !== holding.symbol) return;
  const patch = createPricePatch(holding, { ...point, priceAt: clamp(point.priceAt, 0, context.now) }, false);
  if (patch) updateRecord(context, 'holding', holding, patch);
}
