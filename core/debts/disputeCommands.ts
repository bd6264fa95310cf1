import { z } from 'zod';
import { logActivity } from '@/core/activity/logActivity';
import { defineCommand } from '@/core/commands/definition';
import { assertAllowed } from '@/core/commands/refusal';
import { insertRecord, updateRecord } from '@/core/commands/write';
import { idInputSchema, idSchema } from '@/core/records/fields';
import { assertOutstanding, notifyOtherParty, refreshStatus, requireDebtAccess } from './lifecycle';
import { disputeTextSchema } from './records';
import { listOpenDisputes } from './status';

export const disputeCommands = {
  'disputeNote.create': defineCommand({
    input: z.strictObject({ id: idSchema, debtId: idSchema, text: disputeTextSchema }),
    async run(context, input) {
      const { debt } = await requireDebtAccess(context, input.debtId);
      assertOutstanding(debt);
      await insertRecord(context, 'disputeNote', { ...input, authorId: context.actorId, resolvedAt: null });
      await refreshStatus(context, debt.id);
      logActivity(context, 'debt', debt, 'disputed');
      await notifyOtherParty(context, debt, 'debtDisputed');
    },
  }),

  /** Resolves the actor's own notes. The debt stays disputed while the other party has an open one. */
  'debt.resolve': defineCommand({
    input: idInputSchema,
    async run(context, { id }) {
      const state = await requireDebtAccess(context, id);
      const openDisputes = listOpenDisputes(state, context.actorId);
      assertAllowed(openDisputes.length > 0);
      for (const dispute of openDisputes) updateRecord(context, 'disputeNote', dispute, { resolvedAt: context.now });
      const debt = await refreshStatus(context, id);
      logActivity(context, 'debt', debt, 'resolved');
      await notifyOtherParty(context, debt, 'debtResolved');
    },
  }),
};
