import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApprovalQueue } from '@/src/components/business/ApprovalQueue';
import { Screen } from '@/src/components/ui';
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
      <ApprovalQueue approvals={team ? teamApprovals : waitingApprovals} />
    </Screen>
  );
}
