import { and, desc, eq, gt, max, min, sql, type SQL } from 'drizzle-orm';
import { getSeasonBounds, getUtcDay } from '../../../common/seasons';
import { DAY_MS } from '../../../common/units';
import type { Queryable } from '../database/connection';
import {
  cellClaims,
  closedSeasons,
  seasonResults,
  trophies,
  type TrophyRow,
} from '../database/schema';
import { getBoard, getHoldingsBoard, isOnBoard, selectSeason } from './boards';

const MAX_TROPHY_CITY_RANK = 3;

export async function findLastClosedSeasonId(
  database: Queryable,
): Promise<string | null> {
  const [row] = await database
    .select({ id: max(closedSeasons.id) })
    .from(closedSeasons);
  return row!.id;
}

/** Returns the earliest season that has claims and is not closed. */
export async function findFirstOpenSeasonId(
  database: Queryable,
): Promise<string | null> {
  const lastClosedId = sql`(SELECT coalesce(max(id), '') FROM closed_seasons)`;
  const [row] = await database
    .select({ id: min(cellClaims.seasonId) })
    .from(cellClaims)
    .where(gt(cellClaims.seasonId, lastClosedId));
  return row!.id;
}

/** Returns false if the season was already closed. */
export async function markSeasonClosed(
  transaction: Queryable,
  seasonId: string,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await transaction
    .insert(closedSeasons)
    .values({ id: seasonId, closedAt: now })
    .onConflictDoNothing();
  return rowCount === 1;
}

/** Ranks each driver, hidden or not, against the public drivers of `partition`. */
function selectPublicRank(partition: SQL): SQL {
  return sql`1 + count(*) FILTER (WHERE NOT hide_public) OVER (
    ${partition} ORDER BY value DESC GROUPS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
  )`;
}

/** Only the drivers who started a drive in their home city during the season are ranked in it. */
export async function insertSeasonResults(
  transaction: Queryable,
  seasonId: string,
): Promise<void> {
  // The bound on `day` lets an index skip each driver's earlier seasons.
  const firstLocalDay = getUtcDay(
    getSeasonBounds(seasonId).startsAtMs - DAY_MS,
  );
  await transaction.execute(sql`
    WITH holders AS MATERIALIZED (
      SELECT user_id, city_id, value, hide_public, EXISTS (
        SELECT FROM drives
        WHERE (drives.user_id, drives.season_id, drives.city_id) = (score.user_id, score.season_id, score.city_id)
          AND drives.day >= ${firstLocalDay}
      ) AS drove_in_city
      FROM area_scores AS score
      WHERE ${isOnBoard(getHoldingsBoard(seasonId))} AND value > 0
    )
    INSERT INTO season_results (user_id, season_id, city_id, cell_count, city_rank, world_rank)
    SELECT user_id, ${seasonId}, city_id, value,
      CASE WHEN drove_in_city THEN ${selectPublicRank(sql`PARTITION BY city_id, drove_in_city`)} END,
      ${selectPublicRank(sql.empty())}
    FROM holders`);
}

/** Requires the season's results. Hidden drivers win nothing, and tied drivers each win. */
export async function insertTrophies(
  transaction: Queryable,
  seasonId: string,
  awardedAt: Date,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO trophies (user_id, season_id, kind, city_id, awarded_at)
    SELECT user_id, season_id,
      CASE city_rank WHEN 1 THEN 'city_top_area' ELSE 'city_top3_area' END,
      season_results.city_id, ${awardedAt}
    FROM season_results JOIN profiles USING (user_id)
    WHERE season_id = ${seasonId} AND city_rank <= ${MAX_TROPHY_CITY_RANK} AND NOT hide_public`);
  await transaction.execute(sql`
    INSERT INTO trophies (user_id, season_id, kind, awarded_at)
    SELECT user_id, ${seasonId}, 'most_cells_season', ${awardedAt}
    FROM scores
    WHERE ${isOnBoard(getBoard('distinct_cells', selectSeason(seasonId)))} AND NOT hide_public
    ORDER BY value DESC
    FETCH FIRST 1 ROW WITH TIES`);
}

export async function findSeasonResult(
  database: Queryable,
  userId: string,
  seasonId: string,
) {
  const [result] = await database
    .select()
    .from(seasonResults)
    .where(
      and(
        eq(seasonResults.userId, userId),
        eq(seasonResults.seasonId, seasonId),
      ),
    );
  return result ?? null;
}

export function listUserTrophies(
  database: Queryable,
  userId: string,
): Promise<TrophyRow[]> {
  return database
    .select()
    .from(trophies)
    .where(eq(trophies.userId, userId))
    .orderBy(desc(trophies.seasonId), trophies.kind);
}

export function countUserTrophies(
  database: Queryable,
  userId: string,
): Promise<number> {
  return database.$count(trophies, eq(trophies.userId, userId));
}
