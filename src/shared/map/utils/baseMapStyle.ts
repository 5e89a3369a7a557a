// The paint and layout of the dark base map, independent of the source of its data.
import { colors, mapColors } from '../../constants/theme';
import type { MapSource } from '../../types/map';
import { MARKER_LAYERS } from './pointSources';
import { interpolateByZoom } from './styleExpressions';

const DISTRICT_LABEL_LAYER_ID = 'district-labels';

const ROAD_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;

const LABEL_PAINT = {
  'text-color': colors.silver,
  'text-halo-color': colors.background,
  'text-halo-width': 1.5,
};

export const baseLayers = {
  land: {
    id: 'land',
    type: 'background',
    paint: { 'background-color': mapColors.land },
  },
  parks: { id: 'parks', type: 'fill', paint: { 'fill-color': mapColors.park } },
  water: {
    id: 'water',
    type: 'fill',
    paint: { 'fill-color': mapColors.water },
  },
  waterways: {
    id: 'waterways',
    type: 'line',
    paint: {
      'line-color': mapColors.water,
      'line-width': interpolateByZoom([10, 0.5], [17, 8]),
    },
  },
  borders: {
    id: 'borders',
    type: 'line',
    paint: { 'line-color': mapColors.majorRoad, 'line-width': 1 },
  },
  minorRoads: {
    id: 'minor-roads',
    type: 'line',
    minzoom: 9,
    layout: ROAD_LAYOUT,
    paint: {
      'line-color': mapColors.minorRoad,
      'line-width': interpolateByZoom([9, 0.2], [12, 0.8], [17, 9]),
    },
  },
  majorRoads: {
    id: 'major-roads',
    type: 'line',
    layout: ROAD_LAYOUT,
    paint: {
      'line-color': mapColors.majorRoad,
      'line-width': interpolateByZoom([6, 0.4], [12, 1.6], [17, 14]),
    },
  },
} as const;

/** `fontNames` must exist in the style's glyphs. Features need a `name` property. */
export function buildLabelLayers(fontNames: string[], isVisible: boolean) {
  const layout = {
    'text-field': '{name}',
    'text-font': fontNames,
    visibility: isVisible ? 'visible' : 'none',
  } as const;
  return {
    streets: {
      id: 'street-labels',
      type: 'symbol',
      minzoom: 14,
      paint: { ...LABEL_PAINT, 'text-color': colors.textSecondary },
      layout: {
        ...layout,
        'text-size': 12,
        'text-padding': 16,
        'symbol-placement': 'line',
        'text-pitch-alignment': 'viewport',
      },
    },
    districts: {
      id: DISTRICT_LABEL_LAYER_ID,
      type: 'symbol',
      minzoom: 10.3,
      paint: LABEL_PAINT,
      layout: {
        ...layout,
        'text-size': 12,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.08,
        'text-padding': 48,
      },
    },
    cities: {
      id: 'city-labels',
      type: 'symbol',
      paint: LABEL_PAINT,
      layout: {
        ...layout,
        'text-size': 14,
        'text-padding': 24,
        'text-anchor': 'top',
        'text-radial-offset': 0.6,
      },
    },
  } as const;
}

/** Returns the layer to insert `sources[index]` below. Place names cover cells, but not routes. */
export function findUpperLayerId(
  sources: readonly MapSource[],
  index: number,
): string {
  const isAtOrBelowFill = sources
    .slice(index)
    .some(({ layers }) => layers.some(layer => layer.type === 'fill'));
  return isAtOrBelowFill ? DISTRICT_LABEL_LAYER_ID : MARKER_LAYERS[0].id;
}
