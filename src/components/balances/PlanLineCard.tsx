import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_MS } from '@/core/dates';
import { canRecordPayment } from '@/core/settlements/permissions';
import type { Settlement } from '@/core/settlements/records';
import { MemberAvatar } from '@/src/components/members/MemberAvatar';
import { ClaimPanel } from '@/src/components/payments/ClaimPanel';
import { PaymentSheet } from '@/src/components/payments/PaymentSheet';
import { Button, Card, Inline, ListRow, showOverlay, Stack, Text } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';
import type { OpenPlanLine } from '@/src/hooks/useBalances';
import { useCommand } from '@/src/hooks/useCommand';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { showToast } from '@/src/hooks/useToast';
import { useCurrentMinute } from '@/src/hooks/useToday';
import { formatMoney } from '@/src/utils/format';
import { describeParties } from './describeParties';
import { ExplanationSheet } from './ExplanationSheet';

interface PlanLineCardProps {
  group: TeamDetails;
  line: OpenPlanLine;
  /** The waiting claims between the same two members. */
  claims: readonly Settlement[];
}

export function PlanLineCard({ group, line, claims }: PlanLineCardProps): ReactNode {
  const { t } = useTranslation('balances');
  const { tryCommand } = useCommand();
  const { team, actor } = group;
  const { fromId, toId, unclaimedAmount } = line;
  const subject = describeParties('owes', line, group);
  const joinedDebtor = group.members.find(({ id, userId }) => id === fromId && userId !== null);
  const wasReminded = useCurrentMinute() - (joinedDebtor?.remindedAt[actor.id] ?? 0) < DAY_MS;
  const remindLabel = t(wasReminded ? 'reminderSent' : 'remind');
  const canMarkPaid = unclaimedAmount > 0 && !team.archived && canRecordPayment(group, line);
  const canRemind = canMarkPaid && group.canEdit && toId === actor.id && joinedDebtor !== undefined;

  async function remindDebtor(): Promise<void> {
    if (await tryCommand('settlement.remind', { teamId: team.id, memberId: fromId, amount: unclaimedAmount })) {
      showToast({ message: t('reminded', { name: group.getMemberName(fromId) }) });
    }
  }

  return (
    <Card gap="none" paddingY="xs">
      <ListRow
        leading={<MemberAvatar memberId={fromId === actor.id ? toId : fromId} />}
        title={subject}
        footer={
          <Text variant="captionStrong" color="primary">
            {t('why')}
          </Text>
        }
        value={formatMoney(line.amount, team.currency)}
        onPress={() => showOverlay(<ExplanationSheet group={group} memberId={fromId} />)}
      />
      {(claims.length > 0 || canMarkPaid) && (
        <Stack gap="sm" style={{ paddingBottom: SPACE.md }}>
          {claims.map((claim) => (
            <ClaimPanel key={claim.id} group={group} claim={claim} />
          ))}
          {canMarkPaid && (
            <Inline gap="sm">
              <Button
                grows
                isSmall
                variant={fromId === actor.id ? 'solid' : 'outline'}
                label={t('markPaid')}
                accessibilityLabel={t('actionFor', { action: t('markPaid'), subject })}
                onPress={() =>
                  showOverlay(<PaymentSheet group={group} suggestion={{ fromId, toId, amount: unclaimedAmount }} />)
                }
              />
              {canRemind && (
                <Button
                  grows
                  isSmall
                  variant="outline"
                  label={remindLabel}
                  accessibilityLabel={t('actionFor', { action: remindLabel, subject })}
                  isDisabled={wasReminded}
                  onPress={remindDebtor}
                />
              )}
            </Inline>
          )}
        </Stack>
      )}
    </Card>
  );
}
