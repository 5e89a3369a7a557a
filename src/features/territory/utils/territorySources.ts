import { computeEdgeLength } from '../../../domain/geometry/cellSize';
import { groupCellsByParent } from '../../../domain/geometry/routeCells';
import { colors } from '../../../shared/constants/theme';
import {
  buildCellSource,
  type StyledCell,
} from '../../../shared/map/utils/cellSource';
import type { MapSource, MapViewport } from '../../../shared/types/map';
import { yieldToEventLoop } from '../../../shared/utils/yieldToEventLoop';

export interface TerritorySource extends MapSource {
  cellResolution: number;
  /** The index in `features` of each drawn cell. */
  indexByCellId: ReadonlyMap<string, number>;
}

export const TERRITORY_SOURCE_ID = 'territory';
export const SELECTION_SOURCE_ID = 'selected-cell';
export const NEW_CELL_SOURCE_ID = 'new-cells';

/** Computing all outlines in one task would delay touches. */
export const CELLS_PER_TASK = 300;
const OUTLINE_WIDTH_PER_EDGE_LENGTH = 0.14;
const MAX_OUTLINE_WIDTH = 1.1;
const SELECTION_STYLE = {
  color: colors.textPrimary,
  fillOpacity: 0.22,
  outlineOpacity: 1,
};
const SELECTION_OUTLINE_WIDTH = 2.5;
const NEW_CELL_STYLE = {
  color: colors.success,
  fillOpacity: 0.65,
  outlineOpacity: 1,
};

/** Yields to the event loop between chunks of `cells`, which all have `cellResolution`. */
export async function buildTerritorySource(
  cells: readonly StyledCell[],
  cellResolution: number,
  viewport: MapViewport,
): Promise<TerritorySource> {
  const outlineWidth = Math.min(
    MAX_OUTLINE_WIDTH,
    computeEdgeLength(viewport, cellResolution) * OUTLINE_WIDTH_PER_EDGE_LENGTH,
  );
  const buildChunk = (startIndex: number) =>
    buildCellSource(
      TERRITORY_SOURCE_ID,
      cells.slice(startIndex, startIndex + CELLS_PER_TASK),
      { outlineWidth },
    );

  const source = buildChunk(0);
  while (source.features.length < cells.length) {
    await yieldToEventLoop();
    source.features.push(...buildChunk(source.features.length).features);
  }
  return {
    ...source,
    cellResolution,
    indexByCellId: new Map(cells.map((cell, index) => [cell.cellId, index])),
  };
}

export function buildSelectionSource(cellId: string): MapSource {
  return buildCellSource(
    SELECTION_SOURCE_ID,
    [{ cellId, ...SELECTION_STYLE }],
    { outlineWidth: SELECTION_OUTLINE_WIDTH },
  );
}

/**
 * Moves the drawn cells that contain one of `newCellIds` to a second source, which `setProgress`
 * reveals in the order of `newCellIds`.
 */
export function splitNewCells(
  source: TerritorySource,
  newCellIds: readonly string[],
): MapSource[] {
  const newIndexes = new Set(
    [...groupCellsByParent(newCellIds, source.cellResolution).keys()].flatMap(
      cellId => source.indexByCellId.get(cellId) ?? [],
    ),
  );
  const newFeatures = [...newIndexes].map((featureIndex, revealIndex) => {
    const feature = source.features[featureIndex]!;
    const progress = (revealIndex + 1) / newIndexes.size;
    return {
      ...feature,
      properties: { ...feature.properties, ...NEW_CELL_STYLE, progress },
    };
  });
  return [
    {
      ...source,
      features: source.features.filter((_, index) => !newIndexes.has(index)),
    },
    {
      ...buildCellSource(NEW_CELL_SOURCE_ID, [], { reveal: 'features' }),
      features: newFeatures,
    },
  ];
}
