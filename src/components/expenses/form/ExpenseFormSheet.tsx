import type { PropsWithChildren, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Account, Transaction } from '@/core/accounts/records';
import { DraftFileList, pickAttachment } from '@/src/components/attachments';
import { FormAmountInput, FormDateField, FormSheet, FormSwitchField } from '@/src/components/form';
import { FormAccountAmountField, FormAccountField } from '@/src/components/links/AccountChoiceFields';
import { FormRepeatField } from '@/src/components/recurrences/FormRepeatField';
import { Divider, IconButton, Inline } from '@/src/components/ui';
import { useSelectableAccounts } from '@/src/hooks/useAccounts';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { useGroupExpenses } from '@/src/hooks/useGroupLedger';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { getExpenseFormValues, type ExpensePrefill } from '@/src/validation/expenseDefaults';
import {
  createExpenseFormSchema,
  isPayer,
  type ExpenseDraft,
  type ExpenseExtras,
  type ExpenseFormValues,
} from '@/src/validation/expenses';
import { getAccountChoiceFields } from '@/src/validation/links';
import { ConversionFields } from './ConversionFields';
import { NoteAndCategoryFields } from './NoteAndCategoryFields';
import { PaidAmountsEditor, PayerTile } from './PayerFields';
import { SplitEditor } from './SplitEditor';

const RECENT_EXPENSE_COUNT = 20;

interface ExpenseFormSheetProps extends PropsWithChildren {
  title: string;
  group: TeamDetails;
  prefill: ExpensePrefill;
  /** Offers the user's accounts while they are a payer, starting at `account`. `transaction` is the existing link. */
  paidFrom?: { account: Account | undefined; transaction?: Transaction };
  /** Adds the receipt button and the Repeat row. */
  isNew?: boolean;
  onSubmit: (draft: ExpenseDraft, extras: ExpenseExtras) => Promise<unknown>;
}

/** The fields of a shared expense. `children` are shown after them. */
export function ExpenseFormSheet({
  title,
  group,
  prefill,
  paidFrom,
  isNew,
  onSubmit,
  children,
}: ExpenseFormSheetProps): ReactNode {
  const { t } = useTranslation(['expenses', 'common']);
  const accounts = useSelectableAccounts(paidFrom?.account?.id);
  const recentExpenses = useGroupExpenses(group.team.id).slice(0, RECENT_EXPENSE_COUNT);
  const schema = createExpenseFormSchema(group.team.currency, paidFrom && { memberId: group.actor.id, accounts });
  const form = useSchemaForm(schema, {
    ...getExpenseFormValues(group, prefill),
    ...getAccountChoiceFields(paidFrom?.account, paidFrom?.transaction?.amount),
  });
  const { control } = form;
  const [currency, isRefund, accountId, receipts, date] = useWatch({
    control,
    name: ['currency', 'isRefund', 'accountId', 'receipts', 'date'],
  });
  const isUserPaying = useWatch({ control, compute: (values: ExpenseFormValues) => isPayer(values, group.actor.id) });
  const offersAccounts = paidFrom !== undefined && isUserPaying;
  const paymentKind = isRefund ? 'income' : 'expense';

  function changeCurrency(newCurrency: string): void {
    if (newCurrency === currency) return;
    form.setValue('currency', newCurrency);
    form.setValue('rate', '');
  }

  async function addReceipt(): Promise<void> {
    const file = await pickAttachment();
    if (file) form.setValue('receipts', [...form.getValues('receipts'), file]);
  }

  return (
    <FormSheet
      title={title}
      form={form}
      onSubmit={({ extras, ...draft }) => onSubmit(draft, extras)}
      summarizedErrors={['payerId', 'splitMode']}
      isTall
    >
      <FormAmountInput
        control={control}
        name="amount"
        currency={currency}
        onCurrencyChange={changeCurrency}
        recentCurrencies={recentExpenses.map((expense) => expense.currency)}
        autoFocus={prefill.amount === undefined}
      />
      <ConversionFields form={form} group={group} />
      <NoteAndCategoryFields
        form={form}
        group={group}
        noteAction={
          isNew && (
            <IconButton icon="camera-outline" color="primary" label={t('form.addReceipt')} onPress={addReceipt} />
          )
        }
      />
      <DraftFileList files={receipts} onChange={(files) => form.setValue('receipts', files)} />
      <Inline gap="sm" align="flex-start">
        <PayerTile form={form} group={group} />
        {offersAccounts && (
          <FormAccountField
            control={control}
            name="accountId"
            accounts={accounts}
            kind={paymentKind}
            isRequired={paidFrom?.transaction !== undefined}
            isTile
          />
        )}
        <FormDateField control={control} name="date" label={t('common:date')} isTile />
      </Inline>
      {offersAccounts && (
        <FormAccountAmountField
          control={control}
          name="accountAmount"
          account={accounts.find(({ id }) => id === accountId)}
          kind={paymentKind}
          knownCurrencies={[currency, group.team.currency]}
        />
      )}
      <PaidAmountsEditor form={form} group={group} />
      <SplitEditor form={form} group={group} />
      <Divider />
      {isNew && <FormRepeatField control={control} name="frequency" firstDate={date} />}
      {children}
      <FormSwitchField control={control} name="isRefund" label={t('form.refund')} hint={t('form.refundHint')} />
    </FormSheet>
  );
}
