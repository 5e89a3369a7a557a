import { MAX_CLUB_MEMBERS, type JoinRefusal } from '../../../common/api';
import { ApiError } from '../ApiError';
import type { Queryable } from '../database/connection';
import type { ClubRow } from '../database/schema';
import { wasRemovedInSeason } from '../repositories/clubMemberRepository';

interface JoinRequest {
  club: ClubRow;
  /** A driver who is not a member of `club`. */
  userId: string;
  seasonId: string;
}

export async function findJoinRefusal(
  database: Queryable,
  { club, userId, seasonId }: JoinRequest,
): Promise<JoinRefusal | undefined> {
  if (
    await wasRemovedInSeason(database, { clubId: club.id, userId, seasonId })
  ) {
    return 'removed_from_club';
  }
  return club.memberCount >= MAX_CLUB_MEMBERS ? 'club_full' : undefined;
}

/** Requires the club's row lock, so that simultaneous joins cannot exceed MAX_CLUB_MEMBERS. */
export async function assertClubAdmits(
  transaction: Queryable,
  request: JoinRequest,
): Promise<void> {
  const { club, seasonId } = request;
  const messages: Record<JoinRefusal, string> = {
    removed_from_club: `The driver was removed from club ${club.id} in season ${seasonId}, which has not ended`,
    club_full: `Club ${club.id} has ${club.memberCount} members; the maximum is ${MAX_CLUB_MEMBERS}`,
  };
  const refusal = await findJoinRefusal(transaction, request);
  if (refusal) {
    throw new ApiError(refusal, messages[refusal]);
  }
}
