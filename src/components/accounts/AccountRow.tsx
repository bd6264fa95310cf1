import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '@/core/accounts/records';
import { ListRow } from '@/src/components/ui';
import { useAccountValues, useCardBill } from '@/src/hooks/useAccounts';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useIsPending } from '@/src/hooks/useRecordView';
import { formatMoney } from '@/src/utils/format';
import { ACCOUNT_APPEARANCES, describeCardBill } from './accountAppearance';

/** An account with its value, which for an investment account includes the holdings. Opens the account. */
export function AccountRow({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation('accounts');
  const { openScreen } = useAppNavigation();
  const getAccountValue = useAccountValues();
  const bill = useCardBill(account);
  const { balance, holdingsValue } = getAccountValue(account);
  const total = balance + holdingsValue;
  const isCard = account.type === 'credit';
  return (
    <ListRow
      {...ACCOUNT_APPEARANCES[account.type]}
      title={account.name}
      subtitle={bill && bill.status !== 'paid' ? describeCardBill(bill) : t(`types.${account.type}`)}
      isPending={useIsPending('account', account.id)}
      value={formatMoney(isCard ? Math.abs(total) : total, account.currency)}
      valueColor={total < 0 ? 'negative' : 'text'}
      valueCaption={isCard && total !== 0 ? t(total < 0 ? 'balance.owed' : 'balance.inCredit') : undefined}
      onPress={() => openScreen('Account', { accountId: account.id })}
    />
  );
}
