import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Approval } from '@/core/business/approvalQueue';
import { ListRow } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useIsPending, useRecord } from '@/src/hooks/useRecordView';
import { formatMoney, joinDetails } from '@/src/utils/format';

export function getApprovalTitle({ title }: Approval): string {
  return title || translate('expenses:expense');
}

/** Opens the task or expense that waits for a decision. */
export function ApprovalRow({ approval }: { approval: Approval }): ReactNode {
  const { t } = useTranslation('business');
  const { openScreen } = useAppNavigation();
  const { recordType, id, amount } = approval;
  const team = useRecord('team', approval.teamId);
  const project = useRecord('project', approval.projectId);
  const isTask = recordType === 'task';
  return (
    <ListRow
      icon={isTask ? 'checkbox-outline' : 'receipt-outline'}
      tone="warning"
      title={getApprovalTitle(approval)}
      subtitle={joinDetails(t('approvals.toApprove'), project?.name)}
      isPending={useIsPending(recordType, id)}
      value={amount !== null && team ? formatMoney(amount, team.currency) : undefined}
      hasChevron={isTask}
      onPress={() =>
        isTask ? openScreen('Task', { taskId: id }) : openScreen('BusinessExpense', { businessExpenseId: id })
      }
    />
  );
}
