import {
  getEffectiveZoneSize,
  listPrivacyZones,
  listZoneCellIds,
  type PrivacyZone,
  type ZoneSettings,
} from '../../../domain/places/privacyZones';
import { colors } from '../../../shared/constants/theme';
import { buildCellSource } from '../../../shared/map/utils/cellSource';
import {
  buildPointFeature,
  buildPolygonFeature,
} from '../../../shared/map/utils/mapFeatures';
import type { MapLayer, MapSource } from '../../../shared/types/map';
import type { Place } from '../../../shared/types/place';
import { computeZoneOutline } from './placeGeometry';
import { ZONE_COLORS } from './placeLabels';

export const MAX_DRAWN_PLACE_COUNT = 60;
export const ZONE_SOURCE_ID = 'zones';
export const PLACE_SOURCE_ID = 'places';

const ZONE_LAYERS: MapLayer[] = [
  { id: 'zones-fill', type: 'fill', color: colors.success, opacity: 0.14 },
  {
    id: 'zones-outline',
    type: 'line',
    color: colors.success,
    opacity: 0.7,
    width: 1.25,
  },
];

const PLACE_DOT_LAYER: MapLayer = {
  id: 'places-dot',
  type: 'circle',
  radius: 3,
  color: { property: 'color' },
};

const HIGHLIGHT_LAYERS: MapLayer[] = [
  {
    id: 'highlighted-places-halo',
    type: 'circle',
    radius: 16,
    color: { property: 'color' },
    opacity: 0.25,
  },
  {
    id: 'highlighted-places-core',
    type: 'circle',
    radius: 5,
    color: { property: 'color' },
    stroke: { color: colors.textPrimary, width: 2.5 },
  },
];

const ZONE_CELL_STYLE = {
  color: colors.success,
  fillOpacity: 0.1,
  outlineOpacity: 0.35,
};

/** Builds the zones and the dots of `places`, in drawing order. */
export function buildPlaceSources(
  places: readonly Place[],
  settings: ZoneSettings,
  isHighlighted: (place: Place) => boolean,
): MapSource[] {
  const buildDot = (place: Place) =>
    buildPointFeature(place, {
      color: colors[ZONE_COLORS[getEffectiveZoneSize(place, settings)]],
    });
  return [
    {
      id: ZONE_SOURCE_ID,
      features: listPrivacyZones(places, settings).map(zone =>
        buildPolygonFeature(computeZoneOutline(zone)),
      ),
      layers: ZONE_LAYERS,
    },
    {
      id: PLACE_SOURCE_ID,
      features: places.map(buildDot),
      layers: [PLACE_DOT_LAYER],
    },
    {
      id: 'highlighted-places',
      features: places.filter(isHighlighted).map(buildDot),
      layers: HIGHLIGHT_LAYERS,
    },
  ];
}

/** Builds the cells whose centre is in one of `zones`. */
export function buildZoneCellSource(zones: readonly PrivacyZone[]): MapSource {
  const cellIds = zones.flatMap(listZoneCellIds);
  return buildCellSource(
    'zone-cells',
    cellIds.map(cellId => ({ cellId, ...ZONE_CELL_STYLE })),
  );
}
