import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Account, Transaction } from '@/core/accounts/records';
import { buildLinkCall } from '@/core/links/calls';
import {
  getLinkedMoney,
  getPaymentKind,
  getTargetType,
  type LinkTarget,
  type MemberPayment,
} from '@/core/links/payments';
import { FormSheet } from '@/src/components/form';
import { Divider } from '@/src/components/ui';
import { useSelectableAccounts } from '@/src/hooks/useAccounts';
import { useCommand } from '@/src/hooks/useCommand';
import { useMatchingTransaction, useRememberedAccount } from '@/src/hooks/useLinks';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { formatMoney } from '@/src/utils/format';
import {
  createLinkFormSchema,
  getAccountChoiceFields,
  needsAccountAmount,
  type LinkDraft,
} from '@/src/validation/links';
import { checkAmountText } from '@/src/validation/numbers';
import { FormAccountAmountField, FormAccountField, FormMatchField } from './AccountChoiceFields';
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
  const { runCommands } = useCommand();
  const targetType = getTargetType(target);
  const [rememberedAccount, rememberAccountId] = useRememberedAccount(target.teamId, targetType);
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

  function getExpectedAmount(chosenAccount: Account): number {
    return needsAccountAmount(chosenAccount, knownCurrencies)
      ? checkAmountText(accountAmount, chosenAccount.currency).value
      : Math.abs(getLinkedMoney(payment, chosenAccount.currency).linkedAmount);
  }
  const match = useMatchingTransaction(
    account && !transaction
      ? { accountId: account.id, kind, amount: getExpectedAmount(account), date: target.date }
      : undefined
  );

  async function saveLink({ choice, usesMatch }: LinkDraft): Promise<void> {
    await runCommands([buildLinkCall(targetType, target.id, choice, usesMatch ? match : undefined)]);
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
        hint={t('accountAmountHint', { amount: formatMoney(Math.abs(payment.amount), payment.currency) })}
      />
      {match && <FormMatchField control={control} name="usesMatch" match={match} />}
      {transaction && (
        <>
          <Divider />
          <UnlinkRows transaction={transaction} />
        </>
      )}
    </FormSheet>
  );
}
