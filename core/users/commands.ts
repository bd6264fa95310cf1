import { z } from 'zod';
import { insertDefaultCategories } from '@/core/categories/defaults';
import { applyEdit } from '@/core/commands/applyEdit';
import type { CommandContext } from '@/core/commands/context';
import { defineCommand } from '@/core/commands/definition';
import { insertRecord, requireOwnRecord, updateRecord } from '@/core/commands/write';
import { notificationTopicSchema } from '@/core/notifications/records';
import { currencySchema, idSchema, nameSchema } from '@/core/records/fields';
import { createPersonalBoard } from '@/core/tasks/boards';

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** Creates the empty profile, the default categories and the personal board of the user `context.actorId`. */
export async function createUser(context: CommandContext, email: string): Promise<void> {
  await insertRecord(context, 'user', {
    id: context.actorId,
    email,
    name: '',
    currency: 'USD',
    timeZone: 'UTC',
    mutedTopics: [],
    deletionRequestedAt: null,
  });
  await insertDefaultCategories(context, { kind: 'user', id: context.actorId }, 'personal');
  await createPersonalBoard(context);
}

export const userCommands = {
  'user.update': defineCommand({
    editedType: 'user',
    input: z.strictObject({
      id: idSchema,
      name: nameSchema.optional(),
      currency: currencySchema.optional(),
      timeZone: z
        .string()
        .regex(/^[\w/+:-]{1,64}$/)
        .refine(isTimeZone, 'Unknown time zone')
        .optional(),
      mutedTopics: z.array(notificationTopicSchema).max(notificationTopicSchema.options.length).optional(),
    }),
    async run(context, { id, ...fields }) {
      const { record: user, changedKeys } = applyEdit(
        context,
        'user',
        await requireOwnRecord(context, 'user', id),
        fields
      );
      if (!changedKeys.includes('name')) return;
      // Other users cannot see the user record. They read the name from the membership.
      for (const membership of await context.records.list('membership', 'userId', id)) {
        updateRecord(context, 'membership', membership, { name: user.name });
      }
    },
  }),
};
