// A trip holds every counted drive from its first to its last. It stores only a name and a
// thumbnail, so combining and separating change no figure, cell or upload of a drive.
import { and, asc, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { Coordinate } from '../../common/geo';
import { computeRouteThumbnail } from '../domain/geometry/computeRouteThumbnail';
import { getRoutePath } from '../domain/geometry/routePath';
import { simplifyPath } from '../domain/geometry/simplifyPath';
import {
  isValidTripSize,
  MAX_TRIP_DRIVE_COUNT,
  MIN_TRIP_DRIVE_COUNT,
} from '../domain/trips/tripLimits';
import type { Drive } from '../shared/types/drive';
import type { Database, Queryable } from './createDatabase';
import { getDriveRoute } from './driveQueries';
import { drives, trips } from './schema';
import { IS_COUNTED_DRIVE } from './totalsRepository';

/** All that an export needs to restore a trip. */
export interface StoredTrip {
  id: string;
  name: string | null;
  /** Oldest first. */
  driveIds: string[];
}

/** Keeps only one whole route in memory while a thumbnail is computed. */
const THUMBNAIL_TOLERANCE_M = 10;

function selectDrives(database: Queryable, condition: SQL | undefined) {
  return database
    .select({ id: drives.id, tripId: drives.tripId, tripName: trips.name })
    .from(drives)
    .leftJoin(trips, eq(trips.id, drives.tripId))
    .where(condition)
    .orderBy(asc(drives.startedAtMs), asc(drives.id));
}

async function listTripDriveIds(
  database: Queryable,
  tripId: string,
): Promise<string[]> {
  const rows = await selectDrives(database, eq(drives.tripId, tripId));
  return rows.map(row => row.id);
}

/** Lists the counted drives from the earliest to the latest of `driveIds`. */
function listSpannedDrives(database: Queryable, driveIds: readonly string[]) {
  const selection = sql`FROM drives WHERE id IN (SELECT value FROM json_each(${JSON.stringify(driveIds)}))`;
  return selectDrives(
    database,
    and(
      IS_COUNTED_DRIVE,
      sql`started_at_ms BETWEEN (SELECT min(started_at_ms) ${selection}) AND (SELECT max(started_at_ms) ${selection})`,
    ),
  );
}

async function computeTripThumbnail(database: Queryable, driveIds: string[]) {
  const paths: Coordinate[][] = [];
  for (const driveId of driveIds) {
    const route = await getDriveRoute(database, driveId);
    paths.push(simplifyPath(getRoutePath(route!), THUMBNAIL_TOLERANCE_M));
  }
  return computeRouteThumbnail(paths.flat());
}

async function insertTrip(
  transaction: Queryable,
  { id, name, driveIds }: StoredTrip,
): Promise<void> {
  const thumbnail = await computeTripThumbnail(transaction, driveIds);
  await transaction.insert(trips).values({ id, name, thumbnail });
  await transaction
    .update(drives)
    .set({ tripId: id })
    .where(inArray(drives.id, driveIds));
}

/** Also dismisses the suggestion to combine the same drives again. */
async function deleteTrip(
  transaction: Queryable,
  tripId: string,
): Promise<void> {
  const driveIds = await listTripDriveIds(transaction, tripId);
  await dismissTripSuggestion(transaction, driveIds);
  await transaction
    .update(drives)
    .set({ tripId: null })
    .where(eq(drives.tripId, tripId));
  await transaction.delete(trips).where(eq(trips.id, tripId));
}

/** `driveIds` are oldest first. A drive's flag applies to the break before it. */
export async function dismissTripSuggestion(
  database: Queryable,
  driveIds: readonly string[],
): Promise<void> {
  await database
    .update(drives)
    .set({ isTripSuggestionDismissed: true })
    .where(inArray(drives.id, driveIds.slice(1)));
}

/**
 * Combines the counted drives from the earliest to the latest of `driveIds`, and returns the ID of
 * the new trip. It replaces the trips that held any of them, and takes the first of their names.
 */
export function combineDrives(
  database: Database,
  driveIds: readonly string[],
): Promise<string> {
  return database.runTransaction(async transaction => {
    const members = await listSpannedDrives(transaction, driveIds);
    if (!isValidTripSize(members.length)) {
      throw new Error(
        `driveIds span ${members.length} counted drives; expected ${MIN_TRIP_DRIVE_COUNT} to ${MAX_TRIP_DRIVE_COUNT}`,
      );
    }
    for (const tripId of new Set(
      members.flatMap(drive => drive.tripId ?? []),
    )) {
      await deleteTrip(transaction, tripId);
    }
    const id = createUuid();
    await insertTrip(transaction, {
      id,
      name: members.find(drive => drive.tripName !== null)?.tripName ?? null,
      driveIds: members.map(drive => drive.id),
    });
    return id;
  });
}

export function separateTrip(
  database: Database,
  tripId: string,
): Promise<void> {
  return database.runTransaction(transaction =>
    deleteTrip(transaction, tripId),
  );
}

export async function renameTrip(
  database: Queryable,
  tripId: string,
  name: string | null,
): Promise<void> {
  await database.update(trips).set({ name }).where(eq(trips.id, tripId));
}

/** Call after a trip gained or lost a drive. A trip with too few drives is deleted. */
export async function refreshTrip(
  transaction: Queryable,
  tripId: string,
): Promise<void> {
  const driveIds = await listTripDriveIds(transaction, tripId);
  if (driveIds.length < MIN_TRIP_DRIVE_COUNT) {
    await deleteTrip(transaction, tripId);
    return;
  }
  const thumbnail = await computeTripThumbnail(transaction, driveIds);
  await transaction
    .update(trips)
    .set({ thumbnail })
    .where(eq(trips.id, tripId));
}

/** Adds a newly counted drive to the trip during which it started, unless that trip is full. */
export async function joinEnclosingTrip(
  transaction: Queryable,
  { id, startedAtMs }: Pick<Drive, 'id' | 'startedAtMs'>,
): Promise<void> {
  const [enclosingTrip] = await transaction
    .select({ tripId: drives.tripId })
    .from(drives)
    .where(isNotNull(drives.tripId))
    .groupBy(drives.tripId)
    .having(
      sql`${startedAtMs} BETWEEN min(started_at_ms) AND max(started_at_ms) AND count(*) < ${MAX_TRIP_DRIVE_COUNT}`,
    );
  const tripId = enclosingTrip?.tripId;
  if (tripId) {
    await transaction.update(drives).set({ tripId }).where(eq(drives.id, id));
    await refreshTrip(transaction, tripId);
  }
}

/** Lists the trips oldest first. */
export async function listStoredTrips(
  database: Queryable,
): Promise<StoredTrip[]> {
  const tripsById = new Map<string, StoredTrip>();
  for (const drive of await selectDrives(database, isNotNull(drives.tripId))) {
    const id = drive.tripId!;
    const trip = tripsById.get(id) ?? {
      id,
      name: drive.tripName,
      driveIds: [],
    };
    trip.driveIds.push(drive.id);
    tripsById.set(id, trip);
  }
  return [...tripsById.values()];
}

/**
 * Stores an exported trip with those of its drives that have been imported, or extends it by the
 * drives of another part of the export. Returns false, and changes nothing, if it has no new drive,
 * if it overlaps another trip, or if its counted drives are too few or too many.
 */
export function restoreTrip(
  database: Database,
  trip: StoredTrip,
): Promise<boolean> {
  return database.runTransaction(async transaction => {
    const storedIds = await listTripDriveIds(transaction, trip.id);
    const members = await listSpannedDrives(transaction, [
      ...trip.driveIds,
      ...storedIds,
    ]);
    const canRestore =
      isValidTripSize(members.length) &&
      members.length > storedIds.length &&
      members.every(({ tripId }) => tripId === null || tripId === trip.id);
    if (canRestore) {
      const name =
        members.find(drive => drive.tripName !== null)?.tripName ?? trip.name;
      const driveIds = members.map(drive => drive.id);
      await transaction.delete(trips).where(eq(trips.id, trip.id));
      await insertTrip(transaction, { id: trip.id, name, driveIds });
    }
    return canRestore;
  });
}
