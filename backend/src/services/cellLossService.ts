// One upload can take cells from hundreds of drivers. It queues their losses instead of updating
// their area scores, so it neither waits for those writes nor holds their row locks.
import type { Database, Queryable } from '../database/connection';
import { runTransaction } from '../database/transactions';
import {
  dequeueCellLosses,
  hasQueuedCellLosses,
  LOSS_BATCH_SIZE,
} from '../repositories/cellLossRepository';
import { incrementAreaScores } from '../repositories/scoreRepository';
import { computeLossChanges } from './scoreChanges';

/** Subtracts one batch of losses from the area scores. Returns whether more may remain. */
async function applyLossBatch(transaction: Queryable): Promise<boolean> {
  const losses = await dequeueCellLosses(transaction);
  await incrementAreaScores(transaction, computeLossChanges(losses));
  return losses.length === LOSS_BATCH_SIZE;
}

/**
 * Empties the queue. It must run in runExclusiveTransaction, because each batch restarts the lock
 * order of the area scores.
 */
export async function flushCellLossesInTransaction(
  transaction: Queryable,
): Promise<void> {
  let hasMoreLosses = true;
  while (hasMoreLosses) {
    hasMoreLosses = await applyLossBatch(transaction);
  }
}

/**
 * Returns once the area scores include every committed upload. Each read of an area score calls it
 * first, so none depends on the scheduled job.
 */
export async function flushCellLosses(database: Database): Promise<void> {
  let hasMoreLosses = await hasQueuedCellLosses(database);
  while (hasMoreLosses) {
    hasMoreLosses = await runTransaction(database, applyLossBatch);
  }
}
