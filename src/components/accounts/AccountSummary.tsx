import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '@/core/accounts/records';
import { AccountHoldings } from '@/src/components/investments/AccountHoldings';
import { Button, Card, Divider, Inline, LeadAmount, Notice, showOverlay, Stack, Text } from '@/src/components/ui';
import { useAccountValues, type AccountValue } from '@/src/hooks/useAccounts';
import { useCommand } from '@/src/hooks/useCommand';
import { formatMoney } from '@/src/utils/format';
import { AmountLine } from './AmountLine';
import { CardBillCard } from './CardBillCard';
import { CardFace } from './CardFace';
import { TransferSheet } from './TransferSheet';

function BalanceCard({ account, balance, holdingsValue }: { account: Account } & AccountValue): ReactNode {
  const { t } = useTranslation('accounts');
  const { id, currency } = account;
  const isInvestment = account.type === 'investment';
  const total = balance + holdingsValue;
  // Money usually leaves a bank account, and enters a cash or investment account.
  const transferDirection = account.type === 'bank' ? { fromAccountId: id } : { toAccountId: id };
  return (
    <Card>
      <Inline gap="sm" justify="space-between" wraps>
        <Stack>
          <Text variant="caption" color="muted">
            {t(isInvestment ? 'balance.total' : 'balance.label')}
          </Text>
          <LeadAmount color={total < 0 ? 'negative' : 'text'}>{formatMoney(total, currency)}</LeadAmount>
        </Stack>
        {!account.archived && (
          <Button
            isSmall
            variant="outline"
            label={t('entryTypes.transfer')}
            onPress={() => showOverlay(<TransferSheet {...transferDirection} />)}
          />
        )}
      </Inline>
      {isInvestment && (
        <>
          <Divider />
          <Stack gap="xs">
            <AmountLine label={t('balance.cash')} amount={balance} currency={currency} />
            <AmountLine label={t('balance.holdings')} amount={holdingsValue} currency={currency} />
          </Stack>
        </>
      )}
    </Card>
  );
}

/** The cards above an account's transactions. */
export function AccountSummary({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const { tryCommand } = useCommand();
  const getAccountValue = useAccountValues();
  const value = getAccountValue(account);
  return (
    <>
      {account.archived && (
        <Notice
          tone="warning"
          icon="archive-outline"
          message={t('menu.archivedNotice')}
          action={{
            label: t('common:restore'),
            onPress: () => tryCommand('account.update', { id: account.id, archived: false }),
          }}
        />
      )}
      {account.type === 'credit' ? (
        <>
          <CardFace account={account} balance={value.balance} />
          <CardBillCard account={account} balance={value.balance} />
        </>
      ) : (
        <BalanceCard account={account} {...value} />
      )}
      {account.type === 'investment' && <AccountHoldings account={account} />}
    </>
  );
}
