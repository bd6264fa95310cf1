import Big from 'big.js';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import { Refusal } from '@/core/commands/refusal';
import { LIMITS } from '@/core/limits';
import { allocate, convertAmount, toDecimalString } from '@/core/money';
import type { ExpenseMoney, ExpenseSplit, MemberAmount, Participant } from './records';

// The find…Error functions return the message that both the form and the server show, or null if the input is valid.

type Conversion = Pick<ExpenseMoney, 'amount' | 'currency' | 'rate' | 'chargedAmount'>;

function describeDifference(difference: number, currency: string): string {
  return `${toDecimalString(Math.abs(difference), currency)} ${difference > 0 ? 'over' : 'left'}`;
}

function hasDuplicateMember(entries: readonly { memberId: string }[]): boolean {
  return new Set(entries.map(({ memberId }) => memberId)).size < entries.length;
}

export function findSplitError({
  amount,
  currency,
  splitMode,
  participants,
}: Pick<ExpenseMoney, 'amount' | 'currency' | 'splitMode' | 'participants'>): string | null {
  if (participants.length === 0) return 'Choose at least one person';
  if (hasDuplicateMember(participants)) return 'A person can be in the split only once';
  if (splitMode === 'equal') return null;

  const total = participants.reduce((sum, { value }) => sum.plus(value), new Big(0));
  if (splitMode === 'percent') return total.eq(100) ? null : 'Percents must total 100';
  if (splitMode === 'weights') return total.gt(0) ? null : 'Give at least one person a weight';
  if (participants.some(({ value }) => value.includes('.'))) return 'A share has too many decimals';
  return total.eq(amount) ? null : describeDifference(total.minus(amount).toNumber(), currency);
}

export function findPayerError({
  amount,
  currency,
  payers,
}: Pick<ExpenseMoney, 'amount' | 'currency' | 'payers'>): string | null {
  if (payers.length === 0) return 'Choose who paid';
  if (hasDuplicateMember(payers)) return 'A person can be a payer only once';
  const difference = sumBy(payers, 'amount') - amount;
  return difference === 0 ? null : `The amounts paid must match the total: ${describeDifference(difference, currency)}`;
}

/** Returns the positive amount in `groupCurrency`, or null if a foreign amount has no rate and no charged amount. */
export function convertToGroupCurrency(
  { amount, currency, rate, chargedAmount }: Conversion,
  groupCurrency: string
): number | null {
  if (currency === groupCurrency) return amount;
  return rate === null ? chargedAmount : convertAmount(amount, currency, groupCurrency, rate);
}

export function findConversionError(conversion: Conversion, groupCurrency: string): string | null {
  const { currency, rate, chargedAmount } = conversion;
  if (currency === groupCurrency)
    return rate === null && chargedAmount === null ? null : `An amount in ${groupCurrency} needs no rate`;
  if (rate !== null && chargedAmount !== null) return 'Enter the rate or the charged amount, not both';
  const converted = convertToGroupCurrency(conversion, groupCurrency);
  if (converted === null) return `Enter the rate from ${currency} to ${groupCurrency}, or the amount charged`;
  if (converted === 0) return `At this rate the amount is zero in ${groupCurrency}`;
  return converted > LIMITS.amountMinorUnits ? 'At this rate the amount is too large' : null;
}

export function allocateShares(
  total: number,
  { splitMode, participants }: { splitMode: ExpenseMoney['splitMode']; participants: readonly Participant[] }
): MemberAmount[] {
  const amounts = allocate(
    total,
    participants.map(({ value }) => (splitMode === 'equal' ? 1 : value))
  );
  return participants.map(({ memberId }, index) => ({ memberId, amount: amounts[index] ?? 0 }));
}

/**
 * Allocates the converted total to the payers. A payer who paid exactly their own share gets their converted share,
 * so that rounding does not leave them a debt of one unit.
 */
function allocatePaidAmounts(money: ExpenseMoney, convertedShares: readonly MemberAmount[]): MemberAmount[] {
  const originalShares = allocateShares(money.amount, money);
  const [exactPayers, otherPayers] = partition(
    money.payers,
    ({ memberId, amount }) => amount === getMemberAmount(originalShares, memberId)
  );
  const exactAmounts = exactPayers.map(({ memberId }) => ({
    memberId,
    amount: getMemberAmount(convertedShares, memberId),
  }));
  const restAmounts = allocateShares(sumBy(convertedShares, 'amount') - sumBy(exactAmounts, 'amount'), {
    splitMode: 'weights',
    participants: (otherPayers.length > 0 ? otherPayers : exactPayers).map(({ memberId, amount }) => ({
      memberId,
      value: String(amount),
    })),
  });
  return money.payers.map(({ memberId }) => ({
    memberId,
    amount: getMemberAmount(exactAmounts, memberId) + getMemberAmount(restAmounts, memberId),
  }));
}

/** Converts `money` to `groupCurrency` once, then allocates the result to payers and participants. */
export function splitExpense(money: ExpenseMoney, groupCurrency: string): ExpenseSplit {
  const error = findConversionError(money, groupCurrency) ?? findPayerError(money) ?? findSplitError(money);
  if (error) throw new Refusal(422, error);

  const magnitude = convertToGroupCurrency(money, groupCurrency) ?? 0;
  const groupAmount = money.isRefund ? -magnitude : magnitude;
  const shares = allocateShares(groupAmount, money);
  return { groupAmount, paidAmounts: allocatePaidAmounts(money, shares), shares };
}

/** Returns the amount of `memberId` in an expense's `shares` or `paidAmounts`, or 0. */
export function getMemberAmount(entries: readonly MemberAmount[], memberId: string | undefined): number {
  return entries.find((entry) => entry.memberId === memberId)?.amount ?? 0;
}
