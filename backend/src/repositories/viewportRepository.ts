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
import { IS_LOST_CELL } from './holdingsRepository';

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
    WITH finest_rollups AS (
      SELECT ${selectAncestor(sql`cell_id`, MAX_ROLLUP_RESOLUTION)} AS cell_id, count(*)::integer AS cell_count
      FROM unnest(${bindCellIds(cellIds)}) AS cell_id GROUP BY 1
    )
    INSERT INTO cell_rollups (season_id, cell_id, cell_count)
    SELECT ${seasonId}, ${selectAncestor(sql`cell_id`, sql`resolution`)} AS ancestor_id, sum(cell_count) * ${increment}
    FROM finest_rollups,
      generate_series(${VIEWPORT_PARENT_DEPTH}::integer, ${MAX_ROLLUP_RESOLUTION}) AS resolution
    GROUP BY ancestor_id
    ORDER BY ancestor_id
    ON CONFLICT (season_id, cell_id) DO UPDATE
    SET cell_count = cell_rollups.cell_count + excluded.cell_count`);
}

/** Returns a FROM item with the season's rows of `table` at `resolution` under the parents. */
function scanViewport(
  { seasonId, parentIds }: Viewport,
  table: 'cell_claims' | 'cell_history' | 'cell_rollups',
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

function getResultResolution({ parentIds }: Viewport): number {
  return getResolution(parentIds[0]!) + VIEWPORT_PARENT_DEPTH;
}

export async function countViewportClaims(
  database: Queryable,
  viewport: Viewport,
): Promise<TerritoryCell[]> {
  const { viewerId, clubmateIds } = viewport;
  const resolution = getResultResolution(viewport);
  const ancestorId = selectAncestor(sql`cell_id`, resolution);
  const totals =
    resolution > MAX_ROLLUP_RESOLUTION
      ? sql`SELECT ${ancestorId} AS cell_id, count(*)::integer AS cell_count
          FROM ${scanViewport(viewport, 'cell_claims', CELL_RESOLUTION)} GROUP BY 1`
      : sql`SELECT cell_id, cell_count
          FROM ${scanViewport(viewport, 'cell_rollups', resolution, sql`cell_count > 0`)}`;
  const isMember = isAnyUser(sql`holder_id`, [viewerId, ...clubmateIds]);
  // The totals do not read holder_id, so both sides of the join can use index-only scans.
  const { rows } = await database.execute<TerritoryCell>(sql`
    SELECT to_hex(cell_id) AS "cellId", coalesce(own_count, 0) AS "ownCount",
      coalesce(club_count, 0) AS "clubCount",
      cell_count - coalesce(own_count + club_count, 0) AS "otherCount"
    FROM (${totals}) AS totals
    LEFT JOIN (
      SELECT ${ancestorId} AS cell_id,
        count(*) FILTER (WHERE holder_id = ${viewerId})::integer AS own_count,
        count(*) FILTER (WHERE holder_id <> ${viewerId})::integer AS club_count
      FROM ${scanViewport(viewport, 'cell_claims', CELL_RESOLUTION, isMember)}
      GROUP BY 1
    ) AS member_counts USING (cell_id)`);
  return rows;
}

/** Returns the viewer's lost cells, or their distinct ancestors in a zoomed-out viewport. */
export async function listViewportLosses(
  database: Queryable,
  viewport: Viewport,
): Promise<string[]> {
  const ancestorId = selectAncestor(
    sql`cell_id`,
    getResultResolution(viewport),
  );
  const isLost = sql`user_id = ${viewport.viewerId} AND ${IS_LOST_CELL}`;
  const { rows } = await database.execute<{ cellId: string }>(sql`
    SELECT DISTINCT to_hex(${ancestorId}) AS "cellId"
    FROM ${scanViewport(viewport, 'cell_history', CELL_RESOLUTION, isLost)}
    ORDER BY 1`);
  return rows.map(row => row.cellId);
}
