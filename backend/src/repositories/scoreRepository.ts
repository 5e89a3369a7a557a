import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { areaScores, scores, type ProfileRow } from '../database/schema';
import { isAnyUser } from '../database/sqlFragments';
import { bindDayPeriods, getScoreTable, isOnBoard, type Board } from './boards';

/** `value` is a candidate for the maximum on a `longest_ride` or `trophies` board, or else an increment. */
export type ScoreChange = Pick<
  typeof scores.$inferInsert,
  'metric' | 'period' | 'lastDay' | 'value'
>;

/** A change in the number of cells that a driver holds by claims of `day`. */
export type AreaChange = {
  userId: string;
  day: string;
  increment: number;
};

/** Requires the user's row lock. */
export async function upsertUserScores(
  transaction: Queryable,
  { userId, cityId, countryCode, hidePublic }: ProfileRow,
  changes: ScoreChange[],
): Promise<void> {
  const profileColumns = { userId, cityId, countryCode, hidePublic };
  await transaction
    .insert(scores)
    .values(changes.map(change => ({ ...change, ...profileColumns })))
    .onConflictDoUpdate({
      target: [scores.userId, scores.metric, scores.period, scores.lastDay],
      set: {
        value: sql`CASE WHEN scores.metric IN ('longest_ride', 'trophies')
          THEN greatest(scores.value, excluded.value)
          ELSE scores.value + excluded.value
        END`,
      },
    });
}

/** Applies `changes` to the unexpired boards in one statement, which locks the rows in primary key order. */
export async function upsertAreaScores(
  transaction: Queryable,
  seasonId: string,
  changes: AreaChange[],
  nowMs: number,
): Promise<void> {
  const days = changes.map(change => change.day);
  await transaction.execute(sql`
    INSERT INTO area_scores (user_id, season_id, period, last_day, value, city_id, country_code, hide_public)
    SELECT user_id, ${seasonId}, period, last_day, sum(increment), city_id, country_code, hide_public
    FROM json_to_recordset(${JSON.stringify(changes)}) AS changes ("userId" uuid, day date, increment integer)
    JOIN ${bindDayPeriods(days, seasonId, nowMs)} USING (day)
    JOIN profiles ON user_id = "userId"
    GROUP BY user_id, period, last_day
    HAVING sum(increment) <> 0
    ORDER BY user_id, period, last_day
    ON CONFLICT (user_id, season_id, period, last_day) DO UPDATE
    SET value = area_scores.value + excluded.value`);
}

/** Requires the user's row lock. A transaction that also calls upsertAreaScores would break the lock order. */
export async function copyProfileToScores(
  transaction: Queryable,
  { userId, cityId, countryCode, hidePublic }: ProfileRow,
): Promise<void> {
  const isOutdated = sql`user_id = ${userId}
    AND (city_id, country_code, hide_public) IS DISTINCT FROM (${cityId}, ${countryCode}, ${hidePublic})`;
  // Other drivers' uploads write these rows too, and UPDATE locks rows in no defined order.
  await transaction.execute(sql`
    SELECT FROM area_scores WHERE ${isOutdated} ORDER BY season_id, period, last_day FOR NO KEY UPDATE`);
  for (const table of [scores, areaScores]) {
    await transaction
      .update(table)
      .set({ cityId, countryCode, hidePublic })
      .where(isOutdated);
  }
}

export async function deleteAreaScores(
  transaction: Queryable,
  userId: string,
): Promise<void> {
  await transaction.delete(areaScores).where(eq(areaScores.userId, userId));
}

/** Returns the values by user ID. A user who is not on the board has no entry. */
export async function getScores(
  database: Queryable,
  userIds: string[],
  board: Board,
): Promise<Map<string, number>> {
  const table = getScoreTable(board);
  const rows = await database
    .select({ userId: table.userId, value: table.value })
    .from(table)
    .where(and(isAnyUser(table.userId, userIds), isOnBoard(board)));
  return new Map(rows.map(row => [row.userId, row.value]));
}

export async function getScore(
  database: Queryable,
  userId: string,
  board: Board,
): Promise<number> {
  return (await getScores(database, [userId], board)).get(userId) ?? 0;
}

/** Updates the trophy scores of the season's winners in each period in which they drove. */
export async function refreshTrophyScores(
  transaction: Queryable,
  seasonId: string,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO scores (user_id, metric, period, last_day, value, city_id, country_code, hide_public)
    SELECT user_id, 'trophies', period, last_day, trophy_count, city_id, country_code, hide_public
    FROM (
      SELECT user_id, count(*) AS trophy_count FROM trophies
      GROUP BY user_id HAVING bool_or(season_id = ${seasonId})
    ) AS winners
    JOIN scores USING (user_id)
    WHERE metric = 'distance'
    ON CONFLICT (user_id, metric, period, last_day) DO UPDATE SET value = excluded.value`);
}
