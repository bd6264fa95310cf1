import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { checklistTextSchema } from '@/core/tasks/records';
import { Card, CheckboxRow, LinkButton, ProgressBar, Section, showOverlay, Stack, Text } from '@/src/components/ui';
import { useCommand } from '@/src/hooks/useCommand';
import { useChecklist, useChecklistProgress } from '@/src/hooks/useTasks';
import { createId } from '@/src/utils/createId';
import type { TaskProps } from '../taskProps';
import { TextEntrySheet } from '../TextEntrySheet';

export function ChecklistSection({ task, board }: TaskProps): ReactNode {
  const { t } = useTranslation('tasks');
  const { runCommand, tryCommand } = useCommand();
  const items = useChecklist(task.id);
  const progress = useChecklistProgress(task.id);
  if (items.length === 0 && !board.canEdit) return null;

  function showItemSheet(): Promise<void> {
    return showOverlay(
      <TextEntrySheet
        title={t('checklist.add')}
        label={t('checklist.item')}
        schema={checklistTextSchema}
        onSubmit={(text) => runCommand('checklistItem.create', { id: createId(), taskId: task.id, text })}
      />
    );
  }

  return (
    <Section
      title={t('checklist.title')}
      trailing={board.canEdit && <LinkButton label={t('checklist.add')} onPress={showItemSheet} />}
    >
      {items.length === 0 ? (
        <Card>
          <Text color="muted">{t('checklist.empty')}</Text>
        </Card>
      ) : (
        <Card gap="sm">
          <Text variant="captionStrong" color="muted">
            {t('checklist.progress', progress)}
          </Text>
          <ProgressBar label={t('checklist.title')} percent={(100 * progress.doneCount) / progress.totalCount} />
          <Stack>
            {items.map(({ id, text, done }) => (
              <CheckboxRow
                key={id}
                label={text}
                value={done}
                isDisabled={!board.canEdit}
                onChange={(isDone) => tryCommand('checklistItem.update', { id, done: isDone })}
              />
            ))}
          </Stack>
        </Card>
      )}
    </Section>
  );
}
