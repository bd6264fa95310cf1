import type { Debt, DebtDirection } from './records';

export function isParty({ lenderId, borrowerId }: Debt, userId: string): boolean {
  return userId === lenderId || userId === borrowerId;
}

/** True if both parties have a login. */
export function isShared({ lenderId, borrowerId }: Debt): boolean {
  return lenderId !== null && borrowerId !== null;
}

/** Returns the direction from the side of the party `userId`. */
export function getDirection(debt: Debt, userId: string): DebtDirection {
  return debt.lenderId === userId ? 'lent' : 'borrowed';
}

export function isCreator(debt: Debt, userId: string): boolean {
  return getDirection(debt, userId) === debt.direction;
}

export function getOtherPartyId(debt: Debt, userId: string): string | null {
  return debt.lenderId === userId ? debt.borrowerId : debt.lenderId;
}

export function getOtherPartyName(debt: Debt, userId: string): string {
  return isCreator(debt, userId) ? debt.counterpartyName : debt.creatorName;
}
