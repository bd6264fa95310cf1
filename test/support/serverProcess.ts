import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { signUpOverHttp } from './httpUser';
import { createTestEnvironment } from './testEnvironment';

const BUILT_ENTRY = ['dist/server/main.mjs'];
export const SOURCE_ENTRY = ['--import', 'tsx', 'test/support/apiProcessEntry.ts'];

const HEALTH_POLL_INTERVAL_MS = 100;
const MAX_HEALTH_POLL_COUNT = 900;

export async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await new Promise((resolve) => listener.close(resolve));
  return port;
}

/** Runs the server as a child process and waits until it is healthy. */
export async function spawnServer(entryArguments, settings, port?) {
  port ??= await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, entryArguments, {
    env: { ...process.env, ...settings, PORT: String(port), PUBLIC_URL: url },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exitPromise = once(child, 'exit');

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exitPromise;
    return exitCode;
  }

  for (let pollCount = 0; pollCount < MAX_HEALTH_POLL_COUNT && child.exitCode === null; pollCount++) {
    const response = await fetch(`${url}/health`).catch(() => null);
    if (response?.ok) return { url, port, pid: child.pid, stop };
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  throw new Error(`the server did not become healthy, exit code ${await stop('SIGKILL')}`);
}

/** Starts the production build, as `npm start` does, on a throwaway database. */
export async function startProductionServer(extraSettings = {}) {
  const environment = await createTestEnvironment();
  const server = await spawnServer(BUILT_ENTRY, { ...environment.settings, ...extraSettings });
  return {
    ...server,
    environment,
    mailbox: environment.mailbox,
    signUp: (name) => signUpOverHttp(server.url, environment.mailbox, name),
    async stop() {
      await server.stop();
      await environment.destroy();
    },
  };
}
