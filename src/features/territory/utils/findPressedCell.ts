import {
  getHexagonEdgeLengthAvg,
  gridDiskDistances,
  latLngToCell,
  UNITS,
} from 'h3-js';
import type { Coordinate } from '../../../../common/geo';
import { sizes } from '../../../shared/constants/theme';
import { computeMetersPerPoint } from '../../maps/utils/mercator';
import type { TerritorySource } from './territorySources';

/** Limits the search while `source` still has the resolution of a much higher zoom. */
const MAX_RING_COUNT = 4;

/**
 * Returns the nearest drawn cell within half a touch target of `coordinate`, or else the cell that
 * contains `coordinate`. The result has the resolution of `source`.
 */
export function findPressedCell(
  { cellResolution, indexByCellId }: TerritorySource,
  { latitude, longitude }: Coordinate,
  zoom: number,
): string {
  const touchRadiusM =
    (sizes.touchTarget / 2) * computeMetersPerPoint(latitude, zoom);
  const cellWidthM =
    Math.sqrt(3) * getHexagonEdgeLengthAvg(cellResolution, UNITS.m);
  const ringCount = Math.min(
    MAX_RING_COUNT,
    Math.floor(touchRadiusM / cellWidthM),
  );
  const containingId = latLngToCell(latitude, longitude, cellResolution);
  return (
    gridDiskDistances(containingId, ringCount)
      .flat()
      .find(cellId => indexByCellId.has(cellId)) ?? containingId
  );
}
