import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Project } from '@/core/business/records';
import type { Team } from '@/core/teams/records';
import { toProjectOption } from '@/src/components/business/businessAppearance';
import { ProjectReportSections } from '@/src/components/business/ProjectReportSections';
import { NoProjectsCard } from '@/src/components/business/ProjectSection';
import { NoTeamsCard } from '@/src/components/business/TeamList';
import { FloatingButton, pickOption, Screen, ScreenScroll, SelectField } from '@/src/components/ui';
import type { ScreenProps } from '@/src/hooks/useAppNavigation';
import { useBusinessTeams, useProjects } from '@/src/hooks/useBusiness';
import { useReportExport } from '@/src/hooks/useProjectReport';
import type { TeamDetails } from '@/src/hooks/useTeam';

function NoReportsCard({ details }: { details: TeamDetails | undefined }): ReactNode {
  return details ? <NoProjectsCard details={details} /> : <NoTeamsCard />;
}

export function ReportsScreen({ route }: ScreenProps<'Reports'>): ReactNode {
  const { t } = useTranslation('business');
  const navigation = useNavigation<{ setParams(params: { projectId: string }): void }>();
  const teams = useBusinessTeams();
  const projects = useProjects();
  const exportReport = useReportExport();
  const findTeam = ({ teamId }: Project): Team | undefined => teams.find(({ team }) => team.id === teamId)?.team;
  const project = projects.find(({ id }) => id === route.params?.projectId) ?? projects[0];
  const defaultTeam = teams.find(({ canManage }) => canManage) ?? teams[0];
  const team = project ? findTeam(project) : defaultTeam?.team;

  async function pickProject(): Promise<void> {
    const options = projects.map((option) => toProjectOption(option, findTeam(option)?.name));
    const projectId = await pickOption({ title: t('projects.project'), options, value: project?.id });
    if (projectId) navigation.setParams({ projectId });
  }

  return (
    <Screen
      title={t('reports.title')}
      subtitle={team?.name}
      floatingAction={
        project &&
        team && (
          <FloatingButton
            icon="share-outline"
            label={t('reports.export')}
            onPress={() => exportReport(project, team.currency)}
          />
        )
      }
    >
      <ScreenScroll>
        {project && team ? (
          <>
            <SelectField label={t('projects.project')} valueLabel={project.name} onPress={pickProject} />
            <ProjectReportSections team={team} project={project} />
          </>
        ) : (
          <NoReportsCard details={defaultTeam} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
