import type { CommandContext } from '@/core/commands/context';
import { updateRecord } from '@/core/commands/write';
import { refreshStatus, requireDebtAccess } from '@/core/debts/lifecycle';
import { getOtherPartyId, isCreator } from '@/core/debts/parties';
import { hasSigned, listOpenDisputes, type DebtState } from '@/core/debts/status';
import { deleteScope } from './deleteScope';
import { DELETED_USER_NAME } from './requests';

const ANONYMOUS_COUNTERPARTY = { counterpartyName: DELETED_USER_NAME, counterpartyEmail: null };

/** True if the other party has a login and has recorded or signed the debt. */
function isAcknowledgedByOtherParty(state: DebtState, userId: string): boolean {
  const { debt } = state;
  const otherPartyId = getOtherPartyId(debt, userId);
  if (otherPartyId === null) return false;
  return isCreator(debt, otherPartyId) || debt.wasSignedByBoth || hasSigned(state, otherPartyId);
}

/** Leaves the other party with a name-only debt. Deletes a debt that they never acknowledged. */
async function leaveDebt(context: CommandContext, debtId: string): Promise<void> {
  const userId = context.actorId;
  const state = await requireDebtAccess(context, debtId);
  if (!isAcknowledgedByOtherParty(state, userId)) return deleteScope(context, { kind: 'debt', id: debtId });

  // Only its author can resolve a note, so an open one would keep the debt disputed for good.
  for (const dispute of listOpenDisputes(state, userId)) {
    updateRecord(context, 'disputeNote', dispute, { resolvedAt: context.now });
  }
  const { debt } = state;
  updateRecord(context, 'debt', debt, {
    ...(debt.lenderId === userId ? { lenderId: null } : { borrowerId: null }),
    ...(isCreator(debt, userId) ? { creatorName: DELETED_USER_NAME } : ANONYMOUS_COUNTERPARTY),
  });
  await refreshStatus(context, debtId);
}

/** Removes the actor from their debts, and from `draftIds`, the drafts that other users addressed to them. */
export async function anonymizeDebts(context: CommandContext, draftIds: readonly string[]): Promise<void> {
  for (const field of ['lenderId', 'borrowerId'] as const) {
    for (const { id } of await context.records.list('debt', field, context.actorId)) await leaveDebt(context, id);
  }
  for (const draft of await context.records.getMany('debt', draftIds)) {
    updateRecord(context, 'debt', draft, ANONYMOUS_COUNTERPARTY);
  }
}
