import { and, eq, gt, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { cellHistory } from '../database/schema';
import { bindCellIds } from '../database/sqlFragments';
import type { Claim } from './claimRepository';

/**
 * Returns the number of cells that the user had not yet claimed in this season. It must run in
 * runUserTransaction, which keeps other transactions from inserting the same rows.
 */
export async function upsertCellHistory(
  transaction: Queryable,
  { userId, seasonId, claimedAt, cellIds }: Claim,
): Promise<number> {
  const { rowCount } = await transaction.execute(sql`
    WITH claimed_cells AS (
      SELECT unnest(${bindCellIds(cellIds)}) AS cell_id
    ), updated_rows AS (
      UPDATE cell_history SET
        first_claimed_at = least(first_claimed_at, ${claimedAt}),
        last_claimed_at = greatest(last_claimed_at, ${claimedAt})
      WHERE user_id = ${userId} AND season_id = ${seasonId}
        AND cell_id = ANY(ARRAY(SELECT cell_id FROM claimed_cells))
      RETURNING cell_id
    )
    INSERT INTO cell_history (user_id, cell_id, season_id, first_claimed_at, last_claimed_at)
    SELECT ${userId}, cell_id, ${seasonId}, ${claimedAt}, ${claimedAt}
    FROM claimed_cells
    WHERE cell_id NOT IN (SELECT cell_id FROM updated_rows)`);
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
