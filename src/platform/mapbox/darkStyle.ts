import {
  baseLayers,
  buildLabelLayers,
} from '../../shared/map/utils/baseMapStyle';

const LABEL_FONTS = ['DIN Pro Medium', 'Arial Unicode MS Regular'];
const PARK_CLASSES = ['park', 'grass', 'wood', 'scrub', 'cemetery', 'pitch'];
const MAJOR_ROAD_CLASSES = ['motorway', 'trunk', 'primary', 'secondary'];
const MINOR_ROAD_CLASSES = [
  'motorway_link',
  'trunk_link',
  'primary_link',
  'secondary_link',
  'tertiary',
  'tertiary_link',
  'street',
  'street_limited',
  'service',
  'track',
];

/** Selects the national land borders that are the same in every worldview. */
const LAND_BORDER_FILTER = [
  'all',
  ['==', ['get', 'admin_level'], 0],
  ['==', ['get', 'maritime'], 'false'],
  ['==', ['get', 'worldview'], 'all'],
];

/** Selects the features of a Mapbox Streets v8 layer whose class is one of `classes`. */
function selectFeatures(sourceLayer: string, classes: string[]) {
  return {
    source: 'streets',
    'source-layer': sourceLayer,
    filter: ['match', ['get', 'class'], classes, true, false],
  };
}

/** Returns a style that draws Mapbox Streets data in the app's colours. */
export function buildDarkStyleJson(hasLabels: boolean): string {
  const labelLayers = buildLabelLayers(LABEL_FONTS, hasLabels);
  return JSON.stringify({
    version: 8,
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    sources: {
      streets: { type: 'vector', url: 'mapbox://mapbox.mapbox-streets-v8' },
    },
    layers: [
      baseLayers.land,
      { ...baseLayers.parks, ...selectFeatures('landuse', PARK_CLASSES) },
      { ...baseLayers.water, source: 'streets', 'source-layer': 'water' },
      {
        ...baseLayers.waterways,
        ...selectFeatures('waterway', ['river', 'canal']),
      },
      {
        ...baseLayers.borders,
        source: 'streets',
        'source-layer': 'admin',
        filter: LAND_BORDER_FILTER,
      },
      {
        ...baseLayers.minorRoads,
        ...selectFeatures('road', MINOR_ROAD_CLASSES),
      },
      {
        ...baseLayers.majorRoads,
        ...selectFeatures('road', MAJOR_ROAD_CLASSES),
      },
      {
        ...labelLayers.streets,
        ...selectFeatures('road', [
          ...MAJOR_ROAD_CLASSES,
          'tertiary',
          'street',
        ]),
      },
      {
        ...labelLayers.districts,
        ...selectFeatures('place_label', ['settlement_subdivision']),
      },
      {
        ...labelLayers.cities,
        ...selectFeatures('place_label', ['settlement']),
      },
    ],
  });
}
