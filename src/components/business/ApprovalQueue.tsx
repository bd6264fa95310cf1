import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Approval } from '@/core/business/approvalQueue';
import { Badge, Card, EmptyState, ScreenList, Stack, Text } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';
import { useTeam } from '@/src/hooks/useTeam';
import { formatTimestamp, joinDetails } from '@/src/utils/format';
import { ApprovalRow, getApprovalTitle } from './ApprovalRow';
import { APPROVALS_ICON } from './businessAppearance';
import { DecisionButtons } from './DecisionButtons';

// When a card leaves, the next one takes its position. Without a delay, a double tap would approve that one too.
const REENABLE_DELAY_MS = 500;

/** An entry of the approval queue. Only managers get its buttons. */
function ApprovalCard({ approval, isDisabled }: { approval: Approval; isDisabled: boolean }): ReactNode {
  const { t } = useTranslation('business');
  const details = useTeam(approval.teamId);
  if (!details) return null;
  return (
    <Card style={{ paddingTop: SPACE.xs, marginBottom: SPACE.md }}>
      <Stack>
        <ApprovalRow approval={approval} />
        <Text variant="caption" color="muted">
          {joinDetails(
            t('approvals.submitted', { name: details.getMemberName(approval.submittedBy) }),
            formatTimestamp(approval.submittedAt)
          )}
        </Text>
      </Stack>
      {details.canManage ? (
        <DecisionButtons {...approval} title={getApprovalTitle(approval)} isDisabled={isDisabled} />
      ) : (
        <Badge tone="warning" label={t('approvals.waitingForManager')} />
      )}
    </Card>
  );
}

export function ApprovalQueue({ approvals }: { approvals: readonly Approval[] }): ReactNode {
  const { t } = useTranslation('business');
  const approvalCount = approvals.length;
  const [debouncedCount, setDebouncedCount] = useState(approvalCount);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedCount(approvalCount), REENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [approvalCount]);

  return (
    <ScreenList
      items={approvals}
      renderItem={(approval) => <ApprovalCard approval={approval} isDisabled={approvalCount < debouncedCount} />}
      emptyState={
        <EmptyState icon={APPROVALS_ICON} title={t('approvals.empty.title')} message={t('approvals.empty.message')} />
      }
    />
  );
}
