import { and, eq, inArray, sql } from 'drizzle-orm';
import { computeDistanceM } from '../../common/geo';
import { getCellCenter } from '../domain/geometry/cellBounds';
import type { EstimatedStart } from '../shared/types/drive';
import type { Queryable } from './createDatabase';
import { driveRoutes, drives } from './schema';
import { IS_COUNTED_DRIVE } from './totalsRepository';

/** A shorter line leaves too few cells outside its zone to show a direction. */
const MIN_LINE_LENGTH_M = 750;

/** `cellIds` are in route order, so those of the estimated line come first. */
function selectLineCellIds(cellIds: string[], start: EstimatedStart): string[] {
  const endIndex = cellIds.findIndex(
    cellId => computeDistanceM(start, getCellCenter(cellId)) > start.distanceM,
  );
  return endIndex === -1 ? cellIds : cellIds.slice(0, endIndex);
}

/** Lists the cells that only long estimated starts from `placeIds` have crossed. */
export async function listEstimatedCellIds(
  database: Queryable,
  placeIds: readonly string[],
): Promise<string[]> {
  const routes = await database
    .select({ cellIds: driveRoutes.cellIds, start: drives.estimatedStart })
    .from(drives)
    .innerJoin(driveRoutes, eq(driveRoutes.driveId, drives.id))
    .where(
      and(
        IS_COUNTED_DRIVE,
        inArray(drives.startPlaceId, placeIds),
        sql`estimated_start ->> 'distanceM' > ${MIN_LINE_LENGTH_M}`,
      ),
    );
  const lineCellIds = routes.flatMap(({ cellIds, start }) =>
    selectLineCellIds(cellIds, start!),
  );
  const rows = await database.values<[string]>(sql`
    SELECT cell_id FROM json_each(${JSON.stringify(lineCellIds)})
    JOIN local_cells ON cell_id = value
    GROUP BY cell_id HAVING count(*) >= drive_count`);
  return rows.map(([cellId]) => cellId);
}
