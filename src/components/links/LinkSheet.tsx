import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '@/core/accounts/records';
import {
  getLinkedMoney,
  getPaymentKind,
  getTargetType,
  type LinkTarget,
  type MemberPayment,
} from '@/core/links/payments';
import { FormSheet, FormSwitchField } from '@/src/components/form';
import { Divider } from '@/src/components/ui';
import { useSelectableAccounts } from '@/src/hooks/useAccounts';
import { useCommand } from '@/src/hooks/useCommand';
import { useMatchingTransaction, useRememberedAccount } from '@/src/hooks/useLinks';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { formatDate, joinDetails } from '@/src/utils/format';
import {
  createLinkFormSchema,
  getAccountChoiceFields,
  needsAccountAmount,
  type LinkDraft,
} from '@/src/validation/links';
import { checkAmountText } from '@/src/validation/numbers';
import { FormAccountAmountField, FormAccountField } from './AccountChoiceFields';
import { UnlinkRows } from './UnlinkRows';

interface LinkSheetProps {
  target: LinkTarget;
  payment: MemberPayment;
  /** The transaction that is already linked, if any. */
  transaction?: Transaction;
}

/** Adds, changes or removes the user's own account on an existing expense or payment. */
export function LinkSheet({ target, payment, transaction }: LinkSheetProps): ReactNode {
  const { t } = useTranslation('links');
  const { runCommand } = useCommand();
  const targetInput = { targetType: getTargetType(target), targetId: target.id };
  const [rememberedAccount, rememberAccountId] = useRememberedAccount(target.teamId, targetInput.targetType);
  const accounts = useSelectableAccounts(transaction?.accountId);
  const kind = getPaymentKind(payment);
  const knownCurrencies = [payment.currency, payment.groupCurrency];
  const initialAccount = accounts.find(({ id }) => id === transaction?.accountId) ?? rememberedAccount ?? accounts[0];
  const form = useSchemaForm(createLinkFormSchema(accounts, knownCurrencies), {
    ...getAccountChoiceFields(initialAccount, transaction?.amount),
    usesMatch: true,
  });
  const { control } = form;
  const [accountId, accountAmount] = useWatch({ control, name: ['accountId', 'accountAmount'] });
  const account = accounts.find(({ id }) => id === accountId);

  function getExpectedAmount(): number {
    if (!account) return 0;
    return needsAccountAmount(account, knownCurrencies)
      ? checkAmountText(accountAmount, account.currency).value
      : Math.abs(getLinkedMoney(payment, account.currency).linkedAmount);
  }
  const match = useMatchingTransaction(transaction ? undefined : account, {
    kind,
    amount: getExpectedAmount(),
    date: target.date,
  });

  async function saveLink({ choice, usesMatch }: LinkDraft): Promise<void> {
    if (match && usesMatch) await runCommand('link.attach', { ...targetInput, id: match.id });
    else await runCommand('link.save', { ...targetInput, ...choice });
    rememberAccountId(choice.accountId);
  }

  return (
    <FormSheet title={t(transaction ? 'editTitle' : 'addToAccount')} form={form} onSubmit={saveLink}>
      <FormAccountField control={control} name="accountId" accounts={accounts} kind={kind} isRequired />
      <FormAccountAmountField
        control={control}
        name="accountAmount"
        account={account}
        kind={kind}
        knownCurrencies={knownCurrencies}
      />
      {match && (
        <FormSwitchField
          control={control}
          name="usesMatch"
          label={t('useExisting')}
          hint={t('useExistingHint', { details: joinDetails(formatDate(match.date), match.note) })}
        />
      )}
      {transaction && (
        <>
          <Divider />
          <UnlinkRows transaction={transaction} />
        </>
      )}
    </FormSheet>
  );
}
