import type { Club, LeaderboardPage, RouteResponse } from '../../../common/api';
import { ApiError } from '../ApiError';
import type { ProfileRow } from '../database/schema';
import { findBlockedUserIds } from '../repositories/blockRepository';
import {
  findUserClubId,
  listMembers,
} from '../repositories/clubMemberRepository';
import {
  listClubsWithTotals,
  searchClubIds,
  type ClubWithTotals,
} from '../repositories/clubRepository';
import { listKnownUserIds } from '../repositories/friendshipRepository';
import { findJoinRefusal } from './clubAdmission';
import { getBoardPage, type BoardQuery } from './leaderboardService';
import { toClubSummary, toDriver, toHiddenDriver } from './responseMappers';
import { getCurrentSeasonId, type ServiceContext } from './serviceContext';

const MAX_SEARCH_RESULTS = 30;

export function createClubNotFoundError(clubId: string): ApiError {
  return new ApiError('not_found', `No club has clubId ${clubId}`);
}

export function listCurrentClubTotals(
  context: ServiceContext,
  clubIds: string[],
): Promise<ClubWithTotals[]> {
  return listClubsWithTotals(
    context.database,
    clubIds,
    getCurrentSeasonId(context),
  );
}

async function requireClubWithTotals(
  context: ServiceContext,
  clubId: string,
): Promise<ClubWithTotals> {
  const [row] = await listCurrentClubTotals(context, [clubId]);
  if (!row) {
    throw createClubNotFoundError(clubId);
  }
  return row;
}

export async function searchClubs(
  context: ServiceContext,
  viewer: ProfileRow,
  query: string,
): Promise<RouteResponse<'searchClubs'>> {
  const { database } = context;
  const [matchingIds, ownClubId] = await Promise.all([
    searchClubIds(database, query, viewer.cityId, MAX_SEARCH_RESULTS),
    findUserClubId(database, viewer.userId),
  ]);
  const clubIds = ownClubId ? [...matchingIds, ownClubId] : matchingIds;
  const rows = await listCurrentClubTotals(context, clubIds);
  const summaries = await Promise.all(rows.map(toClubSummary));
  return {
    clubs: summaries.filter(club => matchingIds.includes(club.id)),
    ownClub: summaries.find(club => club.id === ownClubId) ?? null,
  };
}

export async function getClub(
  context: ServiceContext,
  viewerId: string,
  clubId: string,
): Promise<Club> {
  const [row, members, knownUserIds] = await Promise.all([
    requireClubWithTotals(context, clubId),
    listMembers(context.database, clubId),
    listKnownUserIds(context.database, viewerId),
  ]);
  const { ownerId, createdAt } = row.club;
  const isViewerOwner = ownerId === viewerId;
  const isViewerMember = members.some(
    ({ profile }) => profile.userId === viewerId,
  );
  const nonOwnerRole = isViewerMember ? 'member' : 'none';
  const blockedUserIds = await findBlockedUserIds(
    context.database,
    viewerId,
    members.map(({ profile }) => profile.userId),
  );
  const isVisible = ({ userId, hidePublic }: ProfileRow) =>
    !blockedUserIds.has(userId) &&
    (!hidePublic || knownUserIds.includes(userId));
  // The owner gets every member in order to be able to remove them.
  const visibleMembers = members.filter(
    ({ profile }) => isViewerOwner || isVisible(profile),
  );
  return {
    ...(await toClubSummary(row)),
    viewerRole: isViewerOwner ? 'owner' : nonOwnerRole,
    joinRefusal: isViewerMember
      ? undefined
      : await findJoinRefusal(context.database, {
          club: row.club,
          userId: viewerId,
          seasonId: getCurrentSeasonId(context),
        }),
    members: visibleMembers.map(({ profile, joinedAt }) => ({
      ...(blockedUserIds.has(profile.userId)
        ? toHiddenDriver(profile.userId)
        : toDriver(profile)),
      isOwner: profile.userId === ownerId,
      joinedAt: joinedAt.toISOString(),
    })),
    createdAt: createdAt.toISOString(),
  };
}

export async function getClubLeaderboard(
  context: ServiceContext,
  viewer: ProfileRow,
  clubId: string,
  query: BoardQuery,
): Promise<LeaderboardPage> {
  await requireClubWithTotals(context, clubId);
  return getBoardPage(context, viewer, { kind: 'club', clubId }, query);
}
