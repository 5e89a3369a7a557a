import { gridDiskDistances, latLngToCell } from 'h3-js';
import type { Coordinate } from '../../../../common/geo';
import { computeEdgeLength } from '../../../domain/geometry/cellSize';
import { sizes } from '../../../shared/constants/theme';
import type { MapViewport } from '../../../shared/types/map';
import type { TerritorySource } from './territorySources';

const TOUCH_RADIUS = sizes.touchTarget / 2;
/** Limits the search while the source still has the resolution of a much higher zoom. */
const MAX_RING_COUNT = 4;

/**
 * Returns the nearest drawn cell within TOUCH_RADIUS of the coordinate, or else the cell that
 * contains the coordinate. The result has the source's `cellResolution`.
 */
export function findPressedCell(
  { cellResolution, indexByCellId }: TerritorySource,
  { latitude, longitude }: Coordinate,
  viewport: MapViewport,
): string {
  const cellWidth = Math.sqrt(3) * computeEdgeLength(viewport, cellResolution);
  const ringCount = Math.min(
    MAX_RING_COUNT,
    Math.floor(TOUCH_RADIUS / cellWidth),
  );
  const containingId = latLngToCell(latitude, longitude, cellResolution);
  return (
    gridDiskDistances(containingId, ringCount)
      .flat()
      .find(cellId => indexByCellId.has(cellId)) ?? containingId
  );
}
