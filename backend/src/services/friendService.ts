import type { FriendRelation } from '../../../common/api';
import { DAY_MS, SECOND_MS } from '../../../common/units';
import {
  ApiError,
  createDriverNotFoundError,
  createFieldError,
} from '../ApiError';
import type { Queryable } from '../database/connection';
import { runUserTransaction } from '../database/transactions';
import {
  countRelations,
  deleteRelation,
  findDeclineTime,
  lockPair,
  markRequestAccepted,
  upsertDeclinedRequest,
  upsertFriendRequest,
} from '../repositories/friendshipRepository';
import {
  findProfile,
  isReachableDriver,
} from '../repositories/profileRepository';
import { getFriendRelation } from './friendQueryService';
import type { ServiceContext } from './serviceContext';

/** Counts friends and outgoing requests. Incoming requests do not count, since others control them. */
export const MAX_FRIENDS = 1000;

/** The time after a decline in which the requester cannot repeat the request. */
export const DECLINE_COOLDOWN_MS = 30 * DAY_MS;

async function assertFriendCapacity(
  transaction: Queryable,
  userId: string,
): Promise<void> {
  const friendCount = await countRelations(transaction, userId, [
    'friend',
    'outgoing',
  ]);
  if (friendCount >= MAX_FRIENDS) {
    throw new ApiError(
      'friend_limit_reached',
      `The driver has ${friendCount} friends and outgoing requests; the maximum is ${MAX_FRIENDS}`,
    );
  }
}

async function assertCooldownHasEnded(
  transaction: Queryable,
  userId: string,
  recipientId: string,
  now: Date,
): Promise<void> {
  const declinedAt = await findDeclineTime(transaction, userId, recipientId);
  const remainingMs = declinedAt
    ? declinedAt.getTime() + DECLINE_COOLDOWN_MS - now.getTime()
    : 0;
  if (remainingMs > 0) {
    throw new ApiError(
      'request_declined',
      `The last request to this driver was declined; the next is possible in ${Math.ceil(remainingMs / DAY_MS)} days`,
      { retryAfterS: Math.ceil(remainingMs / SECOND_MS) },
    );
  }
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
    const now = context.getCurrentTime();
    await lockPair(transaction, userId, recipientId);
    // A block gives the same error as an unknown ID, so that the blocked driver is not told.
    if (!(await isReachableDriver(transaction, userId, recipientId))) {
      throw createDriverNotFoundError(recipientId);
    }
    const relation = await getFriendRelation(transaction, userId, recipientId);
    if (relation === 'friend' || relation === 'outgoing') {
      return relation;
    }
    if (relation === 'none') {
      await assertCooldownHasEnded(transaction, userId, recipientId, now);
    }
    await assertFriendCapacity(transaction, userId);
    return upsertFriendRequest(transaction, userId, recipientId, now);
  });
}

export function acceptFriendRequest(
  context: ServiceContext,
  userId: string,
  requesterId: string,
): Promise<void> {
  return runUserTransaction(context.database, userId, async transaction => {
    const relation = await getFriendRelation(transaction, userId, requesterId);
    if (relation !== 'friend') {
      await assertFriendCapacity(transaction, userId);
    }
    if (!(await markRequestAccepted(transaction, userId, requesterId))) {
      throw new ApiError(
        'not_found',
        `There is no friend request from userId ${requesterId}`,
      );
    }
  });
}

export function declineFriendRequest(
  context: ServiceContext,
  userId: string,
  requesterId: string,
): Promise<void> {
  return runUserTransaction(context.database, userId, async transaction => {
    await lockPair(transaction, userId, requesterId);
    const relation = await getFriendRelation(transaction, userId, requesterId);
    // The requester must not evade the cooldown by cancelling or blocking just before the decline.
    const wasWithdrawn =
      relation === 'none' && (await findProfile(transaction, requesterId));
    if (relation === 'incoming' || wasWithdrawn) {
      await deleteRelation(transaction, userId, requesterId, 'incoming');
      await upsertDeclinedRequest(transaction, {
        requesterId,
        recipientId: userId,
        declinedAt: context.getCurrentTime(),
      });
    }
  });
}

/** Cancels a request or ends a friendship, depending on `relation`. */
export function endRelation(
  context: ServiceContext,
  userId: string,
  otherUserId: string,
  relation: 'outgoing' | 'friend',
): Promise<void> {
  return deleteRelation(context.database, userId, otherUserId, relation);
}
