import Big from 'big.js';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import { DAY_MS } from '@/core/dates';
import { LIMITS } from '@/core/limits';
import { toDecimalString, toMinorUnits } from '@/core/money';
import type { RecordView } from '@/core/records/memoryDatabase';
import { computePosition, isOpenPosition, tradesByDate, type Position } from './position';
import type { Holding } from './records';

const UNIT_PRICE_SIGNIFICANT_DIGITS = 4;
const UNIT_PRICE_DECIMALS = 4;

export type PortfolioView = RecordView<'account' | 'holding' | 'trade'>;

export interface Valuation extends Position {
  holding: Holding;
  currency: string;
  /** If false, `value` is the cost basis. */
  isPriced: boolean;
  value: number;
  gain: number;
  /** The change in value since the previous close, or null if that is unknown. */
  dayChange: number | null;
}

/** The totals of the holdings in one currency. */
export interface Portfolio extends Pick<Valuation, 'currency' | 'isPriced' | 'value' | 'gain' | 'dayChange'> {
  /** Open positions, largest first. */
  valuations: Valuation[];
}

/** Returns `quantity` × `price` in minor units, or null if `price` is null or the result exceeds the amount limit. */
export function computeMarketValue(quantity: string, price: string | null, currency: string): number | null {
  if (price === null) return null;
  const value = toMinorUnits(new Big(quantity).times(price), currency);
  return value <= LIMITS.amountMinorUnits ? value : null;
}

/** Returns `amount` per unit in major units, rounded for display. `quantity` must be positive. */
export function computeUnitPrice(amount: number, quantity: string, currency: string): string {
  const price = new Big(toDecimalString(amount, currency)).div(quantity);
  return (price.lt(1) ? price.prec(UNIT_PRICE_SIGNIFICANT_DIGITS) : price.round(UNIT_PRICE_DECIMALS)).toFixed();
}

function valueHolding(view: PortfolioView, holding: Holding, currency: string): Valuation {
  const position = computePosition(holding, view.project(tradesByDate, holding.id));
  const marketValue = computeMarketValue(position.quantity, holding.lastPrice, currency);
  const previousValue = computeMarketValue(position.quantity, holding.previousClose, currency);
  const value = marketValue ?? position.costBasis;
  return {
    ...position,
    holding,
    currency,
    isPriced: marketValue !== null,
    value,
    gain: value - position.costBasis,
    dayChange: marketValue === null || previousValue === null ? null : marketValue - previousValue,
  };
}

/** Values the holdings of an account, largest first. Closed positions are included. */
export function listValuations(view: PortfolioView, accountId: string): Valuation[] {
  const account = view.get('account', accountId);
  if (!account) return [];
  return sortByValue(
    view.list('holding', 'accountId', accountId).map((holding) => valueHolding(view, holding, account.currency))
  );
}

function sortByValue(valuations: readonly Valuation[]): Valuation[] {
  return orderBy(valuations, ['value', ({ holding }) => holding.symbol], ['desc', 'asc']);
}

/** The value of an account's holdings in its currency, without its cash. */
export function getHoldingsValue(view: PortfolioView, accountId: string): number {
  return sumBy(listValuations(view, accountId), 'value');
}

export function isPriceExpired({ priceAt }: Holding, now: number): boolean {
  return priceAt !== null && now - priceAt > DAY_MS;
}

/** Totals the open positions per currency. An expired price is left out of the day change. */
export function summarizePortfolios(valuations: readonly Valuation[], now: number): Portfolio[] {
  return Object.entries(groupBy(valuations.filter(isOpenPosition), 'currency')).map(([currency, group]) => {
    const changed = group.filter(({ holding, dayChange }) => dayChange !== null && !isPriceExpired(holding, now));
    return {
      currency,
      value: sumBy(group, 'value'),
      isPriced: group.some(({ isPriced }) => isPriced),
      gain: sumBy(group, 'gain'),
      dayChange: changed.length > 0 ? sumBy(changed, 'dayChange') : null,
      valuations: sortByValue(group),
    };
  });
}
