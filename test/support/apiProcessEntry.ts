import { runUntilSignal } from '@/server/runUntilSignal';
import { parseSettings } from '@/server/settings';
import { startServer } from '@/server/startServer';

// Runs the API from source, for tests that need a separate process but no web build.
void runUntilSignal(async () =>
  startServer({ settings: parseSettings(process.env), migrationsDirectory: 'server/drizzle' })
);
