import { t } from 'i18next';
import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import type { RecordView } from '@/core/records/memoryDatabase';
import { hasRole, isCurrentMember, sortMembers, type TeamAccess } from '@/core/teams/access';
import type { Membership } from '@/core/teams/records';
import { useUserId } from './useCurrentUser';
import { useRecordView } from './useRecordView';

/** A group or business team as the signed-in user, `actor`, sees it. */
export interface TeamDetails extends TeamAccess {
  currentMembers: Membership[];
  /** False for viewers, former members and archived teams. */
  canEdit: boolean;
  canManage: boolean;
  /** Returns "You" for the signed-in user. */
  getMemberName: (memberId: string | null | undefined) => string;
  /** Like `getMemberName`, for a user id. */
  getUserName: (userId: string | null) => string;
}

export function getTeamDetails(
  view: RecordView<'team' | 'membership'>,
  teamId: string | null | undefined,
  userId: string
): TeamDetails | undefined {
  const team = view.get('team', teamId);
  const members = team ? sortMembers(view.list('membership', 'teamId', team.id)) : [];
  const actor = members.find((member) => member.userId === userId);
  if (!team || !actor) return undefined;

  const getName = (member: Membership | undefined): string =>
    member === actor ? t('common:you') : (member?.name ?? t('common:someone'));
  return {
    team,
    members,
    actor,
    currentMembers: members.filter(isCurrentMember),
    canEdit: hasRole(actor, 'member') && !team.archived,
    canManage: hasRole(actor, 'manager') && !team.archived,
    getMemberName: (memberId) => getName(members.find(({ id }) => id === memberId)),
    getUserName: (id) => getName(members.find((member) => id !== null && member.userId === id)),
  };
}

/** Undefined if the team does not exist or the user cannot see it. */
export function useTeam(teamId: string | null | undefined): TeamDetails | undefined {
  const view = useRecordView('team', 'membership');
  const userId = useUserId();
  return useMemo(() => getTeamDetails(view, teamId, userId), [view, teamId, userId]);
}

/** The user's groups (household and friends) or business teams by name, archived and former ones included. */
export function useTeams(kind: 'group' | 'business'): TeamDetails[] {
  const view = useRecordView('team', 'membership');
  const userId = useUserId();
  return useMemo(() => {
    const teams = view.listAll('team').filter((team) => (team.kind === 'business') === (kind === 'business'));
    return sortBy(teams, ({ name }) => name.toLowerCase()).flatMap(({ id }) => getTeamDetails(view, id, userId) ?? []);
  }, [view, kind, userId]);
}
