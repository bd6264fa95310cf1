import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UNFINISHED_STATUSES } from '@/core/tasks/status';
import { BarList } from '@/src/components/charts';
import { TeamSwitcher } from '@/src/components/groups/TeamSwitcher';
import { Card, Inline, LinkButton, RowGroup, ScreenScroll, Section, StatTile, Touchable } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useTeamApprovals } from '@/src/hooks/useApprovals';
import { useBusinessTeams } from '@/src/hooks/useBusiness';
import { useLastChoice } from '@/src/hooks/usePreferences';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { ApprovalRow } from './ApprovalRow';
import { BudgetSummary } from './BudgetSummary';
import { ProjectSection } from './ProjectSection';
import { NoTeamsCard } from './TeamList';
import { useTeamTasks } from './useTeamTasks';

const MAX_APPROVAL_COUNT = 3;
const CHARTED_STATUSES = [...UNFINISHED_STATUSES, 'submitted'] as const;

function TeamDashboard({ details, switcher }: { details: TeamDetails; switcher: ReactNode }): ReactNode {
  const { t } = useTranslation(['business', 'tasks', 'common']);
  const { openScreen } = useAppNavigation();
  const teamId = details.team.id;
  const approvals = useTeamApprovals(teamId);
  const { countTeamTasks, openBoard } = useTeamTasks(teamId);
  const chartedTaskCount = countTeamTasks(CHARTED_STATUSES);
  const openApprovals = (): void => openScreen('Approvals', { teamId });

  return (
    <>
      <Card>
        {switcher}
        <Touchable onPress={() => openScreen('Team', { teamId, tab: 'expenses' })}>
          <BudgetSummary team={details.team} />
        </Touchable>
        <Inline gap="sm" align="stretch" wraps>
          <StatTile
            tone="primary"
            label={t('tasks.open')}
            values={[String(countTeamTasks(UNFINISHED_STATUSES))]}
            onPress={() => openBoard(UNFINISHED_STATUSES)}
          />
          <StatTile
            tone={approvals.length > 0 ? 'warning' : 'neutral'}
            label={t('approvals.waiting')}
            values={[String(approvals.length)]}
            onPress={openApprovals}
          />
        </Inline>
      </Card>
      {approvals.length > 0 && (
        <Section
          title={t('approvals.title')}
          trailing={<LinkButton label={t('common:seeAll')} onPress={openApprovals} />}
        >
          <RowGroup>
            {approvals.slice(0, MAX_APPROVAL_COUNT).map((approval) => (
              <ApprovalRow key={approval.id} approval={approval} />
            ))}
          </RowGroup>
        </Section>
      )}
      {chartedTaskCount > 0 && (
        <Section title={t('tasks.byStatus')}>
          <Card paddingY="sm">
            <BarList
              maxValue={chartedTaskCount}
              items={CHARTED_STATUSES.map((status) => {
                const taskCount = countTeamTasks([status]);
                return {
                  key: status,
                  label: t(`tasks:statuses.${status}`),
                  value: taskCount,
                  valueLabel: String(taskCount),
                  onPress: () => openBoard([status]),
                };
              })}
            />
          </Card>
        </Section>
      )}
      <ProjectSection details={details} />
    </>
  );
}

export function BusinessDashboard(): ReactNode {
  const teams = useBusinessTeams();
  const [selectedId, setSelectedId] = useLastChoice('businessDashboard');
  const details = teams.find(({ team }) => team.id === selectedId) ?? teams[0];
  return (
    <ScreenScroll>
      {details ? (
        <TeamDashboard
          details={details}
          switcher={<TeamSwitcher teams={teams} selected={details} onSelect={setSelectedId} />}
        />
      ) : (
        <NoTeamsCard />
      )}
    </ScreenScroll>
  );
}
