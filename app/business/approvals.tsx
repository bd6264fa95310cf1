import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApprovalCard } from '@/src/components/business/ApprovalCard';
import { APPROVALS_ICON } from '@/src/components/business/businessAppearance';
import { EmptyState, Screen, ScreenList } from '@/src/components/ui';
import type { ScreenProps } from '@/src/hooks/useAppNavigation';
import { useTeamApprovals, useWaitingApprovals } from '@/src/hooks/useApprovals';
import { useRecord } from '@/src/hooks/useRecordView';

export function ApprovalsScreen({ route }: ScreenProps<'Approvals'>): ReactNode {
  const { t } = useTranslation('business');
  const team = useRecord('team', route.params?.teamId);
  const teamApprovals = useTeamApprovals(team?.id);
  const waitingApprovals = useWaitingApprovals();
  return (
    <Screen title={t('approvals.title')} subtitle={team?.name}>
      <ScreenList
        items={team ? teamApprovals : waitingApprovals}
        renderItem={(approval) => <ApprovalCard approval={approval} />}
        emptyState={
          <EmptyState icon={APPROVALS_ICON} title={t('approvals.empty.title')} message={t('approvals.empty.message')} />
        }
      />
    </Screen>
  );
}
