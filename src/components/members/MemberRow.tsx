import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isCurrentMember } from '@/core/teams/access';
import { isInvitationValid } from '@/core/teams/invites';
import type { Membership } from '@/core/teams/records';
import { Avatar, ListRow, showOverlay } from '@/src/components/ui';
import { useIsPending, useRecord } from '@/src/hooks/useRecordView';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { useCurrentMinute } from '@/src/hooks/useToday';
import { joinDetails } from '@/src/utils/format';
import { MemberActionsSheet } from './MemberActionsSheet';

export function MemberRow({
  member,
  details: { team, actor, canManage },
}: {
  member: Membership;
  details: TeamDetails;
}): ReactNode {
  const { t } = useTranslation('members');
  const now = useCurrentMinute();
  const invitation = useRecord('invitation', member.id);
  const issuer = useRecord('membership', invitation?.issuerId);
  const hasActions = canManage && member.role !== 'owner' && member.id !== actor.id;
  const canInvite = hasActions && isCurrentMember(member) && member.userId === null && !invitation;

  function describeJoinStatus(): string | false {
    if (!invitation) return isCurrentMember(member) && member.userId === null && t('notJoined');
    return isInvitationValid(invitation, issuer, now) ? t('invited') : t('inviteExpired');
  }

  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.id === actor.id ? t('ownName', { name: member.name }) : member.name}
      subtitle={joinDetails(
        isCurrentMember(member) && t(`roles.${member.role}`),
        describeJoinStatus(),
        invitation?.email
      )}
      isPending={useIsPending('membership', member.id)}
      value={canInvite ? t('invite.label') : undefined}
      valueColor="primary"
      hasChevron={hasActions}
      onPress={
        hasActions ? () => showOverlay(<MemberActionsSheet team={team} member={member} manager={actor} />) : undefined
      }
    />
  );
}
