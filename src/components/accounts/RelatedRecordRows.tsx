import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '@/core/accounts/records';
import { isExpense } from '@/core/links/payments';
import { ListRow, RowGroup } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useTransactionLink } from '@/src/hooks/useLinks';
import { useRecord } from '@/src/hooks/useRecordView';
import { useTeam } from '@/src/hooks/useTeam';
import { formatMoney } from '@/src/utils/format';
import { ACCOUNT_APPEARANCES } from './accountAppearance';
import { ENTRY_APPEARANCES, useTransactionDescription } from './useTransactionDescription';

const ACCOUNT_LABEL_KEYS = {
  income: 'account',
  expense: 'account',
  transfer_out: 'detail.sent',
  transfer_in: 'detail.received',
} as const;

function TransactionAccountRow({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation('accounts');
  const { openScreen } = useAppNavigation();
  const account = useRecord('account', transaction.accountId);
  if (!account) return null;
  return (
    <ListRow
      {...ACCOUNT_APPEARANCES[account.type]}
      title={account.name}
      subtitle={t(ACCOUNT_LABEL_KEYS[transaction.kind], { amount: formatMoney(transaction.amount, account.currency) })}
      hasChevron
      onPress={() => openScreen('Account', { accountId: account.id })}
    />
  );
}

/** Opens a transaction's accounts, and the group entry, goal or holding that it belongs to. */
export function RelatedRecordRows({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation('accounts');
  const { openScreen } = useAppNavigation();
  const { detail } = useTransactionDescription(transaction);
  const otherLeg = useRecord('transaction', transaction.transferPairId);
  const { target } = useTransactionLink(transaction);
  const group = useTeam(target?.teamId);
  const contribution = useRecord('contribution', transaction.linkedId);
  const goal = useRecord('goal', contribution?.goalId);
  const holding = useRecord('holding', transaction.linkedId);
  return (
    <RowGroup>
      {otherLeg?.kind === 'transfer_out' && <TransactionAccountRow transaction={otherLeg} />}
      <TransactionAccountRow transaction={transaction} />
      {otherLeg?.kind === 'transfer_in' && <TransactionAccountRow transaction={otherLeg} />}
      {target && group && (
        <ListRow
          {...ENTRY_APPEARANCES.shared_expense}
          title={group.team.name}
          subtitle={isExpense(target) ? detail : t('detail.repayment')}
          hasChevron
          onPress={() =>
            isExpense(target)
              ? openScreen('Expense', { expenseId: target.id })
              : openScreen('Payment', { settlementId: target.id })
          }
        />
      )}
      {goal && (
        <ListRow
          {...ENTRY_APPEARANCES.goal}
          title={goal.name}
          subtitle={t('detail.goal')}
          hasChevron
          onPress={() => openScreen('Goal', { goalId: goal.id })}
        />
      )}
      {holding && (
        <ListRow
          {...ENTRY_APPEARANCES.trade}
          title={holding.symbol}
          subtitle={t('detail.holding')}
          hasChevron
          onPress={() => openScreen('Holding', { holdingId: holding.id })}
        />
      )}
    </RowGroup>
  );
}
