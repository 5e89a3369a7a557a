import type {
  DriverSearchResult,
  FriendList,
  FriendRelation,
} from '../../../common/api';
import { ApiError, createFieldError } from '../ApiError';
import type { Queryable } from '../database/connection';
import { runUserTransaction } from '../database/transactions';
import {
  deleteRelation,
  getRelations,
  listRelatedProfiles,
  markRequestAccepted,
  upsertFriendRequest,
  type StoredRelation,
} from '../repositories/friendshipRepository';
import { findProfile, searchProfiles } from '../repositories/profileRepository';
import { toDriver } from './responseMappers';
import type { ServiceContext } from './serviceContext';

const MAX_SEARCH_RESULTS = 20;

/** Counts friends and outgoing requests. Incoming requests do not count, since others control them. */
export const MAX_FRIENDS = 1000;

async function assertFriendCapacity(
  transaction: Queryable,
  userId: string,
  newFriendId: string,
): Promise<void> {
  const relations = await getRelations(transaction, userId);
  relations.delete(newFriendId);
  const friendCount = [...relations.values()].filter(
    relation => relation !== 'incoming',
  ).length;
  if (friendCount >= MAX_FRIENDS) {
    throw new ApiError(
      'friend_limit_reached',
      `The driver has ${friendCount} friends and outgoing requests; the maximum is ${MAX_FRIENDS}`,
    );
  }
}

export async function searchDrivers(
  { database }: ServiceContext,
  viewerId: string,
  query: string,
): Promise<DriverSearchResult[]> {
  const [profiles, relations] = await Promise.all([
    searchProfiles(database, query, viewerId, MAX_SEARCH_RESULTS),
    getRelations(database, viewerId),
  ]);
  return profiles.map(profile => ({
    ...toDriver(profile),
    relation: relations.get(profile.userId) ?? 'none',
  }));
}

export async function listFriends(
  context: ServiceContext,
  userId: string,
): Promise<FriendList> {
  const rows = await listRelatedProfiles(context.database, userId);
  const listDrivers = (relation: StoredRelation) =>
    rows
      .filter(row => row.relation === relation)
      .map(row => toDriver(row.profile));
  return {
    friends: listDrivers('friend'),
    incomingRequests: listDrivers('incoming'),
    outgoingRequests: listDrivers('outgoing'),
  };
}

export async function sendFriendRequest(
  context: ServiceContext,
  userId: string,
  recipientId: string,
): Promise<FriendRelation> {
  if (recipientId === userId) {
    throw createFieldError('userId', `${recipientId} is the ID of the sender`);
  }
  return runUserTransaction(context.database, userId, async transaction => {
    if (!(await findProfile(transaction, recipientId))) {
      throw new ApiError('not_found', `No driver has userId ${recipientId}`);
    }
    await assertFriendCapacity(transaction, userId, recipientId);
    return upsertFriendRequest(
      transaction,
      userId,
      recipientId,
      context.getCurrentTime(),
    );
  });
}

export function acceptFriendRequest(
  context: ServiceContext,
  userId: string,
  requesterId: string,
): Promise<void> {
  return runUserTransaction(context.database, userId, async transaction => {
    await assertFriendCapacity(transaction, userId, requesterId);
    if (!(await markRequestAccepted(transaction, userId, requesterId))) {
      throw new ApiError(
        'not_found',
        `There is no friend request from userId ${requesterId}`,
      );
    }
  });
}

/** Cancels a request, declines one or ends a friendship, depending on `relation`. */
export function endRelation(
  context: ServiceContext,
  userId: string,
  otherUserId: string,
  relation: StoredRelation,
): Promise<void> {
  return deleteRelation(context.database, userId, otherUserId, relation);
}
