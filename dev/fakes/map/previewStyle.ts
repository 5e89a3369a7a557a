import type { FilterSpecification, StyleSpecification } from 'maplibre-gl';
import labelFontUrl from '../../../src/shared/assets/fonts/Barlow-SemiBold.ttf?url';
import { fonts, mapColors } from '../../../src/shared/constants/theme';
import {
  baseLayers,
  buildLabelLayers,
} from '../../../src/shared/map/utils/baseMapStyle';
import type { MapViewProps } from '../../../src/shared/types/map';
import greenUrl from '../../basemap/green.geojson?url';
import placesUrl from '../../basemap/places.geojson?url';
import roadsUrl from '../../basemap/roads.geojson?url';
import waterUrl from '../../basemap/water.geojson?url';
import { buildCountryOutlines } from './countryOutlines';
import { EDGE_FADE_STRIPS, STREET_EXTENT } from './streetExtent';

/** Initially empty. It receives the largest cities of the current view. */
export const CITY_SOURCE_ID = 'cities';

const MIN_STREET_ZOOM = 8;
const MAJOR_ROAD_CLASSES = ['motorway', 'trunk', 'primary', 'secondary'];

function filterByClass(...classes: string[]): FilterSpecification {
  return ['in', ['get', 'class'], ['literal', classes]];
}

/** Builds the dark map from local files: Montevideo's streets over the outlines of all countries. */
export function buildPreviewStyle({
  styleName,
  hasLabels,
}: Pick<MapViewProps, 'styleName' | 'hasLabels'>): StyleSpecification {
  const labelLayers = buildLabelLayers([fonts.semiBold], hasLabels);
  const streetLabelLayer = buildLabelLayers(
    [fonts.semiBold],
    hasLabels && styleName === 'dark',
  ).streets;
  const land = {
    type: 'fill',
    paint: { 'fill-color': mapColors.land, 'fill-antialias': false },
  } as const;
  const streetLevel = { minzoom: MIN_STREET_ZOOM };
  return {
    version: 8,
    'font-faces': { [fonts.semiBold]: labelFontUrl },
    transition: { duration: 0 },
    sky: {
      'sky-color': mapColors.sky,
      'horizon-color': mapColors.horizon,
      'fog-color': mapColors.sky,
      'sky-horizon-blend': 0.5,
      'horizon-fog-blend': 0.6,
    },
    sources: {
      countries: {
        type: 'geojson',
        data: buildCountryOutlines(),
        maxzoom: MIN_STREET_ZOOM,
      },
      extent: { type: 'geojson', data: STREET_EXTENT },
      'edge-fade': { type: 'geojson', data: EDGE_FADE_STRIPS },
      [CITY_SOURCE_ID]: {
        type: 'geojson',
        data: { type: 'FeatureCollection', features: [] },
      },
      green: { type: 'geojson', data: greenUrl, maxzoom: 14 },
      water: { type: 'geojson', data: waterUrl, maxzoom: 14 },
      roads: { type: 'geojson', data: roadsUrl, maxzoom: 14 },
      places: { type: 'geojson', data: placesUrl, maxzoom: 14 },
    },
    layers: [
      {
        id: 'ocean',
        type: 'background',
        paint: { 'background-color': mapColors.water },
      },
      { ...land, id: 'countries', source: 'countries' },
      { ...baseLayers.borders, source: 'countries', maxzoom: MIN_STREET_ZOOM },
      { ...land, ...streetLevel, id: 'extent', source: 'extent' },
      { ...baseLayers.parks, ...streetLevel, source: 'green' },
      {
        ...baseLayers.water,
        ...streetLevel,
        source: 'water',
        filter: filterByClass('sea', 'water', 'riverbank'),
      },
      {
        ...baseLayers.waterways,
        ...streetLevel,
        source: 'water',
        filter: filterByClass('river', 'canal'),
      },
      { ...baseLayers.minorRoads, source: 'roads' },
      {
        ...baseLayers.majorRoads,
        ...streetLevel,
        source: 'roads',
        filter: filterByClass(...MAJOR_ROAD_CLASSES),
      },
      {
        ...land,
        ...streetLevel,
        id: 'edge-fade',
        source: 'edge-fade',
        paint: { ...land.paint, 'fill-opacity': ['get', 'opacity'] },
      },
      {
        ...streetLabelLayer,
        source: 'roads',
        filter: filterByClass(...MAJOR_ROAD_CLASSES, 'tertiary'),
      },
      {
        ...labelLayers.districts,
        source: 'places',
        filter: filterByClass('suburb'),
      },
      {
        ...labelLayers.cities,
        source: CITY_SOURCE_ID,
        maxzoom: labelLayers.districts.minzoom,
      },
    ],
  };
}
