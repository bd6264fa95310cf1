import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentDetails } from '@/src/components/payments/PaymentDetails';
import { MissingRecordScreen, Screen } from '@/src/components/ui';
import type { ScreenProps } from '@/src/hooks/useAppNavigation';
import { useRecord } from '@/src/hooks/useRecordView';
import { useTeam } from '@/src/hooks/useTeam';

export function PaymentScreen({ route }: ScreenProps<'Payment'>): ReactNode {
  const { t } = useTranslation('balances');
  const payment = useRecord('settlement', route.params.settlementId);
  const group = useTeam(payment?.teamId);
  if (!payment || !group) return <MissingRecordScreen title={t('payment')} />;
  return (
    <Screen title={t('payment')} subtitle={group.team.name}>
      <PaymentDetails payment={payment} group={group} />
    </Screen>
  );
}
