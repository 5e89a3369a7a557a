import type { HeadToHead } from '../../../common/api';
import { computeAreaM2 } from '../../../common/cells';
import { ApiError } from '../ApiError';
import type { Queryable } from '../database/connection';
import type { ProfileRow } from '../database/schema';
import { getBoard, type PeriodSelection } from '../repositories/boards';
import { getDriveTotals } from '../repositories/driveRepository';
import { findProfile } from '../repositories/profileRepository';
import { getScore } from '../repositories/scoreRepository';
import { countUserTrophies } from '../repositories/seasonRepository';
import { getFriendRelation } from './friendQueryService';
import { selectPeriod, type PeriodQuery } from './periods';
import { toDriver } from './responseMappers';
import { closeEndedSeasons } from './seasonService';
import type { ServiceContext } from './serviceContext';

async function getDriverWithStatistics(
  database: Queryable,
  profile: ProfileRow,
  selection: PeriodSelection,
): Promise<HeadToHead['own']> {
  const [totals, heldCellCount, trophyCount] = await Promise.all([
    getDriveTotals(database, profile.userId, selection),
    getScore(database, profile.userId, getBoard('area', selection)),
    countUserTrophies(database, profile.userId),
  ]);
  return {
    ...toDriver(profile),
    statistics: {
      ...totals,
      areaM2: computeAreaM2(heldCellCount),
      trophyCount,
    },
  };
}

export async function getHeadToHead(
  context: ServiceContext,
  viewer: ProfileRow,
  friendId: string,
  query: PeriodQuery,
): Promise<HeadToHead> {
  const { database } = context;
  const [relation, friendProfile] = await Promise.all([
    getFriendRelation(database, viewer.userId, friendId),
    findProfile(database, friendId),
  ]);
  if (relation !== 'friend' || !friendProfile) {
    throw new ApiError(
      'not_friends',
      `userId ${friendId} is not a friend of this driver`,
    );
  }
  await closeEndedSeasons(context);
  const selection = selectPeriod(context, query);
  const [own, friend] = await Promise.all([
    getDriverWithStatistics(database, viewer, selection),
    getDriverWithStatistics(database, friendProfile, selection),
  ]);
  return { own, friend };
}
