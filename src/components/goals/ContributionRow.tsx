import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contribution } from '@/core/goals/records';
import { confirmAction, IconButton, ListRow } from '@/src/components/ui';
import { useCommand } from '@/src/hooks/useCommand';
import { useIsPending, useRecord } from '@/src/hooks/useRecordView';
import { formatDateWithoutYear, formatMoney, joinDetails } from '@/src/utils/format';

export function ContributionRow({
  contribution,
  currency,
}: {
  contribution: Contribution;
  currency: string;
}): ReactNode {
  const { t } = useTranslation(['goals', 'common']);
  const { tryCommand } = useCommand();
  const transaction = useRecord('transaction', contribution.transactionId);
  const account = useRecord('account', transaction?.accountId);
  const amount = formatMoney(contribution.amount, currency);

  async function deleteContribution(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('contribution.deleteTitle'),
      message: account
        ? t('contribution.deleteDebitMessage', { amount, account: account.name })
        : t('contribution.deleteMessage', { amount }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) await tryCommand('contribution.delete', { id: contribution.id });
  }

  return (
    <ListRow
      icon="arrow-up-outline"
      tone="positive"
      title={amount}
      subtitle={joinDetails(
        formatDateWithoutYear(contribution.date),
        account && t('contribution.fromAccount', { account: account.name })
      )}
      isPending={useIsPending('contribution', contribution.id)}
      trailing={
        <IconButton
          icon="trash-outline"
          color="muted"
          label={t('contribution.delete', { amount })}
          onPress={deleteContribution}
        />
      }
    />
  );
}
