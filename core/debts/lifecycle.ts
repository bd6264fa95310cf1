import type { CommandContext } from '@/core/commands/context';
import { assertAllowed, Refusal } from '@/core/commands/refusal';
import { requireRecord, updateRecord } from '@/core/commands/write';
import { notifyUsers } from '@/core/notifications/notifyUsers';
import type { NotificationType } from '@/core/notifications/records';
import { isParty } from './parties';
import type { Debt } from './records';
import { computeStatus, isOutstanding, isSignedByBoth, type DebtState } from './status';

async function loadDebtState(context: CommandContext, debtId: string): Promise<DebtState> {
  return {
    debt: await requireRecord(context, 'debt', debtId),
    signatures: await context.records.list('debtSignature', 'debtId', debtId),
    payments: await context.records.list('debtPayment', 'debtId', debtId),
    disputes: await context.records.list('disputeNote', 'debtId', debtId),
  };
}

/** Refuses unless the actor is a party to the debt. */
export async function requireDebtAccess(context: CommandContext, debtId: string): Promise<DebtState> {
  const state = await loadDebtState(context, debtId);
  assertAllowed(isParty(state.debt, context.actorId));
  return state;
}

export function assertOutstanding(debt: Debt): void {
  if (debt.status === 'settled') throw new Refusal(409, 'This debt is already settled');
  if (!isOutstanding(debt)) throw new Refusal(409, 'Both of you need to sign this debt first');
}

/** Stores the status that follows from the debt's records, and returns the debt. A draft stops being a draft. */
export async function refreshStatus(context: CommandContext, debtId: string): Promise<Debt> {
  const state = await loadDebtState(context, debtId);
  const { debt } = state;
  const status = computeStatus(state);
  if (status === debt.status) return debt;
  return updateRecord(context, 'debt', debt, {
    status,
    wasSignedByBoth: debt.wasSignedByBoth || isSignedByBoth(state),
  });
}

export function notifyOtherParty(
  context: CommandContext,
  debt: Debt,
  type: NotificationType,
  amount = debt.amount
): Promise<void> {
  return notifyUsers(context, [debt.lenderId, debt.borrowerId], {
    type,
    targetType: 'debt',
    targetId: debt.id,
    subject: '',
    amount,
    currency: debt.currency,
  });
}
