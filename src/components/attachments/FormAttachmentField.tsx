import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormField, type FormFieldProps } from '@/src/components/form';
import { FieldFrame } from '@/src/components/ui';
import type { DraftFile } from '@/src/validation/attachments';
import { AddFileButton } from './AddFileButton';
import { DraftFileList } from './DraftFileList';

export function FormAttachmentField<Values extends FieldValues>({
  control,
  name,
  label,
}: FormFieldProps<Values, DraftFile[]> & { label: string }): ReactNode {
  const { value: files, setValue: setFiles, error } = useFormField<Values, DraftFile[]>({ control, name });
  return (
    <FieldFrame label={label} error={error}>
      <DraftFileList files={files} onChange={setFiles} />
      <AddFileButton onAdd={(file) => setFiles([...files, file])} />
    </FieldFrame>
  );
}
