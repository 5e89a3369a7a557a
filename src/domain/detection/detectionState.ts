import type {
  DriveSamples,
  EndReason,
  StartMode,
  TrackPoint,
} from '../../shared/types/drive';
import type { DeviceStateSample } from '../../shared/types/sensorSample';
import { createFixFilter, type FixFilter } from './fixFilter';

/** The unbroken movement since the last walk or parking. A null time has not occurred. */
export interface Movement {
  /** The time to which an automatic drive is backdated. */
  startedAtMs: number | null;
  lastPoint: TrackPoint | null;
  /** The first point of the current stop. */
  stopPoint: TrackPoint | null;
  /** True if the latest label was `in_vehicle` at `stopPoint`. */
  hasStoppedInVehicle: boolean;
  /** The start of the current run of points above each speed threshold. */
  movingSinceMs: number | null;
  aboveWalkingSpeedSinceMs: number | null;
  drivingSinceMs: number | null;
  /** The total time above DRIVING_SPEED_MPS. */
  drivingDurationMs: number;
  /** The last time at which the speed was reliably above MAX_WALKING_SPEED_MPS. */
  vehicleMovedAtMs: number | null;
  /** The stop that followed `vehicleMovedAtMs`. Slow movement after it may be on foot. */
  vehicleStoppedAtMs: number | null;
  /** The time of a walking label that no driving speed has contradicted. */
  walkingSinceMs: number | null;
  hasVehicleLabel: boolean;
  hasSustainedSpeed: boolean;
}

export interface OpenDrive {
  startMode: StartMode;
  startedAtMs: number;
}

/** Stored as JSON with the journal cursor. Changing its shape requires a database migration. */
export interface DetectionState {
  /** The latest timestamp of a heartbeat, a capture event or an accepted fix. */
  timeMs: number;
  lastLabelAtMs: number;
  /** How late the last fix was delivered. On Android this can reach several minutes. */
  fixLatencyMs: number;
  isAutoDetectEnabled: boolean;
  isCapturing: boolean;
  captureStartedAtMs: number;
  /** Without a drive, the capture is needed until this time. */
  captureDeadlineMs: number;
  deviceState: DeviceStateSample | null;
  /** Null unless battery saver was switched on during a capture. */
  batterySaverEnabledAtMs: number | null;
  /** Null unless the latest activity label is `in_vehicle` with high confidence. */
  inVehicleSinceMs: number | null;
  /** True after Stop, until the user has parked or walked. */
  isStartSuppressed: boolean;
  fixFilter: FixFilter;
  movement: Movement;
  drive: OpenDrive | null;
}

/** A database change. The sample buffer holds the samples of the current movement or drive. */
export type DetectionEvent =
  | { type: 'samples_buffered'; samples: DriveSamples }
  | { type: 'buffer_cleared' }
  | { type: 'drive_started'; drive: OpenDrive }
  | { type: 'drive_ended'; endedAtMs: number; endReason: EndReason };

/** The working copy of one `reduceSamples` call, which the transition functions modify. */
export interface Detection extends DetectionState {
  readonly events: DetectionEvent[];
}

export function createMovement(hasVehicleLabel: boolean): Movement {
  return {
    startedAtMs: null,
    lastPoint: null,
    stopPoint: null,
    hasStoppedInVehicle: false,
    movingSinceMs: null,
    aboveWalkingSpeedSinceMs: null,
    drivingSinceMs: null,
    drivingDurationMs: 0,
    vehicleMovedAtMs: null,
    vehicleStoppedAtMs: null,
    walkingSinceMs: null,
    hasVehicleLabel,
    hasSustainedSpeed: false,
  };
}

export function createDetectionState(): DetectionState {
  return {
    timeMs: 0,
    lastLabelAtMs: 0,
    fixLatencyMs: 0,
    isAutoDetectEnabled: false,
    isCapturing: false,
    captureStartedAtMs: 0,
    captureDeadlineMs: 0,
    deviceState: null,
    batterySaverEnabledAtMs: null,
    inVehicleSinceMs: null,
    isStartSuppressed: false,
    fixFilter: createFixFilter(),
    movement: createMovement(false),
    drive: null,
  };
}

/** Estimates when the current sample was delivered. */
export function getDeliveryTimeMs(state: DetectionState): number {
  return Math.max(state.timeMs, state.lastLabelAtMs);
}

export function isCaptureNeeded(state: DetectionState): boolean {
  return (
    state.drive !== null ||
    (state.isAutoDetectEnabled && state.timeMs < state.captureDeadlineMs)
  );
}
