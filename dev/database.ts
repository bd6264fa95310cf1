import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';
import { createConnectionError } from '@/server/db/client';

/** Returns the address of database `name` on the server of `DATABASE_URL`, or on localhost as the OS user. */
function getDatabaseUrl(name: string): string {
  const url = new URL(
    process.env.DATABASE_URL || `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432`
  );
  url.pathname = `/${name}`;
  return url.href;
}

async function runAdminQuery(text: string, values?: unknown[]): Promise<number> {
  const client = new Client({ connectionString: getDatabaseUrl('postgres') });
  await client.connect().catch((error: Error) => {
    throw createConnectionError(error);
  });
  try {
    return (await client.query(text, values)).rowCount ?? 0;
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(name: string): Promise<string> {
  const rowCount = await runAdminQuery('select from pg_database where datname = $1', [name]);
  if (rowCount === 0)
    await runAdminQuery(`create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`);
  return getDatabaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await runAdminQuery(`drop database if exists ${escapeIdentifier(name)} with (force)`);
}
