import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canDeleteExpense } from '@/core/expenses/commands';
import { AttachmentSection } from '@/src/components/attachments';
import { BusinessExpenseHistory } from '@/src/components/business/BusinessExpenseHistory';
import { BusinessExpenseSheet } from '@/src/components/business/BusinessExpenseSheet';
import { BusinessExpenseSummary } from '@/src/components/business/BusinessExpenseSummary';
import { confirmAction, MissingRecordScreen, Screen, ScreenScroll, showOverlay } from '@/src/components/ui';
import { useAppNavigation, type ScreenProps } from '@/src/hooks/useAppNavigation';
import { useCommand } from '@/src/hooks/useCommand';
import { useRecord } from '@/src/hooks/useRecordView';
import { useTeam } from '@/src/hooks/useTeam';

export function BusinessExpenseScreen({ route }: ScreenProps<'BusinessExpense'>): ReactNode {
  const { t } = useTranslation(['business', 'expenses', 'common']);
  const { goBack } = useAppNavigation();
  const { tryCommand } = useCommand();
  const id = route.params.businessExpenseId;
  const expense = useRecord('businessExpense', id);
  const details = useTeam(expense?.teamId);
  if (!expense || !details) return <MissingRecordScreen title={t('expenses.title')} />;

  async function deleteExpense(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('expenses.confirmDelete.title'),
      message: t('expenses.confirmDelete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await tryCommand('businessExpense.delete', { id }))) goBack();
  }

  const { team, actor, canEdit } = details;
  const canDelete = canEdit && canDeleteExpense(actor, expense);
  return (
    <Screen
      title={t('expenses.title')}
      subtitle={team.name}
      actions={[
        canEdit && {
          icon: 'create-outline',
          label: t('common:edit'),
          onPress: () => showOverlay(<BusinessExpenseSheet details={details} expense={expense} />),
        },
        canDelete && { icon: 'trash-outline', label: t('common:delete'), onPress: deleteExpense },
      ]}
    >
      <ScreenScroll>
        <BusinessExpenseSummary expense={expense} details={details} />
        <AttachmentSection
          parentType="businessExpense"
          parentId={id}
          title={t('expenses:detail.receipts')}
          canEdit={canEdit}
        />
        <BusinessExpenseHistory expense={expense} details={details} />
      </ScreenScroll>
    </Screen>
  );
}
