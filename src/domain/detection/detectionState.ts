// The detection state is stored as JSON with the journal cursor. Each field's default is its
// initial value, and also its value in a state that was stored before the field existed.
import { z } from 'zod';
import {
  INTERRUPTION_REASONS,
  type DriveSamples,
  type EndReason,
  type EstimatedStart,
  type TrackPoint,
} from '../../shared/types/drive';
import {
  deviceStateSampleSchema,
  locationSampleSchema,
} from '../../shared/utils/parseSensorSample';
import { createFixFilter, type FixFilter } from './fixFilter';
import { createRunTracker, type RunTracker } from './runTracker';

const flag = z.boolean().default(false);
const milliseconds = z.number().default(0);
/** Null until the event has occurred. */
const eventTimeMs = z.number().nullable().default(null);

const trackPointSchema: z.ZodType<TrackPoint> = locationSampleSchema
  .omit({ type: true })
  .extend({ speedMps: z.number(), isSpeedDerived: z.boolean() });

const positionSchema = locationSampleSchema.pick({
  latitude: true,
  longitude: true,
  timestampMs: true,
});

const fixFilterSchema: z.ZodType<FixFilter> = z.object({
  history: z.array(trackPointSchema),
  candidates: z.array(locationSampleSchema),
  jumpCandidate: locationSampleSchema.nullable().default(null),
});

const runTrackerSchema: z.ZodType<RunTracker> = z.object({
  runs: z.array(
    z.object({
      firstPoint: trackPointSchema,
      lastPoint: trackPointSchema,
      lastMovingPoint: trackPointSchema.nullable(),
      movingDistanceM: z.number(),
      stationaryS: z.number(),
      lowestErrorM: z.number(),
      usualIntervalS: z.number(),
    }),
  ),
  acceptedRunStartMs: eventTimeMs,
});

const movementSchema = z.object({
  /** The time to which an automatic drive is backdated. */
  startedAtMs: eventTimeMs,
  startPoint: trackPointSchema.nullable().default(null),
  /** The positions before and after the pause in the fixes with which the movement began. */
  departure: z
    .object({ origin: positionSchema, firstPosition: positionSchema })
    .nullable()
    .default(null),
  lastPoint: trackPointSchema.nullable().default(null),
  /** The first point of the current stop. */
  stopPoint: trackPointSchema.nullable().default(null),
  /** True if the latest activity sample was `in_vehicle` at `stopPoint`. */
  hasStoppedInVehicle: flag,
  /** The start of the current run of points above each speed threshold. */
  movingSinceMs: eventTimeMs,
  aboveWalkingSpeedSinceMs: eventTimeMs,
  drivingSinceMs: eventTimeMs,
  /** The total time above DRIVING_SPEED_MPS. */
  drivingDurationMs: milliseconds,
  /** The last time at which the speed was reliably above MAX_WALKING_SPEED_MPS. */
  vehicleMovedAtMs: eventTimeMs,
  /** The stop that followed `vehicleMovedAtMs`. Slow movement after it may be on foot. */
  vehicleStoppedAtMs: eventTimeMs,
  /** The time of a walking sample that no driving speed has contradicted. */
  walkingSinceMs: eventTimeMs,
  hasVehicleActivity: flag,
  hasSustainedSpeed: flag,
  /** The first activity sample other than `in_vehicle` since the last evidence of a ride. */
  rideEndedAtMs: eventTimeMs,
  /** True if the capture has resumed after process death since `lastPoint`. */
  hasCaptureRecovered: flag,
  /** The latest part of the ride that has no fixes for a known reason. */
  lastOutage: z
    .object({ reason: z.enum(INTERRUPTION_REASONS), endedAtMs: z.number() })
    .nullable()
    .default(null),
});

const checkBudgetSchema = z.object({
  usedMs: milliseconds,
  updatedAtMs: milliseconds,
  /** True while elapsed time adds to `usedMs`. */
  isCharged: flag,
  /** True if the latest activity sample is confident of walking, running or cycling. */
  hasHumanPoweredActivity: flag,
  /** Refers to the current capture. */
  hasExceededCyclingSpeed: flag,
});

const openDriveSchema = z.object({
  startMode: z.enum(['auto', 'manual']),
  startedAtMs: z.number(),
});

export const detectionStateSchema = z.object({
  /** The latest timestamp of a heartbeat, a capture event or an accepted fix. */
  timeMs: milliseconds,
  lastActivityAtMs: milliseconds,
  lastVehicleActivityAtMs: milliseconds,
  /** How late the last fix was delivered. On Android this can reach several minutes. */
  fixLatencyMs: milliseconds,
  isAutoDetectEnabled: flag,
  hasDetectionPermissions: flag,
  isCapturing: flag,
  captureStartedAtMs: milliseconds,
  /** Without a drive, the capture is needed until this time. */
  captureDeadlineMs: milliseconds,
  checkBudget: checkBudgetSchema.prefault({}),
  deviceState: deviceStateSampleSchema.nullable().default(null),
  /** Null unless battery saver was switched on during a capture. */
  batterySaverEnabledAtMs: eventTimeMs,
  /** Null unless the latest activity sample is `in_vehicle` with high confidence. */
  inVehicleSinceMs: eventTimeMs,
  /** True after Stop, until the user has parked or walked. */
  isStartSuppressed: flag,
  /** The phone's last known position, which outlasts captures. */
  lastPosition: positionSchema.nullable().default(null),
  fixFilter: fixFilterSchema.default(createFixFilter),
  runTracker: runTrackerSchema.default(createRunTracker),
  movement: movementSchema.prefault({}),
  drive: openDriveSchema.nullable().default(null),
});

/** The unbroken movement since the last walk or parking. */
export type Movement = z.infer<typeof movementSchema>;
export type Position = z.infer<typeof positionSchema>;
export type OpenDrive = z.infer<typeof openDriveSchema>;
export type DetectionState = z.infer<typeof detectionStateSchema>;

/** A database change. The sample buffer holds the samples of the current movement or drive. */
export type DetectionEvent =
  | { type: 'samples_buffered'; samples: DriveSamples }
  | { type: 'buffer_cleared' }
  | {
      type: 'drive_started';
      drive: OpenDrive;
      estimatedStart: EstimatedStart | null;
    }
  | {
      type: 'drive_ended';
      endedAtMs: number;
      endReason: EndReason;
      detectedAtMs: number;
    };

/** The working copy of one `reduceSamples` call, which the transition functions modify. */
export interface Detection extends DetectionState {
  readonly events: DetectionEvent[];
}

export function createMovement(hasVehicleActivity: boolean): Movement {
  return movementSchema.parse({ hasVehicleActivity });
}

export function createDetectionState(): DetectionState {
  return detectionStateSchema.parse({});
}

/** Estimates when the current sample was delivered. */
export function getDeliveryTimeMs(state: DetectionState): number {
  return Math.max(state.timeMs, state.lastActivityAtMs);
}
