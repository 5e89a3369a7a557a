import { sql, type SQL } from 'drizzle-orm';
import { LEADERBOARD_PAGE_SIZE } from '../../../common/api';
import type { Queryable } from '../database/connection';
import { getHoldingsBoard, isOnBoard } from './boards';

/** The holdings of the drivers of one city or club. */
export type StandingsEntry = {
  id: string;
  rank: number;
  cellCount: number;
  /** The drivers who hold at least one cell. */
  driverCount: number;
};

type StandingsRow = StandingsEntry & { rowIndex: number; isRival: boolean };

interface StandingsRequest {
  seasonId: string;
  /** The viewer's city or club. */
  ownId: string | null;
  offset: number;
}

interface StandingsPage {
  entries: StandingsEntry[];
  /** Null if `ownId` is not ranked. */
  ownEntry: StandingsEntry | null;
  /** The entry above `ownEntry`: the second if that is first, and the last if it is not ranked. */
  rivalEntry: StandingsEntry | null;
  nextOffset: number | null;
}

/** Ranks the groups of `holdings`, which has the columns `id` and `value` and one row per driver. */
async function getStandingsPage(
  database: Queryable,
  holdings: SQL,
  { ownId, offset }: StandingsRequest,
): Promise<StandingsPage> {
  const endOffset = offset + LEADERBOARD_PAGE_SIZE;
  const { rows } = await database.execute<StandingsRow>(sql`
    WITH standings AS (
      SELECT *, rank() OVER (ORDER BY "cellCount" DESC)::integer AS rank,
        row_number() OVER (ORDER BY "cellCount" DESC, id)::integer - 1 AS "rowIndex"
      FROM (
        SELECT id, sum(value::integer)::integer AS "cellCount", count(*)::integer AS "driverCount"
        FROM (${holdings}) AS holdings GROUP BY id
      ) AS totals
    ), own AS (
      SELECT coalesce(min("rowIndex") FILTER (WHERE id = ${ownId}), count(*)) AS own_index FROM standings
    ), rival AS (
      SELECT CASE own_index WHEN 0 THEN 1 ELSE own_index - 1 END AS rival_index FROM own
    )
    SELECT standings.*, "rowIndex" = rival_index AS "isRival"
    FROM standings, rival
    WHERE "rowIndex" BETWEEN ${offset} AND ${endOffset} OR id = ${ownId} OR "rowIndex" = rival_index
    ORDER BY "rowIndex"`);
  return {
    entries: rows.filter(
      ({ rowIndex }) => rowIndex >= offset && rowIndex < endOffset,
    ),
    ownEntry: rows.find(row => row.id === ownId) ?? null,
    rivalEntry: rows.find(row => ownId !== null && row.isRival) ?? null,
    nextOffset: rows.some(row => row.rowIndex === endOffset) ? endOffset : null,
  };
}

function holdsCells(seasonId: string): SQL {
  return sql`${isOnBoard(getHoldingsBoard(seasonId))} AND value > 0`;
}

export function getCityStandingsPage(
  database: Queryable,
  request: StandingsRequest,
): Promise<StandingsPage> {
  const holdings = sql`
    SELECT city_id AS id, value FROM area_scores
    WHERE ${holdsCells(request.seasonId)} AND city_id IS NOT NULL`;
  return getStandingsPage(database, holdings, request);
}

/** A null `cityId` matches no club. */
export function getClubStandingsPage(
  database: Queryable,
  scope: { kind: 'city' | 'world'; cityId: string | null },
  request: StandingsRequest,
): Promise<StandingsPage> {
  const isInScope =
    scope.kind === 'city'
      ? sql`club_id IN (SELECT id FROM clubs WHERE clubs.city_id = ${scope.cityId})`
      : sql`true`;
  const holdings = sql`
    SELECT club_id AS id, value FROM club_members JOIN area_scores USING (user_id)
    WHERE ${holdsCells(request.seasonId)} AND ${isInScope}`;
  return getStandingsPage(database, holdings, request);
}
