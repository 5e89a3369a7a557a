import { getResolution } from 'h3-js';
import type { Bounds } from '../../../../common/geo';
import {
  createProjection,
  resolveCamera,
  type Projection,
} from '../../../domain/geometry/camera';
import {
  computeNarrowestBounds,
  getCellCenter,
} from '../../../domain/geometry/cellBounds';
import {
  computeEdgeLength,
  selectResolution,
} from '../../../domain/geometry/cellSize';
import type { Point } from '../../../domain/geometry/mercator';
import { groupCellsByParent } from '../../../domain/geometry/routeCells';
import { buildCellFeature } from '../../../shared/map/utils/mapFeatures';
import { projectFeature } from '../../../shared/map/utils/svgPaths';
import type { MapInsets } from '../../../shared/types/map';
import { mapInBatches } from '../../../shared/utils/mapInBatches';
import { yieldToEventLoop } from '../../../shared/utils/yieldToEventLoop';
import { CARD_SIZE } from './cardLayout';

export interface ProjectedTerritory {
  /** The drawn cells, of `resolution`. */
  cellIds: string[];
  /** SVG path data. */
  cellPath: string;
  bounds: Bounds;
  resolution: number;
  projection: Projection;
  /** One vertex of each cell. */
  cellPoints: Point[];
}

const SIZE = { width: CARD_SIZE.widthPx, height: CARD_SIZE.heightPx };
const MIN_EDGE_LENGTH_PX = 6;
/** A single cell is about 100 pixels wide. */
const MAX_ZOOM = 14;
const FIT_PADDING_PX = 16;
const BATCH_SIZE = 300;

/** Fits at least one cell inside `insetsPx`. Cells that would be illegible give way to their parents. */
export async function projectTerritory(
  cellIds: readonly string[],
  insetsPx: MapInsets,
): Promise<ProjectedTerritory> {
  const centers = await mapInBatches(cellIds, BATCH_SIZE, batch =>
    batch.map(getCellCenter),
  );
  const bounds = computeNarrowestBounds(centers)!;
  const fitBounds = (padding: number) =>
    resolveCamera(
      { bounds, padding, minZoom: 0, maxZoom: MAX_ZOOM },
      SIZE,
      insetsPx,
    );
  const viewport = { ...fitBounds(FIT_PADDING_PX), bounds };
  const resolution = Math.min(
    getResolution(cellIds[0]!),
    selectResolution(viewport, MIN_EDGE_LENGTH_PX),
  );
  // A parent extends up to two edges beyond the centre of a child.
  const overhangPx = 2 * computeEdgeLength(viewport, resolution);
  const projection = createProjection(
    fitBounds(FIT_PADDING_PX + overhangPx),
    SIZE,
  );

  await yieldToEventLoop();
  const drawnIds = [...groupCellsByParent(cellIds, resolution).keys()];
  const cells = await mapInBatches(drawnIds, BATCH_SIZE, batch =>
    batch.map(cellId => projectFeature(buildCellFeature(cellId), projection)),
  );
  return {
    cellIds: drawnIds,
    cellPath: cells.map(cell => cell.path).join(''),
    bounds,
    resolution,
    projection,
    cellPoints: cells.map(cell => cell.points[0]!),
  };
}
