import { hasRole, type TeamAccess } from '@/core/teams/access';
import type { Settlement } from './records';

// Used by commands to refuse and by screens to hide controls.

type Parties = Pick<Settlement, 'fromId' | 'toId'>;

function isActingParty({ actor }: TeamAccess, memberId: string): boolean {
  return actor.id === memberId && hasRole(actor, 'former');
}

function hasLogin({ members }: TeamAccess, memberId: string): boolean {
  return members.some(({ id, userId }) => id === memberId && userId !== null);
}

/** Besides the two parties, any member records for a payer without a login, and a manager for anyone. */
export function canRecordPayment(access: TeamAccess, { fromId, toId }: Parties): boolean {
  return (
    isActingParty(access, fromId) ||
    isActingParty(access, toId) ||
    hasRole(access.actor, hasLogin(access, fromId) ? 'manager' : 'member')
  );
}

/** The receiver confirms or declines. A manager does so for a receiver who cannot: a viewer, or one with no login. */
export function canDecidePayment(access: TeamAccess, { toId }: Parties): boolean {
  const receiverCanDecide = access.members.some(
    (member) => member.id === toId && member.userId !== null && hasRole(member, 'former')
  );
  return receiverCanDecide ? isActingParty(access, toId) : hasRole(access.actor, 'manager');
}

export function canWithdrawPayment(access: TeamAccess, { fromId, createdBy }: Settlement): boolean {
  return isActingParty(access, fromId) || (access.actor.id === createdBy && hasRole(access.actor, 'member'));
}

/** The receiver or a manager. If the receiver has no login, whoever recorded the payment stands in for them. */
export function canVoidPayment(access: TeamAccess, { toId, createdBy }: Settlement): boolean {
  return isActingParty(access, hasLogin(access, toId) ? toId : createdBy) || hasRole(access.actor, 'manager');
}
