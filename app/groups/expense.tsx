import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canDeleteExpense } from '@/core/expenses/commands';
import { AttachmentSection } from '@/src/components/attachments';
import { EditExpenseSheet } from '@/src/components/expenses/EditExpenseSheet';
import { ExpenseHistory } from '@/src/components/expenses/ExpenseHistory';
import { ExpenseSummaryCard } from '@/src/components/expenses/ExpenseSummaryCard';
import { ShareRow } from '@/src/components/expenses/ShareRow';
import { useExpenseActions } from '@/src/components/expenses/useExpenseActions';
import { OwnAccountRow } from '@/src/components/links/OwnAccountRow';
import { MissingRecordScreen, Notice, RowGroup, Screen, ScreenScroll, Section, showOverlay } from '@/src/components/ui';
import { useAppNavigation, type ScreenProps } from '@/src/hooks/useAppNavigation';
import { useCommand } from '@/src/hooks/useCommand';
import { useRecord } from '@/src/hooks/useRecordView';
import { useTeam } from '@/src/hooks/useTeam';

export function ExpenseScreen({ route }: ScreenProps<'Expense'>): ReactNode {
  const { t } = useTranslation(['expenses', 'common']);
  const { goBack } = useAppNavigation();
  const { tryCommand } = useCommand();
  const { deleteExpense } = useExpenseActions();
  const expense = useRecord('expense', route.params.expenseId);
  const group = useTeam(expense?.teamId);
  if (!expense || !group) return <MissingRecordScreen title={t('expense')} />;

  const isDeleted = expense.deletedAt !== null;
  const canEdit = group.canEdit && !isDeleted;
  const canDelete = group.canEdit && canDeleteExpense(group.actor, expense);
  const restoreAction = {
    label: t('common:restore'),
    onPress: () => tryCommand('expense.restore', { id: expense.id }),
  };
  return (
    <Screen
      title={t('expense')}
      subtitle={group.team.name}
      actions={[
        canEdit && {
          icon: 'create-outline',
          label: t('common:edit'),
          onPress: () => showOverlay(<EditExpenseSheet group={group} expense={expense} />),
        },
        canEdit &&
          canDelete && {
            icon: 'trash-outline',
            label: t('common:delete'),
            onPress: async () => (await deleteExpense(expense)) && goBack(),
          },
      ]}
    >
      <ScreenScroll>
        {isDeleted && (
          <Notice
            tone="warning"
            icon="trash-outline"
            message={t('detail.deleted')}
            action={canDelete ? restoreAction : undefined}
          />
        )}
        <ExpenseSummaryCard expense={expense} group={group} />
        <OwnAccountRow target={expense} />
        <Section title={t('detail.shares')}>
          <RowGroup>
            {expense.shares.map((share) => (
              <ShareRow key={share.memberId} expense={expense} share={share} group={group} />
            ))}
          </RowGroup>
        </Section>
        <AttachmentSection parentType="expense" parentId={expense.id} title={t('detail.receipts')} canEdit={canEdit} />
        <ExpenseHistory expense={expense} group={group} />
      </ScreenScroll>
    </Screen>
  );
}
