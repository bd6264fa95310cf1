import { z } from 'zod';
import { logActivity } from '@/core/activity/logActivity';
import { defineCommand } from '@/core/commands/definition';
import { assertAllowed, Refusal } from '@/core/commands/refusal';
import { deleteRecord, insertRecord, requireRecord, updateRecord } from '@/core/commands/write';
import { formatAmount } from '@/core/money';
import { dateSchema, idInputSchema, idSchema, positiveAmountSchema } from '@/core/records/fields';
import { assertOutstanding, notifyOtherParty, refreshStatus, requireDebtAccess } from './lifecycle';
import { canActAsLender } from './permissions';
import { getRemainingAmount } from './status';

export const paymentCommands = {
  'debtPayment.create': defineCommand({
    input: z.strictObject({
      id: idSchema,
      debtId: idSchema,
      amount: positiveAmountSchema,
      date: dateSchema,
      proofId: idSchema.nullable().default(null),
    }),
    async run(context, input) {
      const { debt, payments } = await requireDebtAccess(context, input.debtId);
      assertOutstanding(debt);
      const remainingAmount = getRemainingAmount(debt, payments);
      if (input.amount > remainingAmount) {
        throw new Refusal(409, `Only ${formatAmount(remainingAmount, debt.currency)} is left to repay`);
      }
      // The upload follows this command, so the proof usually does not exist yet.
      const proof = input.proofId && (await context.records.get('attachment', input.proofId));
      assertAllowed(!proof || proof.debtId === debt.id);
      await insertRecord(context, 'debtPayment', { ...input, createdBy: context.actorId });
      await refreshStatus(context, debt.id);
      logActivity(context, 'debt', debt, 'paymentAdded', { after: { amount: input.amount, currency: debt.currency } });
      await notifyOtherParty(context, debt, 'debtPaymentAdded', input.amount);
    },
  }),

  /** Removes a payment that never arrived. This reopens a settled debt, also one that was settled by proof. */
  'debtPayment.delete': defineCommand({
    input: idInputSchema,
    async run(context, { id }) {
      const payment = await requireRecord(context, 'debtPayment', id);
      const { debt } = await requireDebtAccess(context, payment.debtId);
      assertAllowed(canActAsLender(debt, context.actorId));
      deleteRecord(context, 'debtPayment', payment);
      updateRecord(context, 'debt', debt, { settledProofId: null });
      await refreshStatus(context, debt.id);
      logActivity(context, 'debt', debt, 'paymentRemoved', {
        before: { amount: payment.amount, currency: debt.currency },
      });
      await notifyOtherParty(context, debt, 'debtPaymentRemoved', payment.amount);
    },
  }),

  /** The lender confirms the attachment `proofId` as proof of repayment. */
  'debt.settle': defineCommand({
    input: z.strictObject({ id: idSchema, proofId: idSchema }),
    async run(context, { id, proofId }) {
      const { debt } = await requireDebtAccess(context, id);
      assertAllowed(canActAsLender(debt, context.actorId));
      assertOutstanding(debt);
      const proof = await requireRecord(context, 'attachment', proofId);
      assertAllowed(proof.debtId === id);
      updateRecord(context, 'debt', debt, { settledProofId: proofId });
      await refreshStatus(context, id);
      logActivity(context, 'debt', debt, 'settled');
      await notifyOtherParty(context, debt, 'debtSettled');
    },
  }),
};
