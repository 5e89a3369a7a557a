import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { cellClaims, profiles } from '../database/schema';
import { bindCellIds } from '../database/sqlFragments';
import type { AreaChange } from './scoreRepository';

export interface Claim {
  userId: string;
  seasonId: string;
  day: string;
  claimedAt: Date;
  /** Distinct IDs. */
  cellIds: string[];
}

type SeasonCells = { seasonId: string; cellIds: string[] };

type ClaimResult = {
  claimedCellCount: number;
  /** The claimed cells that another driver held. */
  takenOverCellCount: number;
  /** The overwritten claims, including the claimant's own. */
  losses: AreaChange[];
  /** The claimed cells that had no holder. */
  unheldCellIds: string[];
};

/**
 * Gives the claimant each cell that has no later claim. One statement locks the cells in ID order
 * and reports what it overwrote: a separate read of the previous holders would race.
 */
export async function upsertClaims(
  transaction: Queryable,
  { userId, seasonId, day, claimedAt, cellIds }: Claim,
): Promise<ClaimResult> {
  const { rows } = await transaction.execute<ClaimResult>(sql`
    WITH won_claims AS (
      INSERT INTO cell_claims (season_id, cell_id, holder_id, claimed_at, day)
      SELECT ${seasonId}, cell_id, ${userId}, ${claimedAt}, ${day}
      FROM unnest(${bindCellIds(cellIds)}) AS cell_id
      ORDER BY cell_id
      ON CONFLICT (season_id, cell_id) DO UPDATE SET
        holder_id = excluded.holder_id,
        claimed_at = excluded.claimed_at,
        day = excluded.day,
        previous_holder_id = cell_claims.holder_id,
        previous_day = cell_claims.day
      WHERE cell_claims.claimed_at <= excluded.claimed_at
      RETURNING cell_id, previous_holder_id, previous_day
    ), losses AS (
      SELECT previous_holder_id AS "userId", previous_day AS day, -count(*) AS increment
      FROM won_claims
      WHERE previous_holder_id IS NOT NULL
      GROUP BY previous_holder_id, previous_day
    )
    SELECT count(*)::integer AS "claimedCellCount",
      count(*) FILTER (WHERE previous_holder_id <> ${userId})::integer AS "takenOverCellCount",
      (SELECT coalesce(json_agg(losses), '[]') FROM losses) AS losses,
      coalesce(array_agg(to_hex(cell_id)) FILTER (WHERE previous_holder_id IS NULL), '{}') AS "unheldCellIds"
    FROM won_claims`);
  return rows[0]!;
}

export function findClaims(
  database: Queryable,
  seasonId: string,
  cellIds: string[],
) {
  return database
    .select({
      cellId: cellClaims.cellId,
      claimedAt: cellClaims.claimedAt,
      holder: profiles,
    })
    .from(cellClaims)
    .innerJoin(profiles, eq(profiles.userId, cellClaims.holderId))
    .where(
      and(
        eq(cellClaims.seasonId, seasonId),
        inArray(cellClaims.cellId, cellIds),
      ),
    )
    .orderBy(cellClaims.cellId);
}

/**
 * Removes every reference to the user, and returns the cells that became unclaimed. It must run
 * before the user's history is deleted.
 */
export async function deleteUserClaims(
  transaction: Queryable,
  userId: string,
): Promise<SeasonCells[]> {
  const { rows } = await transaction.execute<SeasonCells>(sql`
    WITH deleted_claims AS (
      DELETE FROM cell_claims WHERE holder_id = ${userId} RETURNING season_id, cell_id
    )
    SELECT season_id AS "seasonId", json_agg(to_hex(cell_id)) AS "cellIds" FROM deleted_claims GROUP BY season_id`);
  // The user's history lists every cell that can name them as its previous holder. OFFSET 0 keeps
  // the join to one index lookup per history row, where the planner would scan every claim.
  await transaction.execute(sql`
    UPDATE cell_claims SET previous_holder_id = NULL, previous_day = NULL
    WHERE ctid = ANY(ARRAY(
      SELECT claim.ctid FROM cell_history AS history CROSS JOIN LATERAL (
        SELECT ctid FROM cell_claims
        WHERE season_id = history.season_id AND cell_id = history.cell_id AND previous_holder_id = ${userId}
        OFFSET 0
      ) AS claim
      WHERE history.user_id = ${userId}
    ))`);
  return rows;
}
