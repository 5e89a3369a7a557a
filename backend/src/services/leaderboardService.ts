import { randomUUID } from 'node:crypto';
import {
  LEADERBOARD_PAGE_SIZE,
  type LeaderboardMetric,
  type LeaderboardPage,
  type ParsedRouteRequest,
  type RouteResponse,
} from '../../../common/api';
import { computeAreaM2 } from '../../../common/cells';
import { findCitySummary, getCountryName } from '../catalog/cityCatalog';
import type { ProfileRow } from '../database/schema';
import { findBlockedUserIds } from '../repositories/blockRepository';
import { getBoard } from '../repositories/boards';
import { listKnownUserIds } from '../repositories/friendshipRepository';
import {
  findBoardRank,
  listBoardEntries,
  type BoardScope,
} from '../repositories/leaderboardRepository';
import { countUserTrophies } from '../repositories/seasonRepository';
import { selectPeriod, type PeriodQuery } from './periods';
import { toDriver, toHiddenDriver, toPage } from './responseMappers';
import { closeEndedSeasons } from './seasonService';
import type { ServiceContext } from './serviceContext';

export interface BoardQuery extends PeriodQuery {
  metric: LeaderboardMetric;
  offset: number;
}

type LeaderboardQuery = ParsedRouteRequest<'getLeaderboard'>['query'];

export async function getBoardPage(
  context: ServiceContext,
  viewer: ProfileRow,
  scope: BoardScope,
  query: BoardQuery,
): Promise<LeaderboardPage> {
  const { database } = context;
  const { metric, offset } = query;
  if (metric === 'trophies') {
    await closeEndedSeasons(context);
  }
  const view = {
    board: getBoard(metric, selectPeriod(context, query)),
    scope,
    knownUserIds: await listKnownUserIds(database, viewer.userId),
  };
  const [entries, ownEntry] = await Promise.all([
    listBoardEntries(database, view, offset, LEADERBOARD_PAGE_SIZE + 1),
    findBoardRank(database, view, viewer.userId),
  ]);
  const blockedUserIds = await findBlockedUserIds(
    database,
    viewer.userId,
    entries.map(entry => entry.userId),
  );
  const convertScore = (score: number) =>
    metric === 'area' ? computeAreaM2(score) : score;
  const rows = entries.map(entry => ({
    ...(blockedUserIds.has(entry.userId)
      ? toHiddenDriver(randomUUID())
      : toDriver(entry)),
    rank: entry.rank,
    value: convertScore(entry.value),
  }));
  // A driver who has not driven in the period is unranked, but still has their trophies.
  const unrankedValue =
    metric === 'trophies'
      ? await countUserTrophies(database, viewer.userId)
      : 0;
  return {
    ...toPage(rows, offset, LEADERBOARD_PAGE_SIZE),
    ownRow: {
      ...toDriver(viewer),
      rank: ownEntry?.rank ?? null,
      value: convertScore(ownEntry?.value ?? unrankedValue),
    },
  };
}

async function findScopeName(
  viewer: ProfileRow,
  { scope, language }: LeaderboardQuery,
): Promise<string | null> {
  const city = await findCitySummary(viewer.cityId);
  if (city && scope === 'country') {
    return getCountryName(city.countryCode, language);
  }
  return city && scope === 'city' ? city.name : null;
}

export async function getLeaderboard(
  context: ServiceContext,
  viewer: ProfileRow,
  query: LeaderboardQuery,
): Promise<RouteResponse<'getLeaderboard'>> {
  const scope = {
    kind: query.scope,
    cityId: viewer.cityId,
    countryCode: viewer.countryCode,
  };
  return {
    ...(await getBoardPage(context, viewer, scope, query)),
    scopeName: await findScopeName(viewer, query),
  };
}
