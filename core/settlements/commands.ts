import { z } from 'zod';
import { logActivity } from '@/core/activity/logActivity';
import type { CommandContext } from '@/core/commands/context';
import { defineCommand } from '@/core/commands/definition';
import { assertAllowed, Refusal } from '@/core/commands/refusal';
import { insertRecord, requireRecord, updateRecord } from '@/core/commands/write';
import { DAY_MS } from '@/core/dates';
import { notifyUsers } from '@/core/notifications/notifyUsers';
import type { NotificationType } from '@/core/notifications/records';
import { dateSchema, idInputSchema, idSchema, noteSchema, positiveAmountSchema } from '@/core/records/fields';
import { listUserIds, requireGroupAccess, requireMember, type TeamAccess } from '@/core/teams/access';
import { issueSequence } from '@/core/teams/sequence';
import { findProbableDuplicates } from './claims';
import { canDecidePayment, canRecordPayment, canVoidPayment, canWithdrawPayment } from './permissions';
import type { Settlement } from './records';

interface Transition {
  from: Settlement['status'];
  isAllowed: (access: TeamAccess, settlement: Settlement) => boolean;
  notificationType: NotificationType;
}

/** Keyed by the resulting status. */
const TRANSITIONS = {
  confirmed: { from: 'claimed', isAllowed: canDecidePayment, notificationType: 'paymentConfirmed' },
  merged: { from: 'claimed', isAllowed: canDecidePayment, notificationType: 'paymentConfirmed' },
  declined: { from: 'claimed', isAllowed: canDecidePayment, notificationType: 'paymentDeclined' },
  withdrawn: { from: 'claimed', isAllowed: canWithdrawPayment, notificationType: 'paymentWithdrawn' },
  voided: { from: 'confirmed', isAllowed: canVoidPayment, notificationType: 'paymentVoided' },
} satisfies Record<string, Transition>;

function notifyParties(
  context: CommandContext,
  access: TeamAccess,
  type: NotificationType,
  { id, fromId, toId, amount }: Settlement
): Promise<void> {
  const { name, currency } = access.team;
  return notifyUsers(context, listUserIds(access, [fromId, toId]), {
    type,
    targetType: 'settlement',
    targetId: id,
    subject: name,
    amount,
    currency,
  });
}

async function changeStatus(
  context: CommandContext,
  id: string,
  status: keyof typeof TRANSITIONS,
  createPatch?: (settlement: Settlement) => Promise<Partial<Settlement>>
): Promise<void> {
  const { from, isAllowed, notificationType } = TRANSITIONS[status];
  const settlement = await requireRecord(context, 'settlement', id);
  const access = await requireGroupAccess(context, settlement.teamId, 'former');
  assertAllowed(isAllowed(access, settlement));
  if (settlement.status === status) return;
  if (settlement.status !== from) {
    throw new Refusal(
      409,
      settlement.status === 'claimed'
        ? 'This payment is not confirmed yet'
        : `This payment was already ${settlement.status}`
    );
  }
  updateRecord(context, 'settlement', settlement, { status, ...(await createPatch?.(settlement)) });
  logActivity(context, 'settlement', settlement, status);
  await notifyParties(context, access, notificationType, settlement);
}

async function findOriginalPayment(context: CommandContext, claim: Settlement): Promise<Settlement | undefined> {
  return findProbableDuplicates(await context.records.list('settlement', 'fromId', claim.fromId)).get(claim.id);
}

export const settlementCommands = {
  'settlement.create': defineCommand({
    input: z.strictObject({
      id: idSchema,
      teamId: idSchema,
      fromId: idSchema,
      toId: idSchema,
      amount: positiveAmountSchema,
      date: dateSchema,
      note: noteSchema.default(''),
      expenseId: idSchema.nullable().default(null),
    }),
    async run(context, input) {
      const access = await requireGroupAccess(context, input.teamId, 'former');
      const payer = requireMember(access, input.fromId);
      const receiver = requireMember(access, input.toId);
      assertAllowed(canRecordPayment(access, input));
      if (payer.id === receiver.id) throw new Refusal(422, 'Choose two different people');
      if (input.expenseId)
        assertAllowed((await requireRecord(context, 'expense', input.expenseId)).teamId === input.teamId);

      const isConfirmed = receiver.id === access.actor.id || receiver.userId === null;
      const settlement = await insertRecord(context, 'settlement', {
        ...input,
        status: isConfirmed ? 'confirmed' : 'claimed',
        sequence: isConfirmed ? await issueSequence(context, input.teamId, 'confirmation') : null,
        mergedIntoId: null,
        createdBy: access.actor.id,
        importId: null,
      });
      await notifyParties(context, access, isConfirmed ? 'paymentRecorded' : 'paymentClaimed', settlement);
    },
  }),

  'settlement.confirm': defineCommand({
    input: z.strictObject({ id: idSchema, isSeparatePayment: z.boolean().default(false) }),
    run: (context, { id, isSeparatePayment }) =>
      changeStatus(context, id, 'confirmed', async (claim) => {
        if (!isSeparatePayment && (await findOriginalPayment(context, claim))) {
          throw new Refusal(
            409,
            'This looks like a payment that is already recorded. Open it to say whether it is the same.'
          );
        }
        return { sequence: await issueSequence(context, claim.teamId, 'confirmation') };
      }),
  }),

  'settlement.merge': defineCommand({
    input: idInputSchema,
    run: (context, { id }) =>
      changeStatus(context, id, 'merged', async (claim) => {
        const original = await findOriginalPayment(context, claim);
        if (!original) throw new Refusal(409, 'No recorded payment matches this one');
        return { mergedIntoId: original.id };
      }),
  }),

  'settlement.decline': defineCommand({
    input: idInputSchema,
    run: (context, { id }) => changeStatus(context, id, 'declined'),
  }),
  'settlement.withdraw': defineCommand({
    input: idInputSchema,
    run: (context, { id }) => changeStatus(context, id, 'withdrawn'),
  }),
  'settlement.void': defineCommand({
    input: idInputSchema,
    run: (context, { id }) => changeStatus(context, id, 'voided'),
  }),

  'settlement.remind': defineCommand({
    input: z.strictObject({ teamId: idSchema, memberId: idSchema, amount: positiveAmountSchema }),
    async run(context, { teamId, memberId, amount }) {
      const access = await requireGroupAccess(context, teamId, 'member');
      const { team, actor } = access;
      const debtor = requireMember(access, memberId);
      if (!debtor.userId) throw new Refusal(409, 'This person has not joined, so a reminder cannot reach them');
      if (context.now - (debtor.remindedAt[actor.id] ?? 0) < DAY_MS)
        throw new Refusal(409, 'You can remind someone once a day');
      updateRecord(context, 'membership', debtor, { remindedAt: { ...debtor.remindedAt, [actor.id]: context.now } });
      await notifyUsers(context, [debtor.userId], {
        type: 'paymentReminder',
        targetType: 'balances',
        targetId: teamId,
        subject: team.name,
        amount,
        currency: team.currency,
      });
    },
  }),
};
