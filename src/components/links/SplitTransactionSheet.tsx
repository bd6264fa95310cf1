import type { ReactNode } from 'react';
import type { Account, Transaction } from '@/core/accounts/records';
import { findCategoryByName } from '@/core/links/categories';
import { NewExpenseSheet } from '@/src/components/expenses/NewExpenseSheet';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { useRecord } from '@/src/hooks/useRecordView';
import type { TeamDetails } from '@/src/hooks/useTeam';

interface SplitTransactionSheetProps {
  transaction: Transaction;
  account: Account;
  group: TeamDetails;
}

/** Creates a shared expense from the user's own expense or refund, and links the two. */
export function SplitTransactionSheet({ transaction, account, group }: SplitTransactionSheetProps): ReactNode {
  const { id, amount, note, date } = transaction;
  const ownCategory = useRecord('category', transaction.categoryId);
  const groupCategory = findCategoryByName(useCategoryList(group.team.id), ownCategory?.name);
  return (
    <NewExpenseSheet
      group={group}
      prefill={{
        amount,
        note,
        date,
        currency: account.currency,
        isRefund: transaction.purpose === 'refund',
        categoryId: groupCategory?.id,
      }}
      createLinkCall={(targetId) => ({ type: 'link.attach', input: { id, targetType: 'expense', targetId } })}
    />
  );
}
