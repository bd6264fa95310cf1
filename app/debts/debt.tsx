import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canDeleteDebt, canEditDebt } from '@/core/debts/permissions';
import type { Debt } from '@/core/debts/records';
import { AttachmentSection } from '@/src/components/attachments';
import { DebtActions } from '@/src/components/debts/DebtActions';
import { DebtDisputes } from '@/src/components/debts/DebtDisputes';
import { DebtHistory } from '@/src/components/debts/DebtHistory';
import { DebtPayments } from '@/src/components/debts/DebtPayments';
import { EditDebtSheet } from '@/src/components/debts/DebtSheets';
import { DebtSignatures } from '@/src/components/debts/DebtSignatures';
import { DebtSummaryCard } from '@/src/components/debts/DebtSummaryCard';
import { useDebtActions } from '@/src/components/debts/useDebtActions';
import { MissingRecordScreen, Screen, ScreenScroll, showOverlay } from '@/src/components/ui';
import type { ScreenProps } from '@/src/hooks/useAppNavigation';
import { useDebtDetails } from '@/src/hooks/useDebtList';
import { useRecord } from '@/src/hooks/useRecordView';

function LoadedDebtScreen({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation(['debts', 'common']);
  const details = useDebtDetails(debt);
  const { confirmDeletion } = useDebtActions(details);
  return (
    <Screen
      title={t('debt')}
      actions={[
        canEditDebt(debt) && {
          icon: 'create-outline',
          label: t('common:edit'),
          onPress: () => showOverlay(<EditDebtSheet details={details} />),
        },
        canDeleteDebt(debt) && { icon: 'trash-outline', label: t('common:delete'), onPress: confirmDeletion },
      ]}
    >
      <ScreenScroll>
        <DebtSummaryCard details={details}>
          <DebtActions details={details} />
        </DebtSummaryCard>
        <DebtDisputes details={details} />
        <DebtPayments details={details} />
        <DebtSignatures details={details} />
        <AttachmentSection parentType="debt" parentId={debt.id} title={t('proof')} canEdit />
        <DebtHistory details={details} />
      </ScreenScroll>
    </Screen>
  );
}

export function DebtScreen({ route }: ScreenProps<'Debt'>): ReactNode {
  const { t } = useTranslation('debts');
  const debt = useRecord('debt', route.params.debtId);
  return debt ? <LoadedDebtScreen debt={debt} /> : <MissingRecordScreen title={t('debt')} />;
}
