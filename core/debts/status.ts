import sumBy from 'lodash/sumBy';
import { isShared } from './parties';
import type { Debt, DebtPayment, DebtSignature, DebtStatus, DisputeNote } from './records';

/** A debt with the records that decide its status. */
export interface DebtState {
  debt: Debt;
  signatures: readonly DebtSignature[];
  payments: readonly DebtPayment[];
  disputes: readonly DisputeNote[];
}

/** True if the debt is in force and not yet repaid. */
export function isOutstanding({ status }: Debt): boolean {
  return status === 'active' || status === 'disputed';
}

export function getPaidAmount(payments: readonly DebtPayment[]): number {
  return sumBy(payments, 'amount');
}

export function getRemainingAmount(debt: Debt, payments: readonly DebtPayment[]): number {
  return debt.status === 'settled' ? 0 : debt.amount - getPaidAmount(payments);
}

export function hasSigned({ signatures }: DebtState, userId: string | null): boolean {
  return signatures.some((signature) => signature.userId === userId);
}

export function isSignedByBoth(state: DebtState): boolean {
  return hasSigned(state, state.debt.lenderId) && hasSigned(state, state.debt.borrowerId);
}

export function listOpenDisputes({ disputes }: DebtState, authorId: string): DisputeNote[] {
  return disputes.filter((dispute) => dispute.resolvedAt === null && dispute.authorId === authorId);
}

/** Returns the status of a debt that is no longer a draft. */
export function computeStatus(state: DebtState): DebtStatus {
  const { debt, payments, disputes } = state;
  if (isShared(debt) && !isSignedByBoth(state)) return 'awaiting_signature';
  if (debt.settledProofId !== null || getPaidAmount(payments) >= debt.amount) return 'settled';
  return disputes.some(({ resolvedAt }) => resolvedAt === null) ? 'disputed' : 'active';
}
