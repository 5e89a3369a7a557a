import { cellToParent, getResolution } from 'h3-js';
import type { TerritoryCell } from '../../../common/api';
import { VIEWPORT_PARENT_DEPTH } from '../../../common/cells';

/** The held cells under one parent cell, keyed by resolution, down from the parent's own. */
export type SeasonTile = ReadonlyMap<number, TerritoryCell[]>;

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

function buildTile(
  cells: TerritoryCell[],
  parentResolution: number,
): SeasonTile {
  const cellResolution = parentResolution + VIEWPORT_PARENT_DEPTH;
  const tile = new Map([[cellResolution, cells]]);
  for (
    let resolution = cellResolution - 1;
    resolution >= parentResolution;
    resolution--
  ) {
    tile.set(resolution, aggregateCells(tile.get(resolution + 1)!, resolution));
  }
  return tile;
}

/** Splits the `cells` of one response into a tile for each of its `parentIds`. */
export function splitIntoTiles(
  parentIds: readonly string[],
  cells: TerritoryCell[],
): SeasonTile[] {
  const parentResolution = getResolution(parentIds[0]!);
  const cellsByParent = new Map<string, TerritoryCell[]>(
    parentIds.map(parentId => [parentId, []]),
  );
  for (const cell of cells) {
    cellsByParent.get(cellToParent(cell.cellId, parentResolution))?.push(cell);
  }
  return parentIds.map(parentId =>
    buildTile(cellsByParent.get(parentId)!, parentResolution),
  );
}
