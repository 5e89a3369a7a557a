import { cellToParent, getResolution } from 'h3-js';
import type { TerritoryCell } from '../../../../common/api';
import {
  limitRegion,
  type CellRegion,
} from '../../../domain/geometry/cellRegion';
import type { SeasonTile } from '../../../domain/geometry/seasonTiles';
import type { MapViewport } from '../../../shared/types/map';
import { yieldToEventLoop } from '../../../shared/utils/yieldToEventLoop';
import { getOwnershipStyle } from './cellStyles';
import { buildTerritorySource, type TerritorySource } from './territorySources';

function listRegionCells(
  tiles: readonly SeasonTile[],
  region: CellRegion,
  maxCount = Infinity,
): TerritoryCell[] {
  const ancestorIds = new Set(region.ancestorIds);
  const ancestorResolution = getResolution(region.ancestorIds[0]!);
  const cells: TerritoryCell[] = [];
  for (const tile of tiles) {
    if (cells.length >= maxCount) {
      break;
    }
    cells.push(
      ...tile
        .get(region.resolution)!
        .filter(cell =>
          ancestorIds.has(cellToParent(cell.cellId, ancestorResolution)),
        ),
    );
  }
  return cells;
}

/** `tiles` are the available ones among those of `seasonRegion.ancestorIds`. */
export async function buildSeasonSource(
  tiles: readonly SeasonTile[],
  seasonRegion: CellRegion,
  viewport: MapViewport,
): Promise<TerritorySource> {
  const region = await limitRegion(
    seasonRegion,
    viewport,
    async (candidate, maxCount) => {
      const cellCount = listRegionCells(tiles, candidate, maxCount).length;
      await yieldToEventLoop();
      return cellCount;
    },
  );
  return buildTerritorySource(
    listRegionCells(tiles, region).map(cell => ({
      cellId: cell.cellId,
      ...getOwnershipStyle(cell),
    })),
    region.resolution,
    viewport,
  );
}
