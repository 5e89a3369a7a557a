import { runSharedTransaction } from '../database/transactions';
import {
  deleteBatch,
  selectClosedSeasonRows,
  selectDeclinedRequests,
  selectExpiredCredentials,
  selectExpiredScores,
} from '../repositories/purgeRepository';
import { findLastClosedSeasonId } from '../repositories/seasonRepository';
import { DECLINE_COOLDOWN_MS } from './friendService';
import { closeEndedSeasons } from './seasonService';
import type { ServiceContext } from './serviceContext';

/** Closes ended seasons, then deletes obsolete rows in short transactions until `signal` aborts. */
export async function runMaintenance(
  context: ServiceContext,
  signal: AbortSignal,
): Promise<void> {
  const now = context.getCurrentTime();
  await closeEndedSeasons(context);
  const closedSeasonId = await findLastClosedSeasonId(context.database);
  const selections = [
    ...selectExpiredCredentials(now),
    selectDeclinedRequests(new Date(now.getTime() - DECLINE_COOLDOWN_MS)),
    ...selectExpiredScores(now),
    ...(closedSeasonId ? selectClosedSeasonRows(closedSeasonId) : []),
  ];
  for (const obsoleteRows of selections) {
    let hasMoreRows = true;
    while (hasMoreRows && !signal.aborted) {
      hasMoreRows = await runSharedTransaction(context.database, transaction =>
        deleteBatch(transaction, obsoleteRows),
      );
    }
  }
}
