import max from 'lodash/max';
import { z } from 'zod';
import { buildTransaction } from '@/core/accounts/transactions';
import { applyEdit } from '@/core/commands/applyEdit';
import type { CommandContext } from '@/core/commands/context';
import { Refusal } from '@/core/commands/refusal';
import { deleteRecord, insertRecord, requireOwnRecord, updateRecord } from '@/core/commands/write';
import { deriveId } from '@/core/ids';
import { LIMITS } from '@/core/limits';
import { idSchema } from '@/core/records/fields';
import { compareTrades, computePosition } from './position';
import { tradeSideSchema, tradeTermsSchema, type Holding, type Trade } from './records';

export const createTradeInputSchema = z.strictObject({
  id: idSchema,
  holdingId: idSchema,
  side: tradeSideSchema,
  ...tradeTermsSchema.shape,
});

export const updateTradeInputSchema = z.strictObject({ id: idSchema, terms: tradeTermsSchema });

export function getCashTransactionId(tradeId: string): string {
  return deriveId(tradeId, 'cashTransaction');
}

/** Checks the holding's history, including the writes staged so far. */
export async function assertValidPosition(context: CommandContext, holding: Holding): Promise<void> {
  const trades = await context.records.list('trade', 'holdingId', holding.id);
  const { isOversold, costBasis } = computePosition(holding, [...trades].sort(compareTrades));
  if (isOversold) throw new Refusal(422, `You would have sold more ${holding.symbol} than you held at the time`);
  if (costBasis > LIMITS.amountMinorUnits) throw new Refusal(422, 'This amount is too large');
}

async function deleteCashTransaction(context: CommandContext, trade: Trade): Promise<void> {
  const transaction = await context.records.get('transaction', getCashTransactionId(trade.id));
  if (transaction) deleteRecord(context, 'transaction', transaction);
}

/** Creates, updates or deletes the trade's transaction so that it matches the trade. */
async function writeCashTransaction(context: CommandContext, holding: Holding, trade: Trade): Promise<void> {
  const { amount, date, side, usesCash } = trade;
  if (!usesCash || amount === 0) return deleteCashTransaction(context, trade);

  const id = getCashTransactionId(trade.id);
  const transaction = await context.records.get('transaction', id);
  if (transaction) {
    updateRecord(context, 'transaction', transaction, { amount, date });
    return;
  }
  await insertRecord(
    context,
    'transaction',
    buildTransaction({
      id,
      userId: holding.userId,
      accountId: holding.accountId,
      kind: side === 'buy' ? 'expense' : 'income',
      purpose: 'trade',
      amount,
      date,
      note: `${side === 'buy' ? 'Bought' : 'Sold'} ${holding.symbol}`,
      linkedId: holding.id,
    })
  );
}

export async function createTrade(
  context: CommandContext,
  input: z.output<typeof createTradeInputSchema>
): Promise<void> {
  const holding = await requireOwnRecord(context, 'holding', input.holdingId);
  const otherTrades = await context.records.list('trade', 'holdingId', holding.id);
  const sequence = (max(otherTrades.map((trade) => trade.sequence)) ?? 0) + 1;
  const trade = await insertRecord(context, 'trade', { ...input, userId: holding.userId, sequence });
  await assertValidPosition(context, holding);
  await writeCashTransaction(context, holding, trade);
}

export async function updateTrade(
  context: CommandContext,
  { id, terms }: z.output<typeof updateTradeInputSchema>
): Promise<void> {
  const trade = await requireOwnRecord(context, 'trade', id);
  const holding = await requireOwnRecord(context, 'holding', trade.holdingId);
  const { record, changedKeys } = applyEdit(context, 'trade', trade, {}, { terms });
  if (changedKeys.length === 0) return;
  await assertValidPosition(context, holding);
  await writeCashTransaction(context, holding, record);
}

export async function deleteTradeRecords(context: CommandContext, trade: Trade): Promise<void> {
  await deleteCashTransaction(context, trade);
  deleteRecord(context, 'trade', trade);
}

export async function deleteTrade(context: CommandContext, { id }: { id: string }): Promise<void> {
  const trade = await requireOwnRecord(context, 'trade', id);
  await deleteTradeRecords(context, trade);
  await assertValidPosition(context, await requireOwnRecord(context, 'holding', trade.holdingId));
}
