import { cellToParent, getResolution } from 'h3-js';
import type { RouteResponse, TerritoryCell } from '../../../common/api';
import { VIEWPORT_PARENT_DEPTH } from '../../../common/cells';
import { groupCellsByParent } from './routeCells';

type TerritoryResponse = RouteResponse<'getTerritory'>;

/** The part of a response that lies under one parent cell. */
export interface SeasonTile extends TerritoryResponse {
  /** `cells`, and their aggregates up to the parent's own resolution. */
  cellsByResolution: ReadonlyMap<number, TerritoryCell[]>;
}

function aggregateCells(
  cells: TerritoryCell[],
  resolution: number,
): TerritoryCell[] {
  const parents = new Map<string, TerritoryCell>();
  for (const cell of cells) {
    const cellId = cellToParent(cell.cellId, resolution);
    const parent = parents.get(cellId) ?? {
      cellId,
      ownCount: 0,
      clubCount: 0,
      otherCount: 0,
    };
    parent.ownCount += cell.ownCount;
    parent.clubCount += cell.clubCount;
    parent.otherCount += cell.otherCount;
    parents.set(cellId, parent);
  }
  return [...parents.values()];
}

function aggregateAllResolutions(
  cells: TerritoryCell[],
  parentResolution: number,
): SeasonTile['cellsByResolution'] {
  const cellResolution = parentResolution + VIEWPORT_PARENT_DEPTH;
  const levels = new Map([[cellResolution, cells]]);
  for (
    let resolution = cellResolution - 1;
    resolution >= parentResolution;
    resolution--
  ) {
    levels.set(
      resolution,
      aggregateCells(levels.get(resolution + 1)!, resolution),
    );
  }
  return levels;
}

/** Splits one response into a tile for each of its `parentIds`. */
export function splitIntoTiles(
  parentIds: readonly string[],
  response: TerritoryResponse,
): SeasonTile[] {
  const parentResolution = getResolution(parentIds[0]!);
  const cellsByParent = new Map<string, TerritoryCell[]>(
    parentIds.map(parentId => [parentId, []]),
  );
  for (const cell of response.cells) {
    cellsByParent.get(cellToParent(cell.cellId, parentResolution))?.push(cell);
  }
  const lostIdsByParent = groupCellsByParent(
    response.lostCellIds,
    parentResolution,
  );
  return parentIds.map(parentId => {
    const cells = cellsByParent.get(parentId)!;
    return {
      ...response,
      cells,
      cellsByResolution: aggregateAllResolutions(cells, parentResolution),
      lostCellIds: lostIdsByParent.get(parentId) ?? [],
    };
  });
}
