import { and, eq, getTableName, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { prepareStatement } from '../database/prepareStatement';
import type { ProfileRow } from '../database/schema';
import {
  getScoreTable,
  hasMetric,
  replaceMetric,
  SCORE_TABLES,
} from './boardKeys';

export interface ScoreChange {
  userId: string;
  boardKey: number;
  /** A candidate for the maximum on a `longest_ride` or `trophies` board, or else an increment. */
  value: number;
}

/** A FROM item with the sum per user and board of the changes that toChangeArrays binds. */
const SUMMED_CHANGES = sql`(
  SELECT user_id, board_key, sum(value) AS value
  FROM unnest(
    ${sql.placeholder('userIds')}::uuid[],
    ${sql.placeholder('boardKeys')}::bigint[],
    ${sql.placeholder('values')}::bigint[]
  ) AS change (user_id, board_key, value)
  GROUP BY user_id, board_key
) AS changes`;

function toChangeArrays(changes: ScoreChange[]) {
  return {
    userIds: changes.map(change => change.userId),
    boardKeys: changes.map(change => change.boardKey),
    values: changes.map(change => change.value),
  };
}

const SCORE_UPSERTS = SCORE_TABLES.map(table => ({
  table,
  executeUpsert: prepareStatement(
    `upsert_${getTableName(table)}`,
    sql`
      INSERT INTO ${table} AS scores (user_id, board_key, value, city_id, country_code, hide_public)
      SELECT user_id, board_key, value,
        ${sql.placeholder('cityId')}, ${sql.placeholder('countryCode')}, ${sql.placeholder('hidePublic')}
      FROM ${SUMMED_CHANGES}
      ORDER BY board_key
      ON CONFLICT (user_id, board_key) DO UPDATE SET value = CASE
        WHEN ${hasMetric('longest_ride')} OR ${hasMetric('trophies')}
        THEN greatest(scores.value, excluded.value)
        ELSE scores.value + excluded.value
      END`,
  ),
}));

/** Applies changes to the scores of `profile` in one statement per table, which locks them by board key. */
export async function upsertUserScores(
  transaction: Queryable,
  profile: ProfileRow,
  changes: ScoreChange[],
): Promise<void> {
  for (const { table, executeUpsert } of SCORE_UPSERTS) {
    const tableChanges = changes.filter(
      change => getScoreTable(change.boardKey) === table,
    );
    await executeUpsert(transaction, {
      ...profile,
      ...toChangeArrays(tableChanges),
    });
  }
}

const executeAreaIncrement = prepareStatement(
  'increment_area_scores',
  sql`
    UPDATE area_scores SET value = value + increment
    FROM (
      SELECT user_id, board_key, changes.value AS increment
      FROM ${SUMMED_CHANGES} JOIN area_scores USING (user_id, board_key)
      ORDER BY user_id, board_key
      FOR NO KEY UPDATE OF area_scores
    ) AS locked_scores
    WHERE area_scores.user_id = locked_scores.user_id AND area_scores.board_key = locked_scores.board_key`,
);

/** Locks the rows by user ID and board key, and ignores the changes to purged boards. */
export async function incrementAreaScores(
  transaction: Queryable,
  changes: ScoreChange[],
): Promise<void> {
  await executeAreaIncrement(transaction, toChangeArrays(changes));
}

/**
 * Updates the outdated copies, locking the rows in the same order as upsertUserScores. A transaction
 * that calls both would break that order.
 */
export async function copyProfileToScores(
  transaction: Queryable,
  { userId, cityId, countryCode, hidePublic }: ProfileRow,
): Promise<void> {
  const values = sql`(${cityId}, ${countryCode}, ${hidePublic})`;
  for (const table of SCORE_TABLES) {
    await transaction.execute(sql`
      UPDATE ${table} SET (city_id, country_code, hide_public) = ${values}
      WHERE user_id = ${userId} AND board_key = ANY(ARRAY(
        SELECT board_key FROM ${table}
        WHERE user_id = ${userId} AND (city_id, country_code, hide_public) IS DISTINCT FROM ${values}
        ORDER BY board_key
        FOR NO KEY UPDATE
      ))`);
  }
}

export async function getScore(
  database: Queryable,
  userId: string,
  boardKey: number,
): Promise<number> {
  const table = getScoreTable(boardKey);
  const [score] = await database
    .select({ value: table.value })
    .from(table)
    .where(and(eq(table.userId, userId), eq(table.boardKey, boardKey)));
  return score?.value ?? 0;
}

/** Updates the trophy scores of the season's winners in each period in which they drove. */
export async function refreshTrophyScores(
  transaction: Queryable,
  seasonId: string,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO scores (user_id, board_key, value, city_id, country_code, hide_public)
    SELECT user_id, ${replaceMetric('trophies')}, trophy_count,
      city_id, country_code, hide_public
    FROM (
      SELECT user_id, count(*) AS trophy_count FROM trophies
      GROUP BY user_id HAVING bool_or(season_id = ${seasonId})
    ) AS winners
    JOIN scores USING (user_id)
    WHERE ${hasMetric('distance')}
    ON CONFLICT (user_id, board_key) DO UPDATE SET value = excluded.value`);
}
