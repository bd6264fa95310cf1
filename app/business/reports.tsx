import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Project } from '@/core/business/records';
import type { Team } from '@/core/teams/records';
import { REPORTS_ICON, toProjectOption } from '@/src/components/business/businessAppearance';
import { ProjectReportSections } from '@/src/components/business/ProjectReportSections';
import { EmptyState, pickOption, Screen, ScreenScroll, SelectField } from '@/src/components/ui';
import { useAppNavigation, type ScreenProps } from '@/src/hooks/useAppNavigation';
import { useBusinessTeams, useProjects } from '@/src/hooks/useBusiness';

export function ReportsScreen({ route }: ScreenProps<'Reports'>): ReactNode {
  const { t } = useTranslation('business');
  const { openScreen } = useAppNavigation();
  const navigation = useNavigation<{ setParams(params: { projectId: string }): void }>();
  const teams = useBusinessTeams();
  const projects = useProjects();
  const findTeam = ({ teamId }: Project): Team | undefined => teams.find(({ team }) => team.id === teamId)?.team;
  const project = projects.find(({ id }) => id === route.params?.projectId) ?? projects[0];
  const team = project && findTeam(project);

  async function pickProject(): Promise<void> {
    const options = projects.map((option) => toProjectOption(option, findTeam(option)?.name));
    const projectId = await pickOption({ title: t('projects.project'), options, value: project?.id });
    if (projectId) navigation.setParams({ projectId });
  }

  return (
    <Screen title={t('reports.title')} subtitle={team?.name}>
      <ScreenScroll>
        {project && team ? (
          <>
            <SelectField label={t('projects.project')} valueLabel={project.name} onPress={pickProject} />
            <ProjectReportSections team={team} project={project} />
          </>
        ) : (
          <EmptyState
            icon={REPORTS_ICON}
            title={t('reports.empty.title')}
            message={t('reports.empty.message')}
            action={{ label: t('reports.empty.action'), onPress: () => openScreen('Teams') }}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
