import type { FriendRelation, friendRoutes } from '../../../common/api';
import { computeStatistics } from './leaderboardHandlers';
import {
  assertOrReject,
  type RouteHandlers,
  type ServerState,
} from './serverState';

function getRelation(
  state: ServerState,
  userId: string,
  viewerId: string,
): FriendRelation {
  const friendship = state.findFriendship(userId, viewerId);
  if (!friendship) {
    return 'none';
  }
  if (friendship.isAccepted) {
    return 'friend';
  }
  return friendship.requesterId === viewerId ? 'outgoing' : 'incoming';
}

function listOtherDrivers(state: ServerState, viewerId: string) {
  return state
    .listProfiles()
    .filter(profile => profile.userId !== viewerId)
    .sort((first, second) =>
      first.displayName.localeCompare(second.displayName),
    )
    .map(profile => ({
      ...profile,
      relation: getRelation(state, profile.userId, viewerId),
    }));
}

/** Returns a handler that deletes the friendship record if it is in state `relation`. */
function createRemovalHandler(
  relation: FriendRelation,
): RouteHandlers<'removeFriend'>['removeFriend'] {
  return (state, { params: { userId }, viewerId }) => {
    if (getRelation(state, userId, viewerId) === relation) {
      const friendship = state.findFriendship(userId, viewerId);
      state.friendships = state.friendships.filter(
        other => other !== friendship,
      );
    }
  };
}

export const friendHandlers: RouteHandlers<keyof typeof friendRoutes> = {
  searchDrivers(state, { query, viewerId }) {
    const text = query.query.toLowerCase();
    return {
      drivers: listOtherDrivers(state, viewerId).filter(
        ({ displayName, userId }) =>
          state.isVisibleTo(userId, viewerId)
            ? text !== '' && displayName.toLowerCase().includes(text)
            : displayName.toLowerCase() === text,
      ),
    };
  },

  listFriends(state, { viewerId }) {
    const listByRelation = (relation: FriendRelation) =>
      listOtherDrivers(state, viewerId).filter(
        driver => driver.relation === relation,
      );
    return {
      friends: listByRelation('friend'),
      incomingRequests: listByRelation('incoming'),
      outgoingRequests: listByRelation('outgoing'),
    };
  },

  sendFriendRequest(state, { params: { userId }, viewerId }) {
    assertOrReject(userId !== viewerId, 'invalid_request');
    assertOrReject(state.accounts.has(userId), 'not_found');
    const friendship = state.findFriendship(userId, viewerId);
    if (!friendship) {
      state.friendships.push({
        requesterId: viewerId,
        recipientId: userId,
        isAccepted: false,
      });
    } else if (friendship.recipientId === viewerId) {
      friendship.isAccepted = true;
    }
    return { relation: getRelation(state, userId, viewerId) };
  },

  acceptFriendRequest(state, { params: { userId }, viewerId }) {
    const friendship = state.findFriendship(userId, viewerId);
    assertOrReject(
      friendship && getRelation(state, userId, viewerId) !== 'outgoing',
      'not_found',
    );
    friendship.isAccepted = true;
  },

  cancelFriendRequest: createRemovalHandler('outgoing'),
  declineFriendRequest: createRemovalHandler('incoming'),
  removeFriend: createRemovalHandler('friend'),

  getHeadToHead(state, { params, query, viewerId }) {
    assertOrReject(
      getRelation(state, params.userId, viewerId) === 'friend',
      'not_friends',
    );
    const buildSide = (userId: string) => ({
      ...state.getDriver(userId),
      statistics: computeStatistics(state, userId, query),
    });
    return { own: buildSide(viewerId), friend: buildSide(params.userId) };
  },
};
