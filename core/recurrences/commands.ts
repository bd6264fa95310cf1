import { z } from 'zod';
import { applyEdit } from '@/core/commands/applyEdit';
import type { CommandContext } from '@/core/commands/context';
import { defineCommand } from '@/core/commands/definition';
import { assertAllowed } from '@/core/commands/refusal';
import { deleteRecord, insertRecord, requireRecord, updateRecord } from '@/core/commands/write';
import { dateSchema, idInputSchema, idSchema } from '@/core/records/fields';
import { requireGroupAccess } from '@/core/teams/access';
import type { Membership } from '@/core/teams/records';
import { linkFirstExpense, linkFirstTransaction } from './firstEntry';
import { canChangeRecurrence, canStopRecurrence } from './permissions';
import { canOwnerPost, prepareNextEntry } from './posting';
import { frequencySchema, templateSchema, type Recurrence, type Template } from './records';
import { changeSchedule, getFirstDateAfter, getFirstDateFrom } from './schedule';

export const scheduleInputSchema = z.strictObject({ frequency: frequencySchema, nextDate: dateSchema });

function getTemplateFields(template: Template): Pick<Recurrence, 'template' | 'accountId' | 'toAccountId'> {
  switch (template.type) {
    case 'expense':
      return { template, accountId: null, toAccountId: null };
    case 'transaction':
      return { template, accountId: template.accountId, toAccountId: null };
    case 'transfer':
      return { template, accountId: template.fromAccountId, toAccountId: template.toAccountId };
  }
}

/** `member` is the actor's membership if the recurrence belongs to a group. */
async function requireChangeableRecurrence(
  context: CommandContext,
  id: string,
  options: { allowsArchived?: boolean } = {}
): Promise<{ recurrence: Recurrence; member?: Membership }> {
  const recurrence = await requireRecord(context, 'recurrence', id);
  if (recurrence.teamId === null) {
    assertAllowed(recurrence.userId === context.actorId);
    return { recurrence };
  }
  const { actor } = await requireGroupAccess(context, recurrence.teamId, 'viewer', options);
  assertAllowed(canChangeRecurrence(recurrence, actor));
  return { recurrence, member: actor };
}

async function assertPostable(context: CommandContext, recurrence: Recurrence): Promise<void> {
  await prepareNextEntry(context, recurrence);
}

export const recurrenceCommands = {
  /** Repeats a saved entry. For a transfer, `entryType` is "transaction" and `entryId` is the id of either leg. */
  'recurrence.create': defineCommand({
    input: z.strictObject({
      id: idSchema,
      frequency: frequencySchema,
      entryType: z.enum(['expense', 'transaction']),
      entryId: idSchema,
    }),
    async run(context, { id, frequency, entryType, entryId }) {
      const linkFirstEntry = entryType === 'expense' ? linkFirstExpense : linkFirstTransaction;
      const { template, anchorDate, ...ownerFields } = await linkFirstEntry(context, entryId, id);
      await insertRecord(context, 'recurrence', {
        id,
        ...ownerFields,
        ...getTemplateFields(template),
        frequency,
        anchorDate,
        lastPostedDate: anchorDate,
        nextDate: getFirstDateAfter({ frequency, anchorDate }, anchorDate),
        pauseReason: null,
      });
    },
  }),

  'recurrence.update': defineCommand({
    editedType: 'recurrence',
    input: z.strictObject({
      id: idSchema,
      schedule: scheduleInputSchema.optional(),
      template: templateSchema.optional(),
    }),
    async run(context, { id, schedule, template }) {
      const { recurrence } = await requireChangeableRecurrence(context, id);
      const groups = {
        schedule: schedule && changeSchedule(recurrence, schedule),
        template: template && getTemplateFields(template),
      };
      if (template) {
        assertAllowed(template.type === recurrence.template.type);
        await assertPostable(context, { ...recurrence, ...groups.template });
      }
      applyEdit(context, 'recurrence', recurrence, {}, groups);
    },
  }),

  /** Ends a pause. Dates before `fromDate` are skipped. If the owner can no longer post, the actor takes over. */
  'recurrence.resume': defineCommand({
    input: z.strictObject({ id: idSchema, fromDate: dateSchema }),
    async run(context, { id, fromDate }) {
      const { recurrence, member } = await requireChangeableRecurrence(context, id);
      if (recurrence.pauseReason === null) return;
      const resumed = updateRecord(context, 'recurrence', recurrence, {
        pauseReason: null,
        createdBy: (await canOwnerPost(context, recurrence)) ? recurrence.createdBy : member?.id,
        nextDate: fromDate > recurrence.nextDate ? getFirstDateFrom(recurrence, fromDate) : recurrence.nextDate,
      });
      await assertPostable(context, resumed);
    },
  }),

  /** Stops repeating. The entries posted so far stay. */
  'recurrence.delete': defineCommand({
    input: idInputSchema,
    async run(context, { id }) {
      const { recurrence, member } = await requireChangeableRecurrence(context, id, { allowsArchived: true });
      assertAllowed(canStopRecurrence(recurrence, member));
      deleteRecord(context, 'recurrence', recurrence);
    },
  }),
};
