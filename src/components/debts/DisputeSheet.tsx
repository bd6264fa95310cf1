import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormTextField } from '@/src/components/form';
import { useCommand } from '@/src/hooks/useCommand';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { createId } from '@/src/utils/createId';
import { disputeFormSchema } from '@/src/validation/debts';

export function DisputeSheet({ debtId }: { debtId: string }): ReactNode {
  const { t } = useTranslation('debts');
  const { runCommand } = useCommand();
  const [id] = useState(createId);
  const form = useSchemaForm(disputeFormSchema, { text: '' });
  return (
    <FormSheet
      title={t('disputes.formTitle')}
      form={form}
      onSubmit={({ text }) => runCommand('disputeNote.create', { id, debtId, text })}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t('disputes.text')}
        hint={t('disputes.hint')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
