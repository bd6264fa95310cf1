import { z } from 'zod';
import { defineCommand } from '@/core/commands/definition';
import { assertAllowed } from '@/core/commands/refusal';
import { updateRecord } from '@/core/commands/write';
import { idSchema } from '@/core/records/fields';

const MAX_ID_COUNT = 1_000;

export const notificationCommands = {
  'notification.markRead': defineCommand({
    input: z.strictObject({ ids: z.array(idSchema).max(MAX_ID_COUNT) }),
    async run(context, { ids }) {
      for (const notification of await context.records.getMany('notification', [...new Set(ids)])) {
        assertAllowed(notification.userId === context.actorId);
        if (!notification.read) updateRecord(context, 'notification', notification, { read: true });
      }
    },
  }),
};
