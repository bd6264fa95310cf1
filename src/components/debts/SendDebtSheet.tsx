import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Debt } from '@/core/debts/records';
import { sendDebtRequestSchema } from '@/core/debts/sendDebt';
import { EmailField } from '@/src/components/auth/CredentialFields';
import { FormSheet } from '@/src/components/form';
import { useDebtSigning } from '@/src/hooks/useDebtSigning';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';

/** Sends a draft, or mails the link of a sent debt again. The address is fixed once the debt has been sent. */
export function SendDebtSheet({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation('debts');
  const { sendDebt } = useDebtSigning();
  const form = useSchemaForm(sendDebtRequestSchema, { id: debt.id, email: debt.counterpartyEmail ?? '' });
  const isDraft = debt.status === 'draft';
  return (
    <FormSheet
      title={t(isDraft ? 'send.label' : 'send.again')}
      submitLabel={t('send.submit')}
      form={form}
      onSubmit={sendDebt}
      isOnline
    >
      <EmailField
        control={form.control}
        name="email"
        hint={t('send.hint', { name: debt.counterpartyName })}
        autoComplete="off"
        autoFocus={isDraft}
        readOnly={!isDraft}
      />
    </FormSheet>
  );
}
