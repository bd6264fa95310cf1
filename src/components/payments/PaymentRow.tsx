import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Settlement } from '@/core/settlements/records';
import { describeParties } from '@/src/components/balances/describeParties';
import { ListRow, type IconName } from '@/src/components/ui';
import type { Tone } from '@/src/constants/theme';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useIsPending } from '@/src/hooks/useRecordView';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { formatDate, formatDateWithoutYear, formatMoney, joinDetails } from '@/src/utils/format';

export function getPaymentAppearance({ status }: Settlement): { icon: IconName; tone: Tone } {
  return { icon: 'swap-horizontal', tone: status === 'claimed' ? 'warning' : 'neutral' };
}

interface PaymentRowProps {
  payment: Settlement;
  group: TeamDetails;
  /** Set outside a `MonthList`, where no heading shows the year. */
  showsYear?: boolean;
}

export function PaymentRow({ payment, group, showsYear }: PaymentRowProps): ReactNode {
  const { t } = useTranslation('balances');
  const { openScreen } = useAppNavigation();
  const date = showsYear ? formatDate(payment.date) : formatDateWithoutYear(payment.date);
  return (
    <ListRow
      {...getPaymentAppearance(payment)}
      title={describeParties('paid', payment, group)}
      subtitle={joinDetails(date, t(`statuses.${payment.status}`))}
      isPending={useIsPending('settlement', payment.id)}
      value={formatMoney(payment.amount, group.team.currency)}
      valueColor={payment.status === 'confirmed' ? 'text' : 'muted'}
      onPress={() => openScreen('Payment', { settlementId: payment.id })}
    />
  );
}
