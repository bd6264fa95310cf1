import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { Category } from '@/core/categories/records';
import type { Expense } from '@/core/expenses/records';
import { getMemberAmount } from '@/core/expenses/split';
import { getCategoryAppearance } from '@/src/components/categories/categoryAppearance';
import { ListRow } from '@/src/components/ui';
import type { ColorToken } from '@/src/constants/theme';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useIsPending, useRecord } from '@/src/hooks/useRecordView';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { formatDateWithoutYear, formatMoney, joinDetails } from '@/src/utils/format';

export function getExpenseTitle(expense: Expense, category: Category | undefined): string {
  return expense.note || category?.name || t(expense.isRefund ? 'expenses:refund' : 'expenses:expense');
}

/** "Ben paid $120.00" or "2 people paid $70.00". */
function describePayers({ payers, amount, currency, isRefund }: Expense, group: TeamDetails): string {
  const name =
    payers.length > 1 ? t('expenses:row.people', { count: payers.length }) : group.getMemberName(payers[0]?.memberId);
  return t(isRefund ? 'expenses:row.refunded' : 'expenses:row.paid', { name, amount: formatMoney(amount, currency) });
}

/** What the expense means for the signed-in member. */
function describeEffect(
  expense: Expense,
  { actor, team }: TeamDetails
): { value?: string; valueColor?: ColorToken; valueCaption: string } {
  if (expense.deletedAt !== null) return { valueCaption: t('expenses:row.deleted') };
  const share = getMemberAmount(expense.shares, actor.id);
  const net = getMemberAmount(expense.paidAmounts, actor.id) - share;
  if (net > 0)
    return {
      value: formatMoney(net, team.currency),
      valueColor: 'positive',
      valueCaption: t(expense.isRefund ? 'expenses:row.refundShare' : 'expenses:row.lent'),
    };
  if (net < 0 && expense.isRefund)
    return {
      value: formatMoney(-net, team.currency),
      valueColor: 'negative',
      valueCaption: t('expenses:row.refundOwed'),
    };
  if (share === 0) return { valueCaption: t('expenses:row.notInvolved') };
  return {
    value: formatMoney(share, team.currency),
    valueColor: net < 0 ? 'negative' : 'text',
    valueCaption: t('expenses:row.share'),
  };
}

export function ExpenseRow({ expense, group }: { expense: Expense; group: TeamDetails }): ReactNode {
  const { openScreen } = useAppNavigation();
  const category = useRecord('category', expense.categoryId);
  return (
    <ListRow
      {...getCategoryAppearance(category)}
      {...describeEffect(expense, group)}
      title={getExpenseTitle(expense, category)}
      subtitle={joinDetails(formatDateWithoutYear(expense.date), describePayers(expense, group))}
      isPending={useIsPending('expense', expense.id)}
      onPress={() => openScreen('Expense', { expenseId: expense.id })}
    />
  );
}
