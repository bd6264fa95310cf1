import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { suggestCategoryId } from '@/core/categories/suggestCategory';
import { FormCategoryChips } from '@/src/components/categories/FormCategoryChips';
import { useSuggestedCategory } from '@/src/components/categories/useSuggestedCategory';
import { FormTextField } from '@/src/components/form';
import { Stack } from '@/src/components/ui';
import { useGroupExpenses } from '@/src/hooks/useGroupLedger';
import type { ExpenseFormPartProps } from './expenseFormTypes';

export function NoteAndCategoryFields({
  form: { control },
  group,
  noteAction,
}: ExpenseFormPartProps & { noteAction?: ReactNode }): ReactNode {
  const { t } = useTranslation(['expenses', 'common']);
  const note = useWatch({ control, name: 'note' });
  useSuggestedCategory({ control, name: 'categoryId' }, suggestCategoryId(useGroupExpenses(group.team.id), note));
  return (
    <Stack gap="sm">
      <FormTextField
        control={control}
        name="note"
        label={t('common:note')}
        isLabelHidden
        placeholder={t('form.notePlaceholder')}
        trailing={noteAction}
      />
      <FormCategoryChips control={control} name="categoryId" teamId={group.team.id} />
    </Stack>
  );
}
