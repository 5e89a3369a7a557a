import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import {
  getBoard,
  getHoldingsBoard,
  getScoreTable,
  isOnBoard,
  selectSeason,
  type Board,
} from './boards';

type Holdings = {
  cellCount: number;
  lostCellCount: number;
  lostCellIds: string[] | null;
};

/**
 * Tests whether the user of a `cell_history` row no longer holds its cell. OFFSET 0 keeps it to one
 * index lookup per row: until ANALYZE has seen a new season, the planner would scan its claims per row.
 */
export const IS_LOST_CELL = sql`NOT EXISTS (
  SELECT FROM cell_claims AS claim
  WHERE (claim.holder_id, claim.season_id, claim.cell_id)
    = (cell_history.user_id, cell_history.season_id, cell_history.cell_id)
  OFFSET 0
)`;

function selectScore(userId: string, board: Board): SQL {
  return sql`coalesce((
    SELECT value::integer FROM ${getScoreTable(board)} WHERE user_id = ${userId} AND ${isOnBoard(board)}
  ), 0)`;
}

/**
 * `lostCellIds` is null if there are more than `maxListedCount`. One statement reads all values, so
 * that they agree with each other during uploads.
 */
export async function getHoldings(
  database: Queryable,
  userId: string,
  seasonId: string,
  maxListedCount: number,
): Promise<Holdings> {
  const { rows } = await database.execute<Holdings>(sql`
    WITH counts AS MATERIALIZED (
      SELECT ${selectScore(userId, getHoldingsBoard(seasonId))} AS held_count,
        ${selectScore(userId, getBoard('distinct_cells', selectSeason(seasonId)))} AS claimed_count
    )
    SELECT held_count AS "cellCount", claimed_count - held_count AS "lostCellCount", CASE
      WHEN claimed_count = held_count THEN '{}'
      WHEN claimed_count - held_count <= ${maxListedCount} THEN ARRAY(
        SELECT to_hex(cell_id) FROM cell_history
        WHERE user_id = ${userId} AND season_id = ${seasonId} AND ${IS_LOST_CELL}
        ORDER BY cell_id
      )
    END AS "lostCellIds"
    FROM counts`);
  return rows[0]!;
}
