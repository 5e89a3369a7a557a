import { getHexagonEdgeLengthAvg, UNITS } from 'h3-js';
import { CELL_RESOLUTION } from '../../../common/cells';
import type { MapViewport } from '../../shared/types/map';
import { clamp } from '../../shared/utils/numbers';
import { computeMetersPerPoint } from './mercator';

/** No part of a cell or of its children is more than this many average edges from its centre. */
const MAX_CELL_RADIUS_FACTOR = 1.25;

export function computeMaxCellRadiusM(resolution: number): number {
  return MAX_CELL_RADIUS_FACTOR * getHexagonEdgeLengthAvg(resolution, UNITS.m);
}

/**
 * Returns the average edge length of `resolution` in screen points, at the latitude of `viewport`
 * that is nearest to the equator, where the projection draws cells smallest.
 */
export function computeEdgeLength(
  { bounds, zoom }: MapViewport,
  resolution: number,
): number {
  const latitude = clamp(0, bounds.south, bounds.north);
  return (
    getHexagonEdgeLengthAvg(resolution, UNITS.m) /
    computeMetersPerPoint(latitude, zoom)
  );
}

/** Returns the finest resolution whose edges measure at least `minEdgeLength` points, or else 0. */
export function selectResolution(
  viewport: MapViewport,
  minEdgeLength: number,
): number {
  let resolution = CELL_RESOLUTION;
  while (
    resolution > 0 &&
    computeEdgeLength(viewport, resolution) < minEdgeLength
  ) {
    resolution--;
  }
  return resolution;
}
