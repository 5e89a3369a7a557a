import { MINUTE_MS } from '../../../common/units';

export const MIN_TRIP_DRIVE_COUNT = 2;

/** Bounds the routes that a trip's screens hold in memory. */
export const MAX_TRIP_DRIVE_COUNT = 100;

/** Drives with a longer break between them are combined only by hand. */
export const MAX_SUGGESTED_BREAK_MS = 30 * MINUTE_MS;

export function isValidTripSize(driveCount: number): boolean {
  return (
    driveCount >= MIN_TRIP_DRIVE_COUNT && driveCount <= MAX_TRIP_DRIVE_COUNT
  );
}
