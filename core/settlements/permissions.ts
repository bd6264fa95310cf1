import { hasRole, type TeamAccess } from '@/core/teams/access';
import type { Settlement } from './records';

// Used by commands to refuse and by screens to hide controls.

type Parties = Pick<Settlement, 'fromId' | 'toId'>;

function isActingParty({ actor }: TeamAccess, memberId: string): boolean {
  return actor.id === memberId && hasRole(actor, 'former');
}

/** Besides the two parties, any member records for a payer without a login, and a manager for anyone. */
export function canRecordPayment(access: TeamAccess, { fromId, toId }: Parties): boolean {
  const payerHasLogin = access.members.some(({ id, userId }) => id === fromId && userId !== null);
  return (
    isActingParty(access, fromId) ||
    isActingParty(access, toId) ||
    hasRole(access.actor, payerHasLogin ? 'manager' : 'member')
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

export function canVoidPayment(access: TeamAccess, { toId }: Parties): boolean {
  return isActingParty(access, toId) || hasRole(access.actor, 'manager');
}
