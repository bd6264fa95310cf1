import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account, Transaction } from '@/core/accounts/records';
import { getEntryType } from '@/core/accounts/transactions';
import { findCategoryByName } from '@/core/links/categories';
import { NewExpenseSheet } from '@/src/components/expenses/NewExpenseSheet';
import { pickTeam } from '@/src/components/groups/TeamSwitcher';
import { ListRow, RowGroup, showOverlay } from '@/src/components/ui';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { useRecord } from '@/src/hooks/useRecordView';
import { useTeams, type TeamDetails } from '@/src/hooks/useTeam';

interface SplitTransactionProps {
  transaction: Transaction;
  account: Account;
}

function SplitTransactionSheet({
  transaction,
  account,
  group,
}: SplitTransactionProps & { group: TeamDetails }): ReactNode {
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

/** Turns the user's own expense or refund into a shared one. Renders nothing for other entries, or without a group. */
export function SplitTransactionRow({ transaction, account }: SplitTransactionProps): ReactNode {
  const { t } = useTranslation('links');
  const groups = useTeams('group').filter(({ canEdit }) => canEdit);
  const entryType = getEntryType(transaction);
  if (groups.length === 0 || (entryType !== 'expense' && entryType !== 'refund')) return null;

  async function splitTransaction(): Promise<void> {
    const group = await pickTeam(t('split'), groups);
    if (group) await showOverlay(<SplitTransactionSheet transaction={transaction} account={account} group={group} />);
  }

  return (
    <RowGroup>
      <ListRow
        icon="git-branch-outline"
        title={t('split')}
        subtitle={t('splitDescription')}
        hasChevron
        onPress={splitTransaction}
      />
    </RowGroup>
  );
}
