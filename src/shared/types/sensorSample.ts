import type { Coordinate } from '../../../common/geo';

/** Device axes with Android's signs: gravity is [0, 0, 9.81] when the screen faces up. */
export type Vector3 = readonly [x: number, y: number, z: number];

interface TimestampedSample {
  /** Unix time. Within a capture it advances with a monotonic clock, not with the wall clock. */
  timestampMs: number;
}

/** A null field was not measured. */
export interface LocationSample extends TimestampedSample, Coordinate {
  type: 'location';
  altitudeM: number | null;
  speedMps: number | null;
  headingDeg: number | null;
  accuracyM: number | null;
}

export const ACTIVITY_TYPES = [
  'in_vehicle',
  'walking',
  'running',
  'cycling',
  'still',
  'unknown',
] as const;

export interface ActivitySample extends TimestampedSample {
  type: 'activity';
  activity: (typeof ACTIVITY_TYPES)[number];
  confidence: 'low' | 'medium' | 'high';
}

export interface MotionSample extends TimestampedSample {
  type: 'motion';
  /** Excludes gravity. */
  accelerationMps2: Vector3;
  gravityMps2: Vector3;
  rotationRateRadS: Vector3;
}

/** Journaled every 10 s during a capture, so that time advances without fixes. */
export interface HeartbeatSample extends TimestampedSample {
  type: 'heartbeat';
}

/** Journaled at the start of a capture and whenever a field changes during it. */
export interface DeviceStateSample extends TimestampedSample {
  type: 'device_state';
  isBatterySaverOn: boolean;
  isLocationEnabled: boolean;
  hasLocationPermission: boolean;
}

export interface CaptureStartedSample extends TimestampedSample {
  type: 'capture_started';
  /** `recovery` resumes a capture that process death interrupted. */
  trigger: 'automatic' | 'manual' | 'recovery';
  /** For an automatic capture, the last fix on which the geofence was centred. */
  geofenceCenter?: LocationSample;
}

export interface CaptureStoppedSample extends TimestampedSample {
  type: 'capture_stopped';
  /**
   * `user` and `recorder` are the argument of `stopCapture`. `timeout` is the native idle
   * timeout. `interrupted` means that the capture could not resume after process death.
   */
  reason: 'user' | 'recorder' | 'timeout' | 'interrupted';
}

export type SensorSample =
  | LocationSample
  | ActivitySample
  | MotionSample
  | HeartbeatSample
  | DeviceStateSample
  | CaptureStartedSample
  | CaptureStoppedSample;
