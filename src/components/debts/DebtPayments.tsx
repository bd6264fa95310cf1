import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canActAsLender } from '@/core/debts/permissions';
import type { DebtPayment } from '@/core/debts/records';
import { confirmAction, IconButton, ListRow, RowGroup, Section } from '@/src/components/ui';
import { useAttachedFiles } from '@/src/hooks/useAttachments';
import { useCommand } from '@/src/hooks/useCommand';
import type { DebtDetails } from '@/src/hooks/useDebtList';
import { useIsPending } from '@/src/hooks/useRecordView';
import { formatDate, formatMoney, joinDetails } from '@/src/utils/format';

function DebtPaymentRow({ details, payment }: { details: DebtDetails; payment: DebtPayment }): ReactNode {
  const { t } = useTranslation(['debts', 'common']);
  const { tryCommand } = useCommand();
  const { debt, userId, otherPartyName } = details;
  const amount = formatMoney(payment.amount, debt.currency);
  const hasProof = useAttachedFiles({ parentType: 'debt', parentId: debt.id }).some(({ id }) => id === payment.proofId);

  async function removePayment(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('payments.removeTitle'),
      message: t('payments.removeMessage', { amount }),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) await tryCommand('debtPayment.delete', { id: payment.id });
  }

  return (
    <ListRow
      icon="cash-outline"
      tone="positive"
      title={amount}
      subtitle={joinDetails(
        formatDate(payment.date),
        payment.createdBy === userId ? t('payments.recordedByYou') : t('payments.recordedBy', { name: otherPartyName }),
        hasProof && t('payments.withProof')
      )}
      isPending={useIsPending('debtPayment', payment.id)}
      trailing={
        canActAsLender(debt, userId) && (
          <IconButton
            icon="trash-outline"
            color="muted"
            label={t('payments.remove', { amount })}
            onPress={removePayment}
          />
        )
      }
    />
  );
}

export function DebtPayments({ details }: { details: DebtDetails }): ReactNode {
  const { t } = useTranslation('debts');
  if (details.payments.length === 0) return null;
  return (
    <Section title={t('payments.title')}>
      <RowGroup>
        {details.payments.map((payment) => (
          <DebtPaymentRow key={payment.id} details={details} payment={payment} />
        ))}
      </RowGroup>
    </Section>
  );
}
