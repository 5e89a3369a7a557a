import type { FeatureCollection, Polygon } from 'geojson';
import type { Bounds } from '../../../common/geo';

/** The extent of the street data in dev/basemap. */
const EXTENT: Bounds = {
  west: -56.33789,
  south: -34.9575,
  east: -55.98633,
  north: -34.8138,
};
const FADE_STRIP_COUNT = 16;
const FADE_STRIP_HEIGHT_DEG = 0.002;

function buildRectangle({ west, south, east, north }: Bounds): Polygon {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

export const STREET_EXTENT = buildRectangle(EXTENT);

/** Strips with an `opacity` property, which fade the streets out toward the data's northern edge. */
export const EDGE_FADE_STRIPS: FeatureCollection = {
  type: 'FeatureCollection',
  features: Array.from({ length: FADE_STRIP_COUNT }, (_, index) => {
    const north = EXTENT.north - index * FADE_STRIP_HEIGHT_DEG;
    return {
      type: 'Feature',
      properties: { opacity: (1 - index / FADE_STRIP_COUNT) ** 1.5 },
      geometry: buildRectangle({
        ...EXTENT,
        north,
        south: north - FADE_STRIP_HEIGHT_DEG,
      }),
    };
  }),
};
