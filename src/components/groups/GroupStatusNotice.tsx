import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isCurrentMember } from '@/core/teams/access';
import { AddMemberSheet } from '@/src/components/members/AddMemberSheet';
import { Notice, showOverlay } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import type { TeamDetails } from '@/src/hooks/useTeam';

/** Says why a group is read-only, or that nobody else is in it or has been invited. */
export function GroupStatusNotice({
  group: { team, actor, currentMembers, canManage },
}: {
  group: TeamDetails;
}): ReactNode {
  const { t } = useTranslation(['groups', 'members']);
  const { openScreen } = useAppNavigation();
  if (!isCurrentMember(actor)) return <Notice tone="warning" message={t('notices.former')} />;
  if (team.archived) return <Notice tone="warning" icon="archive-outline" message={t('notices.archived')} />;
  if (actor.role === 'viewer') return <Notice icon="eye-outline" message={t('notices.viewer')} />;
  const otherMembers = currentMembers.filter(({ id }) => id !== actor.id);
  const isShared = otherMembers.some(({ userId, status }) => userId !== null || status === 'invited');
  if (isShared || !canManage) return null;
  return otherMembers.length > 0 ? (
    <Notice
      icon="people-outline"
      message={t('notices.nobodyInvited')}
      action={{ label: t('members:invite.label'), onPress: () => openScreen('Members', { teamId: team.id }) }}
    />
  ) : (
    <Notice
      icon="people-outline"
      message={t('notices.alone')}
      action={{ label: t('members:addPerson'), onPress: () => showOverlay(<AddMemberSheet teamId={team.id} />) }}
    />
  );
}
