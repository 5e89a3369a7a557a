// Writers avoid deadlocks by locking in one order: the game lock, the acting user's row, and then
// cell claims, area scores and rollups, each in primary key order. A user's history and other
// scores are guarded by that user's row lock. The lock on a pair of users follows the user's row.
import { eq, sql } from 'drizzle-orm';
import { ApiError, createSuspensionError } from '../ApiError';
import {
  ADVISORY_LOCK_IDS,
  wrapClient,
  type Database,
  type Queryable,
} from './connection';
import { createOutageError, isDatabaseOutage } from './databaseErrors';
import { users } from './schema';

type Operation<Result> = (transaction: Queryable) => Promise<Result>;

/**
 * Checks out the connection itself, because Drizzle's pooled `transaction` leaks it when BEGIN
 * fails, and returns it to the pool even when ROLLBACK timed out.
 */
export async function runTransaction<Result>(
  database: Database,
  operation: Operation<Result>,
): Promise<Result> {
  const client = await database.transactionPool
    .connect()
    .catch((error: unknown) => {
      throw createOutageError(error);
    });
  let shouldDiscardClient = false;
  try {
    return await wrapClient(client).transaction(operation);
  } catch (error) {
    shouldDiscardClient = isDatabaseOutage(error);
    throw error;
  } finally {
    client.release(shouldDiscardClient);
  }
}

/** Waits for the other writers of game data on every instance, and blocks them until the transaction ends. */
export async function lockGameExclusively(
  transaction: Queryable,
): Promise<void> {
  await transaction.execute(
    sql`SELECT pg_advisory_xact_lock(${ADVISORY_LOCK_IDS.game})`,
  );
}

/** Holds the exclusive game lock. It has no lock timeout, since another instance may be running the same job. */
export function runExclusiveTransaction<Result>(
  database: Database,
  operation: Operation<Result>,
): Promise<Result> {
  return runTransaction(database, async transaction => {
    await transaction.execute('SET LOCAL lock_timeout = 0');
    await lockGameExclusively(transaction);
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
    const [user] = await transaction
      .select({ suspendedAt: users.suspendedAt })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!user) {
      throw new ApiError('unauthorized', `The account ${userId} was deleted`);
    }
    if (user.suspendedAt) {
      throw createSuspensionError(user.suspendedAt);
    }
    return operation(transaction);
  });
}
