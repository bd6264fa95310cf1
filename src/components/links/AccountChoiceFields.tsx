import { useEffect, useRef, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Account, Transaction } from '@/core/accounts/records';
import type { PaymentKind } from '@/core/links/payments';
import { toAccountOptions } from '@/src/components/accounts/accountAppearance';
import {
  FormNumberField,
  FormSelectField,
  FormSwitchField,
  useFormField,
  type FormFieldProps,
} from '@/src/components/form';
import type { Option } from '@/src/components/ui';
import { formatDate, joinDetails } from '@/src/utils/format';
import { needsAccountAmount } from '@/src/validation/links';

interface AccountFieldProps {
  accounts: readonly Account[];
  kind: PaymentKind;
  /** Leaves out "No account". */
  isRequired?: boolean;
  isTile?: boolean;
}

/** "Paid from" or "Received into". Renders nothing if the user has no accounts. */
export function FormAccountField<Values extends FieldValues>({
  accounts,
  kind,
  isRequired,
  isTile,
  ...fieldProps
}: FormFieldProps<Values, string | number | null> & AccountFieldProps): ReactNode {
  const { t } = useTranslation(['links', 'accounts', 'common']);
  if (accounts.length === 0) return null;
  const noAccountOptions: Option<null>[] = isRequired
    ? []
    : [{ value: null, label: t('noAccount'), icon: 'remove-circle-outline', tone: 'neutral' }];
  return (
    <FormSelectField
      {...fieldProps}
      label={t(isTile ? 'accounts:account' : `labels.${kind}`)}
      placeholder={isRequired ? undefined : t('common:optional')}
      hint={t('private')}
      options={[...toAccountOptions(accounts), ...noAccountOptions]}
      isTile={isTile}
    />
  );
}

interface AccountAmountFieldProps {
  account: Account | undefined;
  kind: PaymentKind;
  knownCurrencies: readonly string[];
  hint?: string;
}

/** Asks for the amount in the account's currency. Renders nothing if the shared record already states it. */
export function FormAccountAmountField<Values extends FieldValues>({
  account,
  kind,
  knownCurrencies,
  ...fieldProps
}: FormFieldProps<Values, string> & AccountAmountFieldProps): ReactNode {
  const { t } = useTranslation('links');
  const { setValue } = useFormField<Values, string>(fieldProps);
  const currency = account?.currency;
  const typedCurrency = useRef(currency);

  // An amount typed for one currency must not carry over to another.
  useEffect(() => {
    if (currency === undefined || currency === typedCurrency.current) return;
    typedCurrency.current = currency;
    setValue('');
  }, [currency, setValue]);

  if (!account || !needsAccountAmount(account, knownCurrencies)) return null;
  return (
    <FormNumberField
      {...fieldProps}
      label={t(`accountAmount.${kind}`, { name: account.name })}
      unit={account.currency}
    />
  );
}

/** Offers to link `match`, a transaction already in the account, instead of adding another. */
export function FormMatchField<Values extends FieldValues>({
  match,
  ...fieldProps
}: FormFieldProps<Values, boolean> & { match: Transaction }): ReactNode {
  const { t } = useTranslation('links');
  const details = joinDetails(formatDate(match.date), match.note);
  return <FormSwitchField {...fieldProps} label={t('useExisting')} hint={t('useExistingHint', { details })} />;
}
