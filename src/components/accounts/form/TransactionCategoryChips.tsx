import { useEffect, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { suggestCategoryId } from '@/core/categories/suggestCategory';
import { findCategoryByName } from '@/core/links/categories';
import { FormCategoryChips } from '@/src/components/categories/FormCategoryChips';
import { useSuggestedCategory } from '@/src/components/categories/useSuggestedCategory';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { useRecord } from '@/src/hooks/useRecordView';
import { useTransactions } from '@/src/hooks/useTransactions';
import type { TransactionDraft, TransactionFormValues } from '@/src/validation/transactions';

/** The income or expense categories, by entry type. A note that was used before selects its earlier category. */
export function TransactionCategoryChips({
  form,
}: {
  form: UseFormReturn<TransactionFormValues, unknown, TransactionDraft>;
}): ReactNode {
  const { control, setValue } = form;
  const [entryType, note, categoryId] = useWatch({ control, name: ['entryType', 'note', 'categoryId'] });
  const kind = entryType === 'income' ? 'income' : 'expense';
  const category = useRecord('category', categoryId);
  const earlierCategory = useRecord('category', suggestCategoryId(useTransactions(), note));
  const namedCategory = findCategoryByName(useCategoryList(null, kind), note.trim());
  const canReuseEarlier = earlierCategory?.kind === kind && !earlierCategory.archived;
  const suggestedId = canReuseEarlier ? earlierCategory.id : (namedCategory?.id ?? null);
  useSuggestedCategory({ control, name: 'categoryId' }, suggestedId);

  // Switching between income and expense leaves a category of the other kind selected.
  useEffect(() => {
    if (category && category.kind !== kind) setValue('categoryId', suggestedId);
  }, [category, kind, suggestedId, setValue]);

  return <FormCategoryChips control={control} name="categoryId" teamId={null} kind={kind} />;
}
