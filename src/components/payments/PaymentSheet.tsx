import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { PlanLine } from '@/core/balances/plan';
import { isCurrentMember } from '@/core/teams/access';
import { FormAmountInput, FormDateField, FormSelectField, FormSheet, FormTextField } from '@/src/components/form';
import { toMemberOptions } from '@/src/components/members/memberOptions';
import { Inline, Notice } from '@/src/components/ui';
import { useBalances } from '@/src/hooks/useBalances';
import { useCommand } from '@/src/hooks/useCommand';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { createId } from '@/src/utils/createId';
import { getToday, toAmountText } from '@/src/utils/format';
import { paymentFormSchema } from '@/src/validation/payments';

interface PaymentSheetProps {
  group: TeamDetails;
  suggestion?: PlanLine;
  /** The expense whose share is being paid. */
  expenseId?: string;
}

export function PaymentSheet({ group, suggestion, expenseId }: PaymentSheetProps): ReactNode {
  const { t } = useTranslation(['balances', 'common']);
  const { runCommand } = useCommand();
  const { team, actor, members } = group;
  const { currency } = team;
  const balances = useBalances(team.id);
  const [id] = useState(createId);
  const form = useSchemaForm(paymentFormSchema, {
    amount: toAmountText(suggestion?.amount, currency),
    currency,
    fromId: suggestion?.fromId ?? actor.id,
    toId: suggestion?.toId ?? '',
    date: getToday(),
    note: '',
  });
  const toId = useWatch({ control: form.control, name: 'toId' });
  const confirmingMember = members.find(
    (member) => member.id === toId && member.id !== actor.id && member.userId !== null
  );
  const memberOptions = toMemberOptions(
    group,
    members.filter((member) => isCurrentMember(member) || member.id === actor.id || balances.has(member.id))
  );

  async function savePayment(payment: z.output<typeof paymentFormSchema>): Promise<void> {
    await runCommand('settlement.create', { id, teamId: team.id, expenseId, ...payment });
  }

  return (
    <FormSheet title={t(suggestion ? 'markPaid' : 'recordPayment')} form={form} onSubmit={savePayment}>
      <FormAmountInput control={form.control} name="amount" currency={currency} autoFocus={!suggestion} />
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
      {confirmingMember && <Notice message={t('form.needsConfirmation', { name: confirmingMember.name })} />}
    </FormSheet>
  );
}
