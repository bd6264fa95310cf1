import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isCurrentMember } from '@/core/teams/access';
import { Avatar, Text } from '@/src/components/ui';
import type { TeamDetails } from '@/src/hooks/useTeam';

/** A member's name inside an `Inline`. Unless `isCompact`, with the avatar and whether they have joined. */
export function MemberLabel({
  group,
  memberId,
  isCompact,
}: {
  group: TeamDetails;
  memberId: string;
  isCompact?: boolean;
}): ReactNode {
  const { t } = useTranslation('members');
  const member = group.members.find(({ id }) => id === memberId);
  if (!member) return null;
  const remark = isCurrentMember(member) ? member.userId === null && !isCompact && t('notJoined') : t('formerMember');
  return (
    <>
      {!isCompact && <Avatar name={member.name} isSmall />}
      <Text variant="medium" numberOfLines={2} grows>
        {group.getMemberName(memberId)}
        {remark && <Text variant="caption" color="muted">{` · ${remark}`}</Text>}
      </Text>
    </>
  );
}
