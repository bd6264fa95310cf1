import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { assertAllowed } from '@/core/commands/refusal';
import { idSchema } from '@/core/records/fields';
import { RECORD_TYPES } from '@/core/records/registry';
import { canSeeRecord } from '@/core/sync/audience';
import { HISTORY_PAGE_SIZE, historyCursorSchema, type HistoryCursor } from '@/core/sync/protocol';
import type { Api, ServerContext } from '@/server/context';
import { createRecordReader } from '@/server/db/recordReader';
import { activities } from '@/server/db/schema/activities';
import { notifications } from '@/server/db/schema/notifications';

/** Serves the activity and notifications that are too old for a device to keep. */
export function registerHistoryRoutes(api: Api, { database }: ServerContext): void {
  async function selectPageIds(
    table: typeof activities | typeof notifications,
    filter: SQL | undefined,
    { beforeTime, beforeId }: HistoryCursor
  ): Promise<string[]> {
    const isBeforeCursor =
      beforeTime && beforeId ? sql`(${table.createdAt}, ${table.id}) < (${beforeTime}, ${beforeId})` : undefined;
    const rows = await database
      .select({ id: table.id })
      .from(table)
      .where(and(filter, isBeforeCursor))
      .orderBy(desc(table.createdAt), desc(table.id))
      .limit(HISTORY_PAGE_SIZE);
    return rows.map(({ id }) => id);
  }

  api.get(
    '/activity',
    {
      schema: {
        summary: 'List the history of a record, newest first',
        querystring: z.object({
          ...historyCursorSchema.shape,
          entityId: idSchema,
          entityType: z.enum(RECORD_TYPES).optional(),
        }),
      },
    },
    async ({ identity, query }) => {
      const reader = createRecordReader(database.$client);
      const isOfEntity = and(
        eq(activities.entityId, query.entityId),
        query.entityType && eq(activities.entityType, query.entityType)
      );
      const page = await reader.getMany('activity', await selectPageIds(activities, isOfEntity, query));
      const records = [];
      for (const activity of page)
        if (await canSeeRecord(reader, identity.userId, 'activity', activity)) records.push(activity);
      assertAllowed(page.length === 0 || records.length > 0);
      return { records };
    }
  );

  api.get(
    '/notifications',
    { schema: { summary: 'List my notifications, newest first', querystring: historyCursorSchema } },
    async ({ identity, query }) => {
      const ids = await selectPageIds(notifications, eq(notifications.userId, identity.userId), query);
      return { records: await createRecordReader(database.$client).getMany('notification', ids) };
    }
  );
}
