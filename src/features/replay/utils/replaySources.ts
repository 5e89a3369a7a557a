import { selectRuns } from '../../../domain/statistics/splitRuns';
import { colors } from '../../../shared/constants/theme';
import { buildCellSource } from '../../../shared/map/utils/cellSource';
import { buildLineFeature } from '../../../shared/map/utils/mapFeatures';
import {
  buildEndpointSources,
  buildRouteLayers,
  buildStopSources,
  ROUTE_WIDTH,
} from '../../../shared/map/utils/routeSources';
import type { EntryRoute } from '../../../shared/types/history';
import type { MapSource } from '../../../shared/types/map';
import type { Keyframe } from './keyframes';
import { findReplayCells } from './replayCells';
import type { ReplayPath } from './replayPath';

function buildKeyframeLine(keyframes: readonly Keyframe[]) {
  return buildLineFeature(keyframes.map(keyframe => keyframe.coordinate));
}

/** Dark dashes over the route line make it look dashed, both ahead of the car and behind it. */
function buildGapSource(
  keyframes: readonly Keyframe[],
  wideningZoom: number,
): MapSource {
  return {
    id: 'replay-gaps',
    features: selectRuns(keyframes, keyframe => keyframe.trackPoint === null)
      .filter(run => run.length > 1)
      .map(buildKeyframeLine),
    layers: [
      {
        id: 'replay-gaps-dashes',
        type: 'line',
        color: colors.background,
        width: ROUTE_WIDTH + 1,
        wideningZoom,
        dashPattern: [1, 1.5],
      },
    ],
  };
}

/** Builds the cells, the route, its stops and its endpoints. They follow the map's progress value. */
export function buildReplaySources(
  { keyframes, cameras, routeFractions }: ReplayPath,
  { cellIds, legs }: EntryRoute,
): MapSource[] {
  // The pitch foreshortens lines, so they are wider under the chase camera than in the overview.
  const wideningZoom = Math.min(...cameras.map(camera => camera.zoom));
  const enteredCells = buildCellSource(
    'replay-entered-cells',
    findReplayCells(cellIds, keyframes).map(
      ({ cellId, entryKeyframeIndex }) => ({
        cellId,
        color: colors.ownCellColor,
        fillOpacity: 0.2,
        outlineOpacity: 0.8,
        progress: routeFractions[entryKeyframeIndex],
      }),
    ),
    { reveal: 'features' },
  );
  const allCells: MapSource = {
    ...enteredCells,
    id: 'replay-cells',
    layers: [
      {
        id: 'replay-cells-outline',
        type: 'line',
        color: colors.ownCellColor,
        opacity: 0.3,
        width: 1,
      },
    ],
  };
  const route: MapSource = {
    id: 'replay-route',
    features: [buildKeyframeLine(keyframes)],
    layers: [
      {
        id: 'replay-route-remaining',
        type: 'line',
        color: colors.textPrimary,
        opacity: 0.5,
        width: 2,
        wideningZoom,
      },
      ...buildRouteLayers('replay-route', wideningZoom).map(layer => ({
        ...layer,
        reveal: 'length' as const,
      })),
    ],
  };
  return [
    allCells,
    enteredCells,
    route,
    buildGapSource(keyframes, wideningZoom),
    ...buildStopSources(legs),
    ...buildEndpointSources(keyframes.map(keyframe => keyframe.coordinate)),
  ];
}
