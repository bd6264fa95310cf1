import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CardBill } from '@/core/accounts/cardBills';
import { Button, ListRow, showOverlay } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { ACCOUNT_APPEARANCES, describeCardBill } from './accountAppearance';
import { TransferSheet } from './TransferSheet';

/** A dashboard row for an unpaid card bill. Key it by `bill.account.id`. */
export function CardBillRow({ bill }: { bill: CardBill }): ReactNode {
  const { t } = useTranslation('accounts');
  const { openScreen } = useAppNavigation();
  const { id, name } = bill.account;
  return (
    <ListRow
      {...ACCOUNT_APPEARANCES.credit}
      title={name}
      subtitle={describeCardBill(bill)}
      trailing={
        <Button
          isSmall
          label={t('card.payBill')}
          accessibilityLabel={t('card.payBillOf', { name })}
          onPress={() =>
            showOverlay(<TransferSheet title={t('card.payBill')} toAccountId={id} amount={bill.amountDue} />)
          }
        />
      }
      onPress={() => openScreen('Account', { accountId: id })}
    />
  );
}
