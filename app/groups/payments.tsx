import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentRow } from '@/src/components/payments/PaymentRow';
import { EmptyState, MissingRecordScreen, MonthList, Screen } from '@/src/components/ui';
import type { ScreenProps } from '@/src/hooks/useAppNavigation';
import { usePayments } from '@/src/hooks/usePayments';
import { useTeam } from '@/src/hooks/useTeam';

export function PaymentsScreen({ route }: ScreenProps<'Payments'>): ReactNode {
  const { t } = useTranslation('balances');
  const group = useTeam(route.params.teamId);
  const payments = usePayments(route.params.teamId);
  if (!group) return <MissingRecordScreen title={t('payments')} />;
  return (
    <Screen title={t('payments')} subtitle={group.team.name}>
      <MonthList
        items={payments}
        renderRow={(payment) => <PaymentRow payment={payment} group={group} />}
        emptyState={
          <EmptyState icon="swap-horizontal" title={t('noPayments.title')} message={t('noPayments.message')} />
        }
      />
    </Screen>
  );
}
