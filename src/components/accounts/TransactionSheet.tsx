import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { STANDALONE_ENTRY_TYPES, type EntryType } from '@/core/accounts/transactions';
import type { Frequency } from '@/core/recurrences/records';
import { Sheet } from '@/src/components/ui';
import { useSelectableAccounts } from '@/src/hooks/useAccounts';
import { useLastChoice } from '@/src/hooks/usePreferences';
import type { TransactionDraft } from '@/src/validation/transactions';
import { CreateAccountPrompt } from './CreateAccountPrompt';
import { TransactionFormSheet } from './form/TransactionFormSheet';
import { useCreateEntry } from './form/useCreateEntry';

interface TransactionSheetProps {
  accountId?: string;
  frequency?: Frequency;
  prefill?: Partial<TransactionDraft>;
}

/** Adds an expense, income, refund or transfer. Without `accountId`, expenses and income use their last account. */
export function TransactionSheet({ accountId, frequency, prefill }: TransactionSheetProps): ReactNode {
  const { t } = useTranslation('accounts');
  const createEntry = useCreateEntry();
  const accounts = useSelectableAccounts(accountId);
  const [expenseAccountId, rememberExpenseAccountId] = useLastChoice('account:expense');
  const [incomeAccountId, rememberIncomeAccountId] = useLastChoice('account:income');

  function getDefaultAccountId(entryType: EntryType): string | undefined {
    const lastId = entryType === 'income' || entryType === 'transfer' ? incomeAccountId : expenseAccountId;
    return (accounts.find(({ id }) => id === (accountId ?? lastId)) ?? accounts[0])?.id;
  }
  const initialAccountId = getDefaultAccountId('expense');

  async function saveEntry(draft: TransactionDraft): Promise<void> {
    await createEntry(draft);
    if (draft.entryType === 'expense') rememberExpenseAccountId(draft.accountId);
    if (draft.entryType === 'income') rememberIncomeAccountId(draft.accountId);
  }

  if (!initialAccountId) {
    return (
      <Sheet title={t('entry.newTitle')}>
        <CreateAccountPrompt reason="empty" />
      </Sheet>
    );
  }
  return (
    <TransactionFormSheet
      title={t('entry.newTitle')}
      accounts={accounts}
      prefill={{ entryType: 'expense', accountId: initialAccountId, frequency, ...prefill }}
      entryTypes={accounts.length > 1 ? [...STANDALONE_ENTRY_TYPES, 'transfer'] : STANDALONE_ENTRY_TYPES}
      getDefaultAccountId={getDefaultAccountId}
      canRepeat
      onSubmit={saveEntry}
    />
  );
}
