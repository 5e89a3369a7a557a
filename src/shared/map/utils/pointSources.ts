import type { Coordinate } from '../../../../common/geo';
import { colors } from '../../constants/theme';
import type { CircleLayer, MapSource } from '../../types/map';
import { buildPointFeature } from './mapFeatures';

export const MARKER_RADIUS = 18;

export const MARKER_LAYERS = [
  {
    id: 'marker-halo',
    type: 'circle',
    radius: MARKER_RADIUS,
    color: colors.accent,
    opacity: 0.25,
  },
  {
    id: 'marker-core',
    type: 'circle',
    radius: 6,
    color: colors.accent,
    stroke: { color: colors.textPrimary, width: 3 },
  },
] as const satisfies CircleLayer[];

/** Builds the position marker that `MapViewHandle.setMarker` moves. */
export function buildMarkerSource(coordinate: Coordinate | null): MapSource {
  return {
    id: 'marker',
    features: coordinate ? [buildPointFeature(coordinate)] : [],
    layers: MARKER_LAYERS,
  };
}

/** Builds one dot per event, such as a turn or a stop. */
export function buildEventSource(
  events: readonly Coordinate[],
  color: string = colors.warning,
): MapSource {
  return {
    id: 'events',
    features: events.map(event => buildPointFeature(event)),
    layers: [
      { id: 'events-halo', type: 'circle', radius: 12, color, opacity: 0.2 },
      {
        id: 'events-core',
        type: 'circle',
        radius: 5,
        color,
        stroke: { color: colors.background, width: 2 },
      },
    ],
  };
}
