import { offsetCoordinate } from '../../common/geo';
import type { SimulatedDrive } from '../../dev/simulation/simulatedDrive';
import { computeRouteCells } from '../../src/domain/geometry/computeRouteCells';
import { DEFAULT_GAP_THRESHOLD_MS } from '../../src/domain/geometry/splitTrack';
import { analyzeDrive } from '../../src/domain/statistics/analyzeDrive';
import { joinRoutes } from '../../src/domain/trips/joinRoutes';
import type { Replay } from '../../src/features/replay/utils/buildReplay';
import { buildKeyframes } from '../../src/features/replay/utils/keyframes';
import {
  buildReplayPath,
  type ReplayPath,
} from '../../src/features/replay/utils/replayPath';
import { buildReplaySources } from '../../src/features/replay/utils/replaySources';
import {
  appendLeg,
  createTimeline,
} from '../../src/features/replay/utils/timeline';
import type { EntryRoute } from '../../src/shared/types/history';

const DRIFT_RADIUS_M = 5;

/** Builds the same path as `buildReplay`, in one task. */
export function buildTestReplayPath(route: EntryRoute): ReplayPath {
  const timeline = createTimeline();
  route.legs.forEach(leg => appendLeg(timeline, leg));
  return buildReplayPath(buildKeyframes(timeline), route.elevationProfile);
}

export function buildTestReplay({ trackPoints }: SimulatedDrive): Replay {
  const { elevationProfile } = analyzeDrive(trackPoints);
  const route = joinRoutes([
    {
      estimatedStart: null,
      gapThresholdMs: DEFAULT_GAP_THRESHOLD_MS,
      trackPoints,
      elevationProfile,
      cellIds: computeRouteCells(trackPoints),
      newCellIds: [],
      events: [],
    },
  ]);
  const path = buildTestReplayPath(route);
  return {
    ...path,
    sources: buildReplaySources(path, route),
  };
}

/** Moves the fixes of each stop in circles around the car. */
export function addParkedDrift(drive: SimulatedDrive): SimulatedDrive {
  const trackPoints = drive.trackPoints.map((point, index) =>
    point.speedMps > 0
      ? point
      : {
          ...point,
          ...offsetCoordinate(
            point,
            DRIFT_RADIUS_M * Math.sin(index),
            DRIFT_RADIUS_M * Math.cos(index),
          ),
        },
  );
  return { ...drive, trackPoints };
}
