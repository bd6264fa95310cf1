import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import noop from 'lodash/noop';
import { wrapConnection, type Database } from './client';

/** Applies pending migrations under an advisory lock, so that processes may start at the same time. */
export async function migrateDatabase(database: Database, migrationsDirectory: string): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtextextended('migrations', 0))");
    await migrate(wrapConnection(client), { migrationsFolder: migrationsDirectory });
    await runMigrations({ pgPool: database.$client, logger: new Logger(() => noop) });
  } finally {
    // Destroying the connection releases the session-level lock.
    client.release(true);
  }
}
