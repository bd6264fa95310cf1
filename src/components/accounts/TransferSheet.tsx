import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/src/components/ui';
import { useLikelySourceAccount, useSelectableAccounts } from '@/src/hooks/useAccounts';
import { CreateAccountPrompt } from './CreateAccountPrompt';
import { TransactionFormSheet } from './form/TransactionFormSheet';
import { useCreateEntry } from './form/useCreateEntry';

interface TransferSheetProps {
  title?: string;
  fromAccountId?: string;
  toAccountId?: string;
  /** The amount to arrive, in the currency of `toAccountId`. */
  amount?: number;
}

export function TransferSheet({ title, fromAccountId, toAccountId, amount }: TransferSheetProps): ReactNode {
  const { t } = useTranslation('accounts');
  const createEntry = useCreateEntry();
  const accounts = useSelectableAccounts(fromAccountId, toAccountId);
  const destination = accounts.find(({ id }) => id === toAccountId);
  const likelySource = useLikelySourceAccount(destination);
  const source = accounts.find(({ id }) => id === fromAccountId) ?? likelySource;
  const sheetTitle = title ?? t('entry.newTransferTitle');

  if (!source || accounts.length < 2) {
    return (
      <Sheet title={sheetTitle}>
        <CreateAccountPrompt reason={accounts.length === 0 ? 'empty' : 'needsSecondAccount'} />
      </Sheet>
    );
  }
  return (
    <TransactionFormSheet
      title={sheetTitle}
      accounts={accounts}
      prefill={{
        entryType: 'transfer',
        accountId: source.id,
        toAccountId,
        amount: source.currency === destination?.currency ? amount : undefined,
        receivedAmount: amount,
      }}
      canRepeat
      onSubmit={createEntry}
    />
  );
}
