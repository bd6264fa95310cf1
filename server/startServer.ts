import Fastify from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Api, ServerContext } from './context';
import { connectDatabase } from './db/client';
import { migrateDatabase } from './db/migrate';
import { registerPlugins } from './http/plugins';
import { LOG_SERIALIZERS } from './http/logging';
import { registerWebApp } from './http/webApp';
import { startJobRunner } from './jobs/runner';
import { createMailer } from './mail/mailer';
import { registerRoutes } from './routes';
import { StartupError, type Settings } from './settings';

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 300_000;

export interface ServerOptions {
  settings: Settings;
  migrationsDirectory: string;
  /** The exported web app. If omitted, only the API is served. */
  webDirectory?: string;
  /** Defaults to true. */
  runsJobs?: boolean;
}

export interface RunningServer {
  url: string;
  api: Api;
  context: ServerContext;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  stop(): Promise<void>;
}

export async function startServer({
  settings,
  migrationsDirectory,
  webDirectory,
  runsJobs = true,
}: ServerOptions): Promise<RunningServer> {
  const api: Api = Fastify({
    logger: { level: settings.LOG_LEVEL, serializers: LOG_SERIALIZERS },
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  }).withTypeProvider<ZodTypeProvider>();

  const database = await connectDatabase(settings.DATABASE_URL, api.log);
  await migrateDatabase(database, migrationsDirectory);
  const context: ServerContext = { settings, database, mailer: createMailer(settings, api.log), logger: api.log };

  await registerPlugins(api);
  await registerRoutes(api, context);
  if (webDirectory) await registerWebApp(api, webDirectory);

  const url = await api.listen({ host: settings.HOST, port: settings.PORT }).catch((error: Error) => {
    throw new StartupError(
      `cannot listen on ${settings.HOST}:${settings.PORT} (${error.message}). Check HOST and PORT.`
    );
  });
  const jobRunner = runsJobs ? await startJobRunner(context) : null;

  async function stop(): Promise<void> {
    await api.close();
    await jobRunner?.stop();
    await database.$client.end();
  }
  return { url, api, context, stop };
}
