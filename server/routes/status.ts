import { Refusal } from '@/core/commands/refusal';
import type { Api, ServerContext } from '@/server/context';

export function registerStatusRoutes(api: Api, { database }: ServerContext): void {
  api.get('/health', { schema: { summary: 'Check the server and its database', security: [] } }, async () => {
    await database.$client.query('select 1').catch(() => {
      throw new Refusal(503, 'PostgreSQL is not reachable');
    });
    return { status: 'ok' };
  });

  api.get('/openapi.json', { schema: { summary: 'Get this document', security: [] } }, async () => api.swagger());
}
