import { useMemo } from 'react';
import { listOutstandingShares } from '@/core/balances/shareStatus';
import { getMonth, isInDateRange, type DateRange } from '@/core/dates';
import {
  deletedExpensesByDate,
  expensesByDate,
  getLedgerEntries,
  groupSpendingByMonth,
  hasLaterPayments,
  type LedgerEntry,
} from '@/core/expenses/ledger';
import type { Expense } from '@/core/expenses/records';
import { getMemberAmount } from '@/core/expenses/split';
import { parseAmount } from '@/core/money';
import type { RecordView } from '@/core/records/memoryDatabase';
import { addToTotals, type Totals } from '@/core/records/projections';
import { isCurrentMember, type TeamAccess } from '@/core/teams/access';
import { LOCALE } from '@/src/utils/locale';
import { normalizeSearchText } from '@/src/utils/search';
import { useRecordView } from './useRecordView';

export function useGroupLedger(teamId: string): { entries: Iterable<LedgerEntry>; spendingByMonth: Totals } {
  const view = useRecordView('expense', 'settlement');
  return useMemo(
    () => ({ entries: getLedgerEntries(view, teamId), spendingByMonth: view.project(groupSpendingByMonth, teamId) }),
    [view, teamId]
  );
}

/** A group's expenses, newest first. */
export function useGroupExpenses(teamId: string): readonly Expense[] {
  return useRecordView('expense').project(expensesByDate, teamId);
}

export function useHasLaterPayments(): (expense: Expense) => boolean {
  const view = useRecordView('settlement');
  return (expense) => hasLaterPayments(view, expense);
}

/** An undefined criterion matches everything. A null `categoryId` matches expenses without a category. */
export interface ExpenseFilter {
  query: string;
  categoryId?: string | null;
  memberId?: string;
  dateRange?: DateRange;
  /** `unpaid` refers to the shares of `memberId`, or of anyone if that is undefined. */
  status?: 'unpaid' | 'deleted';
}

function searchExpenses(
  view: RecordView<'expense' | 'settlement' | 'category'>,
  { team, members, actor }: TeamAccess,
  { query, categoryId, memberId, dateRange, status }: ExpenseFilter
): Expense[] {
  const text = normalizeSearchText(query);
  const amount = parseAmount(query, team.currency, LOCALE);
  const matchingCategoryIds = new Set<string | null>(
    view
      .list('category', 'teamId', team.id)
      .filter(({ name }) => normalizeSearchText(name).includes(text))
      .map(({ id }) => id)
  );
  // A former member lacks the records from which other members' share statuses are derived.
  const debtorIds = memberId ? [memberId] : (isCurrentMember(actor) ? members : [actor]).map(({ id }) => id);
  const unpaidExpenses =
    status === 'unpaid'
      ? new Set(debtorIds.flatMap((id) => listOutstandingShares(view, team.id, id)).map(({ expense }) => expense))
      : undefined;

  const matchesQuery = (expense: Expense): boolean =>
    text === '' ||
    expense.amount === amount ||
    Math.abs(expense.groupAmount) === amount ||
    matchingCategoryIds.has(expense.categoryId) ||
    normalizeSearchText(expense.note).includes(text);

  return view
    .project(status === 'deleted' ? deletedExpensesByDate : expensesByDate, team.id)
    .filter(
      (expense) =>
        (categoryId === undefined || expense.categoryId === categoryId) &&
        (!dateRange || isInDateRange(expense.date, dateRange)) &&
        (!memberId ||
          getMemberAmount(expense.shares, memberId) !== 0 ||
          getMemberAmount(expense.paidAmounts, memberId) !== 0) &&
        (!unpaidExpenses || unpaidExpenses.has(expense)) &&
        matchesQuery(expense)
    );
}

export function useExpenseSearch(
  group: TeamAccess,
  filter: ExpenseFilter
): { expenses: Expense[]; totalsByMonth: Totals } {
  const view = useRecordView('expense', 'settlement', 'category');
  return useMemo(() => {
    const expenses = searchExpenses(view, group, filter);
    const totalsByMonth = new Map<string, number>();
    for (const { date, groupAmount } of expenses) addToTotals(totalsByMonth, getMonth(date), groupAmount);
    return { expenses, totalsByMonth };
  }, [view, group, filter]);
}
