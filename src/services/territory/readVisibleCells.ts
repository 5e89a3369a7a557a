import { CELL_RESOLUTION } from '../../../common/cells';
import {
  countDescendants,
  listCellRollups,
  listLocalCells,
  type CellRollup,
} from '../../database/cellQueries';
import type { LocalCell } from '../../database/cellRepository';
import type { Queryable } from '../../database/createDatabase';
import {
  computeLocalRegion,
  limitRegion,
} from '../../domain/geometry/cellRegion';
import type { MapViewport } from '../../shared/types/map';

interface VisibleCells {
  resolution: number;
  /** Rollups if `resolution` is below CELL_RESOLUTION. */
  cells: (Pick<LocalCell, 'cellId' | 'driveCount'> | CellRollup)[];
}

/** Reads the all-time cells in and around `viewport`, or their parents if they are too small or many. */
export async function readVisibleCells(
  database: Queryable,
  viewport: MapViewport,
): Promise<VisibleCells> {
  const { ancestorIds, resolution } = await limitRegion(
    computeLocalRegion(viewport),
    viewport,
    (region, maxCount) =>
      countDescendants(
        database,
        region.ancestorIds,
        region.resolution,
        maxCount,
      ),
  );
  const cells =
    resolution === CELL_RESOLUTION
      ? await listLocalCells(database, ancestorIds)
      : await listCellRollups(database, ancestorIds, resolution);
  return { resolution, cells };
}
