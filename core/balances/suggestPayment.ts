import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import type { Expense } from '@/core/expenses/records';
import type { RecordView } from '@/core/records/memoryDatabase';
import { listWaitingClaims } from '@/core/settlements/claims';
import { getBalances } from './balances';
import { getPaymentPlan, type PlanLine } from './plan';
import { getOpenAmount } from './shareStatus';

/** The part of `line` that no waiting claim covers. */
export function getUnclaimedAmount(view: RecordView<'settlement'>, line: PlanLine): number {
  const claims = listWaitingClaims(view.list('settlement', 'fromId', line.fromId)).filter(
    ({ toId }) => toId === line.toId
  );
  return Math.max(0, line.amount - sumBy(claims, 'amount'));
}

/**
 * Returns the payment that "Mark paid" offers for a share: the share, but no more than the member still owes, to
 * whoever paid most of the expense, or to the member's creditor in the plan if that person is no longer owed.
 */
export function suggestSharePayment(
  view: RecordView<'team' | 'membership' | 'expense' | 'settlement'>,
  expense: Expense,
  memberId: string
): PlanLine | null {
  const balances = getBalances(view, expense.teamId);
  const payments = view.list('settlement', 'fromId', memberId);
  const claims = listWaitingClaims(payments);
  const partialPayments = [...claims, ...payments.filter(({ status }) => status === 'confirmed')].filter(
    ({ expenseId }) => expenseId === expense.id
  );
  const openAmount = getOpenAmount(expense, memberId);
  const restOfShare = openAmount - sumBy(partialPayments, 'amount');
  const amount = Math.min(
    restOfShare > 0 ? restOfShare : openAmount,
    -(balances.get(memberId) ?? 0) - sumBy(claims, 'amount')
  );

  const mainPayerId = maxBy(expense.payers, 'amount')?.memberId ?? '';
  const toId =
    (balances.get(mainPayerId) ?? 0) > 0
      ? mainPayerId
      : getPaymentPlan(view, expense.teamId).find(({ fromId }) => fromId === memberId)?.toId;
  return toId && amount > 0 ? { fromId: memberId, toId, amount } : null;
}
