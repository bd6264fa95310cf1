import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormAttachmentField } from '@/src/components/attachments';
import { FormAmountInput, FormDateField, FormSheet } from '@/src/components/form';
import { Inline } from '@/src/components/ui';
import { useUploads } from '@/src/hooks/useAttachments';
import { useCommand } from '@/src/hooks/useCommand';
import type { DebtDetails } from '@/src/hooks/useDebtList';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { useToday } from '@/src/hooks/useToday';
import { createId } from '@/src/utils/createId';
import { toAmountText } from '@/src/utils/format';
import { debtPaymentFormSchema } from '@/src/validation/debts';

export function DebtPaymentSheet({ details: { debt, remainingAmount } }: { details: DebtDetails }): ReactNode {
  const { t } = useTranslation(['debts', 'common']);
  const { runCommand } = useCommand();
  const { queueUploads } = useUploads();
  const [id] = useState(createId);
  const { currency } = debt;
  const form = useSchemaForm(debtPaymentFormSchema, {
    amount: toAmountText(remainingAmount, currency),
    currency,
    date: useToday(),
    files: [],
  });

  async function savePayment({ files, ...payment }: z.output<typeof debtPaymentFormSchema>): Promise<void> {
    await runCommand('debtPayment.create', { id, debtId: debt.id, proofId: files[0]?.id, ...payment });
    await queueUploads('debt', debt.id, files);
  }

  return (
    <FormSheet title={t('payments.record')} form={form} onSubmit={savePayment}>
      <FormAmountInput control={form.control} name="amount" currency={currency} autoFocus />
      <Inline>
        <FormDateField control={form.control} name="date" label={t('common:date')} isTile />
      </Inline>
      <FormAttachmentField control={form.control} name="files" label={t('proof')} />
    </FormSheet>
  );
}
