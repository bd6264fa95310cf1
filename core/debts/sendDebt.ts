import { z } from 'zod';
import { logActivity } from '@/core/activity/logActivity';
import type { CommandContext } from '@/core/commands/context';
import { Refusal } from '@/core/commands/refusal';
import { updateRecord } from '@/core/commands/write';
import { emailSchema, idSchema } from '@/core/records/fields';
import { notifyOtherParty, refreshStatus, requireDebtAccess } from './lifecycle';
import { getOtherPartyId } from './parties';
import { canSendDebt } from './permissions';
import type { Debt } from './records';

/** The path of the Debt screen without the debt id, which the mailed link opens. */
export const DEBT_LINK_PATH = 'finance/debt';

export const sendDebtRequestSchema = z.object({ id: idSchema, email: emailSchema });
export type SendDebtRequest = z.infer<typeof sendDebtRequestSchema>;

/**
 * Makes `recipientId`, the user registered under `email`, the second party of a draft. Repeating the call for the
 * same recipient writes nothing, so that a failed mail can be retried.
 */
export async function sendDebt(
  context: CommandContext,
  { id, email }: SendDebtRequest,
  recipientId: string | undefined
): Promise<Debt> {
  const state = await requireDebtAccess(context, id);
  const { debt } = state;
  const isRetry = getOtherPartyId(debt, context.actorId) === recipientId;
  if (!canSendDebt(state, context.actorId) || (debt.status !== 'draft' && !isRetry)) {
    throw new Refusal(409, 'This debt can no longer be sent to this address');
  }
  if (isRetry) return debt;
  if (!recipientId) throw new Refusal(404, 'Nobody uses Tallykin with this email address');
  if (recipientId === context.actorId) throw new Refusal(422, "Enter the other person's email address, not your own");

  updateRecord(context, 'debt', debt, {
    lenderId: debt.lenderId ?? recipientId,
    borrowerId: debt.borrowerId ?? recipientId,
    counterpartyEmail: email,
  });
  const sentDebt = await refreshStatus(context, id);
  logActivity(context, 'debt', sentDebt, 'sent');
  await notifyOtherParty(context, sentDebt, 'debtReceived');
  return sentDebt;
}
