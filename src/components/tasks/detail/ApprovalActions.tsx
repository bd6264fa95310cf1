import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canDecideTasks } from '@/core/tasks/access';
import { getLastColumn } from '@/core/tasks/boards';
import { isUnfinished } from '@/core/tasks/status';
import { DecisionButtons } from '@/src/components/business/DecisionButtons';
import { Button, Notice } from '@/src/components/ui';
import { useCommand } from '@/src/hooks/useCommand';
import type { TaskProps } from '../taskProps';

export function ApprovalActions({ task, board }: TaskProps): ReactNode {
  const { t } = useTranslation('tasks');
  const { tryCommand } = useCommand();
  const { id, version, status, title } = task;

  if (status !== 'submitted') {
    const canSubmit = board.canEdit && board.requireApproval && isUnfinished(task);
    return (
      <>
        {status === 'rejected' && <Notice tone="warning" icon="arrow-undo-outline" message={t('approval.rejected')} />}
        {canSubmit && (
          <Button
            label={t('approval.submit')}
            onPress={() => tryCommand('task.update', { id, column: getLastColumn(board) })}
          />
        )}
      </>
    );
  }

  const canDecide = board.canEdit && canDecideTasks(board.teamDetails?.actor);
  if (!canDecide) return <Notice icon="hourglass-outline" message={t('approval.waiting')} />;
  return <DecisionButtons recordType="task" id={id} version={version} title={title} />;
}
