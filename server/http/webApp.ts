import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Api } from '@/server/context';
import { StartupError } from '@/server/settings';

// Expo puts a content hash in the name of every file under these paths.
const HASHED_ASSET_PATH = /^\/(_expo|assets)\//;

/** Serves the exported web app, with `index.html` for every page address that is not a file or an API route. */
export async function registerWebApp(api: Api, webDirectory: string): Promise<void> {
  if (!existsSync(join(webDirectory, 'index.html')))
    throw new StartupError(`no web build in ${webDirectory}. Run "npm run build".`);

  await api.register(async (scope) => {
    scope.addHook('onSend', async (request, reply) => {
      const isImmutable = reply.statusCode < 400 && HASHED_ASSET_PATH.test(request.url);
      reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
    await scope.register(fastifyStatic, { root: webDirectory, cacheControl: false });
    scope.setNotFoundHandler((request, reply) => {
      const isPageRequest =
        request.method === 'GET' &&
        request.headers.accept?.includes('text/html') &&
        !HASHED_ASSET_PATH.test(request.url);
      return isPageRequest ? reply.sendFile('index.html') : reply.code(404).send({ message: 'Not found' });
    });
  });
}
