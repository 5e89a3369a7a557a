import type { Coordinate } from '../../../common/geo';
import type {
  DriveEvent,
  DriveStatistics,
  ElevationPoint,
} from './driveStatistics';
import type { ActivitySample, MotionSample } from './sensorSample';

/** An accepted GPS fix. A null field was not measured. */
export interface TrackPoint extends Coordinate {
  timestampMs: number;
  altitudeM: number | null;
  /** The reported speed, or the speed derived from displacement if `isSpeedDerived`. */
  speedMps: number;
  isSpeedDerived: boolean;
  headingDeg: number | null;
  accuracyM: number | null;
}

export type StartMode = 'auto' | 'manual';
export type DriveStatus = 'recording' | 'finalizing' | 'done' | 'discarded';
export type SyncState = 'pending' | 'sent' | 'skipped' | 'failed';

/** The end reasons that cut a drive short. */
export const INTERRUPTION_REASONS = [
  'battery_saver',
  'permission_revoked',
  'location_disabled',
  'process_death',
  'signal_lost',
] as const;

export type InterruptionReason = (typeof INTERRUPTION_REASONS)[number];

export type EndReason =
  'parked' | 'walking' | 'user_stopped' | InterruptionReason;

export type DiscardReason = 'distance_too_short' | 'duration_too_short';

/** The simplified route, centred in a square of THUMBNAIL_SIZE units with y pointing down. */
export type RouteThumbnail = [x: number, y: number][];

export const THUMBNAIL_SIZE = 100;

export interface DriveSync {
  syncState: SyncState;
  /** The only account that can send the drive. Null if any can. */
  syncAccountId: string | null;
  /** The last upload's rejection. Its code is `response_lost` if the result is unknown. */
  syncError: { code: string; message: string } | null;
  /** Cells taken from other drivers, if `syncState` is `sent`. */
  takenOverCellCount: number | null;
  /** Cells that the upload left out for privacy, if `syncState` is `sent`. */
  privateCellCount: number | null;
}

/** The phone's last known position, and the straight line from it to the first track point. */
export interface EstimatedStart extends Coordinate {
  distanceM: number;
  durationS: number;
}

/** Statistics, cell counts and `thumbnail` are zero, null or empty until `status` is `done`. */
export interface Drive extends DriveStatistics, DriveSync {
  id: string;
  name: string | null;
  status: DriveStatus;
  startMode: StartMode;
  startedAtMs: number;
  endedAtMs: number;
  /** The phone's UTC offset when the drive started. */
  utcOffsetMinutes: number;
  /** The local start date, as YYYY-MM-DD. */
  day: string;
  endReason: EndReason | null;
  needsConfirmation: boolean;
  isImported: boolean;
  startPlace: string | null;
  cityId: string | null;
  cellCount: number;
  newCellCount: number;
  thumbnail: RouteThumbnail;
  estimatedStart: EstimatedStart | null;
  /** The time of the drive's claims, if it is not `endedAtMs`. */
  claimedAtMs: number | null;
  finalizationAttemptCount: number;
  /** A longer interval between two track points is a gap. */
  gapThresholdMs: number;
  startPlaceId: string | null;
  endPlaceId: string | null;
  /** The normalized text that a search matches. Null until the drive's towns are stored. */
  searchKey: string | null;
  tripId: string | null;
  isTripSuggestionDismissed: boolean;
}

/** The large per-drive data, which lists never load. */
export interface DriveRoute extends Pick<
  Drive,
  'estimatedStart' | 'gapThresholdMs'
> {
  trackPoints: TrackPoint[];
  /** Distinct cells in the order of first entry. */
  cellIds: string[];
  /** The subset of `cellIds` that this drive added to the all-time map. */
  newCellIds: string[];
  events: DriveEvent[];
  /** Empty if altitude was not measured. */
  elevationProfile: ElevationPoint[];
}

export interface DriveSamples {
  trackPoints: TrackPoint[];
  motionSamples: MotionSample[];
  activitySamples: ActivitySample[];
}

/** Everything that finalization computes from a drive's samples. */
export interface DriveResult {
  summary: DriveStatistics &
    Pick<Drive, 'needsConfirmation' | 'startPlace' | 'cityId' | 'thumbnail'> &
    Partial<Pick<Drive, 'estimatedStart'>>;
  route: Omit<DriveRoute, 'estimatedStart' | 'gapThresholdMs' | 'newCellIds'>;
  /**
   * The cells that were new on the phone that recorded an imported drive. This phone's map may
   * already hold them from the server's history.
   */
  originalNewCellIds?: string[];
}
