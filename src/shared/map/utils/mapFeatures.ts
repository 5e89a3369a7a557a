import type { GeoJsonProperties, Position } from 'geojson';
import { cellToBoundary } from 'h3-js';
import { wrapDegrees, type Coordinate } from '../../../../common/geo';
import type { MapFeature } from '../../types/map';

/** Consecutive longitudes differ by at most 180°, so no edge runs the long way round the world. */
function convertToContinuousPositions(path: readonly Coordinate[]): Position[] {
  let longitude = path[0]?.longitude ?? 0;
  return path.map(coordinate => {
    longitude += wrapDegrees(coordinate.longitude - longitude);
    return [longitude, coordinate.latitude];
  });
}

export function buildPointFeature(
  { latitude, longitude }: Coordinate,
  properties: GeoJsonProperties = {},
): MapFeature {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Point', coordinates: [longitude, latitude] },
  };
}

/** `path` needs at least 2 coordinates. */
export function buildLineFeature(path: readonly Coordinate[]): MapFeature {
  return {
    type: 'Feature',
    properties: {},
    geometry: {
      type: 'LineString',
      coordinates: convertToContinuousPositions(path),
    },
  };
}

/** `outline` does not repeat its first coordinate. */
export function buildPolygonFeature(
  outline: readonly Coordinate[],
  properties: GeoJsonProperties = {},
): MapFeature {
  const ring = convertToContinuousPositions(outline);
  ring.push(ring[0]!);
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
}

/** `cellId` may have any resolution. */
export function buildCellFeature(
  cellId: string,
  properties: GeoJsonProperties = {},
): MapFeature {
  const outline = cellToBoundary(cellId).map(vertex => ({
    latitude: vertex[0],
    longitude: vertex[1],
  }));
  return buildPolygonFeature(outline, properties);
}
