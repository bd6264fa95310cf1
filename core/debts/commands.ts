import { z } from 'zod';
import { logActivity } from '@/core/activity/logActivity';
import { applyEdit } from '@/core/commands/applyEdit';
import type { CommandContext } from '@/core/commands/context';
import { defineCommand } from '@/core/commands/definition';
import { assertAllowed, Refusal } from '@/core/commands/refusal';
import { deleteRecord, insertRecord, requireRecord, updateRecord } from '@/core/commands/write';
import { DAY_MS } from '@/core/dates';
import { deleteScope } from '@/core/deletion/deleteScope';
import { deriveId } from '@/core/ids';
import { formatAmount } from '@/core/money';
import { emailSchema, idInputSchema, idSchema, nameSchema } from '@/core/records/fields';
import { disputeCommands } from './disputeCommands';
import { notifyOtherParty, refreshStatus, requireDebtAccess } from './lifecycle';
import { getDirection } from './parties';
import { paymentCommands } from './paymentCommands';
import { canDeleteDebt, canEditDebt, canRemind, canRenameCounterparty, needsSignature } from './permissions';
import { debtDirectionSchema, debtTermsSchema, type DebtTerms } from './records';
import { getPaidAmount, getRemainingAmount, hasSigned, type DebtState } from './status';
import { hashTerms } from './terms';

function assertTermsCoverPayments({ debt, payments }: DebtState, terms: DebtTerms): void {
  const paidAmount = getPaidAmount(payments);
  if (paidAmount > 0 && terms.currency !== debt.currency) {
    throw new Refusal(409, 'The currency is fixed once there are payments');
  }
  if (terms.amount < paidAmount) {
    throw new Refusal(409, `The amount cannot be below the ${formatAmount(paidAmount, debt.currency)} already repaid`);
  }
}

async function updateTerms(context: CommandContext, { id, terms }: { id: string; terms: DebtTerms }): Promise<void> {
  const state = await requireDebtAccess(context, id);
  if (!canEditDebt(state.debt)) throw new Refusal(409, 'A settled debt cannot be changed');
  assertTermsCoverPayments(state, terms);
  const { record: debt, changedKeys } = applyEdit(context, 'debt', state.debt, {}, { terms });
  if (changedKeys.length === 0 || debt.status === 'draft') return;

  for (const signature of state.signatures) deleteRecord(context, 'debtSignature', signature);
  await refreshStatus(context, id);
  await notifyOtherParty(context, debt, 'debtChanged');
}

export const debtCommands = {
  ...paymentCommands,
  ...disputeCommands,

  'debt.create': defineCommand({
    input: debtTermsSchema.extend({
      id: idSchema,
      direction: debtDirectionSchema,
      counterpartyName: nameSchema,
      counterpartyEmail: emailSchema.nullable().default(null),
      dueAt: debtTermsSchema.shape.dueAt.default(null),
    }),
    async run(context, input) {
      const creator = await requireRecord(context, 'user', context.actorId);
      await insertRecord(context, 'debt', {
        ...input,
        lenderId: input.direction === 'lent' ? creator.id : null,
        borrowerId: input.direction === 'borrowed' ? creator.id : null,
        creatorName: creator.name,
        status: input.counterpartyEmail === null ? 'active' : 'draft',
        wasSignedByBoth: false,
        settledProofId: null,
        remindedAt: {},
      });
    },
  }),

  /** Turns a draft into a debt with a name-only counterparty. */
  'debt.activate': defineCommand({
    input: idInputSchema,
    async run(context, { id }) {
      const { debt } = await requireDebtAccess(context, id);
      if (debt.status !== 'draft') throw new Refusal(409, 'This debt is no longer a draft');
      updateRecord(context, 'debt', debt, { counterpartyEmail: null });
      await refreshStatus(context, id);
    },
  }),

  'debt.update': defineCommand({
    editedType: 'debt',
    input: z.strictObject({ id: idSchema, terms: debtTermsSchema }),
    run: updateTerms,
  }),

  // Not an `applyEdit`, which would copy a person's name into the activity history.
  'debt.rename': defineCommand({
    input: z.strictObject({ id: idSchema, counterpartyName: nameSchema }),
    async run(context, { id, counterpartyName }) {
      const { debt } = await requireDebtAccess(context, id);
      assertAllowed(canRenameCounterparty(debt, context.actorId));
      updateRecord(context, 'debt', debt, { counterpartyName });
    },
  }),

  'debt.sign': defineCommand({
    input: z.strictObject({ id: idSchema, hash: z.hash('sha256') }),
    async run(context, { id, hash }) {
      const { actorId, now } = context;
      const state = await requireDebtAccess(context, id);
      if (hash !== hashTerms(state.debt)) {
        throw new Refusal(409, 'The terms of this debt have changed. Read the new terms, then sign again.');
      }
      if (hasSigned(state, actorId)) return;
      if (!needsSignature(state, actorId)) throw new Refusal(409, 'This debt is not waiting for a signature');

      const signatureId = deriveId(id, `signature:${getDirection(state.debt, actorId)}`);
      await insertRecord(context, 'debtSignature', {
        id: signatureId,
        debtId: id,
        userId: actorId,
        signedAt: now,
        hash,
      });
      const debt = await refreshStatus(context, id);
      logActivity(context, 'debt', debt, 'signed');
      await notifyOtherParty(context, debt, 'debtSigned');
    },
  }),

  'debt.remind': defineCommand({
    input: idInputSchema,
    async run(context, { id }) {
      const state = await requireDebtAccess(context, id);
      const { debt, payments } = state;
      if (!canRemind(state, context.actorId)) throw new Refusal(409, 'There is nothing to remind them of');
      const direction = getDirection(debt, context.actorId);
      if (context.now - (debt.remindedAt[direction] ?? 0) < DAY_MS) {
        throw new Refusal(409, 'You can remind someone once a day');
      }
      updateRecord(context, 'debt', debt, { remindedAt: { ...debt.remindedAt, [direction]: context.now } });
      await notifyOtherParty(context, debt, 'debtReminder', getRemainingAmount(debt, payments));
    },
  }),

  'debt.delete': defineCommand({
    input: idInputSchema,
    async run(context, { id }) {
      const { debt } = await requireDebtAccess(context, id);
      if (!canDeleteDebt(debt)) throw new Refusal(409, 'A debt that both of you signed cannot be deleted');
      await deleteScope(context, { kind: 'debt', id });
    },
  }),
};
