import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormSheet, FormTextField } from '@/src/components/form';
import type { TextFieldProps } from '@/src/components/ui';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';

interface TextEntrySheetProps extends Pick<TextFieldProps, 'label' | 'placeholder' | 'multiline'> {
  title: string;
  submitLabel?: string;
  schema: z.ZodString;
  onSubmit: (text: string) => Promise<unknown>;
}

/** A form with one text field. */
export function TextEntrySheet({
  title,
  submitLabel,
  schema,
  onSubmit,
  ...fieldProps
}: TextEntrySheetProps): ReactNode {
  const form = useSchemaForm(z.object({ text: schema }), { text: '' });
  return (
    <FormSheet title={title} submitLabel={submitLabel} form={form} onSubmit={({ text }) => onSubmit(text)}>
      <FormTextField control={form.control} name="text" autoFocus {...fieldProps} />
    </FormSheet>
  );
}
