import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { assertEncryptedPublicUrl, parseSettings } from './settings';
import { runUntilSignal } from './runUntilSignal';
import { startServer } from './startServer';

void runUntilSignal(() => {
  if (existsSync('.env')) process.loadEnvFile();
  const settings = parseSettings(process.env);
  assertEncryptedPublicUrl(settings);
  // Paths are relative to the bundle, dist/server/main.mjs.
  return startServer({
    settings,
    migrationsDirectory: fileURLToPath(new URL('./drizzle', import.meta.url).href),
    webDirectory: fileURLToPath(new URL('../web', import.meta.url).href),
  });
});
