import {
  baseLayers,
  buildLabelLayers,
} from '../../features/maps/utils/baseMapStyle';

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

/** Selects the features of a Mapbox Streets v8 layer whose `property` is one of `values`. */
function selectFeatures(
  sourceLayer: string,
  values: (string | number)[],
  property = 'class',
) {
  return {
    source: 'streets',
    'source-layer': sourceLayer,
    filter: ['match', ['get', property], values, true, false],
  };
}

const labelLayers = buildLabelLayers(
  'DIN Pro Medium',
  'Arial Unicode MS Regular',
);

/** Mapbox Streets data in the app's colours. */
export const DARK_STYLE_JSON = JSON.stringify({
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
    { ...baseLayers.borders, ...selectFeatures('admin', [0], 'admin_level') },
    { ...baseLayers.minorRoads, ...selectFeatures('road', MINOR_ROAD_CLASSES) },
    { ...baseLayers.majorRoads, ...selectFeatures('road', MAJOR_ROAD_CLASSES) },
    {
      ...labelLayers.districts,
      ...selectFeatures('place_label', ['settlement_subdivision']),
    },
    { ...labelLayers.cities, ...selectFeatures('place_label', ['settlement']) },
  ],
});
