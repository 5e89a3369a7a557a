import path from 'node:path';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Client, Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import { SECOND_MS } from '../../../common/units';
import { DatabaseConnectionError } from './databaseErrors';

export const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');
const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;
const QUERY_TIMEOUT_MS = 30 * SECOND_MS;
/** Above PostgreSQL's default `deadlock_timeout`, so that a deadlock is still reported as one. */
const LOCK_TIMEOUT_MS = 2 * SECOND_MS;
/** Releases the locks of an instance that froze or became unreachable during a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 5 * SECOND_MS;

export const ADVISORY_LOCK_IDS = {
  migration: 1,
  game: 2,
  signInEmail: 3,
  userPair: 4,
};

export type Database = ReturnType<typeof connectDatabase>;

/** The connection pool or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export function wrapClient<Connection extends Pool | Client | PoolClient>(
  client: Connection,
) {
  return drizzle({ client, casing: 'snake_case' });
}

/** Connects on demand, so the pool recovers from an outage by itself. */
function createPool(
  databaseUrl: string,
  poolSize: number,
  logger: Logger,
): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    // The planner overestimates viewport scans, and compiling them takes longer than running them.
    options: '-c jit=off',
  });
  // An `error` event without a listener ends the process. The pool reports only idle clients.
  const logLostConnection = (error: Error) =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logLostConnection);
  pool.on('acquire', client => client.on('error', logLostConnection));
  pool.on('release', (_error, client) =>
    client.off('error', logLostConnection),
  );
  return pool;
}

/**
 * Divides `connectionCount` between two pools of at least one connection. Transactions have their
 * own, so that those which wait for locks cannot occupy the connections that reads need.
 */
export function connectDatabase(
  databaseUrl: string,
  connectionCount: number,
  logger: Logger,
) {
  const transactionPoolSize = Math.ceil(connectionCount / 2);
  const queryPoolSize = Math.max(1, connectionCount - transactionPoolSize);
  return Object.assign(
    wrapClient(createPool(databaseUrl, queryPoolSize, logger)),
    {
      transactionPool: createPool(databaseUrl, transactionPoolSize, logger),
    },
  );
}

export async function closeDatabase(database: Database): Promise<void> {
  await Promise.all([database.$client.end(), database.transactionPool.end()]);
}

/** Runs `operation` on a dedicated connection that has no query timeout. */
export async function withConnection<Result>(
  databaseUrl: string,
  operation: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    // A refused connection to a host with several addresses has a code but no message.
    throw new DatabaseConnectionError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Check DATABASE_URL.`,
      error.code,
    );
  });
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

/** Applies pending migrations. The lock serializes instances that start at the same time. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return withConnection(databaseUrl, async client => {
    await client.query('SELECT pg_advisory_lock($1)', [
      ADVISORY_LOCK_IDS.migration,
    ]);
    await migrate(wrapClient(client), {
      migrationsFolder: MIGRATIONS_DIRECTORY,
    });
  });
}

export async function pingDatabase(database: Queryable): Promise<void> {
  await database.execute('SELECT 1');
}
