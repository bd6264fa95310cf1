import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import type { Transaction } from '@/core/accounts/records';
import type { Expense, MemberAmount } from '@/core/expenses/records';
import { getMemberAmount } from '@/core/expenses/split';
import type { RecordView } from '@/core/records/memoryDatabase';
import { compareNewestFirst, type Projection, type Totals } from '@/core/records/projections';
import type { Team } from '@/core/teams/records';
import { createBreakdown, getCategoryKey, NO_CATEGORY_ID, type Breakdown } from './breakdown';
import { accumulateByMonth, type AddAmount, type GetMonthTotals } from './monthlyTotals';

export type CashFlowView = RecordView<'account' | 'transaction' | 'team' | 'membership' | 'expense' | 'category'>;
export const FLOW_KINDS = ['spending', 'income'] as const;
export type FlowKind = (typeof FLOW_KINDS)[number];

/** A user's spending and income in one month and one currency. */
export interface CashFlow extends Record<FlowKind, Breakdown> {
  currency: string;
}

const ENTRY_FIELDS = ['id', 'date', 'createdAt', 'note'] as const;

/** A transaction, or the user's share of a group expense, with what it adds to a total. */
export interface CashFlowEntry extends Pick<Transaction, (typeof ENTRY_FIELDS)[number]> {
  recordType: 'transaction' | 'expense';
  /** The name of the account or group. */
  sourceName: string;
  amount: number;
}

/** Returns null for a transaction that is neither spending nor income. */
function getFlowKind({ kind, purpose }: Transaction): FlowKind | null {
  if (purpose === 'refund') return 'spending';
  if (purpose !== 'ordinary') return null;
  return kind === 'income' ? 'income' : 'spending';
}

function getFlowAmount({ purpose, amount }: Transaction): number {
  return purpose === 'refund' ? -amount : amount;
}

function listCountedShares({ deletedAt, shares }: Expense): readonly MemberAmount[] {
  return deletedAt === null ? shares : [];
}

function addTransaction(transaction: Transaction, addAmount: AddAmount<FlowKind>): void {
  const { accountId, date, categoryId } = transaction;
  const flowKind = getFlowKind(transaction);
  if (flowKind) addAmount(flowKind, accountId, date, categoryId ?? NO_CATEGORY_ID, getFlowAmount(transaction));
}

function addShares(expense: Expense, addAmount: AddAmount<FlowKind>): void {
  for (const { memberId, amount } of listCountedShares(expense)) {
    addAmount('spending', memberId, expense.date, expense.categoryId ?? NO_CATEGORY_ID, amount);
  }
}

const totalsByAccount: Projection<'transaction', GetMonthTotals<FlowKind>> = {
  type: 'transaction',
  field: 'userId',
  createAccumulator: (transactions) => accumulateByMonth(transactions, addTransaction),
};
const totalsByMember: Projection<'expense', GetMonthTotals<FlowKind>> = {
  type: 'expense',
  field: 'teamId',
  createAccumulator: (expenses) => accumulateByMonth(expenses, addShares),
};

/** Includes the groups that the user has left. */
function listMemberships(view: CashFlowView, userId: string): { memberId: string; team: Team }[] {
  return view.list('membership', 'userId', userId).flatMap(({ id, teamId }) => {
    const team = view.get('team', teamId);
    return team ? [{ memberId: id, team }] : [];
  });
}

/**
 * The one definition of a user's spending and income. Spending is their ordinary expenses, less refunds, plus their
 * shares of group expenses. Returns one result for each currency that has any amount in `month`.
 */
export function computeCashFlows(view: CashFlowView, userId: string, month: string): CashFlow[] {
  const getAccountTotals = view.project(totalsByAccount, userId);
  const sources: ({ currency: string } & Record<FlowKind, Totals>)[] = [
    ...view.list('account', 'userId', userId).map(({ id, currency }) => ({
      currency,
      spending: getAccountTotals('spending', id, month),
      income: getAccountTotals('income', id, month),
    })),
    ...listMemberships(view, userId).map(({ memberId, team }) => ({
      currency: team.currency,
      spending: view.project(totalsByMember, team.id)('spending', memberId, month),
      income: new Map(),
    })),
  ];
  return Object.entries(groupBy(sources, 'currency'))
    .map(([currency, group]) => ({
      currency,
      spending: createBreakdown(
        view,
        group.map(({ spending }) => spending),
        month
      ),
      income: createBreakdown(
        view,
        group.map(({ income }) => income),
        month
      ),
    }))
    .filter(({ spending, income }) => spending.categories.length > 0 || income.categories.length > 0);
}

export interface CashFlowFilter {
  flowKind: FlowKind;
  month: string;
  currency: string;
  categoryKey: string;
}

/** Lists the entries that add up to one category's total in `computeCashFlows`, newest first. */
export function listCashFlowEntries(
  view: CashFlowView,
  userId: string,
  { flowKind, month, currency, categoryKey }: CashFlowFilter
): CashFlowEntry[] {
  const isMatch = ({ date, categoryId }: Transaction | Expense): boolean =>
    date.startsWith(month) && getCategoryKey(view.get('category', categoryId)) === categoryKey;

  const accounts = view.list('account', 'userId', userId).filter((account) => account.currency === currency);
  const transactionEntries = accounts.flatMap((account) =>
    view
      .list('transaction', 'accountId', account.id)
      .filter((transaction) => getFlowKind(transaction) === flowKind && isMatch(transaction))
      .map((transaction): CashFlowEntry => ({
        ...pick(transaction, ENTRY_FIELDS),
        recordType: 'transaction',
        sourceName: account.name,
        amount: getFlowAmount(transaction),
      }))
  );

  const memberships = listMemberships(view, userId).filter(
    ({ team }) => flowKind === 'spending' && team.currency === currency
  );
  const shareEntries = memberships.flatMap(({ memberId, team }) =>
    view
      .list('expense', 'teamId', team.id)
      .filter(isMatch)
      .map((expense): CashFlowEntry => ({
        ...pick(expense, ENTRY_FIELDS),
        recordType: 'expense',
        sourceName: team.name,
        amount: getMemberAmount(listCountedShares(expense), memberId),
      }))
  );
  return [...transactionEntries, ...shareEntries].filter(({ amount }) => amount !== 0).sort(compareNewestFirst);
}
