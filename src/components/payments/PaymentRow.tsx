import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Settlement } from '@/core/settlements/records';
import { describeParties } from '@/src/components/balances/describeParties';
import { ListRow } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useIsPending } from '@/src/hooks/useRecordView';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { formatDate, formatMoney, joinDetails } from '@/src/utils/format';

export function PaymentRow({ payment, group }: { payment: Settlement; group: TeamDetails }): ReactNode {
  const { t } = useTranslation('balances');
  const { openScreen } = useAppNavigation();
  return (
    <ListRow
      icon="swap-horizontal"
      tone={payment.status === 'claimed' ? 'warning' : 'neutral'}
      title={describeParties('paid', payment, group)}
      subtitle={joinDetails(formatDate(payment.date), t(`statuses.${payment.status}`))}
      isPending={useIsPending('settlement', payment.id)}
      value={formatMoney(payment.amount, group.team.currency)}
      valueColor={payment.status === 'confirmed' ? 'text' : 'muted'}
      onPress={() => openScreen('Payment', { settlementId: payment.id })}
    />
  );
}
