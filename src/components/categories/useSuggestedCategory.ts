import { useEffect, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormField, type FormFieldProps } from '@/src/components/form';

/** Sets the category field whenever `suggestedId` changes, unless it holds a category that was not suggested. */
export function useSuggestedCategory<Values extends FieldValues>(
  fieldProps: FormFieldProps<Values, string | null>,
  suggestedId: string | null
): void {
  const { value, setValue } = useFormField<Values, string | null>(fieldProps);
  // The initial suggestion is not applied, so that opening an entry for editing changes nothing.
  const lastSuggestedId = useRef(suggestedId);
  const lastAppliedId = useRef<string | null>(null);

  useEffect(() => {
    if (suggestedId === lastSuggestedId.current) return;
    lastSuggestedId.current = suggestedId;
    if (value !== null && value !== lastAppliedId.current) return;
    lastAppliedId.current = suggestedId;
    setValue(suggestedId);
  }, [suggestedId, value, setValue]);
}
