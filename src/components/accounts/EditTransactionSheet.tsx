import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account, Transaction } from '@/core/accounts/records';
import { canEditAmount, getEntryType, isStandalone, STANDALONE_ENTRY_TYPES } from '@/core/accounts/transactions';
import { isLinkedToGroup } from '@/core/links/payments';
import { useSelectableAccounts } from '@/src/hooks/useAccounts';
import { useCommand } from '@/src/hooks/useCommand';
import { useRecord } from '@/src/hooks/useRecordView';
import { buildUpdateCall, findAccountCurrency, type TransactionDraft } from '@/src/validation/transactions';
import { TransactionFormSheet } from './form/TransactionFormSheet';

function toDraft(
  accounts: readonly Account[],
  transaction: Transaction,
  otherLeg: Transaction | undefined
): TransactionDraft {
  const isIncomingLeg = otherLeg !== undefined && transaction.kind === 'transfer_in';
  const [source, destination] = isIncomingLeg ? [otherLeg, transaction] : [transaction, otherLeg];
  const { accountId, amount, note, categoryId, date } = source;
  const isSameCurrency =
    findAccountCurrency(accounts, accountId) === findAccountCurrency(accounts, destination?.accountId);
  return {
    // An imported transfer can lack its other leg. It then has the same fields as an adjustment.
    entryType: source.purpose === 'transfer' && !destination ? 'adjustment' : getEntryType(source),
    accountId,
    amount,
    note,
    categoryId,
    date,
    toAccountId: destination?.accountId ?? '',
    receivedAmount: destination && !isSameCurrency ? destination.amount : null,
    frequency: null,
  };
}

/** Edits a transaction, or both legs of a transfer. */
export function EditTransactionSheet({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation('accounts');
  const { runCommands } = useCommand();
  const otherLeg = useRecord('transaction', transaction.transferPairId);
  const accounts = useSelectableAccounts(transaction.accountId, otherLeg?.accountId);
  // Fixed at opening, so that a change pulled meanwhile is not sent back as the user's edit.
  const [original] = useState(() => toDraft(accounts, transaction, otherLeg));
  const isTransfer = original.entryType === 'transfer';
  const currency = findAccountCurrency(accounts, transaction.accountId);

  function getNotice(): string | undefined {
    if (isLinkedToGroup(transaction)) return t('entry.linkedHint');
    return transaction.purpose === 'goal' ? t('entry.goalHint') : undefined;
  }

  return (
    <TransactionFormSheet
      title={t(isTransfer ? 'entry.editTransferTitle' : 'entry.editTitle')}
      accounts={isTransfer ? accounts : accounts.filter((account) => account.currency === currency)}
      prefill={original}
      entryTypes={isStandalone(transaction) ? STANDALONE_ENTRY_TYPES : undefined}
      isAmountFixed={!canEditAmount(transaction)}
      notice={getNotice()}
      onSubmit={(draft) => runCommands([buildUpdateCall(transaction.id, original, draft)])}
    />
  );
}
