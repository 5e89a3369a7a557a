/** SQLite cannot drop a NOT NULL constraint, so the column is replaced. */
function makeDriveColumnNullable(name: string): string[] {
  return [
    `ALTER TABLE drives RENAME COLUMN ${name} TO replaced_column`,
    `ALTER TABLE drives ADD COLUMN ${name} INTEGER`,
    `UPDATE drives SET ${name} = replaced_column`,
    'ALTER TABLE drives DROP COLUMN replaced_column',
  ];
}

export const PLACES_AND_TRIPS_MIGRATION = [
  ...makeDriveColumnNullable('stops'),
  ...makeDriveColumnNullable('stopped_s'),
  'ALTER TABLE drives ADD COLUMN estimated_start TEXT',
  'ALTER TABLE drives ADD COLUMN claimed_at_ms INTEGER',
  'ALTER TABLE drives ADD COLUMN finalization_attempt_count INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE drives ADD COLUMN gap_threshold_ms INTEGER NOT NULL DEFAULT 60000',
  'ALTER TABLE drives ADD COLUMN start_place_id TEXT',
  'ALTER TABLE drives ADD COLUMN end_place_id TEXT',
  'ALTER TABLE drives ADD COLUMN private_cell_count INTEGER',
  'ALTER TABLE drives ADD COLUMN search_key TEXT',
  'ALTER TABLE drives ADD COLUMN trip_id TEXT',
  'ALTER TABLE drives ADD COLUMN is_trip_suggestion_dismissed INTEGER NOT NULL DEFAULT 0',
  'CREATE INDEX drives_by_start_place ON drives (start_place_id)',
  'CREATE INDEX drives_by_end_place ON drives (end_place_id)',
  'CREATE INDEX drives_by_trip ON drives (trip_id, started_at_ms) WHERE trip_id IS NOT NULL',
  'CREATE INDEX drives_without_search_key ON drives (status) WHERE search_key IS NULL',
  `CREATE TABLE places (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT,
    town_name TEXT,
    latitude REAL NOT NULL,
    longitude REAL NOT NULL,
    zone_size TEXT NOT NULL DEFAULT 'standard',
    standard_zone_center TEXT NOT NULL,
    wide_zone_center TEXT NOT NULL
  )`,
  'CREATE INDEX places_by_position ON places (latitude, longitude)',
  `CREATE TABLE trips (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT,
    thumbnail TEXT NOT NULL
  )`,
  `CREATE TABLE drive_towns (
    drive_id TEXT NOT NULL,
    city_id TEXT NOT NULL,
    name TEXT NOT NULL,
    entered_at_ms INTEGER NOT NULL,
    PRIMARY KEY (drive_id, city_id)
  ) WITHOUT ROWID`,
  'CREATE INDEX drive_towns_by_city ON drive_towns (city_id, entered_at_ms, name)',
  `CREATE TABLE deleted_drives (
    id TEXT PRIMARY KEY NOT NULL,
    started_at_ms INTEGER NOT NULL,
    ended_at_ms INTEGER NOT NULL
  )`,
  'ALTER TABLE local_cells ADD COLUMN first_driven_at_ms INTEGER',
  'ALTER TABLE local_cells ADD COLUMN last_driven_at_ms INTEGER',
  `UPDATE local_cells SET first_driven_at_ms = first_held_at_ms, last_driven_at_ms = last_claimed_at_ms
    WHERE drive_count > 0`,
  // Schema 1 merged an account's times into those columns. A cell's stored drives give its own.
  `UPDATE local_cells SET first_driven_at_ms = driven.first_ms, last_driven_at_ms = driven.last_ms
    FROM (
      SELECT value, min(ended_at_ms) AS first_ms, max(ended_at_ms) AS last_ms, count(*) AS stored_count
      FROM drives JOIN drive_routes ON drive_id = drives.id, json_each(cell_ids)
      WHERE NOT needs_confirmation GROUP BY value
    ) AS driven
    WHERE cell_id = driven.value AND drive_count = driven.stored_count`,
  // Schema 1 also stored this reason for a car that had parked indoors, which was not cut short.
  "UPDATE drives SET end_reason = NULL WHERE end_reason = 'signal_lost'",
  'ALTER TABLE recorder_checkpoint ADD COLUMN journal_id TEXT',
];
