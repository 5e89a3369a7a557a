import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { SCORE_BUCKET_WIDTH, scores } from '../database/schema';
import { isAnyUser } from '../database/sqlFragments';
import { getHoldingsBoardKey, getScoreTable } from './boardKeys';

/** A null `cityId` or `countryCode` matches no driver. */
export type BoardScope =
  | { kind: 'world' }
  | { kind: 'country'; countryCode: string | null }
  | { kind: 'city'; cityId: string | null }
  | { kind: 'club'; clubId: string }
  | { kind: 'friends' };

interface Board {
  boardKey: number;
  scope: BoardScope;
  /** The viewer and the viewer's friends, who are listed even if hidden. */
  knownUserIds: string[];
}

type BoardEntry = {
  rank: number;
  userId: string;
  displayName: string;
  carModelId: number | null;
  value: number;
};

export type CityEntry = {
  rank: number;
  /** The zero-based position in the standings. */
  rowIndex: number;
  cityId: string;
  cellCount: number;
  driverCount: number;
};

function isKnownUser({ knownUserIds }: Board): SQL {
  return isAnyUser(sql`user_id`, knownUserIds);
}

function isInScope(board: Board): SQL {
  const { scope } = board;
  switch (scope.kind) {
    case 'world':
      return sql`true`;
    case 'country':
      return sql`country_code = ${scope.countryCode}`;
    case 'city':
      return sql`city_id = ${scope.cityId}`;
    case 'club':
      return sql`user_id IN (SELECT user_id FROM club_members WHERE club_id = ${scope.clubId})`;
    case 'friends':
      return isKnownUser(board);
  }
}

/** Tests whether a score is on the board, regardless of `hide_public`. */
function isOnBoard(board: Board): SQL {
  return sql`board_key = ${board.boardKey} AND ${isInScope(board)}`;
}

export async function listBoardEntries(
  database: Queryable,
  board: Board,
  offset: number,
  maxCount: number,
): Promise<BoardEntry[]> {
  const { rows } = await database.execute<BoardEntry>(sql`
    SELECT rank::integer, user_id AS "userId", display_name AS "displayName",
      car_model_id AS "carModelId", value::float8
    FROM (
      SELECT user_id, value, rank() OVER (ORDER BY value DESC ROWS UNBOUNDED PRECEDING)
      FROM ${getScoreTable(board.boardKey)}
      WHERE ${isOnBoard(board)} AND value > 0 AND (NOT hide_public OR ${isKnownUser(board)})
      ORDER BY value DESC, user_id
      OFFSET ${offset} LIMIT ${maxCount}
    ) AS page
    JOIN profiles USING (user_id)
    ORDER BY rank, user_id`);
  return rows;
}

/** Counts the visible scores above `own_score`, in disjoint parts that each match one index. */
function countHigherScores(board: Board): SQL {
  const table = getScoreTable(board.boardKey);
  const countScores = (condition: SQL) =>
    sql`(SELECT count(*) FROM ${table} WHERE ${isOnBoard(board)} AND ${condition})`;
  const isHigher = sql`value > own_score.value`;
  const hiddenFriendCount = countScores(
    sql`hide_public AND ${isHigher} AND ${isKnownUser(board)}`,
  );
  if (table !== scores || board.scope.kind !== 'world') {
    return sql`${hiddenFriendCount} + ${countScores(sql`NOT hide_public AND ${isHigher}`)}`;
  }
  const bucketEnd = sql`(own_score.value_bucket + 1) * ${SCORE_BUCKET_WIDTH}::bigint`;
  return sql`${hiddenFriendCount}
    + ${countScores(sql`NOT hide_public AND ${isHigher} AND value < ${bucketEnd}`)}
    + ${countScores(sql`NOT hide_public AND value_bucket > own_score.value_bucket`)}`;
}

/** Returns null if the user is not on the board. */
export async function findBoardRank(
  database: Queryable,
  board: Board,
  userId: string,
): Promise<{ rank: number; value: number } | null> {
  const { rows } = await database.execute<{ rank: number; value: number }>(sql`
    SELECT value::float8, (1 + ${countHigherScores(board)})::integer AS rank
    FROM ${getScoreTable(board.boardKey)} AS own_score
    WHERE ${isOnBoard(board)} AND value > 0 AND user_id = ${userId}`);
  return rows[0] ?? null;
}

/** Returns `maxCount` rows from `offset`, and also the row of `ownCityId` wherever it ranks. */
export async function listCityEntries(
  database: Queryable,
  seasonId: string,
  ownCityId: string | null,
  offset: number,
  maxCount: number,
): Promise<CityEntry[]> {
  const { rows } = await database.execute<CityEntry>(sql`
    SELECT * FROM (
      SELECT city_id AS "cityId", sum(value)::integer AS "cellCount", count(*)::integer AS "driverCount",
        rank() OVER (ORDER BY sum(value) DESC)::integer AS rank,
        row_number() OVER (ORDER BY sum(value) DESC, city_id)::integer - 1 AS "rowIndex"
      FROM area_scores
      WHERE board_key = ${getHoldingsBoardKey(seasonId)} AND value > 0 AND city_id IS NOT NULL
      GROUP BY city_id
    ) AS standings
    WHERE ("rowIndex" >= ${offset} AND "rowIndex" < ${offset + maxCount}) OR "cityId" = ${ownCityId}
    ORDER BY "rowIndex"`);
  return rows;
}
