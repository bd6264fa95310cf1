import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PlanLine } from '@/core/balances/plan';
import type { CommandCall } from '@/core/commands/registry';
import { buildLinkCall } from '@/core/links/calls';
import { isCurrentMember } from '@/core/teams/access';
import { FormAttachmentField } from '@/src/components/attachments';
import { FormAmountInput, FormDateField, FormSelectField, FormSheet, FormTextField } from '@/src/components/form';
import { FormAccountAmountField, FormAccountField, FormMatchField } from '@/src/components/links/AccountChoiceFields';
import { toMemberOptions } from '@/src/components/members/memberOptions';
import { Inline, Notice } from '@/src/components/ui';
import { useSelectableAccounts } from '@/src/hooks/useAccounts';
import { useUploads } from '@/src/hooks/useAttachments';
import { useBalances } from '@/src/hooks/useBalances';
import { useCommand } from '@/src/hooks/useCommand';
import { useMatchingTransaction, useRememberedAccount } from '@/src/hooks/useLinks';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { createId } from '@/src/utils/createId';
import { getToday, toAmountText } from '@/src/utils/format';
import { getAccountChoiceFields } from '@/src/validation/links';
import { checkAmountText } from '@/src/validation/numbers';
import { createPaymentFormSchema, findPaymentKind, type PaymentDraft } from '@/src/validation/payments';
import { OverpaymentNotice } from './OverpaymentNotice';

interface PaymentSheetProps {
  group: TeamDetails;
  suggestion?: PlanLine;
  /** The expense whose share is being paid. */
  expenseId?: string;
}

export function PaymentSheet({ group, suggestion, expenseId }: PaymentSheetProps): ReactNode {
  const { t } = useTranslation(['balances', 'common']);
  const { runCommands } = useCommand();
  const { queueUploads } = useUploads();
  const { team, actor, members } = group;
  const { currency } = team;
  const balances = useBalances(team.id);
  const [id] = useState(createId);
  const accounts = useSelectableAccounts();
  const [rememberedAccount, rememberAccountId] = useRememberedAccount(team.id, 'settlement');
  const form = useSchemaForm(createPaymentFormSchema(group, accounts), {
    amount: toAmountText(suggestion?.amount, currency),
    fromId: suggestion?.fromId ?? actor.id,
    toId: suggestion?.toId ?? '',
    date: getToday(),
    note: '',
    proofFiles: [],
    usesMatch: true,
    ...getAccountChoiceFields(rememberedAccount),
  });
  const [amount, fromId, toId, date, accountId, accountAmount] = useWatch({
    control: form.control,
    name: ['amount', 'fromId', 'toId', 'date', 'accountId', 'accountAmount'],
  });
  const paymentKind = findPaymentKind({ fromId, toId }, actor.id);
  const account = accounts.find((candidate) => candidate.id === accountId);
  const match = useMatchingTransaction(
    account &&
      paymentKind && {
        accountId: account.id,
        kind: paymentKind,
        amount: checkAmountText(account.currency === currency ? amount : accountAmount, account.currency).value,
        date,
      }
  );
  const confirmingMember = members.find(
    (member) => member.id === toId && member.id !== actor.id && member.userId !== null
  );
  const memberOptions = toMemberOptions(
    group,
    members.filter((member) => isCurrentMember(member) || member.id === actor.id || balances.has(member.id))
  );

  async function savePayment({ payment, accountChoice, usesMatch, proofFiles }: PaymentDraft): Promise<void> {
    const calls: CommandCall[] = [{ type: 'settlement.create', input: { id, teamId: team.id, expenseId, ...payment } }];
    if (accountChoice) calls.push(buildLinkCall('settlement', id, accountChoice, usesMatch ? match : undefined));
    await runCommands(calls);
    if (accountChoice !== undefined) rememberAccountId(accountChoice?.accountId ?? null);
    await queueUploads('payment', id, proofFiles);
  }

  return (
    <FormSheet title={t(suggestion ? 'markPaid' : 'recordPayment')} form={form} onSubmit={savePayment}>
      <FormAmountInput control={form.control} name="amount" currency={currency} autoFocus={!suggestion} />
      <OverpaymentNotice group={group} payerId={fromId} amount={checkAmountText(amount, currency).value} />
      <Inline gap="sm" align="flex-start">
        <FormSelectField control={form.control} name="fromId" label={t('form.from')} options={memberOptions} isTile />
        <FormSelectField control={form.control} name="toId" label={t('form.to')} options={memberOptions} isTile />
        <FormDateField control={form.control} name="date" label={t('common:date')} isTile />
      </Inline>
      <FormTextField
        control={form.control}
        name="note"
        label={t('common:note')}
        isLabelHidden
        placeholder={t('common:note')}
      />
      {paymentKind !== undefined && (
        <>
          <FormAccountField control={form.control} name="accountId" accounts={accounts} kind={paymentKind} />
          <FormAccountAmountField
            control={form.control}
            name="accountAmount"
            account={account}
            kind={paymentKind}
            knownCurrencies={[currency]}
          />
          {match && <FormMatchField control={form.control} name="usesMatch" match={match} />}
        </>
      )}
      <FormAttachmentField control={form.control} name="proofFiles" label={t('form.proof')} />
      {confirmingMember && <Notice message={t('form.needsConfirmation', { name: confirmingMember.name })} />}
    </FormSheet>
  );
}
