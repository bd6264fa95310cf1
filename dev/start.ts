import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { runUntilSignal } from '@/server/runUntilSignal';
import { StartupError } from '@/server/settings';
import { ensureDatabase } from './database';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from './sampleData/logins';
import { startDevServer } from './server';

// Always this database, even if DATABASE_URL names another, so sample logins never reach real data.
const DATABASE_NAME = 'tallykin_dev';
const API_PORT = process.env.PORT ?? '3000';
const APP_PORT = '8081';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new StartupError('--lan needs a network interface with an IPv4 address');
  return lanInterface.address;
}

void runUntilSignal(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const host = lan ? findLanAddress() : '127.0.0.1';
  const appUrl = `http://${lan ? host : 'localhost'}:${APP_PORT}`;
  const server = await startDevServer({
    ...process.env,
    DATABASE_URL: await ensureDatabase(DATABASE_NAME),
    PUBLIC_URL: appUrl,
    HOST: host,
    PORT: API_PORT,
  });

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', APP_PORT, lan ? '--lan' : '--localhost'],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_DEV_API_URL: server.url },
    }
  );
  expo.on('exit', () => process.kill(process.pid, 'SIGTERM'));

  console.log(
    `\nTallykin: ${appUrl}\nAPI:      ${server.url}\n\nSample logins, all with the password ${SAMPLE_PASSWORD}`
  );
  for (const { name, email } of Object.values(SAMPLE_LOGINS)) console.log(`  ${email} (${name})`);
  console.log('\nMail is printed here.\n');

  return {
    async stop() {
      expo.kill();
      await server.stop();
    },
  };
});
