import { between, eq } from 'drizzle-orm';
import { findStartCity } from '../../common/cities';
import { METERS_PER_LATITUDE_DEGREE, type Coordinate } from '../../common/geo';
import { createPlace } from '../domain/places/createPlace';
import { getDriveEndpoints } from '../domain/places/driveEndpoints';
import { findNearestPlace } from '../domain/places/findNearestPlace';
import type { TrackPoint } from '../shared/types/drive';
import type { DrivePlaces, Place } from '../shared/types/place';
import type { Database, Queryable } from './createDatabase';
import { getDrive, getDriveRoute } from './driveQueries';
import { updateDrive } from './driveRepository';
import { drives, places } from './schema';

/** A position belongs to the nearest place within this distance. */
const MAX_PLACE_DISTANCE_M = 150;

export async function findNearestPlaceId(
  transaction: Queryable,
  position: Coordinate,
): Promise<string | null> {
  const marginDeg = MAX_PLACE_DISTANCE_M / METERS_PER_LATITUDE_DEGREE;
  // A band of latitudes needs no special case at the antimeridian.
  const candidates = await transaction
    .select({
      id: places.id,
      latitude: places.latitude,
      longitude: places.longitude,
    })
    .from(places)
    .where(
      between(
        places.latitude,
        position.latitude - marginDeg,
        position.latitude + marginDeg,
      ),
    );
  return (
    findNearestPlace(candidates, position, MAX_PLACE_DISTANCE_M)?.id ?? null
  );
}

/** Returns the ID of the place that `position` belongs to. */
async function findOrInsertPlace(
  transaction: Queryable,
  position: Coordinate,
): Promise<string> {
  const nearestId = await findNearestPlaceId(transaction, position);
  if (nearestId !== null) {
    return nearestId;
  }
  const town = await findStartCity(position);
  const place = createPlace(position, town?.name ?? null);
  await transaction.insert(places).values(place);
  return place.id;
}

/** Sets `startPlaceId` and `endPlaceId` of a stored drive, each if it is null. */
export async function assignDrivePlaces(
  transaction: Queryable,
  driveId: string,
  trackPoints: TrackPoint[],
): Promise<void> {
  const { estimatedStart, startPlaceId, endPlaceId } = (await getDrive(
    transaction,
    driveId,
  ))!;
  const [start, end] = getDriveEndpoints({ estimatedStart, trackPoints });
  await updateDrive(transaction, driveId, {
    startPlaceId: startPlaceId ?? (await findOrInsertPlace(transaction, start)),
    endPlaceId: endPlaceId ?? (await findOrInsertPlace(transaction, end)),
  });
}

async function getAssignedPlace(
  transaction: Queryable,
  driveId: string,
  column: 'startPlaceId' | 'endPlaceId',
): Promise<Place | null> {
  const [row] = await transaction
    .select({ place: places })
    .from(drives)
    .innerJoin(places, eq(places.id, drives[column]))
    .where(eq(drives.id, driveId));
  return row?.place ?? null;
}

async function getAssignedPlaces(
  transaction: Queryable,
  driveId: string,
): Promise<DrivePlaces | null> {
  const start = await getAssignedPlace(transaction, driveId, 'startPlaceId');
  const end = await getAssignedPlace(transaction, driveId, 'endPlaceId');
  return start && end && [start, end];
}

/**
 * Returns the drive's places, and first assigns them if a release without places stored the drive.
 * Returns null unless the drive's status is `done`.
 */
export function resolveDrivePlaces(
  database: Database,
  driveId: string,
): Promise<DrivePlaces | null> {
  return database.runTransaction(async transaction => {
    const assignedPlaces = await getAssignedPlaces(transaction, driveId);
    if (assignedPlaces) {
      return assignedPlaces;
    }
    const route = await getDriveRoute(transaction, driveId);
    if (!route) {
      return null;
    }
    await assignDrivePlaces(transaction, driveId, route.trackPoints);
    return getAssignedPlaces(transaction, driveId);
  });
}
