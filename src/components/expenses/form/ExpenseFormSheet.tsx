import type { PropsWithChildren, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormAmountInput, FormDateField, FormSheet, FormSwitchField } from '@/src/components/form';
import { Divider, Inline } from '@/src/components/ui';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { getExpenseFormValues, type ExpensePrefill } from '@/src/validation/expenseDefaults';
import { createExpenseFormSchema, type ExpenseDraft } from '@/src/validation/expenses';
import { ConversionFields } from './ConversionFields';
import { NoteAndCategoryFields } from './NoteAndCategoryFields';
import { PaidAmountsEditor, PayerTile } from './PayerFields';
import { SplitEditor } from './SplitEditor';

interface ExpenseFormSheetProps extends PropsWithChildren {
  title: string;
  group: TeamDetails;
  prefill: ExpensePrefill;
  onSubmit: (draft: ExpenseDraft) => Promise<unknown>;
}

/** The fields of a shared expense. `children` are shown after them. */
export function ExpenseFormSheet({ title, group, prefill, onSubmit, children }: ExpenseFormSheetProps): ReactNode {
  const { t } = useTranslation(['expenses', 'common']);
  const form = useSchemaForm(createExpenseFormSchema(group.team.currency), getExpenseFormValues(group, prefill));
  const currency = useWatch({ control: form.control, name: 'currency' });

  function changeCurrency(newCurrency: string): void {
    if (newCurrency === currency) return;
    form.setValue('currency', newCurrency);
    form.setValue('rate', '');
  }

  return (
    <FormSheet title={title} form={form} onSubmit={onSubmit} summarizedErrors={['payerId', 'splitMode']} isTall>
      <FormAmountInput
        control={form.control}
        name="amount"
        currency={currency}
        onCurrencyChange={changeCurrency}
        autoFocus={prefill.amount === undefined}
      />
      <ConversionFields form={form} group={group} />
      <NoteAndCategoryFields form={form} group={group} />
      <Inline gap="sm" align="flex-start">
        <PayerTile form={form} group={group} />
        <FormDateField control={form.control} name="date" label={t('common:date')} isTile />
      </Inline>
      <PaidAmountsEditor form={form} group={group} />
      <SplitEditor form={form} group={group} />
      <Divider />
      {children}
      <FormSwitchField control={form.control} name="isRefund" label={t('form.refund')} hint={t('form.refundHint')} />
    </FormSheet>
  );
}
