import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TEAM_ICONS } from '@/src/components/groups/groupAppearance';
import { Card, EmptyState, ListRow, RowGroup, showOverlay } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useBusinessTeams } from '@/src/hooks/useBusiness';
import { useIsPending } from '@/src/hooks/useRecordView';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { joinDetails } from '@/src/utils/format';
import { NewTeamSheet } from './TeamSheet';

function TeamRow({ details: { team, actor, currentMembers } }: { details: TeamDetails }): ReactNode {
  const { t } = useTranslation(['groups', 'members']);
  const { openScreen } = useAppNavigation();
  return (
    <ListRow
      icon={TEAM_ICONS.business}
      title={team.name}
      subtitle={joinDetails(t(`members:roles.${actor.role}`), t('memberCount', { count: currentMembers.length }))}
      isPending={useIsPending('team', team.id)}
      hasChevron
      onPress={() => openScreen('Team', { teamId: team.id })}
    />
  );
}

export function NoTeamsCard(): ReactNode {
  const { t } = useTranslation('business');
  return (
    <Card>
      <EmptyState
        icon={TEAM_ICONS.business}
        title={t('teams.empty.title')}
        message={t('teams.empty.message')}
        action={{ label: t('teams.empty.action'), onPress: () => showOverlay(<NewTeamSheet />) }}
      />
    </Card>
  );
}

export function TeamList(): ReactNode {
  const teams = useBusinessTeams();
  if (teams.length === 0) return <NoTeamsCard />;
  return (
    <RowGroup>
      {teams.map((details) => (
        <TeamRow key={details.team.id} details={details} />
      ))}
    </RowGroup>
  );
}
