import { eq, or, sql } from 'drizzle-orm';
import type { ExportedPlace } from '../domain/gpx/extensionSchemas';
import { mergePlaceSettings } from '../domain/places/mergePlaceSettings';
import type { Database, Queryable } from './createDatabase';
import { getDriveRoute } from './driveQueries';
import { assignDrivePlaces, findNearestPlaceId } from './placeAssignment';
import { getPlace, updatePlace } from './placeRepository';
import { drives, places } from './schema';

/** Includes the places that no list shows, because their zones have been in use. Oldest first. */
export async function listAllPlaces(
  database: Queryable,
): Promise<ExportedPlace[]> {
  const exportedPlaces: ExportedPlace[] = [];
  for (const place of await database
    .select()
    .from(places)
    .orderBy(sql`rowid`)) {
    const { visitCount } = (await getPlace(database, place.id))!;
    exportedPlaces.push({ ...place, visitCount });
  }
  return exportedPlaces;
}

/** Returns `placeId` if a place has it, and otherwise null. */
export async function findStoredPlaceId(
  database: Queryable,
  placeId: string | null,
): Promise<string | null> {
  const [place] = await database
    .select({ id: places.id })
    .from(places)
    .where(sql`id = ${placeId}`);
  return place?.id ?? null;
}

/** Assigns the drives by position, because the zone of the replacement may not cover them all. */
async function deletePlace(transaction: Queryable, placeId: string) {
  await transaction.delete(places).where(eq(places.id, placeId));
  const affectedDrives = await transaction
    .update(drives)
    .set({
      startPlaceId: sql`nullif(start_place_id, ${placeId})`,
      endPlaceId: sql`nullif(end_place_id, ${placeId})`,
    })
    .where(or(eq(drives.startPlaceId, placeId), eq(drives.endPlaceId, placeId)))
    .returning({ id: drives.id });
  for (const { id } of affectedDrives) {
    const route = await getDriveRoute(transaction, id);
    await assignDrivePlaces(transaction, id, route!.trackPoints);
  }
}

async function restorePlace(
  transaction: Queryable,
  { visitCount, ...place }: ExportedPlace,
): Promise<void> {
  const storedId =
    (await findStoredPlaceId(transaction, place.id)) ??
    (await findNearestPlaceId(transaction, place));
  if (storedId === null) {
    await transaction.insert(places).values(place);
    return;
  }
  const storedPlace = (await getPlace(transaction, storedId))!;
  const settings = mergePlaceSettings(storedPlace, place);
  if (storedId === place.id || storedPlace.visitCount >= visitCount) {
    await updatePlace(transaction, storedId, settings);
  } else {
    await transaction.insert(places).values({ ...place, ...settings });
    await deletePlace(transaction, storedId);
  }
}

/**
 * Adds exported places with their zones. Of two places at one position, the more visited one stays:
 * its zone is the one that uploads and cards have outlined, and a second outline would narrow it.
 */
export function restorePlaces(
  database: Database,
  exportedPlaces: readonly ExportedPlace[],
): Promise<void> {
  const sortedPlaces = [...exportedPlaces].sort(
    (a, b) => b.visitCount - a.visitCount,
  );
  return database.runTransaction(async transaction => {
    for (const place of sortedPlaces) {
      await restorePlace(transaction, place);
    }
  });
}
