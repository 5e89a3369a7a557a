// Writers avoid deadlocks by locking in one order: the game lock, the cell loss queue, the acting
// user's row, cell claims by cell ID, area scores by user ID and board key, and rollups by cell ID.
// A user's other scores are guarded by that user's row lock.
import { eq, sql } from 'drizzle-orm';
import type { PoolClient } from 'pg';
import { ApiError } from '../ApiError';
import {
  ADVISORY_LOCK_IDS,
  wrapClient,
  type Database,
  type Queryable,
} from './connection';
import { createOutageError, isDatabaseOutage } from './databaseErrors';
import { memoizePerConnection } from './memoizePerConnection';
import { users } from './schema';

type Operation<Result> = (transaction: Queryable) => Promise<Result>;

/** A connection keeps one wrapper across transactions, so that its prepared queries are built once. */
const getWrappedClient = memoizePerConnection(wrapClient<PoolClient>);

const getUserLockQuery = memoizePerConnection((transaction: Queryable) =>
  transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update')
    .prepare('lock_user'),
);

/**
 * Checks out the connection itself, because Drizzle's pooled `transaction` leaks it when BEGIN
 * fails, and returns it to the pool even when ROLLBACK timed out.
 */
export async function runTransaction<Result>(
  database: Database,
  operation: Operation<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((error: unknown) => {
    throw createOutageError(error);
  });
  let shouldDiscardClient = false;
  try {
    const connection = getWrappedClient(client);
    // Drizzle's own transaction argument is a new object each time, which would miss every cache entry.
    return await connection.transaction(() => operation(connection));
  } catch (error) {
    shouldDiscardClient = isDatabaseOutage(error);
    throw error;
  } finally {
    client.release(shouldDiscardClient);
  }
}

/** Runs while no other transaction changes game data, on any server instance. */
export function runExclusiveTransaction<Result>(
  database: Database,
  operation: Operation<Result>,
): Promise<Result> {
  return runTransaction(database, async transaction => {
    await transaction.execute(
      sql`SELECT pg_advisory_xact_lock(${ADVISORY_LOCK_IDS.game})`,
    );
    return operation(transaction);
  });
}

/** Runs while no exclusive transaction does, so no account is deleted and no season is closed. */
export function runSharedTransaction<Result>(
  database: Database,
  operation: Operation<Result>,
): Promise<Result> {
  return runTransaction(database, async transaction => {
    await transaction.execute(
      sql`SELECT pg_advisory_xact_lock_shared(${ADVISORY_LOCK_IDS.game})`,
    );
    return operation(transaction);
  });
}

/** Runs a shared transaction that is serialized with the other writes of `userId`. */
export function runUserTransaction<Result>(
  database: Database,
  userId: string,
  operation: Operation<Result>,
): Promise<Result> {
  return runSharedTransaction(database, async transaction => {
    const [user] = await getUserLockQuery(transaction).execute({ userId });
    if (!user) {
      throw new ApiError('unauthorized', 'The account was deleted');
    }
    return operation(transaction);
  });
}
