import { t } from 'i18next';
import isEqual from 'lodash/isEqual';
import type { ReactNode } from 'react';
import type { Activity } from '@/core/activity/records';
import type { Category } from '@/core/categories/records';
import type { Expense, MemberAmount } from '@/core/expenses/records';
import { HistorySection } from '@/src/components/activity/HistorySection';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { formatDate, formatMoney } from '@/src/utils/format';
import { describeExpenseEdit } from './describeExpenseEdit';

const FIELDS = ['amount', 'groupAmount', 'paidAmounts', 'shares', 'note', 'date', 'categoryId'] as const;
type FieldTexts = Partial<Record<(typeof FIELDS)[number], string>>;

/** Puts the fields that `values` contains into words. */
function describeValues(values: Partial<Expense>, group: TeamDetails, categories: readonly Category[]): FieldTexts {
  const { note, date, categoryId, amount, currency, groupAmount, paidAmounts, shares } = values;
  const listAmounts = (entries: MemberAmount[]): string =>
    entries
      .map((entry) => `${group.getMemberName(entry.memberId)} ${formatMoney(entry.amount, group.team.currency)}`)
      .join(' / ');

  const texts: FieldTexts = {};
  if (amount && currency) texts.amount = formatMoney(values.isRefund ? -amount : amount, currency);
  if (groupAmount && currency !== group.team.currency)
    texts.groupAmount = formatMoney(groupAmount, group.team.currency);
  if (paidAmounts)
    texts.paidAmounts =
      paidAmounts.length > 1 ? listAmounts(paidAmounts) : group.getMemberName(paidAmounts[0]?.memberId);
  if (shares) texts.shares = listAmounts(shares);
  if (note) texts.note = t('expenses:history.quoted', { text: note });
  if (date) texts.date = formatDate(date);
  if (categoryId) texts.categoryId = categories.find(({ id }) => id === categoryId)?.name;
  return texts;
}

function describeActivity(activity: Activity, group: TeamDetails, categories: readonly Category[]): string {
  const name = group.getUserName(activity.actorId);
  if (activity.action === 'deleted' || activity.action === 'restored')
    return t(`expenses:history.${activity.action}`, { name });

  const before = describeValues(activity.before, group, categories);
  const after = describeValues(activity.after, group, categories);
  // Shares that only follow a new amount are not a change of the split.
  const isSameSplit = isEqual(activity.before.participants, activity.after.participants);
  const fields = FIELDS.filter((field) => field !== 'shares' || !isSameSplit).map((field) => ({
    field: t(`expenses:history.fields.${field}`),
    before: before[field],
    after: after[field],
  }));
  return describeExpenseEdit(activity, name, fields);
}

function describeCreation(expense: Expense, group: TeamDetails): string {
  if (expense.recurrenceId) return t('expenses:history.repeated');
  return t(expense.importId ? 'expenses:history.imported' : 'expenses:history.created', {
    name: group.getMemberName(expense.createdBy),
  });
}

export function ExpenseHistory({ expense, group }: { expense: Expense; group: TeamDetails }): ReactNode {
  const categories = useCategoryList(group.team.id);
  return (
    <HistorySection
      entityType="expense"
      entityId={expense.id}
      describeActivity={(activity) => describeActivity(activity, group, categories)}
      creation={{ text: describeCreation(expense, group), timestamp: expense.createdAt }}
    />
  );
}
