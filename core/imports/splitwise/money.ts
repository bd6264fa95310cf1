import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';
import type { ExpenseMoney, MemberAmount } from '@/core/expenses/records';
import { getMemberAmount } from '@/core/expenses/split';
import { allocate } from '@/core/money';

/**
 * Finds payers and shares that give exactly `nets`, which add up to zero and are in member order. One creditor paid
 * the whole `cost`. Of several, the file does not say who paid what, so their own shares are taken to be equal.
 */
export function inferExpenseMoney(
  cost: number,
  nets: readonly MemberAmount[]
): Omit<ExpenseMoney, 'currency' | 'rate' | 'chargedAmount'> {
  const isRefund = cost < 0;
  const signedNets = nets.map(({ memberId, amount }) => ({ memberId, amount: isRefund ? -amount : amount }));
  const creditors = signedNets.filter(({ amount }) => amount > 0);
  const owedAmount = sumBy(creditors, 'amount');
  const amount = Math.max(Math.abs(cost), owedAmount);

  const ownShares = allocateEqually(amount - owedAmount, creditors.length);
  const payers = creditors.map((net, index) => ({ ...net, amount: net.amount + (ownShares[index] ?? 0) }));
  const shares = signedNets
    .map((net) => ({ ...net, amount: getMemberAmount(payers, net.memberId) - net.amount }))
    .filter((share) => share.amount > 0);
  const isEqualSplit = isEqual(
    shares.map((share) => share.amount),
    allocateEqually(amount, shares.length)
  );
  return {
    amount,
    isRefund,
    payers,
    splitMode: isEqualSplit ? 'equal' : 'exact',
    participants: shares.map((share) => ({
      memberId: share.memberId,
      value: isEqualSplit ? '1' : String(share.amount),
    })),
  };
}

function allocateEqually(total: number, count: number): number[] {
  return allocate(total, Array<number>(count).fill(1));
}
