import { parseSettings } from '@/server/settings';
import { startServer } from '@/server/startServer';
import { sendRequest, signUpOverHttp } from './httpUser';
import { createTestEnvironment } from './testEnvironment';

/** Starts the real server in this process, on a throwaway database. Tests call jobs directly with `context`. */
export async function startTestServer(extraSettings = {}) {
  const environment = await createTestEnvironment();
  const server = await startServer({
    settings: parseSettings({ ...environment.settings, ...extraSettings }),
    migrationsDirectory: 'server/drizzle',
    runsJobs: false,
  });
  return {
    ...server,
    environment,
    mailbox: environment.mailbox,
    signUp: (name) => signUpOverHttp(server.url, environment.mailbox, name),
    /** Sends a signed-out request. */
    sendRequest: (path, body?) => sendRequest(server.url + path, body),
    queryRows: async (text, values?) => (await server.context.database.$client.query(text, values)).rows,
    async stop() {
      await server.stop();
      await environment.destroy();
    },
  };
}
