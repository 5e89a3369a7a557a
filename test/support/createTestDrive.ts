import { latLngToCell } from 'h3-js';
import { v4 as createUuid } from 'uuid';
import { CELL_RESOLUTION } from '../../common/cells';
import { offsetCoordinate, type Coordinate } from '../../common/geo';
import { SECOND_MS } from '../../common/units';
import type { Database } from '../../src/database/createDatabase';
import { insertCompletedDrive } from '../../src/database/driveCompletion';
import { DEFAULT_GAP_THRESHOLD_MS } from '../../src/domain/geometry/splitTrack';
import type {
  Drive,
  DriveRoute,
  TrackPoint,
} from '../../src/shared/types/drive';
import { getLocalDay } from '../../src/shared/utils/localDay';

const DEFAULT_ORIGIN = { latitude: -34.905, longitude: -56.19 };
const DEFAULT_STARTED_AT_MS = Date.UTC(2027, 0, 8, 8);
const DURATION_S = 400;
const SPEED_MPS = 12.5;

/** Returns a done 5 km drive with a random ID. `endedAtMs` and `day` follow `overrides`. */
export function createTestDrive(overrides: Partial<Drive> = {}): Drive {
  const {
    startedAtMs = DEFAULT_STARTED_AT_MS,
    durationS = DURATION_S,
    utcOffsetMinutes = 0,
  } = overrides;
  return {
    id: createUuid(),
    name: null,
    status: 'done',
    startMode: 'auto',
    startedAtMs,
    endedAtMs: startedAtMs + durationS * SECOND_MS,
    utcOffsetMinutes,
    day: getLocalDay(startedAtMs, utcOffsetMinutes),
    endReason: 'parked',
    needsConfirmation: false,
    isImported: false,
    startPlace: 'Montevideo',
    cityId: '3441575',
    cellCount: 0,
    newCellCount: 0,
    thumbnail: [
      [0, 100],
      [100, 100],
      [100, 0],
    ],
    distanceM: DURATION_S * SPEED_MPS,
    durationS,
    movingS: durationS,
    stoppedS: 0,
    stops: 0,
    topSpeedMps: SPEED_MPS,
    avgSpeedMps: SPEED_MPS,
    elevGainM: 40,
    elevLossM: 0,
    maxAltM: 60,
    maxClimbPct: 0.8,
    maxDescentPct: 0,
    brakes: 0,
    leftTurns: 1,
    rightTurns: 0,
    laneChanges: 0,
    gapDistanceM: 0,
    gapDurationS: 0,
    syncState: 'skipped',
    syncAccountId: null,
    syncError: null,
    takenOverCellCount: null,
    privateCellCount: null,
    estimatedStart: null,
    claimedAtMs: null,
    finalizationAttemptCount: 0,
    gapThresholdMs: DEFAULT_GAP_THRESHOLD_MS,
    startPlaceId: null,
    endPlaceId: null,
    searchKey: null,
    tripId: null,
    isTripSuggestionDismissed: false,
    ...overrides,
  };
}

/** Returns a 1 Hz route that runs 2.5 km east and then 2.5 km north while it climbs 40 m. */
export function createTestRoute(
  startedAtMs = DEFAULT_STARTED_AT_MS,
  origin: Coordinate = DEFAULT_ORIGIN,
): DriveRoute {
  const turnIndex = DURATION_S / 2;
  const computeAltitudeM = (index: number) => 20 + index / 10;
  const computeCoordinate = (index: number) =>
    offsetCoordinate(
      origin,
      Math.min(index, turnIndex) * SPEED_MPS,
      Math.max(index - turnIndex, 0) * SPEED_MPS,
    );
  const trackPoints = Array.from(
    { length: DURATION_S + 1 },
    (_, index): TrackPoint => ({
      ...computeCoordinate(index),
      timestampMs: startedAtMs + index * SECOND_MS,
      altitudeM: computeAltitudeM(index),
      speedMps: SPEED_MPS,
      isSpeedDerived: false,
      headingDeg: index < turnIndex ? 90 : 0,
      accuracyM: 5,
    }),
  );
  const cellIds = [
    ...new Set(
      trackPoints.map(point =>
        latLngToCell(point.latitude, point.longitude, CELL_RESOLUTION),
      ),
    ),
  ];
  return {
    estimatedStart: null,
    gapThresholdMs: DEFAULT_GAP_THRESHOLD_MS,
    trackPoints,
    cellIds,
    newCellIds: cellIds,
    events: [
      {
        ...computeCoordinate(turnIndex),
        type: 'left_turn',
        timestampMs: startedAtMs + turnIndex * SECOND_MS,
      },
    ],
    elevationProfile: trackPoints.map((_, index) => ({
      ...computeCoordinate(index),
      distanceM: index * SPEED_MPS,
      altitudeM: computeAltitudeM(index),
    })),
  };
}

/**
 * Stores a done drive with its route, cells and totals, and returns the stored row. The database
 * computes `status`, `cellCount` and `newCellCount`.
 */
export function storeTestDrive(
  database: Database,
  overrides: Partial<Drive> = {},
  routeOverrides: Partial<DriveRoute> = {},
): Promise<Drive> {
  const drive = createTestDrive(overrides);
  return insertCompletedDrive(database, drive, {
    summary: drive,
    route: { ...createTestRoute(drive.startedAtMs), ...routeOverrides },
  });
}
