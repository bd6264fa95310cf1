import { t } from 'i18next';
import { z } from 'zod';
import { dateSchema, noteSchema } from '@/core/records/fields';
import { addFieldIssue, readAmountField } from './numbers';

export const paymentFormSchema = z
  .object({
    amount: z.string(),
    currency: z.string(),
    fromId: z.string(),
    toId: z.string(),
    date: dateSchema,
    note: noteSchema,
  })
  .transform(({ amount, currency, ...fields }, context) => {
    if (fields.toId === '' || fields.toId === fields.fromId)
      addFieldIssue(context, 'toId', t('balances:form.chooseReceiver'));
    return { ...fields, amount: readAmountField(context, 'amount', amount, currency) };
  });
