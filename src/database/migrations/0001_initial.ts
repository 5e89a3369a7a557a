export const INITIAL_MIGRATION = [
  `CREATE TABLE drives (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT,
    status TEXT NOT NULL,
    start_mode TEXT NOT NULL,
    started_at_ms INTEGER NOT NULL,
    ended_at_ms INTEGER NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    day TEXT NOT NULL,
    end_reason TEXT,
    needs_confirmation INTEGER NOT NULL DEFAULT 0,
    is_imported INTEGER NOT NULL DEFAULT 0,
    start_place TEXT,
    city_id TEXT,
    cell_count INTEGER NOT NULL DEFAULT 0,
    new_cell_count INTEGER NOT NULL DEFAULT 0,
    distance_m REAL NOT NULL DEFAULT 0,
    duration_s INTEGER NOT NULL DEFAULT 0,
    moving_s INTEGER NOT NULL DEFAULT 0,
    stopped_s INTEGER NOT NULL DEFAULT 0,
    stops INTEGER NOT NULL DEFAULT 0,
    top_speed_mps REAL,
    avg_speed_mps REAL,
    elev_gain_m REAL,
    elev_loss_m REAL,
    max_alt_m REAL,
    max_climb_pct REAL,
    max_descent_pct REAL,
    brakes INTEGER,
    left_turns INTEGER,
    right_turns INTEGER,
    lane_changes INTEGER,
    gap_distance_m REAL NOT NULL DEFAULT 0,
    gap_duration_s INTEGER NOT NULL DEFAULT 0,
    sync_state TEXT NOT NULL DEFAULT 'skipped',
    sync_account_id TEXT,
    sync_error TEXT,
    taken_over_cell_count INTEGER,
    thumbnail TEXT NOT NULL DEFAULT '[]'
  )`,
  'CREATE INDEX drives_by_start ON drives (started_at_ms, id)',
  'CREATE INDEX drives_by_status ON drives (status, needs_confirmation, day, distance_m)',
  'CREATE INDEX drives_by_sync_state ON drives (sync_state, sync_account_id, status, needs_confirmation)',
  `CREATE TABLE drive_routes (
    drive_id TEXT PRIMARY KEY NOT NULL,
    cell_ids TEXT NOT NULL,
    new_cell_ids TEXT NOT NULL,
    events TEXT NOT NULL,
    elevation_profile TEXT NOT NULL,
    track_points TEXT NOT NULL
  )`,
  `CREATE TABLE lifetime_totals (
    distance_m REAL NOT NULL,
    drive_count INTEGER NOT NULL,
    active_day_count INTEGER NOT NULL
  )`,
  'INSERT INTO lifetime_totals VALUES (0, 0, 0)',
  `CREATE TABLE local_cells (
    cell_id TEXT PRIMARY KEY NOT NULL,
    first_held_at_ms INTEGER NOT NULL,
    last_claimed_at_ms INTEGER NOT NULL,
    drive_count INTEGER NOT NULL
  ) WITHOUT ROWID`,
  'CREATE INDEX local_cells_by_first_held ON local_cells (first_held_at_ms)',
  `CREATE TABLE cell_rollups (
    cell_id TEXT PRIMARY KEY NOT NULL,
    cell_count INTEGER NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE sample_chunks (
    id INTEGER PRIMARY KEY NOT NULL,
    drive_id TEXT,
    track_points TEXT NOT NULL,
    motion_samples TEXT NOT NULL,
    activity_samples TEXT NOT NULL
  )`,
  'CREATE INDEX sample_chunks_by_drive ON sample_chunks (drive_id)',
  `CREATE TABLE recorder_checkpoint (
    sequence INTEGER NOT NULL,
    detection_state TEXT
  )`,
  'INSERT INTO recorder_checkpoint VALUES (0, NULL)',
];
