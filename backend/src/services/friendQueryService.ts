import {
  FRIEND_REQUEST_PAGE_SIZE,
  type Driver,
  type DriverSearchResult,
  type Friend,
  type FriendList,
  type FriendRelation,
  type RouteResponse,
} from '../../../common/api';
import type { Queryable } from '../database/connection';
import { getBoard, selectSeason } from '../repositories/boards';
import {
  countRelations,
  getRelations,
  listFriendsAndRecipients,
  listRequesters,
  type StoredRelation,
} from '../repositories/friendshipRepository';
import { searchProfiles } from '../repositories/profileRepository';
import { getScores } from '../repositories/scoreRepository';
import { toDriver, toPage } from './responseMappers';
import { getCurrentSeasonId, type ServiceContext } from './serviceContext';

const MAX_SEARCH_RESULTS = 20;

export async function getFriendRelation(
  database: Queryable,
  userId: string,
  otherUserId: string,
): Promise<FriendRelation> {
  const relations = await getRelations(database, userId, [otherUserId]);
  return relations.get(otherUserId) ?? 'none';
}

export async function searchDrivers(
  { database }: ServiceContext,
  viewerId: string,
  query: string,
): Promise<DriverSearchResult[]> {
  const profiles = await searchProfiles(
    database,
    query,
    viewerId,
    MAX_SEARCH_RESULTS,
  );
  const relations = await getRelations(
    database,
    viewerId,
    profiles.map(profile => profile.userId),
  );
  return profiles.map(profile => ({
    ...toDriver(profile),
    relation: relations.get(profile.userId) ?? 'none',
  }));
}

export async function listFriendRequests(
  { database }: ServiceContext,
  userId: string,
  offset: number,
): Promise<RouteResponse<'listFriendRequests'>> {
  const rows = await listRequesters(
    database,
    userId,
    offset,
    FRIEND_REQUEST_PAGE_SIZE + 1,
  );
  const drivers = rows.map(row => toDriver(row.profile));
  return toPage(drivers, offset, FRIEND_REQUEST_PAGE_SIZE);
}

async function addSeasonTotals(
  context: ServiceContext,
  drivers: Driver[],
): Promise<Friend[]> {
  const userIds = drivers.map(driver => driver.userId);
  const season = selectSeason(getCurrentSeasonId(context));
  const [cellCounts, distancesM] = await Promise.all([
    getScores(context.database, userIds, getBoard('area', season)),
    getScores(context.database, userIds, getBoard('distance', season)),
  ]);
  return drivers.map(driver => ({
    ...driver,
    season: {
      cellCount: cellCounts.get(driver.userId) ?? 0,
      distanceM: distancesM.get(driver.userId) ?? 0,
    },
  }));
}

export async function listFriends(
  context: ServiceContext,
  userId: string,
): Promise<FriendList> {
  const [rows, requestPage, incomingRequestCount] = await Promise.all([
    listFriendsAndRecipients(context.database, userId),
    listFriendRequests(context, userId, 0),
    countRelations(context.database, userId, ['incoming']),
  ]);
  const listDrivers = (relation: StoredRelation) =>
    rows
      .filter(row => row.relation === relation)
      .map(row => toDriver(row.profile));
  return {
    friends: await addSeasonTotals(context, listDrivers('friend')),
    incomingRequests: requestPage.rows,
    incomingRequestCount,
    outgoingRequests: listDrivers('outgoing'),
  };
}
