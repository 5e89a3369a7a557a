import { cellToParent } from 'h3-js';
import type { LeaderboardPage, RouteRequest } from '../../../common/api';
import type { TestDriver } from './setUpTestServer';
import type { TestClient } from './testClient';
import { MONTEVIDEO_ID } from './testData';

export async function createFriendship(
  requester: TestDriver,
  recipient: TestDriver,
): Promise<void> {
  await requester.callRoute('sendFriendRequest', recipient.asTarget);
  await recipient.callRoute('acceptFriendRequest', requester.asTarget);
}

/** Returns the request parts that address the new club. */
export async function createClub(
  owner: TestDriver,
  members: TestDriver[] = [],
  { name = 'Rambla Cruisers', cityId = MONTEVIDEO_ID } = {},
) {
  const { id } = await owner.callRoute('createClub', {
    body: { name, cityId },
  });
  const club = { params: { clubId: id } };
  for (const member of members) {
    await member.callRoute('joinClub', club);
  }
  return club;
}

export async function getHeldCells(viewer: TestClient, cellIds: string[]) {
  const { cells } = await viewer.callRoute('getCellHolders', {
    query: { ids: cellIds.join(',') },
  });
  return cells;
}

export async function getHolderNames(
  viewer: TestClient,
  cellIds: string[],
): Promise<string[]> {
  const cells = await getHeldCells(viewer, cellIds);
  return cells.map(cell => cell.holder.displayName);
}

export async function getHistoryCellIds(driver: TestDriver): Promise<string[]> {
  const { cells } = await driver.callRoute('listCellHistory');
  return cells.map(cell => cell.cellId);
}

/** Reads the viewport whose parents of `parentResolution` cover `cellIds`. */
export async function getViewportCells(
  viewer: TestClient,
  cellIds: string[],
  parentResolution: number,
) {
  const parentIds = new Set(
    cellIds.map(cellId => cellToParent(cellId, parentResolution)),
  );
  const { cells } = await viewer.callRoute('getTerritory', {
    query: { parentIds: [...parentIds].join(',') },
  });
  return cells;
}

export function getLeaderboard(
  viewer: TestClient,
  query: Partial<RouteRequest<'getLeaderboard'>['query']> = {},
) {
  return viewer.callRoute('getLeaderboard', {
    query: { metric: 'distance', scope: 'world', period: 'season', ...query },
  });
}

/** Returns each row as `rank displayName value`. */
export function formatRows({ rows }: LeaderboardPage): string[] {
  return rows.map(row => `${row.rank} ${row.displayName} ${row.value}`);
}

export async function searchDriverNames(
  viewer: TestClient,
  query: string,
): Promise<string[]> {
  const { drivers } = await viewer.callRoute('searchDrivers', {
    query: { query },
  });
  return drivers.map(driver => driver.displayName);
}
