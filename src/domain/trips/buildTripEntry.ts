import type { DriveStatistics } from '../../shared/types/driveStatistics';
import type { DriveEntry, TripEntry } from '../../shared/types/history';
import { sumNumbers } from '../../shared/utils/numbers';

type TripFields = Pick<TripEntry, 'id' | 'name' | 'thumbnail' | 'cellCount'>;

/** As in a drive, estimated starts do not count toward the average. */
function computeAverageSpeedMps(drives: readonly DriveEntry[]): number | null {
  const movingS = sumNumbers(
    drives.map(drive => drive.movingS - (drive.estimatedStart?.durationS ?? 0)),
  );
  const distanceM = sumNumbers(
    drives.map(
      drive => drive.distanceM - (drive.estimatedStart?.distanceM ?? 0),
    ),
  );
  return movingS > 0 ? distanceM / movingS : null;
}

/** A statistic covers the drives that measured it, and is null if none did. */
function combineStatistics(drives: readonly DriveEntry[]): DriveStatistics {
  function combineValues(
    name: keyof DriveStatistics,
    combine: (values: number[]) => number,
  ) {
    const values = drives.flatMap(drive => drive[name] ?? []);
    return values.length > 0 ? combine(values) : null;
  }
  const computeSum = (name: keyof DriveStatistics) =>
    combineValues(name, sumNumbers);
  const computeMaximum = (name: keyof DriveStatistics) =>
    combineValues(name, values => Math.max(...values));

  return {
    distanceM: computeSum('distanceM')!,
    durationS: computeSum('durationS')!,
    movingS: computeSum('movingS')!,
    stoppedS: computeSum('stoppedS'),
    stops: computeSum('stops'),
    topSpeedMps: computeMaximum('topSpeedMps'),
    avgSpeedMps: computeAverageSpeedMps(drives),
    elevGainM: computeSum('elevGainM'),
    elevLossM: computeSum('elevLossM'),
    maxAltM: computeMaximum('maxAltM'),
    maxClimbPct: computeMaximum('maxClimbPct'),
    maxDescentPct: computeMaximum('maxDescentPct'),
    brakes: computeSum('brakes'),
    leftTurns: computeSum('leftTurns'),
    rightTurns: computeSum('rightTurns'),
    laneChanges: computeSum('laneChanges'),
    gapDistanceM: computeSum('gapDistanceM')!,
    gapDurationS: computeSum('gapDurationS')!,
  };
}

/** `drives` are oldest first, and not empty. */
export function buildTripEntry(
  trip: TripFields,
  drives: DriveEntry[],
): TripEntry {
  const { startedAtMs, utcOffsetMinutes, day, startPlace, startName } =
    drives[0]!;
  const { endedAtMs, endName } = drives.at(-1)!;
  return {
    ...trip,
    ...combineStatistics(drives),
    type: 'trip',
    drives,
    startedAtMs,
    endedAtMs,
    utcOffsetMinutes,
    day,
    startPlace,
    startName,
    endName,
    newCellCount: sumNumbers(drives.map(drive => drive.newCellCount)),
  };
}
