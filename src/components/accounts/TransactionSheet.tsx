import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { STANDALONE_ENTRY_TYPES } from '@/core/accounts/transactions';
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

/** Adds an expense, income, refund or transfer. Without `accountId`, it starts on the account last spent from. */
export function TransactionSheet({ accountId, frequency, prefill }: TransactionSheetProps): ReactNode {
  const { t } = useTranslation('accounts');
  const createEntry = useCreateEntry();
  const accounts = useSelectableAccounts(accountId);
  const [lastAccountId, rememberAccountId] = useLastChoice('account:transaction');
  const initialAccount = accounts.find(({ id }) => id === (accountId ?? lastAccountId)) ?? accounts[0];

  async function saveEntry(draft: TransactionDraft): Promise<void> {
    await createEntry(draft);
    if (draft.entryType === 'expense') rememberAccountId(draft.accountId);
  }

  if (!initialAccount) {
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
      prefill={{ entryType: 'expense', accountId: initialAccount.id, frequency, ...prefill }}
      entryTypes={accounts.length > 1 ? [...STANDALONE_ENTRY_TYPES, 'transfer'] : STANDALONE_ENTRY_TYPES}
      canRepeat
      onSubmit={saveEntry}
    />
  );
}
