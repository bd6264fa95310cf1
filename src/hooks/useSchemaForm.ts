import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, useFormState, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { describeError } from './useToast';

/** A form whose fields hold what the user typed, and whose `schema` turns that into command input. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>
): UseFormReturn<Values, unknown, Output> {
  return useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
}

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  /** Why `onSubmit` failed. */
  errorMessage: string | undefined;
}

/** Validates and submits `form`, ignoring taps while a submission runs. If `onSubmit` throws, the values are kept. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (output: Output) => Promise<unknown> | void
): FormSubmission {
  const isRunning = useRef(false);
  const { isSubmitting, errors } = useFormState({ control: form.control });

  function submitForm(): void {
    if (isRunning.current) return;
    isRunning.current = true;
    form
      .handleSubmit((output) => onSubmit(output))()
      .catch((error: unknown) => form.setError('root', { message: describeError(error) }))
      .finally(() => {
        isRunning.current = false;
      });
  }
  return { submitForm, isSubmitting, errorMessage: errors.root?.message };
}
