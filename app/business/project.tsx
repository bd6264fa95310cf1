import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getProjectBoardId } from '@/core/tasks/boards';
import { UNFINISHED_STATUSES } from '@/core/tasks/status';
import { BudgetSummary } from '@/src/components/business/BudgetSummary';
import { APPROVALS_ICON, REPORTS_ICON } from '@/src/components/business/businessAppearance';
import { AddBusinessExpenseButton, BusinessExpenseList } from '@/src/components/business/BusinessExpenseList';
import { ProjectSheet } from '@/src/components/business/ProjectSheet';
import { Badge, Card, ListRow, MissingRecordScreen, RowGroup, Screen, showOverlay } from '@/src/components/ui';
import { useAppNavigation, type ScreenProps } from '@/src/hooks/useAppNavigation';
import { useTaskCounter } from '@/src/hooks/useBusiness';
import { useRecord } from '@/src/hooks/useRecordView';
import { useTeam } from '@/src/hooks/useTeam';

export function ProjectScreen({ route }: ScreenProps<'Project'>): ReactNode {
  const { t } = useTranslation(['business', 'tasks']);
  const { openScreen } = useAppNavigation();
  const { projectId } = route.params;
  const project = useRecord('project', projectId);
  const details = useTeam(project?.teamId);
  const countTasks = useTaskCounter();
  if (!project || !details) return <MissingRecordScreen title={t('projects.project')} />;

  const { team, canEdit, canManage } = details;
  return (
    <Screen
      title={project.name}
      subtitle={team.name}
      actions={[
        canManage && {
          icon: 'create-outline',
          label: t('projects.edit'),
          onPress: () => showOverlay(<ProjectSheet team={team} project={project} />),
        },
      ]}
      floatingAction={canEdit && <AddBusinessExpenseButton details={details} projectId={projectId} />}
    >
      <BusinessExpenseList
        details={details}
        projectId={projectId}
        header={
          <>
            <Card>
              <BudgetSummary team={team} project={project} />
              {project.requireApproval && <Badge icon={APPROVALS_ICON} label={t('projects.approvalRequired')} />}
            </Card>
            <RowGroup>
              <ListRow
                icon="albums-outline"
                title={t('projects.board')}
                subtitle={t('tasks:boards.openCount', { count: countTasks(project, UNFINISHED_STATUSES) })}
                hasChevron
                onPress={() => openScreen('Board', { boardId: getProjectBoardId(projectId) })}
              />
              <ListRow
                icon={REPORTS_ICON}
                tone="positive"
                title={t('projects.report')}
                hasChevron
                onPress={() => openScreen('Reports', { projectId })}
              />
            </RowGroup>
          </>
        }
      />
    </Screen>
  );
}
