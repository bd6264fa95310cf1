import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import type { Expense } from '@/core/expenses/records';
import { getMemberAmount } from '@/core/expenses/split';
import type { RecordView } from '@/core/records/memoryDatabase';
import { defineSortedList } from '@/core/records/projections';
import { listWaitingClaims } from '@/core/settlements/claims';
import type { Settlement } from '@/core/settlements/records';
import { getBalances } from './balances';

export type ShareStatus = 'paid' | 'claimed' | 'unpaid';

interface OpenShare {
  expense: Expense;
  amount: number;
}

export interface OutstandingShare extends OpenShare {
  status: Exclude<ShareStatus, 'paid'>;
}

type LedgerView = RecordView<'expense' | 'settlement'>;

const expensesByCreation = defineSortedList(
  'expense',
  'teamId',
  (a, b) => a.sequence - b.sequence,
  ({ deletedAt }) => deletedAt === null
);

/** The member's share less what they paid on the expense, and at least zero. */
export function getOpenAmount(expense: Expense, memberId: string): number {
  return Math.max(0, getMemberAmount(expense.shares, memberId) - getMemberAmount(expense.paidAmounts, memberId));
}

/** Spends `credit` on the prioritized shares and then on the rest, stopping at the first that it does not cover. */
function coverShares(shares: readonly OpenShare[], credit: number, hasPriority: (share: OpenShare) => boolean) {
  const [prioritized, others] = partition(shares, hasPriority);
  const ordered = prioritized.concat(others);
  let remainingCredit = credit;
  let coveredCount = 0;
  for (const { amount } of ordered) {
    if (amount > remainingCredit) break;
    remainingCredit -= amount;
    coveredCount += 1;
  }
  return { covered: ordered.slice(0, coveredCount), uncovered: ordered.slice(coveredCount), remainingCredit };
}

/** Maps each expense id that `payments` name to the largest payment that names it. */
function getNamedAmounts(payments: readonly Settlement[]): Map<string | null, number> {
  const amounts = new Map<string | null, number>();
  for (const { expenseId, amount } of payments) amounts.set(expenseId, Math.max(amount, amounts.get(expenseId) ?? 0));
  return amounts;
}

/**
 * Returns the member's shares that are not paid. Status is derived from the net balance, so a member at zero has
 * only paid shares and a new expense never reopens an old one.
 */
export function listOutstandingShares(view: LedgerView, teamId: string, memberId: string): OutstandingShare[] {
  const balance = getBalances(view, teamId).get(memberId) ?? 0;
  if (balance >= 0) return [];

  const shares = view
    .project(expensesByCreation, teamId)
    .map((expense) => ({ expense, amount: getOpenAmount(expense, memberId) }))
    .filter(({ amount }) => amount > 0);
  const payments = view.list('settlement', 'fromId', memberId);
  const claims = listWaitingClaims(payments);
  const confirmedAmounts = getNamedAmounts(payments.filter(({ status }) => status === 'confirmed'));
  const claimedAmounts = getNamedAmounts(claims);

  const paid = coverShares(
    shares,
    sumBy(shares, 'amount') + balance,
    ({ expense, amount }) => (confirmedAmounts.get(expense.id) ?? 0) >= amount
  );
  const claimed = coverShares(paid.uncovered, paid.remainingCredit + sumBy(claims, 'amount'), ({ expense }) =>
    claimedAmounts.has(expense.id)
  );
  return [
    ...claimed.covered.map(({ expense, amount }): OutstandingShare => ({ expense, amount, status: 'claimed' })),
    ...claimed.uncovered.map(({ expense, amount }): OutstandingShare => ({ expense, amount, status: 'unpaid' })),
  ];
}

export interface ShareState {
  status: ShareStatus;
  /** What is left of an unpaid share that is partly covered. Null for any other share. */
  remainingAmount: number | null;
}

export function getShareState(view: LedgerView, expense: Expense, memberId: string): ShareState {
  const shares = getOpenAmount(expense, memberId) > 0 ? listOutstandingShares(view, expense.teamId, memberId) : [];
  const share = shares.find((candidate) => candidate.expense.id === expense.id);
  if (!share) return { status: 'paid', remainingAmount: null };

  // Credit too small for a whole share goes to the first outstanding one.
  const credit = sumBy(shares, 'amount') + (getBalances(view, expense.teamId).get(memberId) ?? 0);
  const isPartlyCovered = share === shares[0] && share.status === 'unpaid' && credit > 0;
  return { status: share.status, remainingAmount: isPartlyCovered ? share.amount - credit : null };
}
