import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { suggestCategoryId } from '@/core/categories/suggestCategory';
import { findCategoryByName } from '@/core/links/categories';
import { FormCategoryChips } from '@/src/components/categories/FormCategoryChips';
import { useSuggestedCategory } from '@/src/components/categories/useSuggestedCategory';
import { FormTextField } from '@/src/components/form';
import { Stack } from '@/src/components/ui';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { useGroupExpenses } from '@/src/hooks/useGroupLedger';
import type { ExpenseFormPartProps } from './expenseFormTypes';

export function NoteAndCategoryFields({
  form: { control },
  group,
  noteAction,
}: ExpenseFormPartProps & { noteAction?: ReactNode }): ReactNode {
  const { t } = useTranslation(['expenses', 'common']);
  const note = useWatch({ control, name: 'note' });
  const earlierCategoryId = suggestCategoryId(useGroupExpenses(group.team.id), note);
  const namedCategory = findCategoryByName(useCategoryList(group.team.id), note.trim());
  useSuggestedCategory({ control, name: 'categoryId' }, earlierCategoryId ?? namedCategory?.id ?? null);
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
