import sortBy from 'lodash/sortBy';
import { canChangeRecurrence, canStopRecurrence } from '@/core/recurrences/permissions';
import type { Recurrence } from '@/core/recurrences/records';
import { buildRecurrenceUpdateCalls, type RecurrenceEdit } from '@/src/validation/recurrences';
import { useCommand } from './useCommand';
import { useUserId } from './useCurrentUser';
import { useRecordView } from './useRecordView';
import { useTeam, useTeams, type TeamDetails } from './useTeam';

function isChangeable(recurrence: Recurrence, group: TeamDetails | undefined): boolean {
  return canChangeRecurrence(recurrence, group?.actor) && !group?.team.archived;
}

/** The recurrences of the group `teamId`, or without one the user's own. Paused ones come first, then the next due. */
export function useRecurrences(teamId: string | undefined): Recurrence[] {
  const userId = useUserId();
  const view = useRecordView('recurrence');
  const recurrences = teamId ? view.list('recurrence', 'teamId', teamId) : view.list('recurrence', 'userId', userId);
  return sortBy(recurrences, ({ pauseReason }) => pauseReason === null, 'nextDate', 'createdAt');
}

/** The paused recurrences, personal and shared, that the signed-in user can resume. */
export function usePausedRecurrences(): Recurrence[] {
  const recurrences = useRecordView('recurrence').listAll('recurrence');
  const groups = useTeams('group');
  return recurrences.filter((recurrence) => {
    const group = groups.find(({ team }) => team.id === recurrence.teamId);
    return recurrence.pauseReason !== null && isChangeable(recurrence, group);
  });
}

/** Returns a function that saves the parts of an edit that differ from `recurrence`. It throws if refused. */
export function useRecurrenceEditor(recurrence: Recurrence): (edit: RecurrenceEdit) => Promise<void> {
  const { runCommands } = useCommand();
  return async (edit) => runCommands(buildRecurrenceUpdateCalls(recurrence, edit));
}

export function useRecurrencePermissions(recurrence: Recurrence): { canChange: boolean; canStop: boolean } {
  const group = useTeam(recurrence.teamId);
  return {
    canChange: isChangeable(recurrence, group),
    canStop: canStopRecurrence(recurrence, group?.actor),
  };
}
