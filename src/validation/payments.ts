import { t } from 'i18next';
import { z } from 'zod';
import type { Account } from '@/core/accounts/records';
import type { AccountChoice, PaymentKind } from '@/core/links/payments';
import { dateSchema, noteSchema } from '@/core/records/fields';
import type { Settlement } from '@/core/settlements/records';
import type { TeamAccess } from '@/core/teams/access';
import { draftFilesSchema, type DraftFile } from './attachments';
import { accountChoiceFieldsSchema, readAccountChoice } from './links';
import { addFieldIssue, readAmountField } from './numbers';

const paymentFieldsSchema = accountChoiceFieldsSchema.extend({
  amount: z.string(),
  fromId: z.string(),
  toId: z.string(),
  date: dateSchema,
  note: noteSchema,
  proofFiles: draftFilesSchema,
  usesMatch: z.boolean(),
});

export interface PaymentDraft {
  payment: Pick<Settlement, 'amount' | 'fromId' | 'toId' | 'date' | 'note'>;
  /** Null if the user chose no account, and undefined if none was offered. */
  accountChoice: AccountChoice | null | undefined;
  /** True to link a matching transaction, if the account has one, instead of adding another. */
  usesMatch: boolean;
  proofFiles: DraftFile[];
}

/** Undefined if `memberId` is neither the payer nor the receiver. */
export function findPaymentKind(
  { fromId, toId }: Pick<Settlement, 'fromId' | 'toId'>,
  memberId: string
): PaymentKind | undefined {
  if (memberId === fromId) return 'expense';
  return memberId === toId ? 'income' : undefined;
}

export function createPaymentFormSchema(
  { team, actor }: TeamAccess,
  accounts: readonly Account[]
): z.ZodType<PaymentDraft, z.infer<typeof paymentFieldsSchema>> {
  return paymentFieldsSchema.transform((fields, context) => {
    const { fromId, toId, date, note, usesMatch, proofFiles } = fields;
    if (toId === '' || toId === fromId) addFieldIssue(context, 'toId', t('balances:form.chooseReceiver'));
    const isParty = findPaymentKind(fields, actor.id) !== undefined;
    return {
      payment: { fromId, toId, date, note, amount: readAmountField(context, 'amount', fields.amount, team.currency) },
      accountChoice: isParty ? readAccountChoice(context, fields, accounts, [team.currency]) : undefined,
      usesMatch,
      proofFiles,
    };
  });
}
