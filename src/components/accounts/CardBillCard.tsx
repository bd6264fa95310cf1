import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '@/core/accounts/records';
import { getFirstDateAfter } from '@/core/accounts/statement';
import { Button, Card, Inline, showOverlay, Stack, Text } from '@/src/components/ui';
import { useCardBill } from '@/src/hooks/useAccounts';
import { useToday } from '@/src/hooks/useToday';
import { formatDate } from '@/src/utils/format';
import { describeCardBill } from './accountAppearance';
import { TransferSheet } from './TransferSheet';

/** What is still due of the latest statement. "Pay bill" offers that amount, or else everything owed. */
export function CardBillCard({ account, balance }: { account: Account; balance: number }): ReactNode {
  const { t } = useTranslation('accounts');
  const today = useToday();
  const bill = useCardBill(account);
  const payableAmount = bill && bill.amountDue > 0 ? bill.amountDue : -balance;
  const noBillMessage =
    account.statementDay === null
      ? t('card.addDates')
      : t('card.nextStatement', { date: formatDate(getFirstDateAfter(today, account.statementDay)) });
  return (
    <Card>
      <Inline gap="sm" justify="space-between" wraps>
        <Stack grows={!bill} style={{ maxWidth: '100%' }}>
          <Text variant="caption" color="muted">
            {bill ? t('card.statementOf', { date: formatDate(bill.statementDate) }) : noBillMessage}
          </Text>
          {bill && (
            <Text variant="title" color={bill.status === 'overdue' ? 'negative' : 'text'}>
              {describeCardBill(bill)}
            </Text>
          )}
        </Stack>
        {payableAmount > 0 && (
          <Button
            label={t('card.payBill')}
            variant={bill?.status === 'paid' ? 'outline' : 'solid'}
            onPress={() =>
              showOverlay(<TransferSheet title={t('card.payBill')} toAccountId={account.id} amount={payableAmount} />)
            }
          />
        )}
      </Inline>
    </Card>
  );
}
