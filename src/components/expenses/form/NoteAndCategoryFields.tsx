import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { suggestCategoryId } from '@/core/categories/suggestCategory';
import { FormCategoryChips } from '@/src/components/categories/FormCategoryChips';
import { FormTextField } from '@/src/components/form';
import { Stack } from '@/src/components/ui';
import { useGroupExpenses } from '@/src/hooks/useGroupLedger';
import type { ExpenseFormPartProps } from './expenseFormTypes';

/** A note that was used before selects its earlier category, unless the user has chosen one. */
export function NoteAndCategoryFields({
  form,
  group,
  noteAction,
}: ExpenseFormPartProps & { noteAction?: ReactNode }): ReactNode {
  const { t } = useTranslation(['expenses', 'common']);
  const note = useWatch({ control: form.control, name: 'note' });
  const suggestedId = suggestCategoryId(useGroupExpenses(group.team.id), note);
  const previousSuggestedId = useRef<string | null>(null);

  useEffect(() => {
    if (form.getValues('categoryId') !== previousSuggestedId.current || suggestedId === previousSuggestedId.current)
      return;
    form.setValue('categoryId', suggestedId);
    previousSuggestedId.current = suggestedId;
  }, [form, suggestedId]);

  return (
    <Stack gap="sm">
      <FormTextField
        control={form.control}
        name="note"
        label={t('common:note')}
        isLabelHidden
        placeholder={t('form.notePlaceholder')}
        trailing={noteAction}
      />
      <FormCategoryChips control={form.control} name="categoryId" teamId={group.team.id} />
    </Stack>
  );
}
