import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isCurrentMember } from '@/core/teams/access';
import { Card, EmptyState, ListRow, RowGroup, Section, showOverlay } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useBalances } from '@/src/hooks/useBalances';
import { useIsPending } from '@/src/hooks/useRecordView';
import { useTeams, type TeamDetails } from '@/src/hooks/useTeam';
import { formatMoney, joinDetails } from '@/src/utils/format';
import { BALANCE_COLORS, describeTeam, getBalanceDirection, TEAM_ICONS } from './groupAppearance';
import { NewGroupSheet } from './NewGroupSheet';

function GroupRow({ group }: { group: TeamDetails }): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const { openScreen } = useAppNavigation();
  const { team, actor } = group;
  const balance = useBalances(team.id).get(actor.id) ?? 0;
  const direction = getBalanceDirection(balance);
  return (
    <ListRow
      icon={TEAM_ICONS[team.kind]}
      title={team.name}
      subtitle={
        isCurrentMember(actor)
          ? joinDetails(team.archived && t('common:archived'), describeTeam(group))
          : t('formerMember')
      }
      isPending={useIsPending('team', team.id)}
      value={balance === 0 ? undefined : formatMoney(Math.abs(balance), team.currency)}
      valueColor={BALANCE_COLORS[direction]}
      valueCaption={t(`balance.${direction}`)}
      onPress={() => openScreen('Group', { teamId: team.id })}
    />
  );
}

export function NoGroupsCard(): ReactNode {
  const { t } = useTranslation('groups');
  return (
    <Card>
      <EmptyState
        icon="people-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: () => showOverlay(<NewGroupSheet />) }}
      />
    </Card>
  );
}

export function GroupList(): ReactNode {
  const { t } = useTranslation('groups');
  const [activeGroups, pastGroups] = partition(
    useTeams('group'),
    ({ team, actor }) => !team.archived && isCurrentMember(actor)
  );
  const renderRows = (groups: TeamDetails[]): ReactNode => (
    <RowGroup>
      {groups.map((group) => (
        <GroupRow key={group.team.id} group={group} />
      ))}
    </RowGroup>
  );
  if (activeGroups.length === 0) return pastGroups.length > 0 ? renderRows(pastGroups) : <NoGroupsCard />;
  return (
    <>
      {renderRows(activeGroups)}
      {pastGroups.length > 0 && <Section title={t('past')}>{renderRows(pastGroups)}</Section>}
    </>
  );
}
