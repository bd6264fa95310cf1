import pick from 'lodash/pick';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account, Transaction } from '@/core/accounts/records';
import { getEntryType } from '@/core/accounts/transactions';
import { pickTeam } from '@/src/components/groups/TeamSwitcher';
import { SplitTransactionSheet } from '@/src/components/links/SplitTransactionSheet';
import { ListRow, RowGroup, showOverlay } from '@/src/components/ui';
import { useTeams } from '@/src/hooks/useTeam';
import { TransactionSheet } from './TransactionSheet';
import { ENTRY_APPEARANCES } from './useTransactionDescription';

/** Starts a shared expense or a refund from a transaction. Renders nothing if neither applies. */
export function TransactionActionRows({
  transaction,
  account,
}: {
  transaction: Transaction;
  account: Account;
}): ReactNode {
  const { t } = useTranslation(['accounts', 'links']);
  const groups = useTeams('group').filter(({ canEdit }) => canEdit);
  const entryType = getEntryType(transaction);
  const canRefund = entryType === 'expense';
  const canSplit = groups.length > 0 && (entryType === 'expense' || entryType === 'refund');
  if (!canRefund && !canSplit) return null;

  async function splitTransaction(): Promise<void> {
    const group = await pickTeam(t('links:split'), groups);
    if (group) await showOverlay(<SplitTransactionSheet transaction={transaction} account={account} group={group} />);
  }

  function recordRefund(): Promise<void> {
    const prefill = { ...pick(transaction, 'amount', 'note', 'categoryId'), entryType: 'refund' as const };
    return showOverlay(<TransactionSheet accountId={account.id} prefill={prefill} />);
  }

  return (
    <RowGroup>
      {canSplit && (
        <ListRow
          icon="git-branch-outline"
          title={t('links:split')}
          subtitle={t('links:splitDescription')}
          onPress={splitTransaction}
        />
      )}
      {canRefund && (
        <ListRow
          {...ENTRY_APPEARANCES.refund}
          title={t('detail.refund')}
          subtitle={t('detail.refundDescription')}
          onPress={recordRefund}
        />
      )}
    </RowGroup>
  );
}
