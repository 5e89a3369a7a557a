import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { prepareStatement } from '../database/prepareStatement';
import { cellClaims, profiles, type CellLoss } from '../database/schema';
import { decodeCellId, encodeCellIds } from '../database/schema/columns';

export interface Claim {
  userId: string;
  seasonId: string;
  day: string;
  claimedAt: Date;
  /** Distinct IDs. */
  cellIds: string[];
}

export type ClaimResult = {
  claimedCellCount: number;
  /** The claimed cells that another driver held. */
  takenOverCellCount: number;
  /** The claimant's own earlier claims that were overwritten. */
  ownLosses: CellLoss[];
  /** The claimed cells that had no holder. */
  newCellIds: string[];
};

const executeClaimUpsert = prepareStatement<ClaimResult>(
  'upsert_claims',
  sql`
    WITH won_claims AS (
      INSERT INTO cell_claims (season_id, cell_id, holder_id, claimed_at, day)
      SELECT ${sql.placeholder('seasonId')}, cell_id, ${sql.placeholder('userId')},
        ${sql.placeholder('claimedAt')}, ${sql.placeholder('day')}
      FROM unnest(${sql.placeholder('cellIds')}::bigint[]) AS cell_id
      ORDER BY cell_id
      ON CONFLICT (season_id, cell_id) DO UPDATE SET
        holder_id = excluded.holder_id,
        claimed_at = excluded.claimed_at,
        day = excluded.day,
        previous_holder_id = cell_claims.holder_id,
        previous_day = cell_claims.day
      WHERE cell_claims.claimed_at <= excluded.claimed_at
      RETURNING season_id, cell_id, previous_holder_id, previous_day
    ), losses AS (
      SELECT previous_holder_id AS "userId", season_id AS "seasonId", previous_day AS day,
        count(*) AS "cellCount"
      FROM won_claims
      WHERE previous_holder_id IS NOT NULL
      GROUP BY previous_holder_id, season_id, previous_day
    ), queued_losses AS (
      INSERT INTO cell_losses (user_id, season_id, day, cell_count)
      SELECT * FROM losses WHERE "userId" <> ${sql.placeholder('userId')}
      RETURNING cell_count
    )
    SELECT (SELECT count(*)::integer FROM won_claims) AS "claimedCellCount",
      (SELECT coalesce(sum(cell_count), 0)::integer FROM queued_losses) AS "takenOverCellCount",
      (SELECT coalesce(json_agg(losses), '[]') FROM losses WHERE "userId" = ${sql.placeholder('userId')}) AS "ownLosses",
      ARRAY(SELECT to_hex(cell_id) FROM won_claims WHERE previous_holder_id IS NULL) AS "newCellIds"`,
);

/**
 * Gives the claimant each cell that has no later claim, and queues the losses of other drivers. One
 * statement locks the cells in ID order and reports what it overwrote: a separate read of the
 * previous holders would race.
 */
export async function upsertClaims(
  transaction: Queryable,
  claim: Claim,
): Promise<ClaimResult> {
  const { rows } = await executeClaimUpsert(transaction, {
    ...claim,
    cellIds: encodeCellIds(claim.cellIds),
  });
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
): Promise<{ seasonId: string; cellIds: string[] }[]> {
  const { rows } = await transaction.execute<{
    season_id: string;
    cell_ids: string[];
  }>(sql`
    WITH deleted_claims AS (
      DELETE FROM cell_claims WHERE holder_id = ${userId} RETURNING season_id, cell_id
    )
    SELECT season_id, array_agg(cell_id) AS cell_ids FROM deleted_claims GROUP BY season_id`);
  // The user's history lists every cell that can name them as its previous holder.
  await transaction.execute(sql`
    UPDATE cell_claims SET previous_holder_id = NULL, previous_day = NULL
    WHERE previous_holder_id = ${userId}
      AND season_id = ANY(ARRAY(SELECT DISTINCT season_id FROM cell_history WHERE user_id = ${userId}))
      AND cell_id = ANY(ARRAY(SELECT cell_id FROM cell_history WHERE user_id = ${userId}))`);
  return rows.map(row => ({
    seasonId: row.season_id,
    cellIds: row.cell_ids.map(decodeCellId),
  }));
}
