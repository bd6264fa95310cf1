import { createAuthenticator, type Identity } from '@/server/auth/sessions';
import type { Api, ServerContext } from '@/server/context';
import { registerAttachmentRoutes } from './attachments';
import { registerSignInRoutes, registerSignOutRoute } from './auth';
import { registerDebtRoutes } from './debts';
import { registerHistoryRoutes } from './history';
import { registerImportRoutes } from './imports';
import { registerInviteRoutes } from './invites';
import { registerMyInviteRoutes } from './myInvites';
import { registerPriceRoutes } from './prices';
import { registerStatusRoutes } from './status';
import { registerSyncRoutes } from './sync';
import { registerUserRoutes } from './user';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that requires sign-in. */
    identity: Identity;
  }
}

const AUTHENTICATED_ROUTES = [
  registerSignOutRoute,
  registerSyncRoutes,
  registerInviteRoutes,
  registerMyInviteRoutes,
  registerHistoryRoutes,
  registerAttachmentRoutes,
  registerPriceRoutes,
  registerImportRoutes,
  registerDebtRoutes,
  registerUserRoutes,
];

export async function registerRoutes(api: Api, context: ServerContext): Promise<void> {
  registerStatusRoutes(api, context);
  registerSignInRoutes(api, context);

  const authenticate = createAuthenticator(context.database);
  await api.register(async (authenticatedApi: Api) => {
    authenticatedApi.decorateRequest('identity');
    // onRequest runs before the body is read, so a signed-out upload is refused at once.
    authenticatedApi.addHook('onRequest', async (request, reply) => {
      reply.header('cache-control', 'no-store');
      request.identity = await authenticate(request.headers.authorization);
    });
    for (const registerRoute of AUTHENTICATED_ROUTES) registerRoute(authenticatedApi, context);
  });
}
