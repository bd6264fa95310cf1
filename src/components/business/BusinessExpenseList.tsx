import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countsTowardBudget } from '@/core/business/budgets';
import type { BusinessExpense } from '@/core/business/records';
import { getCategoryAppearance } from '@/src/components/categories/categoryAppearance';
import { EmptyState, FloatingButton, ListRow, MonthList, showOverlay } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useBusinessExpenses } from '@/src/hooks/useBusiness';
import { useIsPending, useRecord } from '@/src/hooks/useRecordView';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { formatDateWithoutYear, formatMoney, joinDetails } from '@/src/utils/format';
import { TONES } from '@/src/constants/theme';
import type { Category } from '@/core/categories/records';
import { APPROVAL_STATUS_TONES } from './businessAppearance';
import { BusinessExpenseSheet } from './BusinessExpenseSheet';

interface ExpenseScopeProps {
  details: TeamDetails;
  /** If omitted, the scope is the whole team. */
  projectId?: string;
}

export function getBusinessExpenseTitle({ note }: BusinessExpense, category: Category | undefined): string {
  return note || category?.name || translate('expenses:expense');
}

function BusinessExpenseRow({ expense, details }: { expense: BusinessExpense; details: TeamDetails }): ReactNode {
  const { t } = useTranslation('business');
  const { openScreen } = useAppNavigation();
  const category = useRecord('category', expense.categoryId);
  const { approvalStatus } = expense;
  return (
    <ListRow
      {...getCategoryAppearance(category)}
      title={getBusinessExpenseTitle(expense, category)}
      subtitle={joinDetails(formatDateWithoutYear(expense.date), details.getMemberName(expense.payerId))}
      isPending={useIsPending('businessExpense', expense.id)}
      value={formatMoney(expense.teamAmount, details.team.currency)}
      valueColor={countsTowardBudget(expense) ? 'text' : TONES[APPROVAL_STATUS_TONES[approvalStatus]].foreground}
      valueCaption={approvalStatus === 'none' ? undefined : t(`expenses.shortStatuses.${approvalStatus}`)}
      onPress={() => openScreen('BusinessExpense', { businessExpenseId: expense.id })}
    />
  );
}

export function AddBusinessExpenseButton(props: ExpenseScopeProps): ReactNode {
  const { t } = useTranslation('expenses');
  return <FloatingButton label={t('add')} onPress={() => showOverlay(<BusinessExpenseSheet {...props} />)} />;
}

/** The expenses of a project or a team by month, under `header`. */
export function BusinessExpenseList({
  details,
  projectId,
  header,
}: ExpenseScopeProps & { header: ReactNode }): ReactNode {
  const { t } = useTranslation(['business', 'expenses']);
  const expenses = useBusinessExpenses(details.team.id, projectId ?? null);
  const firstExpenseAction = {
    label: t('expenses:empty.action'),
    onPress: () => showOverlay(<BusinessExpenseSheet details={details} projectId={projectId} />),
  };
  return (
    <MonthList
      items={expenses}
      renderRow={(expense) => <BusinessExpenseRow expense={expense} details={details} />}
      header={header}
      emptyState={
        <EmptyState
          icon="receipt-outline"
          title={t('expenses.empty.title')}
          message={t('expenses.empty.message')}
          action={details.canEdit ? firstExpenseAction : undefined}
        />
      }
    />
  );
}
