import { and, eq, gt, gte, max, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { cellHistory } from '../database/schema';
import { bindCellIds } from '../database/sqlFragments';
import type { Claim } from './claimRepository';

/** Returns the number of cells that the user had not yet claimed in this season. */
export async function upsertCellHistory(
  transaction: Queryable,
  { userId, seasonId, claimedAt, cellIds }: Claim,
): Promise<number> {
  // The system column xmax is 0 in an inserted row, and holds the upsert's lock in an updated one.
  const { rows } = await transaction.execute<{ insertedCount: number }>(sql`
    WITH written_rows AS (
      INSERT INTO cell_history (user_id, cell_id, season_id, first_claimed_at, last_claimed_at)
      SELECT ${userId}, cell_id, ${seasonId}, ${claimedAt}, ${claimedAt}
      FROM unnest(${bindCellIds(cellIds)}) AS cell_id
      ON CONFLICT (user_id, cell_id, season_id) DO UPDATE SET
        first_claimed_at = least(cell_history.first_claimed_at, excluded.first_claimed_at),
        last_claimed_at = greatest(cell_history.last_claimed_at, excluded.last_claimed_at)
      RETURNING xmax = 0 AS is_inserted
    )
    SELECT count(*)::integer AS "insertedCount" FROM written_rows WHERE is_inserted`);
  return rows[0]!.insertedCount;
}

interface HistoryFilter {
  afterCellId?: string;
  /** Selects the cells whose last claim is at or after this time. */
  minClaimedAt?: Date;
}

/** Merges all seasons, and returns up to `maxCount` cells in ID order. */
export function listHistoryCells(
  database: Queryable,
  userId: string,
  { afterCellId, minClaimedAt }: HistoryFilter,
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
    .having(minClaimedAt && gte(max(lastClaimedAt), minClaimedAt))
    .orderBy(cellId)
    .limit(maxCount);
}

/** Deletes the user's history of the past seasons whose claims are purged. No other writer uses those rows. */
export async function deletePurgedSeasonHistory(
  transaction: Queryable,
  userId: string,
  currentSeasonId: string,
): Promise<void> {
  await transaction.execute(sql`
    DELETE FROM cell_history
    WHERE user_id = ${userId} AND season_id < least(${currentSeasonId}, (SELECT min(season_id) FROM cell_claims))`);
}

export async function deleteCellHistory(
  database: Queryable,
  userId: string,
): Promise<void> {
  await database.delete(cellHistory).where(eq(cellHistory.userId, userId));
}
