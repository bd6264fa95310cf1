import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Account } from '@/core/accounts/records';
import { canHaveCategory, type EntryType } from '@/core/accounts/transactions';
import {
  FormAmountInput,
  FormDateField,
  FormNumberField,
  FormSegmentedField,
  FormSelectField,
  FormSheet,
  FormTextField,
} from '@/src/components/form';
import { FormRepeatField } from '@/src/components/recurrences/FormRepeatField';
import { Divider, Inline, Notice, Stack } from '@/src/components/ui';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import {
  createTransactionFormSchema,
  findAccountCurrency,
  getTransactionFormValues,
  type TransactionDraft,
  type TransactionPrefill,
} from '@/src/validation/transactions';
import { toAccountOptions } from '../accountAppearance';
import { TransactionCategoryChips } from './TransactionCategoryChips';

interface TransactionFormSheetProps {
  title: string;
  /** The accounts to choose from. */
  accounts: readonly Account[];
  prefill: TransactionPrefill;
  /** The types to switch between. If omitted, the type is fixed. */
  entryTypes?: readonly EntryType[];
  /** If given, switching the type also switches the account, unless the user has picked another. */
  getDefaultAccountId?: (entryType: EntryType) => string | undefined;
  canRepeat?: boolean;
  /** Hides the amount and the account. */
  isAmountFixed?: boolean;
  notice?: string;
  onSubmit: (draft: TransactionDraft) => Promise<unknown>;
}

/** The fields of a transaction or a transfer. */
export function TransactionFormSheet({
  title,
  accounts,
  prefill,
  entryTypes,
  getDefaultAccountId,
  canRepeat,
  isAmountFixed,
  notice,
  onSubmit,
}: TransactionFormSheetProps): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const form = useSchemaForm(createTransactionFormSchema(accounts), getTransactionFormValues(accounts, prefill));
  const { control, getValues, setValue, setFocus } = form;
  const [entryType, accountId, toAccountId, date] = useWatch({
    control,
    name: ['entryType', 'accountId', 'toAccountId', 'date'],
  });
  const isTransfer = entryType === 'transfer';
  const currency = findAccountCurrency(accounts, accountId);
  const receivedCurrency = isTransfer ? findAccountCurrency(accounts, toAccountId) : undefined;
  const accountOptions = toAccountOptions(accounts);

  const defaultAccountId = getDefaultAccountId?.(entryType) ?? prefill.accountId;
  const previousDefaultAccountId = useRef(defaultAccountId);
  useEffect(() => {
    if (getValues('accountId') === previousDefaultAccountId.current) setValue('accountId', defaultAccountId);
    previousDefaultAccountId.current = defaultAccountId;
  }, [defaultAccountId, getValues, setValue]);

  // After a switch of the type, the next keystroke is the amount.
  useEffect(() => {
    if (getValues('amount') === '') setFocus('amount');
  }, [entryType, getValues, setFocus]);

  return (
    <FormSheet title={title} form={form} onSubmit={onSubmit}>
      {entryTypes && (
        <FormSegmentedField
          control={control}
          name="entryType"
          label={t('entry.kind')}
          isLabelHidden
          options={entryTypes.map((value) => ({ value, label: t(`entryTypes.${value}`) }))}
        />
      )}
      {!isAmountFixed && currency !== undefined && (
        <FormAmountInput control={control} name="amount" currency={currency} autoFocus={prefill.amount === undefined} />
      )}
      {isTransfer && (
        <Inline gap="sm" align="flex-start">
          <FormSelectField control={control} name="accountId" label={t('entry.from')} options={accountOptions} isTile />
          <FormSelectField control={control} name="toAccountId" label={t('entry.to')} options={accountOptions} isTile />
        </Inline>
      )}
      {receivedCurrency !== undefined && receivedCurrency !== currency && (
        <FormNumberField
          control={control}
          name="receivedAmount"
          label={t('entry.receivedAmount', { currency: receivedCurrency })}
          unit={receivedCurrency}
        />
      )}
      <Stack gap="sm">
        <FormTextField
          control={control}
          name="note"
          label={t('common:note')}
          isLabelHidden
          placeholder={t('entry.notePlaceholder')}
        />
        {canHaveCategory(entryType) && <TransactionCategoryChips form={form} />}
      </Stack>
      <Inline gap="sm" align="flex-start">
        {!isTransfer && !isAmountFixed && (
          <FormSelectField control={control} name="accountId" label={t('account')} options={accountOptions} isTile />
        )}
        <FormDateField control={control} name="date" label={t('common:date')} isTile />
      </Inline>
      {entryType === 'refund' && <Notice message={t('entry.refundHint')} />}
      {notice !== undefined && <Notice message={notice} />}
      {canRepeat && (
        <>
          <Divider />
          <FormRepeatField control={control} name="frequency" firstDate={date} />
        </>
      )}
    </FormSheet>
  );
}
