import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { isAnyUser } from '../database/sqlFragments';
import { getScoreTable, isOnBoard, type Board } from './boards';

/** A null `cityId` or `countryCode` matches no driver. */
export type BoardScope =
  | { kind: 'world' }
  | { kind: 'country'; countryCode: string | null }
  | { kind: 'city'; cityId: string | null }
  | { kind: 'club'; clubId: string }
  | { kind: 'friends' };

/** The part of a board that one viewer requests. */
interface BoardView {
  board: Board;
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

function isKnownUser({ knownUserIds }: BoardView): SQL {
  return isAnyUser(sql`user_id`, knownUserIds);
}

function isInScope(view: BoardView): SQL {
  const { scope } = view;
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
      return isKnownUser(view);
  }
}

/** Tests whether a score is on the board and in the scope, regardless of `hide_public`. */
function isInView(view: BoardView): SQL {
  return sql`${isOnBoard(view.board)} AND ${isInScope(view)}`;
}

function isListed(view: BoardView): SQL {
  return sql`${isInView(view)} AND value > 0 AND (NOT hide_public OR ${isKnownUser(view)})`;
}

export async function listBoardEntries(
  database: Queryable,
  view: BoardView,
  offset: number,
  maxCount: number,
): Promise<BoardEntry[]> {
  const { rows } = await database.execute<BoardEntry>(sql`
    SELECT rank::integer, user_id AS "userId", display_name AS "displayName",
      car_model_id AS "carModelId", value::float8
    FROM (
      SELECT user_id, value, rank() OVER (ORDER BY value DESC ROWS UNBOUNDED PRECEDING)
      FROM ${getScoreTable(view.board)}
      WHERE ${isListed(view)}
      ORDER BY value DESC, user_id
      OFFSET ${offset} LIMIT ${maxCount}
    ) AS page
    JOIN profiles USING (user_id)
    ORDER BY rank, user_id`);
  return rows;
}

/** Counts the visible scores above `own_score`. The public ones are counted from an index alone. */
function countHigherScores(view: BoardView): SQL {
  const countScores = (condition: SQL) => sql`(
    SELECT count(*) FROM ${getScoreTable(view.board)}
    WHERE ${isInView(view)} AND value > own_score.value AND ${condition}
  )`;
  return sql`${countScores(sql`NOT hide_public`)} + ${countScores(sql`hide_public AND ${isKnownUser(view)}`)}`;
}

/** Returns null if the user is not on the board. */
export async function findBoardRank(
  database: Queryable,
  view: BoardView,
  userId: string,
): Promise<{ rank: number; value: number } | null> {
  const { rows } = await database.execute<{ rank: number; value: number }>(sql`
    SELECT value::float8, (1 + ${countHigherScores(view)})::integer AS rank
    FROM ${getScoreTable(view.board)} AS own_score
    WHERE ${isInView(view)} AND value > 0 AND user_id = ${userId}`);
  return rows[0] ?? null;
}

/** Returns the nearest entry with a higher value, or at rank 1 the best of the other entries. */
export async function findRivalEntry(
  database: Queryable,
  view: BoardView,
  { userId, rank, value }: Pick<BoardEntry, 'userId' | 'rank' | 'value'>,
): Promise<Omit<BoardEntry, 'rank'> | null> {
  // Among tied drivers, each order selects the one whose row on the board is nearest.
  const [condition, order] =
    rank === 1
      ? [sql`user_id <> ${userId}`, sql`value DESC, user_id`]
      : [sql`value > ${value}`, sql`value, user_id DESC`];
  const { rows } = await database.execute<Omit<BoardEntry, 'rank'>>(sql`
    SELECT user_id AS "userId", display_name AS "displayName", car_model_id AS "carModelId", value::float8
    FROM (
      SELECT user_id, value FROM ${getScoreTable(view.board)}
      WHERE ${isListed(view)} AND ${condition}
      ORDER BY ${order} LIMIT 1
    ) AS rival
    JOIN profiles USING (user_id)`);
  return rows[0] ?? null;
}
