import { getOtherPartyId, isCreator, isShared } from './parties';
import type { Debt } from './records';
import { hasSigned, isOutstanding, type DebtState } from './status';

// Used by commands to refuse and by screens to hide controls. `userId` is always one of the parties.

/** The borrower stands in for a lender who has no login. */
export function canActAsLender({ lenderId, borrowerId }: Debt, userId: string): boolean {
  return (lenderId ?? borrowerId) === userId;
}

export function needsSignature(state: DebtState, userId: string | null): boolean {
  return state.debt.status === 'awaiting_signature' && !hasSigned(state, userId);
}

/** Covers sending a draft, and mailing its link again until the counterparty has signed. */
export function canSendDebt(state: DebtState, userId: string): boolean {
  const { debt } = state;
  return isCreator(debt, userId) && (debt.status === 'draft' || needsSignature(state, getOtherPartyId(debt, userId)));
}

/** Either party reminds the other to sign. The lender reminds the borrower to repay. */
export function canRemind(state: DebtState, userId: string): boolean {
  const { debt } = state;
  if (needsSignature(state, getOtherPartyId(debt, userId))) return true;
  return isShared(debt) && isOutstanding(debt) && debt.lenderId === userId;
}

export function canEditDebt(debt: Debt): boolean {
  return debt.status !== 'settled';
}

export function canRenameCounterparty(debt: Debt, userId: string): boolean {
  return isCreator(debt, userId) && !isShared(debt);
}

export function canDeleteDebt(debt: Debt): boolean {
  return !debt.wasSignedByBoth;
}
