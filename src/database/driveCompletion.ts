// The transactions that make a drive count: each one writes its cells, index and totals together.
import { eq } from 'drizzle-orm';
import { listCellIdsDuring, type DriveSpan } from '../domain/drives/driveSpans';
import type { Drive, DriveResult } from '../shared/types/drive';
import { claimCells, raiseDriveCounts } from './cellRepository';
import type { Database, Queryable } from './createDatabase';
import { takeDeletedDrives } from './deletedDriveRepository';
import { indexDrive } from './driveIndexing';
import { getDrive, getDriveRoute } from './driveQueries';
import { insertDrive, updateDrive, type NewDrive } from './driveRepository';
import { deleteDriveSamples } from './sampleRepository';
import { driveRoutes } from './schema';
import { encodeElevationProfile, encodeTrackPoints } from './seriesCodec';
import { refreshLifetimeTotals } from './totalsRepository';
import { joinEnclosingTrip } from './tripRepository';

/** Returns the cells that are new. One that a deleted copy of the drive crossed is not counted again. */
async function claimDriveCells(
  transaction: Queryable,
  drive: DriveSpan,
  route: DriveResult['route'],
): Promise<string[]> {
  const deletedDrives = await takeDeletedDrives(transaction, drive);
  const countedCellIds = new Set(
    deletedDrives.flatMap(span => listCellIdsDuring(route, span)),
  );
  const createClaim = (cellId: string) => ({
    cellId,
    firstHeldAtMs: drive.endedAtMs,
    lastClaimedAtMs: drive.endedAtMs,
    driveCount: 1,
  });
  if (countedCellIds.size > 0) {
    // An interrupted import leaves deleted drives whose cells are not stored yet.
    await raiseDriveCounts(transaction, [...countedCellIds].map(createClaim));
  }
  return claimCells(
    transaction,
    route.cellIds.filter(id => !countedCellIds.has(id)).map(createClaim),
  );
}

async function writeDriveResult(
  transaction: Queryable,
  drive: DriveSpan,
  { summary, route, originalNewCellIds }: DriveResult,
): Promise<void> {
  const addedCellIds = summary.needsConfirmation
    ? []
    : await claimDriveCells(transaction, drive, route);
  const newCellIds = originalNewCellIds ?? addedCellIds;
  // Deleting first lets the route reuse the freed pages on a full disk.
  await deleteDriveSamples(transaction, drive.id);
  await transaction.insert(driveRoutes).values({
    driveId: drive.id,
    cellIds: route.cellIds,
    newCellIds,
    events: route.events,
    elevationProfile: encodeElevationProfile(route.elevationProfile),
    trackPoints: encodeTrackPoints(route.trackPoints),
  });
  await updateDrive(transaction, drive.id, {
    ...summary,
    status: 'done',
    cellCount: route.cellIds.length,
    newCellCount: newCellIds.length,
  });
  await indexDrive(transaction, drive.id, route.trackPoints);
  if (!summary.needsConfirmation) {
    await joinEnclosingTrip(transaction, drive);
  }
  await refreshLifetimeTotals(transaction);
}

/** Changes a drive's status from `finalizing` to `done`. Does nothing in any other status. */
export function completeDrive(
  database: Database,
  driveId: string,
  result: DriveResult,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const drive = await getDrive(transaction, driveId);
    if (drive?.status === 'finalizing') {
      await writeDriveResult(transaction, drive, result);
    }
  });
}

/** Inserts a drive with the status `done`. Rejects if `drive.id` exists. */
export function insertCompletedDrive(
  database: Database,
  drive: Omit<NewDrive, 'status'>,
  result: DriveResult,
): Promise<Drive> {
  return database.runTransaction(async transaction => {
    await insertDrive(transaction, { ...drive, status: 'finalizing' });
    await writeDriveResult(transaction, drive, result);
    return (await getDrive(transaction, drive.id))!;
  });
}

/** Clears `needsConfirmation`, which adds the drive's cells and totals and releases its upload. */
export function confirmDrive(
  database: Database,
  driveId: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const drive = await getDrive(transaction, driveId);
    const route = await getDriveRoute(transaction, driveId);
    if (!drive?.needsConfirmation || !route) {
      return;
    }
    const newCellIds = await claimDriveCells(transaction, drive, route);
    await transaction
      .update(driveRoutes)
      .set({ newCellIds })
      .where(eq(driveRoutes.driveId, driveId));
    await updateDrive(transaction, driveId, {
      needsConfirmation: false,
      newCellCount: newCellIds.length,
    });
    await joinEnclosingTrip(transaction, drive);
    await refreshLifetimeTotals(transaction);
  });
}
