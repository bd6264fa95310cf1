import Big from 'big.js';
import { compareText, defineSortedList } from '@/core/records/projections';
import type { Trade } from './records';

export interface Position {
  quantity: string;
  costBasis: number;
  /** Sale proceeds less the average cost of the units sold. */
  realizedGain: number;
  /** True if a sale exceeds the units held on its date. Commands refuse such a history. */
  isOversold: boolean;
}

export function compareTrades(a: Trade, b: Trade): number {
  return compareText(a.date, b.date) || a.sequence - b.sequence;
}

/** Oldest first. */
export const tradesByDate = defineSortedList('trade', 'holdingId', compareTrades);

/** Applies `sortedTrades` to the opening position at average cost. */
export function computePosition(
  opening: Pick<Position, 'quantity' | 'costBasis'>,
  sortedTrades: readonly Pick<Trade, 'side' | 'quantity' | 'amount'>[]
): Position {
  let quantity = new Big(opening.quantity);
  let { costBasis } = opening;
  let realizedGain = 0;
  let isOversold = false;

  for (const trade of sortedTrades) {
    if (trade.side === 'buy') {
      quantity = quantity.plus(trade.quantity);
      costBasis += trade.amount;
    } else if (quantity.lt(trade.quantity)) {
      isOversold = true;
    } else {
      const soldCost = new Big(costBasis).times(trade.quantity).div(quantity).round(0, Big.roundHalfUp).toNumber();
      quantity = quantity.minus(trade.quantity);
      costBasis -= soldCost;
      realizedGain += trade.amount - soldCost;
    }
  }
  return { quantity: quantity.toFixed(), costBasis, realizedGain, isOversold };
}

export function isOpenPosition({ quantity }: Pick<Position, 'quantity'>): boolean {
  return new Big(quantity).gt(0);
}
