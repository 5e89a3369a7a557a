import { convertKmhToMps, MINUTE_MS, SECOND_MS } from '../../../common/units';

// Fix quality
export const MAX_ACCURACY_M = 50;
export const MAX_IMPLIED_SPEED_MPS = 90;
/** Timestamps that are further out of order come from a cached fix or a clock change. */
export const MAX_TIMESTAMP_SKEW_MS = MINUTE_MS;

// Speed classes
export const STATIONARY_SPEED_MPS = convertKmhToMps(3);
export const MAX_WALKING_SPEED_MPS = convertKmhToMps(8);
export const DRIVING_SPEED_MPS = convertKmhToMps(15);
/** The speed of a less accurate fix counts only after SPEED_CONFIRMATION_MS, as does a derived speed. */
export const MAX_RELIABLE_ACCURACY_M = 25;
export const SPEED_CONFIRMATION_MS = 8 * SECOND_MS;
/** A shorter run above STATIONARY_SPEED_MPS is drift and does not end a stop. */
export const MIN_MOVEMENT_DURATION_MS = 2 * SECOND_MS;

// Start
export const START_SPEED_DURATION_MS = 30 * SECOND_MS;
/** An automatic capture without a drive stops after this long without evidence of a vehicle. */
export const IDLE_CAPTURE_TIMEOUT_MS = 3 * MINUTE_MS;

// Estimated start
export const MIN_PAUSE_MS = MINUTE_MS;
export const MAX_ESTIMATED_START_DISTANCE_M = 5000;
/** A typical straight-line speed of town driving, which gives the line its duration. */
export const ESTIMATED_START_SPEED_MPS = convertKmhToMps(30);
/** If the pause allows only a faster line, one of its ends is wrong. */
export const MAX_ESTIMATED_START_SPEED_MPS = convertKmhToMps(130);

// End
export const AUTO_STATIONARY_TIMEOUT_MS = 3 * MINUTE_MS;
export const MANUAL_STATIONARY_TIMEOUT_MS = 10 * MINUTE_MS;
/** The distance covered at STATIONARY_SPEED_MPS in AUTO_STATIONARY_TIMEOUT_MS. */
export const PARKING_RADIUS_M = 150;
/** After a longer pause, movement below DRIVING_SPEED_MPS may be on foot. */
export const MAX_MANEUVER_PAUSE_MS = MINUTE_MS;
/** Nobody has left the car this soon after it moved, so slow movement is still the car's. */
export const MIN_EXIT_DELAY_MS = 20 * SECOND_MS;
/** Slow movement that lasts longer without a walking sample is kept as part of the drive. */
export const MAX_UNREPORTED_WALK_MS = 5 * MINUTE_MS;
export const WALKING_CONFIRMATION_MS = MINUTE_MS;
export const NO_FIX_TIMEOUT_MS = 30 * MINUTE_MS;
/** Replaces NO_FIX_TIMEOUT_MS if a change of the device state explains the missing fixes. */
export const INTERRUPTION_TIMEOUT_MS = MINUTE_MS;
/** Battery saver explains missing fixes if it was enabled this close to the last fix. */
export const BATTERY_SAVER_ONSET_MS = 30 * SECOND_MS;
/** The activity recogniser can still report `in_vehicle` this long after the car has parked. */
export const MAX_ACTIVITY_LATENCY_MS = 2 * MINUTE_MS;
export const MAX_TRAFFIC_STOP_MS = 2 * MINUTE_MS;
/** A ride that ends this soon after the last fix was not cut short. */
export const MAX_EXIT_DELAY_MS = 3 * MINUTE_MS;
/** Replaces MAX_EXIT_DELAY_MS if the device state does not explain the missing fixes. */
export const MAX_GARAGE_DURATION_MS = 5 * MINUTE_MS;

// Discarding
export const MIN_DRIVE_DISTANCE_M = 500;
export const MIN_DRIVE_DURATION_S = 120;
