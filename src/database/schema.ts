// The column types for queries. migrations/ defines the tables and their indexes.
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Coordinate } from '../../common/geo';
import type {
  DriveStatus,
  DriveSync,
  EndReason,
  EstimatedStart,
  RouteThumbnail,
  StartMode,
  SyncState,
} from '../shared/types/drive';
import type { DriveEvent } from '../shared/types/driveStatistics';
import type { ZoneSize } from '../shared/types/place';
import type { ActivitySample } from '../shared/types/sensorSample';

const defineFlagColumn = (name: string) =>
  integer(name, { mode: 'boolean' }).notNull().default(false);
const defineJsonColumn = <Value>(name: string) =>
  text(name, { mode: 'json' }).$type<Value>();

export const drives = sqliteTable('drives', {
  id: text('id').primaryKey(),
  name: text('name'),
  status: text('status').$type<DriveStatus>().notNull(),
  startMode: text('start_mode').$type<StartMode>().notNull(),
  startedAtMs: integer('started_at_ms').notNull(),
  endedAtMs: integer('ended_at_ms').notNull(),
  utcOffsetMinutes: integer('utc_offset_minutes').notNull(),
  day: text('day').notNull(),
  endReason: text('end_reason').$type<EndReason>(),
  needsConfirmation: defineFlagColumn('needs_confirmation'),
  isImported: defineFlagColumn('is_imported'),
  startPlace: text('start_place'),
  cityId: text('city_id'),
  cellCount: integer('cell_count').notNull().default(0),
  newCellCount: integer('new_cell_count').notNull().default(0),
  distanceM: real('distance_m').notNull().default(0),
  durationS: integer('duration_s').notNull().default(0),
  movingS: integer('moving_s').notNull().default(0),
  stoppedS: integer('stopped_s'),
  stops: integer('stops'),
  topSpeedMps: real('top_speed_mps'),
  avgSpeedMps: real('avg_speed_mps'),
  elevGainM: real('elev_gain_m'),
  elevLossM: real('elev_loss_m'),
  maxAltM: real('max_alt_m'),
  maxClimbPct: real('max_climb_pct'),
  maxDescentPct: real('max_descent_pct'),
  brakes: integer('brakes'),
  leftTurns: integer('left_turns'),
  rightTurns: integer('right_turns'),
  laneChanges: integer('lane_changes'),
  gapDistanceM: real('gap_distance_m').notNull().default(0),
  gapDurationS: integer('gap_duration_s').notNull().default(0),
  syncState: text('sync_state').$type<SyncState>().notNull().default('skipped'),
  syncAccountId: text('sync_account_id'),
  syncError: defineJsonColumn<DriveSync['syncError']>('sync_error'),
  takenOverCellCount: integer('taken_over_cell_count'),
  thumbnail: defineJsonColumn<RouteThumbnail>('thumbnail')
    .notNull()
    .default([]),
  estimatedStart: defineJsonColumn<EstimatedStart>('estimated_start'),
  claimedAtMs: integer('claimed_at_ms'),
  finalizationAttemptCount: integer('finalization_attempt_count')
    .notNull()
    .default(0),
  gapThresholdMs: integer('gap_threshold_ms').notNull().default(60_000),
  startPlaceId: text('start_place_id'),
  endPlaceId: text('end_place_id'),
  privateCellCount: integer('private_cell_count'),
  searchKey: text('search_key'),
  tripId: text('trip_id'),
  isTripSuggestionDismissed: defineFlagColumn('is_trip_suggestion_dismissed'),
});

/** The largest columns come last, so that reading the others skips their overflow pages. */
export const driveRoutes = sqliteTable('drive_routes', {
  driveId: text('drive_id').primaryKey(),
  cellIds: defineJsonColumn<string[]>('cell_ids').notNull(),
  newCellIds: defineJsonColumn<string[]>('new_cell_ids').notNull(),
  events: defineJsonColumn<DriveEvent[]>('events').notNull(),
  elevationProfile: text('elevation_profile').notNull(),
  trackPoints: text('track_points').notNull(),
});

/** The towns that each drive passed through. */
export const driveTowns = sqliteTable('drive_towns', {
  driveId: text('drive_id').notNull(),
  cityId: text('city_id').notNull(),
  name: text('name').notNull(),
  enteredAtMs: integer('entered_at_ms').notNull(),
});

/** The deleted drives that `localCells` still counts, so that importing one does not count it twice. */
export const deletedDrives = sqliteTable('deleted_drives', {
  id: text('id').primaryKey(),
  startedAtMs: integer('started_at_ms').notNull(),
  endedAtMs: integer('ended_at_ms').notNull(),
});

export const places = sqliteTable('places', {
  id: text('id').primaryKey(),
  name: text('name'),
  townName: text('town_name'),
  latitude: real('latitude').notNull(),
  longitude: real('longitude').notNull(),
  zoneSize: text('zone_size').$type<ZoneSize>().notNull().default('standard'),
  standardZoneCenter: defineJsonColumn<Coordinate>(
    'standard_zone_center',
  ).notNull(),
  wideZoneCenter: defineJsonColumn<Coordinate>('wide_zone_center').notNull(),
});

/** Consecutive drives that are shown as one. A trip's figures come from its drives. */
export const trips = sqliteTable('trips', {
  id: text('id').primaryKey(),
  name: text('name'),
  thumbnail: defineJsonColumn<RouteThumbnail>('thumbnail').notNull(),
});

/** One row, recomputed by every transaction that changes which drives are counted. */
export const lifetimeTotals = sqliteTable('lifetime_totals', {
  distanceM: real('distance_m').notNull(),
  driveCount: integer('drive_count').notNull(),
  activeDayCount: integer('active_day_count').notNull(),
});

/** Every cell ever held. The descendants of an H3 cell form one contiguous `cellId` range. */
export const localCells = sqliteTable('local_cells', {
  cellId: text('cell_id').primaryKey(),
  firstHeldAtMs: integer('first_held_at_ms').notNull(),
  lastClaimedAtMs: integer('last_claimed_at_ms').notNull(),
  /** Drives on this device that crossed the cell: 0 if it was only restored from the server. */
  driveCount: integer('drive_count').notNull(),
  /** The times of those drives alone, without the account's history. Null if `driveCount` is 0. */
  firstDrivenAtMs: integer('first_driven_at_ms'),
  lastDrivenAtMs: integer('last_driven_at_ms'),
});

/** The number of local cells under each ancestor cell, at every coarser resolution. */
export const cellRollups = sqliteTable('cell_rollups', {
  cellId: text('cell_id').primaryKey(),
  cellCount: integer('cell_count').notNull(),
});

/** Samples that await finalization, one row per processed batch. */
export const sampleChunks = sqliteTable('sample_chunks', {
  id: integer('id').primaryKey(),
  /** Null until the drive ends: those rows are the sample buffer. */
  driveId: text('drive_id'),
  trackPoints: text('track_points').notNull(),
  motionSamples: text('motion_samples').notNull(),
  activitySamples:
    defineJsonColumn<ActivitySample[]>('activity_samples').notNull(),
});

/** One row: the last processed journal sequence, and the detection state after it as JSON. */
export const recorderCheckpoint = sqliteTable('recorder_checkpoint', {
  sequence: integer('sequence').notNull(),
  detectionState: text('detection_state'),
  /** Identifies the journal that `sequence` counts in. */
  journalId: text('journal_id'),
});
