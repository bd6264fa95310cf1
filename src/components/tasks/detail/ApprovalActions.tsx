import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canDecideTasks } from '@/core/tasks/access';
import { getLastColumn } from '@/core/tasks/boards';
import { isUnfinished } from '@/core/tasks/status';
import { Button, Notice, showOverlay, Stack } from '@/src/components/ui';
import { useCommand } from '@/src/hooks/useCommand';
import { RejectSheet } from '../RejectSheet';
import type { TaskProps } from '../taskProps';

export function ApprovalActions({ task, board }: TaskProps): ReactNode {
  const { t } = useTranslation('tasks');
  const { runCommand, tryCommand } = useCommand();
  const { id, version, status } = task;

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
  return (
    <Stack gap="sm">
      <Button label={t('approval.approve')} onPress={() => tryCommand('task.approve', { id, version })} />
      <Button
        variant="danger"
        label={t('approval.rejectWithNote')}
        onPress={() =>
          showOverlay(<RejectSheet onReject={(note) => runCommand('task.reject', { id, version, note })} />)
        }
      />
    </Stack>
  );
}
