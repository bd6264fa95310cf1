import { listInvolvedMemberIds, type Expense } from '@/core/expenses/records';
import { getMemberAmount } from '@/core/expenses/split';
import { allocate } from '@/core/money';
import type { RecordView } from '@/core/records/memoryDatabase';
import { addToTotals, type Totals } from '@/core/records/projections';
import type { PlanLine } from './plan';

export interface BalanceExplanation {
  shareTotal: number;
  paidTotal: number;
  sentTotal: number;
  receivedTotal: number;
  /** What the member would owe each other member without simplification. Negative means the other one owes. */
  directDebts: Totals;
}

/** Divides each debtor's part of an expense among those who paid more than their share. */
function listDirectDebts(expense: Expense): PlanLine[] {
  const [payer, ...otherPayers] = expense.paidAmounts;
  if (payer && otherPayers.length === 0) {
    return expense.shares.map(({ memberId, amount }) => ({ fromId: memberId, toId: payer.memberId, amount }));
  }
  const nets = listInvolvedMemberIds(expense).map((id) => ({
    id,
    net: getMemberAmount(expense.paidAmounts, id) - getMemberAmount(expense.shares, id),
  }));
  const creditors = nets.filter(({ net }) => net > 0);
  return nets
    .filter(({ net }) => net < 0)
    .flatMap((debtor) => {
      const amounts = allocate(
        -debtor.net,
        creditors.map(({ net }) => net)
      );
      return creditors.map((creditor, index) => {
        const amount = amounts[index] ?? 0;
        // Allocating by what is still owed keeps each creditor's total exact.
        creditor.net -= amount;
        return { fromId: debtor.id, toId: creditor.id, amount };
      });
    });
}

export function explainBalance(
  view: RecordView<'expense' | 'settlement'>,
  teamId: string,
  memberId: string
): BalanceExplanation {
  const directDebts = new Map<string, number>();
  const explanation = { shareTotal: 0, paidTotal: 0, sentTotal: 0, receivedTotal: 0, directDebts };

  function addDebt({ fromId, toId, amount }: PlanLine): void {
    if (fromId === memberId) addToTotals(directDebts, toId, amount);
    if (toId === memberId) addToTotals(directDebts, fromId, -amount);
  }

  for (const expense of view.list('expense', 'teamId', teamId)) {
    if (expense.deletedAt !== null) continue;
    explanation.shareTotal += getMemberAmount(expense.shares, memberId);
    explanation.paidTotal += getMemberAmount(expense.paidAmounts, memberId);
    listDirectDebts(expense).forEach(addDebt);
  }
  for (const { status, fromId, toId, amount } of view.list('settlement', 'teamId', teamId)) {
    if (status !== 'confirmed') continue;
    if (fromId === memberId) explanation.sentTotal += amount;
    if (toId === memberId) explanation.receivedTotal += amount;
    addDebt({ fromId, toId, amount: -amount });
  }
  return explanation;
}
