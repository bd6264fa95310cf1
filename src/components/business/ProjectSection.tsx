import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Project } from '@/core/business/records';
import { UNFINISHED_STATUSES } from '@/core/tasks/status';
import { Card, EmptyState, LinkButton, ListRow, RowGroup, Section, showOverlay, Touchable } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useBudgetSpending, useProjects, useTaskCounter } from '@/src/hooks/useBusiness';
import { useIsPending } from '@/src/hooks/useRecordView';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { joinDetails } from '@/src/utils/format';
import { BudgetBar } from './BudgetSummary';
import { PROJECT_ICON } from './businessAppearance';
import { ProjectSheet } from './ProjectSheet';

function ProjectRow({ project, currency }: { project: Project; currency: string }): ReactNode {
  const { t } = useTranslation(['business', 'tasks']);
  const { openScreen } = useAppNavigation();
  const { spentAmount } = useBudgetSpending(project.teamId, project.id);
  const countTasks = useTaskCounter();
  return (
    <Touchable onPress={() => openScreen('Project', { projectId: project.id })} style={{ paddingBottom: SPACE.md }}>
      <ListRow
        icon={PROJECT_ICON}
        title={project.name}
        subtitle={joinDetails(
          t('tasks:boards.openCount', { count: countTasks(project, UNFINISHED_STATUSES) }),
          project.requireApproval && t('projects.approvalRequired')
        )}
        isPending={useIsPending('project', project.id)}
        hasChevron
      />
      <BudgetBar
        label={t('budget.projectUsed')}
        spentAmount={spentAmount}
        budgetLimit={project.budgetLimit}
        currency={currency}
      />
    </Touchable>
  );
}

export function NoProjectsCard({ details: { team, canManage } }: { details: TeamDetails }): ReactNode {
  const { t } = useTranslation('business');
  const firstProjectAction = {
    label: t('projects.empty.action'),
    onPress: () => showOverlay(<ProjectSheet team={team} />),
  };
  return (
    <Card>
      <EmptyState
        icon={PROJECT_ICON}
        title={t('projects.empty.title')}
        message={t(canManage ? 'projects.empty.message' : 'projects.empty.messageForMembers')}
        action={canManage ? firstProjectAction : undefined}
      />
    </Card>
  );
}

/** A team's projects, each with its budget. */
export function ProjectSection({ details }: { details: TeamDetails }): ReactNode {
  const { t } = useTranslation('business');
  const { team, canManage } = details;
  const projects = useProjects(team.id);
  if (projects.length === 0) return <NoProjectsCard details={details} />;
  return (
    <Section
      title={t('projects.title')}
      trailing={
        canManage && <LinkButton label={t('projects.new')} onPress={() => showOverlay(<ProjectSheet team={team} />)} />
      }
    >
      <RowGroup>
        {projects.map((project) => (
          <ProjectRow key={project.id} project={project} currency={team.currency} />
        ))}
      </RowGroup>
    </Section>
  );
}
