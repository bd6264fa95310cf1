import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { getProjectBoardId } from '@/core/tasks/boards';
import type { TaskStatus } from '@/core/tasks/records';
import { pickOption } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useProjects, useTaskCounter } from '@/src/hooks/useBusiness';
import { toProjectOption } from './businessAppearance';

interface TeamTasks {
  countTeamTasks: (statuses: readonly TaskStatus[]) => number;
  /** Opens the board that has tasks with `statuses`. Asks if several do, and opens the list of boards if none does. */
  openBoard: (statuses: readonly TaskStatus[]) => Promise<void>;
}

export function useTeamTasks(teamId: string): TeamTasks {
  const { t } = useTranslation('business');
  const { openScreen, openTab } = useAppNavigation();
  const projects = useProjects(teamId);
  const countTasks = useTaskCounter();

  async function openBoard(statuses: readonly TaskStatus[]): Promise<void> {
    const options = projects
      .filter((project) => countTasks(project, statuses) > 0)
      .map((project) => toProjectOption(project, t('tasks.count', { count: countTasks(project, statuses) })));
    if (options.length === 0) return openTab('Tasks');
    const projectId =
      options.length === 1 ? options[0]?.value : await pickOption({ title: t('tasks.chooseBoard'), options });
    if (projectId) openScreen('Board', { boardId: getProjectBoardId(projectId) });
  }

  return { countTeamTasks: (statuses) => sumBy(projects, (project) => countTasks(project, statuses)), openBoard };
}
