import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isCurrentMember } from '@/core/teams/access';
import { AddMemberSheet } from '@/src/components/members/AddMemberSheet';
import { Notice, showOverlay } from '@/src/components/ui';
import type { TeamDetails } from '@/src/hooks/useTeam';

/** Says why a group is read-only, or that it has nobody to split with. */
export function GroupStatusNotice({ group: { team, actor, currentMembers } }: { group: TeamDetails }): ReactNode {
  const { t } = useTranslation(['groups', 'members']);
  if (!isCurrentMember(actor)) return <Notice tone="warning" message={t('notices.former')} />;
  if (team.archived) return <Notice tone="warning" icon="archive-outline" message={t('notices.archived')} />;
  if (actor.role === 'viewer') return <Notice icon="eye-outline" message={t('notices.viewer')} />;
  if (currentMembers.length > 1) return null;
  return (
    <Notice
      icon="people-outline"
      message={t('notices.alone')}
      action={{ label: t('members:addPerson'), onPress: () => showOverlay(<AddMemberSheet teamId={team.id} />) }}
    />
  );
}
