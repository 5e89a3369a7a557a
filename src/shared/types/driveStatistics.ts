import type { Coordinate } from '../../../common/geo';

/** A null statistic was not measured. */
export interface DriveStatistics {
  distanceM: number;
  durationS: number;
  movingS: number;
  stoppedS: number | null;
  stops: number | null;
  topSpeedMps: number | null;
  avgSpeedMps: number | null;
  elevGainM: number | null;
  elevLossM: number | null;
  maxAltM: number | null;
  maxClimbPct: number | null;
  /** A positive number. */
  maxDescentPct: number | null;
  brakes: number | null;
  leftTurns: number | null;
  rightTurns: number | null;
  laneChanges: number | null;
  /** Straight-line length of the GPS gaps, which `distanceM` excludes. */
  gapDistanceM: number;
  gapDurationS: number;
}

export type DriveEventType =
  'left_turn' | 'right_turn' | 'brake' | 'lane_change' | 'stop';

export interface DriveEvent extends Coordinate {
  type: DriveEventType;
  timestampMs: number;
}

export interface ElevationPoint extends Coordinate {
  /** Distance from the start of the drive, excluding gaps. */
  distanceM: number;
  altitudeM: number;
}
