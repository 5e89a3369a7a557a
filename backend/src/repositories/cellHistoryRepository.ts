import { and, eq, gt, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { prepareStatement } from '../database/prepareStatement';
import { cellHistory } from '../database/schema';
import { encodeCellIds } from '../database/schema/columns';
import type { Claim } from './claimRepository';

const executeHistoryUpsert = prepareStatement(
  'upsert_cell_history',
  sql`
    WITH claimed_cells AS (
      SELECT unnest(${sql.placeholder('cellIds')}::bigint[]) AS cell_id
    ), updated_rows AS (
      UPDATE cell_history SET
        first_claimed_at = least(first_claimed_at, ${sql.placeholder('claimedAt')}),
        last_claimed_at = greatest(last_claimed_at, ${sql.placeholder('claimedAt')})
      WHERE user_id = ${sql.placeholder('userId')} AND season_id = ${sql.placeholder('seasonId')}
        AND cell_id = ANY(ARRAY(SELECT cell_id FROM claimed_cells))
      RETURNING cell_id
    )
    INSERT INTO cell_history (user_id, cell_id, season_id, first_claimed_at, last_claimed_at)
    SELECT ${sql.placeholder('userId')}, cell_id, ${sql.placeholder('seasonId')},
      ${sql.placeholder('claimedAt')}, ${sql.placeholder('claimedAt')}
    FROM claimed_cells
    WHERE cell_id NOT IN (SELECT cell_id FROM updated_rows)`,
);

/**
 * Returns the number of cells that the user had not yet claimed in this season. It must run in
 * runUserTransaction, which keeps other transactions from inserting the same rows.
 */
export async function upsertCellHistory(
  transaction: Queryable,
  claim: Claim,
): Promise<number> {
  const { rowCount } = await executeHistoryUpsert(transaction, {
    ...claim,
    cellIds: encodeCellIds(claim.cellIds),
  });
  return rowCount!;
}

/** Merges all seasons, and returns up to `maxCount` cells after `afterCellId` in ID order. */
export function listHistoryCells(
  database: Queryable,
  userId: string,
  afterCellId: string | undefined,
  maxCount: number,
) {
  const { cellId, firstClaimedAt, lastClaimedAt } = cellHistory;
  return database
    .select({
      cellId,
      firstClaimedAt: sql`min(${firstClaimedAt})`.mapWith(firstClaimedAt),
      lastClaimedAt: sql`max(${lastClaimedAt})`.mapWith(lastClaimedAt),
    })
    .from(cellHistory)
    .where(
      and(
        eq(cellHistory.userId, userId),
        afterCellId ? gt(cellId, afterCellId) : undefined,
      ),
    )
    .groupBy(cellId)
    .orderBy(cellId)
    .limit(maxCount);
}

export async function deleteCellHistory(
  database: Queryable,
  userId: string,
): Promise<void> {
  await database.delete(cellHistory).where(eq(cellHistory.userId, userId));
}
