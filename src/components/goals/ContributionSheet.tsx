import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Goal } from '@/core/goals/records';
import { FormAmountInput, FormDateField, FormNumberField, FormSheet } from '@/src/components/form';
import { FormAccountField } from '@/src/components/links/AccountChoiceFields';
import { Inline, Notice } from '@/src/components/ui';
import { useSelectableAccounts } from '@/src/hooks/useAccounts';
import { useCommand } from '@/src/hooks/useCommand';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { useToday } from '@/src/hooks/useToday';
import { createId } from '@/src/utils/createId';
import { createContributionFormSchema } from '@/src/validation/goals';

export function ContributionSheet({ goal }: { goal: Goal }): ReactNode {
  const { t } = useTranslation(['goals', 'common']);
  const { runCommand } = useCommand();
  const accounts = useSelectableAccounts();
  const [id] = useState(createId);
  const form = useSchemaForm(createContributionFormSchema(goal.currency, accounts), {
    amount: '',
    date: useToday(),
    accountId: null,
    debitedAmount: '',
  });
  const { control } = form;
  const accountId = useWatch({ control, name: 'accountId' });
  const debitedAccount = accounts.find((account) => account.id === accountId);

  return (
    <FormSheet
      title={t('contribution.add')}
      form={form}
      onSubmit={(fields) => runCommand('contribution.create', { id, goalId: goal.id, ...fields })}
    >
      <FormAmountInput control={control} name="amount" currency={goal.currency} autoFocus />
      <Inline gap="sm" align="flex-start">
        <FormAccountField control={control} name="accountId" accounts={accounts} kind="expense" isTile />
        <FormDateField control={control} name="date" label={t('common:date')} isTile />
      </Inline>
      {debitedAccount && debitedAccount.currency !== goal.currency && (
        <FormNumberField
          control={control}
          name="debitedAmount"
          label={t('contribution.debitedAmount')}
          unit={debitedAccount.currency}
        />
      )}
      {debitedAccount && <Notice message={t('contribution.accountHint')} />}
    </FormSheet>
  );
}
