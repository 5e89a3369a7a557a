import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { findLargestCitiesInBounds } from '../../../common/cities';
import { wrapDegrees } from '../../../common/geo';
import { buildPointFeature } from '../../../src/shared/map/utils/mapFeatures';
import { logRejection } from '../../../src/shared/utils/logError';
import { CITY_SOURCE_ID } from './previewStyle';

const CITY_COUNT = 100;

async function updateCitySource(map: MapLibreMap): Promise<void> {
  const bounds = map.getBounds();
  const west = wrapDegrees(bounds.getWest());
  const east = west + bounds.getEast() - bounds.getWest();
  const cities = await findLargestCitiesInBounds(
    { west, south: bounds.getSouth(), east, north: bounds.getNorth() },
    CITY_COUNT,
  );
  await map.getSource<GeoJSONSource>(CITY_SOURCE_ID)?.setData({
    type: 'FeatureCollection',
    features: cities.map(city => buildPointFeature(city, { name: city.name })),
  });
}

/** Labels the largest cities of the view, now and after each camera movement. */
export function showCityLabels(map: MapLibreMap): void {
  const updateLabels = () =>
    logRejection('Updating city labels', updateCitySource(map));
  updateLabels();
  map.on('moveend', updateLabels);
}
