import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { suggestCategoryId } from '@/core/categories/suggestCategory';
import { FormCategoryChips } from '@/src/components/categories/FormCategoryChips';
import { useRecord } from '@/src/hooks/useRecordView';
import { useTransactions } from '@/src/hooks/useTransactions';
import type { TransactionDraft, TransactionFormValues } from '@/src/validation/transactions';

/**
 * The income or expense categories, depending on the entry type. A note that was used before selects its earlier
 * category, unless the user has chosen one.
 */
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
  const suggestedId = earlierCategory?.kind === kind && !earlierCategory.archived ? earlierCategory.id : null;
  const hasOtherKind = category !== undefined && category.kind !== kind;
  const previousSuggestedId = useRef(suggestedId);

  useEffect(() => {
    const followsSuggestion = hasOtherKind || categoryId === previousSuggestedId.current;
    if (followsSuggestion && categoryId !== suggestedId) setValue('categoryId', suggestedId);
    previousSuggestedId.current = suggestedId;
  }, [setValue, categoryId, suggestedId, hasOtherKind]);

  return <FormCategoryChips control={control} name="categoryId" teamId={null} kind={kind} />;
}
