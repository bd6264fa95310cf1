import { z } from 'zod';
import { LIMITS } from '@/core/limits';
import { pushRequestSchema, pushResponseSchema } from '@/core/sync/protocol';
import type { Api, ServerContext } from '@/server/context';
import { pullChanges } from '@/server/sync/pull';
import { pushMutations } from '@/server/sync/push';

export function registerSyncRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/mutations',
    {
      bodyLimit: LIMITS.mutationBatchBytes,
      schema: { summary: 'Apply queued edits', body: pushRequestSchema, response: { 200: pushResponseSchema } },
    },
    async ({ identity, body }) => ({ results: await pushMutations(context, identity.userId, body.mutations) })
  );

  api.get(
    '/sync',
    {
      schema: {
        summary: 'Get the records changed after a cursor',
        querystring: z.object({ since: z.coerce.number().int().min(0).default(0) }),
      },
    },
    ({ identity, query }) => pullChanges(context.database, identity.userId, query.since)
  );
}
