import Big from 'big.js';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import { getCurrencyDecimals, toDecimalString, toMinorUnits } from '@/core/money';
import type { SplitwiseCommit } from './protocol';

/**
 * Rounds major units that add up to zero to minor units that do too. The difference goes to the amounts that rounding
 * moved furthest, so zero stays zero and no amount is off by a whole minor unit.
 */
export function roundToZeroSum(majorUnits: readonly Big[], currency: string): number[] {
  const entries = majorUnits.map((exact) => {
    const amount = toMinorUnits(exact, currency);
    return { amount, error: new Big(amount).minus(exact.times(10 ** getCurrencyDecimals(currency))).toNumber() };
  });
  const excess = sum(entries.map(({ amount }) => amount));
  const furthestFirst = sortBy(entries, ({ error }) => -error * Math.sign(excess));
  for (const entry of furthestFirst.slice(0, Math.abs(excess))) entry.amount -= Math.sign(excess);
  return entries.map(({ amount }) => amount);
}

/** Returns the closing balance in `currency` of each of `people`, converted to the group's currency. */
export function convertClosingBalances(
  { people, balances, group, rates }: Pick<SplitwiseCommit, 'people' | 'balances' | 'group' | 'rates'>,
  currency: string
): number[] {
  // A Map, because a name such as "constructor" would read an inherited property of an object.
  const amountsByName = new Map(Object.entries(balances[currency] ?? {}));
  const amounts = people.map((name) => amountsByName.get(name) ?? 0);
  const rate = rates[currency];
  if (currency === group.currency || rate === undefined) return amounts;
  const converted = amounts.map((amount) => new Big(toDecimalString(amount, currency)).times(rate));
  return roundToZeroSum(converted, group.currency);
}
