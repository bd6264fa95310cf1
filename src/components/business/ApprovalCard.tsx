import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Approval } from '@/core/business/approvalQueue';
import { Badge, Card, Stack, Text } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';
import { useTeam } from '@/src/hooks/useTeam';
import { formatTimestamp, joinDetails } from '@/src/utils/format';
import { ApprovalRow, getApprovalTitle } from './ApprovalRow';
import { DecisionButtons } from './DecisionButtons';

/** An entry of the approval queue. Only managers get its buttons. */
export function ApprovalCard({ approval }: { approval: Approval }): ReactNode {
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
        <DecisionButtons {...approval} title={getApprovalTitle(approval)} />
      ) : (
        <Badge tone="warning" label={t('approvals.waitingForManager')} />
      )}
    </Card>
  );
}
