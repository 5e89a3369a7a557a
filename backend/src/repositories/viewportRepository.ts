import { sql, type SQL } from 'drizzle-orm';
import { getResolution } from 'h3-js';
import type { TerritoryCell } from '../../../common/api';
import { CELL_RESOLUTION, VIEWPORT_PARENT_DEPTH } from '../../../common/cells';
import type { Queryable } from '../database/connection';
import {
  bindCellIds,
  isAnyUser,
  isDescendant,
  selectAncestor,
} from '../database/sqlFragments';

/** A finer cell covers at most 7 claims, which are counted on each read instead. */
const MAX_ROLLUP_RESOLUTION = 7;

interface Viewport {
  seasonId: string;
  /** Distinct IDs of one resolution. */
  parentIds: string[];
  viewerId: string;
  /** The other members of the viewer's club. */
  clubmateIds: string[];
}

/** Adds `increment` per cell to the rollup of each ancestor, locking the rows in ID order. */
export async function adjustRollups(
  transaction: Queryable,
  seasonId: string,
  cellIds: string[],
  increment: 1 | -1,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO cell_rollups (season_id, cell_id, cell_count)
    SELECT ${seasonId}, ${selectAncestor(sql`cell_id`, sql`resolution`)} AS ancestor_id, count(*) * ${increment}
    FROM unnest(${bindCellIds(cellIds)}) AS cell_id,
      generate_series(${VIEWPORT_PARENT_DEPTH}::integer, ${MAX_ROLLUP_RESOLUTION}) AS resolution
    GROUP BY ancestor_id
    ORDER BY ancestor_id
    ON CONFLICT (season_id, cell_id) DO UPDATE
    SET cell_count = cell_rollups.cell_count + excluded.cell_count`);
}

/** Returns a FROM item with the season's rows of `table` at `resolution` under the parents. */
function scanViewport(
  { seasonId, parentIds }: Viewport,
  table: 'cell_claims' | 'cell_rollups',
  resolution: number,
  condition: SQL = sql`true`,
): SQL {
  const isUnderParent = isDescendant(
    { id: sql`cell_id`, resolution },
    { id: sql`parent_id`, resolution: getResolution(parentIds[0]!) },
  );
  // The planner cannot estimate the ranges. OFFSET 0 keeps it to one index scan per parent.
  return sql`unnest(${bindCellIds(parentIds)}) AS parent_id CROSS JOIN LATERAL (
    SELECT * FROM ${sql.identifier(table)}
    WHERE season_id = ${seasonId} AND ${isUnderParent} AND ${condition}
    OFFSET 0
  ) AS viewport_rows`;
}

export async function countViewportClaims(
  database: Queryable,
  viewport: Viewport,
): Promise<TerritoryCell[]> {
  const { parentIds, viewerId, clubmateIds } = viewport;
  const resolution = getResolution(parentIds[0]!) + VIEWPORT_PARENT_DEPTH;
  const countClaims = (condition?: SQL) => sql`
    SELECT
      ${selectAncestor(sql`cell_id`, resolution)} AS cell_id,
      count(*)::integer AS cell_count,
      count(*) FILTER (WHERE holder_id = ${viewerId})::integer AS own_count,
      count(*) FILTER (WHERE ${isAnyUser(sql`holder_id`, clubmateIds)})::integer AS club_count
    FROM ${scanViewport(viewport, 'cell_claims', CELL_RESOLUTION, condition)}
    GROUP BY 1`;
  const countFromRollups = () => sql`
    SELECT cell_id, viewport_rows.cell_count,
      coalesce(own_count, 0) AS own_count, coalesce(club_count, 0) AS club_count
    FROM ${scanViewport(viewport, 'cell_rollups', resolution, sql`cell_count > 0`)}
    LEFT JOIN (
      ${countClaims(isAnyUser(sql`holder_id`, [viewerId, ...clubmateIds]))}
    ) AS club_claims USING (cell_id)`;

  const counts =
    resolution > MAX_ROLLUP_RESOLUTION ? countClaims() : countFromRollups();
  const { rows } = await database.execute<TerritoryCell>(sql`
    SELECT to_hex(cell_id) AS "cellId", own_count AS "ownCount", club_count AS "clubCount",
      cell_count - own_count - club_count AS "otherCount"
    FROM (${counts}) AS counts`);
  return rows;
}
