import { CELL_RESOLUTION } from '../../../../common/cells';
import {
  countDescendants,
  listCellRollups,
  listLocalCells,
} from '../../../database/cellQueries';
import type { Queryable } from '../../../database/createDatabase';
import type { MapViewport } from '../../../shared/types/map';
import type { StyledCell } from '../../maps/utils/cellSource';
import {
  computeLocalRegion,
  limitRegion,
  type CellRegion,
} from '../utils/cellRegion';
import { getCoverageStyle, getDriveCountStyle } from '../utils/cellStyles';
import {
  buildTerritorySource,
  type TerritorySource,
} from '../utils/territorySources';

async function readStyledCells(
  database: Queryable,
  { ancestorIds, resolution }: CellRegion,
): Promise<StyledCell[]> {
  if (resolution === CELL_RESOLUTION) {
    const cells = await listLocalCells(database, ancestorIds);
    return cells.map(({ cellId, driveCount }) => ({
      cellId,
      ...getDriveCountStyle(driveCount),
    }));
  }
  const rollups = await listCellRollups(database, ancestorIds, resolution);
  return rollups.map(({ cellId, cellCount }) => ({
    cellId,
    ...getCoverageStyle(cellCount, resolution),
  }));
}

/** Reads the all-time cells in and around `viewport`, or their parents if they are too small or many. */
export async function readLocalSource(
  database: Queryable,
  viewport: MapViewport,
): Promise<TerritorySource> {
  const region = await limitRegion(
    computeLocalRegion(viewport),
    viewport,
    ({ ancestorIds, resolution }, maxCount) =>
      countDescendants(database, ancestorIds, resolution, maxCount),
  );
  return buildTerritorySource(
    await readStyledCells(database, region),
    region.resolution,
    viewport,
  );
}
