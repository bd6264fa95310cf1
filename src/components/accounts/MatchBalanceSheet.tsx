import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Account } from '@/core/accounts/records';
import { FormNumberField, FormSheet } from '@/src/components/form';
import { Divider, KeyValueRow, Notice, Stack } from '@/src/components/ui';
import { useBalanceToday } from '@/src/hooks/useAccounts';
import { useCommand } from '@/src/hooks/useCommand';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { showToast, showUndoToast } from '@/src/hooks/useToast';
import { createId } from '@/src/utils/createId';
import { formatMoney, formatSignedMoney, getToday } from '@/src/utils/format';
import { convertDisplayedBalance, createRealBalanceFormSchema } from '@/src/validation/accounts';

/** Records the difference between the real balance and today's recorded balance as an adjustment. */
export function MatchBalanceSheet({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation('accounts');
  const { runCommand, tryCommand } = useCommand();
  const [id] = useState(createId);
  const { type, currency } = account;
  const recordedBalance = useBalanceToday(account);
  const schema = createRealBalanceFormSchema(account);
  const form = useSchemaForm(schema, { balance: '' });
  const balanceText = useWatch({ control: form.control, name: 'balance' });
  const typedBalance = schema.safeParse({ balance: balanceText }).data?.balance ?? recordedBalance;

  async function saveAdjustment({ balance }: { balance: number }): Promise<void> {
    const difference = balance - recordedBalance;
    if (difference === 0) {
      showToast({ message: t('match.alreadyMatches') });
      return;
    }
    await runCommand('transaction.create', {
      id,
      accountId: account.id,
      kind: difference > 0 ? 'income' : 'expense',
      purpose: 'adjustment',
      amount: Math.abs(difference),
      date: getToday(),
    });
    showUndoToast(t('match.adjusted'), () => tryCommand('transaction.delete', { id }));
  }

  return (
    <FormSheet title={t('match.title')} form={form} onSubmit={saveAdjustment}>
      <FormNumberField
        control={form.control}
        name="balance"
        label={t(`match.realBalance.${type}`)}
        unit={currency}
        allowsNegative
        autoFocus
      />
      <Stack>
        <KeyValueRow
          label={t('match.recorded')}
          value={formatMoney(convertDisplayedBalance(type, recordedBalance), currency)}
        />
        <Divider />
        <KeyValueRow
          label={t('match.difference')}
          value={formatSignedMoney(convertDisplayedBalance(type, typedBalance - recordedBalance), currency)}
        />
      </Stack>
      <Notice message={t('match.explanation')} />
    </FormSheet>
  );
}
