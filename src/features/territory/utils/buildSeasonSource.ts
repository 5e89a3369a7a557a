import { cellToParent, getResolution } from 'h3-js';
import type { TerritoryCell } from '../../../../common/api';
import {
  limitRegion,
  type CellRegion,
} from '../../../domain/geometry/cellRegion';
import { groupCellsByParent } from '../../../domain/geometry/routeCells';
import type { SeasonTile } from '../../../domain/geometry/seasonTiles';
import type { MapSource, MapViewport } from '../../../shared/types/map';
import { yieldToEventLoop } from '../../../shared/utils/yieldToEventLoop';
import { buildLostCellSource } from './buildLostCellSource';
import { getOwnership, OWNERSHIP_STYLES } from './cellStyles';
import { buildTerritorySource, type TerritorySource } from './territorySources';

interface SeasonSource extends TerritorySource {
  lostCellSource: MapSource;
}

function createRegionFilter(region: CellRegion): (cellId: string) => boolean {
  const ancestorIds = new Set(region.ancestorIds);
  const ancestorResolution = getResolution(region.ancestorIds[0]!);
  return cellId => ancestorIds.has(cellToParent(cellId, ancestorResolution));
}

function listRegionLosses(
  tiles: readonly SeasonTile[],
  region: CellRegion,
): string[] {
  const cellIds = tiles.flatMap(tile => tile.lostCellIds);
  return [...groupCellsByParent(cellIds, region.resolution).keys()].filter(
    createRegionFilter(region),
  );
}

function listRegionCells(
  tiles: readonly SeasonTile[],
  region: CellRegion,
  maxCount = Infinity,
): TerritoryCell[] {
  const isInRegion = createRegionFilter(region);
  const cells: TerritoryCell[] = [];
  for (const tile of tiles) {
    if (cells.length >= maxCount) {
      break;
    }
    cells.push(
      ...tile.cellsByResolution
        .get(region.resolution)!
        .filter(cell => isInRegion(cell.cellId)),
    );
  }
  return cells;
}

/** `tiles` are the available ones among those of `seasonRegion.ancestorIds`. */
export async function buildSeasonSource(
  tiles: readonly SeasonTile[],
  seasonRegion: CellRegion,
  viewport: MapViewport,
): Promise<SeasonSource> {
  const region = await limitRegion(
    seasonRegion,
    viewport,
    async (candidate, maxCount) => {
      const cellCount = listRegionCells(tiles, candidate, maxCount).length;
      await yieldToEventLoop();
      return cellCount;
    },
  );
  const source = await buildTerritorySource(
    listRegionCells(tiles, region).map(cell => ({
      cellId: cell.cellId,
      ...OWNERSHIP_STYLES[getOwnership(cell)],
    })),
    region.resolution,
    viewport,
  );
  const lostCellSource = await buildLostCellSource(
    listRegionLosses(tiles, region),
    region.resolution,
    viewport,
  );
  return { ...source, lostCellSource };
}
