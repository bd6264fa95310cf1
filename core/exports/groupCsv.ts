import { getBalances } from '@/core/balances/balances';
import { getLedgerEntries } from '@/core/expenses/ledger';
import type { Expense, MemberAmount } from '@/core/expenses/records';
import { toDecimalString } from '@/core/money';
import type { RecordView } from '@/core/records/memoryDatabase';
import type { Settlement } from '@/core/settlements/records';
import { isCurrentMember, type TeamAccess } from '@/core/teams/access';
import { toCsv, type CsvCell } from './csv';

type GroupView = RecordView<'expense' | 'settlement' | 'category'>;

const ENTRY_HEADINGS = ['Date', 'Type', 'Description', 'Category', 'Amount', 'Currency', 'Rate'];

/** Returns two cells per member: what they paid and what they owe. */
function toMemberCells(
  { team, members }: TeamAccess,
  paidAmounts: readonly MemberAmount[],
  owedAmounts: readonly MemberAmount[]
): CsvCell[] {
  const amountMaps = [paidAmounts, owedAmounts].map(
    (entries) => new Map(entries.map(({ memberId, amount }) => [memberId, toDecimalString(amount, team.currency)]))
  );
  return members.flatMap(({ id }) => amountMaps.map((amounts) => amounts.get(id) ?? null));
}

function toExpenseRow(view: GroupView, access: TeamAccess, expense: Expense): CsvCell[] {
  const { date, isRefund, note, amount, currency, rate, groupAmount } = expense;
  return [
    date,
    isRefund ? 'Refund' : 'Expense',
    note,
    view.get('category', expense.categoryId)?.name ?? null,
    toDecimalString(isRefund ? -amount : amount, currency),
    currency,
    rate,
    toDecimalString(groupAmount, access.team.currency),
    ...toMemberCells(access, expense.paidAmounts, expense.shares),
  ];
}

/** A payment that waits for confirmation moves no balance, so its member cells are empty. */
function toPaymentRow(access: TeamAccess, { date, status, note, amount, fromId, toId }: Settlement): CsvCell[] {
  const { team, members } = access;
  const getName = (memberId: string): string => members.find(({ id }) => id === memberId)?.name ?? 'Someone';
  const parties = `${getName(fromId)} paid ${getName(toId)}`;
  const isConfirmed = status === 'confirmed';
  const listAmounts = (memberId: string): MemberAmount[] => (isConfirmed ? [{ memberId, amount }] : []);
  return [
    date,
    isConfirmed ? 'Payment' : 'Payment (not confirmed)',
    note ? `${parties}: ${note}` : parties,
    null,
    toDecimalString(amount, team.currency),
    team.currency,
    null,
    toDecimalString(amount, team.currency),
    ...toMemberCells(access, listAmounts(fromId), listAmounts(toId)),
  ];
}

/** A member who is owed money has their balance under "paid", and one who owes has it under "owes". */
function toBalanceRow(view: GroupView, access: TeamAccess): CsvCell[] {
  const balanceByMemberId = getBalances(view, access.team.id);
  const balances = access.members.map(({ id }) => ({ memberId: id, amount: balanceByMemberId.get(id) ?? 0 }));
  const credits = balances.filter(({ amount }) => amount >= 0);
  const debts = balances.filter(({ amount }) => amount < 0).map((debt) => ({ ...debt, amount: -debt.amount }));
  return [
    null,
    'Balance',
    null,
    null,
    null,
    access.team.currency,
    null,
    null,
    ...toMemberCells(access, credits, debts),
  ];
}

/** A group's expenses and payments, oldest first. A member's "paid" column less their "owes" column is their balance. */
export function createGroupCsv(view: GroupView, access: TeamAccess): string {
  const { team, members, actor } = access;
  const entries = Array.from(getLedgerEntries(view, team.id)).reverse();
  return toCsv([
    [
      ...ENTRY_HEADINGS,
      `Amount in ${team.currency}`,
      ...members.flatMap(({ name }) => [`${name} paid`, `${name} owes`]),
    ],
    ...entries.map((entry) => ('shares' in entry ? toExpenseRow(view, access, entry) : toPaymentRow(access, entry))),
    // A former member holds only the entries that name them, which do not add up to the others' balances.
    ...(isCurrentMember(actor) ? [toBalanceRow(view, access)] : []),
  ]);
}
