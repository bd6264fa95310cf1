import { createHash } from 'node:crypto';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { FastifyBaseLogger } from 'fastify';
import memoize from 'lodash/memoize';
import { Pool, TypeOverrides, types, type PoolClient, type QueryResultRow } from 'pg';
import { StartupError } from '@/server/settings';

export type Database = NodePgDatabase & { $client: Pool };
/** The database or one of its transactions. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;
export type Connection = Pool | PoolClient;

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
// Releases the locks of a process that lost its network connection in mid-transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

function createTypeParsers(): TypeOverrides {
  const parsers = new TypeOverrides();
  // Amounts and timestamps are safe integers, and a date must not become a local `Date`.
  parsers.setTypeParser(types.builtins.INT8, Number);
  parsers.setTypeParser(types.builtins.DATE, String);
  return parsers;
}

export function wrapConnection<Client extends Connection>(client: Client): NodePgDatabase & { $client: Client } {
  return Object.assign(drizzle({ client, casing: 'snake_case' }), { $client: client });
}

export function createConnectionError(error: NodeJS.ErrnoException): StartupError {
  return new StartupError(
    `cannot connect to PostgreSQL (${error.message || error.code}). Start it, or correct DATABASE_URL.`
  );
}

export async function connectDatabase(databaseUrl: string, logger: FastifyBaseLogger): Promise<Database> {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  // Without listeners, a dropped connection is an uncaught exception. The pool replaces the connection.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  await pool.query('select 1').catch((error: Error) => {
    throw createConnectionError(error);
  });
  return wrapConnection(pool);
}

const getStatementName = memoize((text: string): string => createHash('sha1').update(text).digest('hex'));

/** Runs `text` as a named prepared statement. `text` must come from a bounded set and contain no user input. */
export async function queryPrepared<Row extends QueryResultRow>(
  connection: Connection,
  text: string,
  values: unknown[]
): Promise<Row[]> {
  return (await connection.query<Row>({ name: getStatementName(text), text, values })).rows;
}

/** `firstStatement` is sent together with BEGIN, which saves a round trip. */
export async function runTransaction<Result>(
  database: Database,
  mode: 'read write' | 'isolation level repeatable read read only',
  work: (client: PoolClient) => Promise<Result>,
  firstStatement = ''
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    await client.query(`begin ${mode}; ${firstStatement}`);
    const result = await work(client);
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // A connection that cannot roll back is broken, and is removed from the pool.
    const isBroken = await client.query('rollback').then(
      () => false,
      () => true
    );
    client.release(isBroken);
    throw error;
  }
}
