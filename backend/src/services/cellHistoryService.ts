import {
  CELL_HISTORY_PAGE_SIZE,
  type ParsedRouteRequest,
  type RouteResponse,
} from '../../../common/api';
import { getSeasonBounds, getSeasonId } from '../../../common/seasons';
import type { Queryable } from '../database/connection';
import { listHistoryCells } from '../repositories/cellHistoryRepository';
import {
  countDrivesClaimedUntil,
  getUploadTotals,
} from '../repositories/driveRepository';
import type { ServiceContext } from './serviceContext';

/** A version is the user's drive count and latest `claimedAt`, so each upload changes it. */
async function getHistoryVersion(
  database: Queryable,
  userId: string,
): Promise<string> {
  const { driveCount, lastClaimedAt } = await getUploadTotals(database, userId);
  return `${driveCount}-${lastClaimedAt?.getTime() ?? 0}`;
}

/** Returns a lower bound for the `claimedAt` of the drives that were uploaded after `version`. */
async function getMinClaimedAt(
  database: Queryable,
  userId: string,
  version: string,
): Promise<Date> {
  const [driveCount, lastClaimedAtMs = 0] = version.split('-').map(Number);
  // A phone that was offline uploads drives with an earlier `claimedAt`, but only within the season.
  const hasLateUpload =
    driveCount !==
    (await countDrivesClaimedUntil(
      database,
      userId,
      new Date(lastClaimedAtMs),
    ));
  return new Date(
    hasLateUpload
      ? getSeasonBounds(getSeasonId(lastClaimedAtMs)).startsAtMs
      : lastClaimedAtMs + 1,
  );
}

export async function listCellHistory(
  { database }: ServiceContext,
  userId: string,
  { cursor, sinceVersion }: ParsedRouteRequest<'listCellHistory'>['query'],
): Promise<RouteResponse<'listCellHistory'>> {
  // Read first, so that the version never includes an upload that the page lacks.
  const version = await getHistoryVersion(database, userId);
  if (version === sinceVersion) {
    return { cells: [], nextCursor: null, version };
  }
  const minClaimedAt = sinceVersion
    ? await getMinClaimedAt(database, userId, sinceVersion)
    : undefined;
  const rows = await listHistoryCells(
    database,
    userId,
    { afterCellId: cursor, minClaimedAt },
    CELL_HISTORY_PAGE_SIZE + 1,
  );
  const cells = rows.slice(0, CELL_HISTORY_PAGE_SIZE).map(row => ({
    cellId: row.cellId,
    firstHeldAt: row.firstClaimedAt.toISOString(),
    lastClaimedAt: row.lastClaimedAt.toISOString(),
  }));
  return {
    cells,
    nextCursor: rows.length > cells.length ? cells.at(-1)!.cellId : null,
    version,
  };
}
