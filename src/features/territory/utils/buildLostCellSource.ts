import { cellToBoundary, cellToLatLng } from 'h3-js';
import { wrapDegrees } from '../../../../common/geo';
import { computeEdgeLength } from '../../../domain/geometry/cellSize';
import { buildPolygonFeature } from '../../../shared/map/utils/mapFeatures';
import type {
  MapFeature,
  MapSource,
  MapViewport,
} from '../../../shared/types/map';
import { yieldToEventLoop } from '../../../shared/utils/yieldToEventLoop';
import { LOST_CELL_STYLE } from './cellStyles';
import { CELLS_PER_TASK } from './territorySources';

export const LOST_CELL_SOURCE_ID = 'lost-cells';

const OUTLINE_WIDTH_PER_EDGE_LENGTH = 0.15;
const MAX_OUTLINE_WIDTH = 3;

function buildInsetFeature(cellId: string): MapFeature {
  const { scale } = LOST_CELL_STYLE;
  const [centerLatitude, centerLongitude] = cellToLatLng(cellId);
  const outline = cellToBoundary(cellId).map(([latitude, longitude]) => ({
    latitude: centerLatitude + scale * (latitude - centerLatitude),
    longitude:
      centerLongitude + scale * wrapDegrees(longitude - centerLongitude),
  }));
  return buildPolygonFeature(outline, { cellId });
}

/** The outlines are inset, because neighbouring cells share their edges. */
export async function buildLostCellSource(
  cellIds: readonly string[],
  cellResolution: number,
  viewport: MapViewport,
): Promise<MapSource> {
  const features: MapFeature[] = [];
  for (let index = 0; index < cellIds.length; index += CELLS_PER_TASK) {
    await yieldToEventLoop();
    features.push(
      ...cellIds.slice(index, index + CELLS_PER_TASK).map(buildInsetFeature),
    );
  }
  const edgeLength = computeEdgeLength(viewport, cellResolution);
  return {
    id: LOST_CELL_SOURCE_ID,
    features,
    layers: [
      {
        id: `${LOST_CELL_SOURCE_ID}-fill`,
        type: 'fill',
        color: LOST_CELL_STYLE.fillColor,
        opacity: 0.85,
      },
      {
        id: `${LOST_CELL_SOURCE_ID}-outline`,
        type: 'line',
        color: LOST_CELL_STYLE.outlineColor,
        width: Math.min(
          MAX_OUTLINE_WIDTH,
          edgeLength * OUTLINE_WIDTH_PER_EDGE_LENGTH,
        ),
      },
    ],
  };
}
