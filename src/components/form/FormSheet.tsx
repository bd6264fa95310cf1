import cloneDeep from 'lodash/cloneDeep';
import isEqual from 'lodash/isEqual';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, confirmAction, Notice, Sheet, useOverlay } from '@/src/components/ui';
import { useFormSubmission } from '@/src/hooks/useSchemaForm';

interface FormSheetProps<Values extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** The sheet closes when this resolves, unless it resolves to false. If it throws, the sheet shows why. */
  onSubmit: (output: Output) => Promise<unknown> | void;
  submitLabel?: string;
  isTall?: boolean;
  /** Shows a spinner while submitting. For forms that wait for the server. */
  isOnline?: boolean;
  /** Fields without an input to focus. If one blocks saving, its error is also shown under the title. */
  summarizedErrors?: readonly Path<Values>[];
}

/** A sheet with a Save button, which asks before discarding changed values. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  isOnline,
  summarizedErrors,
  ...sheetProps
}: FormSheetProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { close } = useOverlay();
  const [initialValues] = useState(() => cloneDeep(form.getValues()));
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(
    form,
    async (output) => {
      if ((await onSubmit(output)) !== false) close();
    },
    summarizedErrors
  );

  async function confirmDismiss(): Promise<boolean> {
    if (isEqual(form.getValues(), initialValues)) return true;
    return confirmAction({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
  }

  return (
    <Sheet
      action={<Button label={submitLabel ?? t('save')} onPress={submitForm} isLoading={isOnline && isSubmitting} />}
      pinnedContent={errorMessage !== undefined && <Notice tone="negative" message={errorMessage} />}
      confirmDismiss={confirmDismiss}
      {...sheetProps}
    />
  );
}
