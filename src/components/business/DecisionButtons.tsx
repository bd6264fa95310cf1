import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Approval } from '@/core/business/approvalQueue';
import { RejectSheet } from '@/src/components/tasks/RejectSheet';
import { Button, ButtonRow, showOverlay } from '@/src/components/ui';
import { useCommand } from '@/src/hooks/useCommand';
import { showToast } from '@/src/hooks/useToast';

interface DecisionButtonsProps extends Pick<Approval, 'recordType' | 'id' | 'version' | 'title'> {
  isDisabled?: boolean;
}

/** Approves or rejects exactly `version` of a task or an expense. */
export function DecisionButtons({ recordType, id, version, title, isDisabled }: DecisionButtonsProps): ReactNode {
  const { t } = useTranslation(['business', 'tasks', 'common']);
  const { runCommand, tryCommand } = useCommand();

  async function approveRecord(): Promise<void> {
    const isApproved = await tryCommand(`${recordType}.approve`, { id, version });
    if (isApproved) showToast({ message: t('approvals.approvedToast', { title }) });
  }

  async function rejectRecord(note: string): Promise<void> {
    await runCommand(`${recordType}.reject`, { id, version, note });
    showToast({ message: t('approvals.rejectedToast', { title }) });
  }

  return (
    <ButtonRow>
      <Button
        isSmall
        label={t('tasks:approval.approve')}
        accessibilityLabel={t('common:labelledValue', { label: t('tasks:approval.approve'), value: title })}
        isDisabled={isDisabled}
        onPress={approveRecord}
      />
      <Button
        isSmall
        variant="danger"
        label={t('tasks:approval.rejectWithNote')}
        accessibilityLabel={t('common:labelledValue', { label: t('tasks:approval.rejectWithNote'), value: title })}
        isDisabled={isDisabled}
        onPress={() => showOverlay(<RejectSheet onReject={rejectRecord} />)}
      />
    </ButtonRow>
  );
}
