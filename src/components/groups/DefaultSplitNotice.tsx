import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, showOverlay } from '@/src/components/ui';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { DefaultSplitSheet } from './GroupSettingsSheets';

/** Names the current members that the group's default split omits. Renders nothing if there are none. */
export function DefaultSplitNotice({ group }: { group: TeamDetails }): ReactNode {
  const { t } = useTranslation('members');
  const participantIds = group.team.defaultSplit?.participants.map(({ memberId }) => memberId);
  const omittedMembers = participantIds ? group.currentMembers.filter(({ id }) => !participantIds.includes(id)) : [];
  if (omittedMembers.length === 0) return null;

  const editAction = {
    label: t('changeDefaultSplit'),
    onPress: () => showOverlay(<DefaultSplitSheet group={group} />),
  };
  return (
    <Notice
      icon="pie-chart-outline"
      message={t('outsideDefaultSplit', { names: omittedMembers.map(({ name }) => name).join(', ') })}
      action={group.canManage ? editAction : undefined}
    />
  );
}
