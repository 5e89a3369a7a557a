import { offsetCoordinate } from '../../common/geo';
import type { SimulatedDrive } from '../../dev/simulation/simulatedDrive';
import {
  buildReplay,
  type Replay,
} from '../../src/features/replay/utils/buildReplay';
import { analyzeDrive } from '../../src/features/statistics/utils/analyzeDrive';
import { computeRouteCells } from '../../src/features/statistics/utils/route/computeRouteCells';

const DRIFT_RADIUS_M = 5;

export function buildTestReplay({ trackPoints }: SimulatedDrive): Replay {
  return buildReplay({
    trackPoints,
    cellIds: computeRouteCells(trackPoints),
    elevationProfile: analyzeDrive(trackPoints, []).elevationProfile,
  })!;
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
