import sortBy from 'lodash/sortBy';
import type { RecordView } from '@/core/records/memoryDatabase';
import { addToTotals } from '@/core/records/projections';
import { sortMembers } from '@/core/teams/access';
import { getBalances, type Balances } from './balances';

/** One payment that is still to be made, between two membership ids. */
export interface PlanLine {
  fromId: string;
  toId: string;
  amount: number;
}

function applyPayment(balances: Map<string, number>, { fromId, toId, amount }: PlanLine): void {
  addToTotals(balances, fromId, amount);
  addToTotals(balances, toId, -amount);
}

/** Repeatedly matches the largest debtor with the largest creditor. Ties go to the earlier of `memberIds`. */
export function computeGreedyPlan(memberIds: readonly string[], balances: Balances): PlanLine[] {
  const remaining = new Map(balances);
  const getBalance = (memberId: string): number => remaining.get(memberId) ?? 0;
  const lines: PlanLine[] = [];
  // Each line settles at least one member.
  while (lines.length < memberIds.length) {
    const fromId = memberIds.reduce((lowest, id) => (getBalance(id) < getBalance(lowest) ? id : lowest));
    const toId = memberIds.reduce((highest, id) => (getBalance(id) > getBalance(highest) ? id : highest));
    const line = { fromId, toId, amount: Math.min(-getBalance(fromId), getBalance(toId)) };
    if (line.amount <= 0) break;
    lines.push(line);
    applyPayment(remaining, line);
  }
  return lines;
}

/**
 * Returns the payments that settle a group: the greedy plan as of the last money change, with later payments
 * replayed over it. Paying a line leaves the others alone. A payment that fits no line starts a new plan.
 */
export function getPaymentPlan(
  view: RecordView<'team' | 'membership' | 'expense' | 'settlement'>,
  teamId: string
): PlanLine[] {
  const moneySequence = view.get('team', teamId)?.moneySequence ?? 0;
  const memberIds = sortMembers(view.list('membership', 'teamId', teamId)).map(({ id }) => id);
  const laterPayments = sortBy(
    view
      .list('settlement', 'teamId', teamId)
      .filter(({ status, sequence }) => status === 'confirmed' && (sequence ?? 0) > moneySequence),
    'sequence'
  );

  const balances = new Map(getBalances(view, teamId));
  for (const payment of laterPayments) applyPayment(balances, { ...payment, amount: -payment.amount });

  let lines = computeGreedyPlan(memberIds, balances);
  for (const payment of laterPayments) {
    applyPayment(balances, payment);
    const paidLine = lines.find(
      ({ fromId, toId, amount }) => fromId === payment.fromId && toId === payment.toId && amount >= payment.amount
    );
    if (paidLine) paidLine.amount -= payment.amount;
    else lines = computeGreedyPlan(memberIds, balances);
  }
  return lines.filter(({ amount }) => amount > 0);
}
