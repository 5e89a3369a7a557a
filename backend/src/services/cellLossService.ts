// One upload can take cells from hundreds of drivers. It queues their losses instead of updating
// their area scores, so it neither waits for those writes nor holds their row locks.
import type { Database, Queryable } from '../database/connection';
import { runTransaction } from '../database/transactions';
import {
  dequeueCellLosses,
  hasQueuedCellLosses,
} from '../repositories/cellLossRepository';
import { incrementAreaScores } from '../repositories/scoreRepository';
import { computeLossChanges } from './scoreChanges';

/** Subtracts all queued losses from the area scores. */
export async function applyCellLosses(transaction: Queryable): Promise<void> {
  const losses = await dequeueCellLosses(transaction);
  await incrementAreaScores(transaction, computeLossChanges(losses));
}

/**
 * Returns once the area scores include every committed upload. Each read of an area score calls it
 * first, so none depends on the scheduled job.
 */
export async function flushCellLosses(database: Database): Promise<void> {
  if (await hasQueuedCellLosses(database)) {
    await runTransaction(database, applyCellLosses);
  }
}
