import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { checklistTextSchema, type ChecklistItem } from '@/core/tasks/records';
import {
  Card,
  CheckboxRow,
  Icon,
  Inline,
  LinkButton,
  ProgressBar,
  Section,
  showOverlay,
  Stack,
  Text,
} from '@/src/components/ui';
import { useCommand } from '@/src/hooks/useCommand';
import { useChecklist, useChecklistProgress } from '@/src/hooks/useTasks';
import { createId } from '@/src/utils/createId';
import type { TaskProps } from '../taskProps';
import { TextEntrySheet } from '../TextEntrySheet';

function ChecklistRow({ item: { id, text, done }, canEdit }: { item: ChecklistItem; canEdit: boolean }): ReactNode {
  const { tryCommand } = useCommand();
  if (canEdit) {
    return (
      <CheckboxRow
        label={text}
        value={done}
        onChange={(isDone) => tryCommand('checklistItem.update', { id, done: isDone })}
      />
    );
  }
  // A disabled CheckboxRow is dimmed below the contrast that text needs.
  return (
    <Inline accessible role="checkbox" aria-checked={done} aria-disabled aria-label={text} gap="md" paddingY="sm">
      <Icon name={done ? 'checkbox' : 'square-outline'} color="muted" />
      <Text grows>{text}</Text>
    </Inline>
  );
}

export function ChecklistSection({ task, board }: TaskProps): ReactNode {
  const { t } = useTranslation('tasks');
  const { runCommand } = useCommand();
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
            {items.map((item) => (
              <ChecklistRow key={item.id} item={item} canEdit={board.canEdit} />
            ))}
          </Stack>
        </Card>
      )}
    </Section>
  );
}
