import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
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
  /** Why the last submission failed. Cleared by the next edit. */
  errorMessage: string | undefined;
}

/**
 * Validates and submits `form`, ignoring taps while a submission runs. If `onSubmit` throws, the values are kept.
 * A validation error in one of `summarizedErrors` also becomes the `errorMessage`.
 */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (output: Output) => Promise<unknown> | void,
  summarizedErrors: readonly Path<Values>[] = []
): FormSubmission {
  const isRunning = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { subscribe, handleSubmit, getFieldState } = form;

  useEffect(() => {
    if (errorMessage !== undefined)
      return subscribe({ formState: { values: true }, callback: () => setErrorMessage(undefined) });
  }, [subscribe, errorMessage]);

  function summarizeErrors(): void {
    setErrorMessage(summarizedErrors.map((path) => getFieldState(path).error?.message).find(Boolean));
  }

  function submitForm(): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsSubmitting(true);
    setErrorMessage(undefined);
    handleSubmit((output) => onSubmit(output), summarizeErrors)()
      .catch((error: unknown) => setErrorMessage(describeError(error)))
      .finally(() => {
        isRunning.current = false;
        setIsSubmitting(false);
      });
  }
  return { submitForm, isSubmitting, errorMessage };
}
