import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canDeleteExpense } from '@/core/expenses/commands';
import type { Expense } from '@/core/expenses/records';
import { BalanceSummaryCard } from '@/src/components/balances/BalanceSummaryCard';
import { GroupStatusNotice } from '@/src/components/groups/GroupStatusNotice';
import { PaymentRow } from '@/src/components/payments/PaymentRow';
import { EmptyState, MonthList, showOverlay, SwipeActions } from '@/src/components/ui';
import { useGroupLedger } from '@/src/hooks/useGroupLedger';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { formatMoney } from '@/src/utils/format';
import { EditExpenseSheet } from './EditExpenseSheet';
import { ExpenseRow } from './ExpenseRow';
import { NewExpenseSheet } from './NewExpenseSheet';
import { useExpenseActions } from './useExpenseActions';

function SwipeableExpenseRow({ expense, group }: { expense: Expense; group: TeamDetails }): ReactNode {
  const { t } = useTranslation();
  const { deleteExpense } = useExpenseActions();
  return (
    <SwipeActions
      rowId={expense.id}
      actions={[
        group.canEdit && {
          label: t('edit'),
          icon: 'create-outline',
          tone: 'primary',
          onPress: () => showOverlay(<EditExpenseSheet group={group} expense={expense} />),
        },
        group.canEdit &&
          canDeleteExpense(group.actor, expense) && {
            label: t('delete'),
            icon: 'trash-outline',
            tone: 'negative',
            onPress: () => deleteExpense(expense),
          },
      ]}
    >
      <ExpenseRow expense={expense} group={group} />
    </SwipeActions>
  );
}

/** A group's expenses and payments by month, under the signed-in member's balance. */
export function GroupLedger({ group, onSettleUp }: { group: TeamDetails; onSettleUp: () => void }): ReactNode {
  const { t } = useTranslation('expenses');
  const { entries, spendingByMonth } = useGroupLedger(group.team.id);
  const firstExpenseAction = {
    label: t('empty.action'),
    onPress: () => showOverlay(<NewExpenseSheet group={group} />),
  };
  return (
    <MonthList
      items={entries}
      renderRow={(entry) =>
        'shares' in entry ? (
          <SwipeableExpenseRow expense={entry} group={group} />
        ) : (
          <PaymentRow payment={entry} group={group} />
        )
      }
      formatMonthTotal={(month) => formatMoney(spendingByMonth.get(month) ?? 0, group.team.currency)}
      header={
        <>
          <BalanceSummaryCard group={group} onSettleUp={onSettleUp} />
          <GroupStatusNotice group={group} />
        </>
      }
      emptyState={
        <EmptyState
          icon="receipt-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={group.canEdit ? firstExpenseAction : undefined}
        />
      }
    />
  );
}
