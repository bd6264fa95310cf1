import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TASK_LIMITS } from '@/core/tasks/records';
import { FormTextField } from '@/src/components/form';
import { Chip, ChipRow, FieldFrame, IconButton } from '@/src/components/ui';
import { createId } from '@/src/utils/createId';
import type { TaskFieldProps } from './taskFormTypes';

export function ChecklistField({ control }: TaskFieldProps): ReactNode {
  const { t } = useTranslation('tasks');
  const { fields, append, remove } = useFieldArray({ control, name: 'checklist' });
  const canAddItem = fields.length < TASK_LIMITS.checklistItemCount;
  const addItem = (): void => append({ id: createId(), text: '' });
  return (
    <FieldFrame label={t('checklist.title')}>
      {fields.map((field, index) => (
        <FormTextField
          key={field.id}
          control={control}
          name={`checklist.${index}.text`}
          label={t('checklist.numberedItem', { number: index + 1 })}
          placeholder={t('checklist.numberedItem', { number: index + 1 })}
          isLabelHidden
          trailing={
            <IconButton
              icon="close"
              color="muted"
              label={t('checklist.removeItem', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {canAddItem && (
        <ChipRow wraps>
          <Chip icon="add" label={t('checklist.add')} onPress={addItem} />
        </ChipRow>
      )}
    </FieldFrame>
  );
}
