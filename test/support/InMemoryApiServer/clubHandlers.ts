import { randomUUID } from 'node:crypto';
import type { Club, clubRoutes } from '../../../common/api';
import { computeAreaM2 } from '../../../common/cells';
import { getCitySummary } from './catalogHandlers';
import { buildLeaderboardPage } from './leaderboardHandlers';
import {
  assertOrReject,
  type RouteHandlers,
  type ServerState,
  type StoredClub,
} from './serverState';

function getStoredClub(state: ServerState, clubId: string): StoredClub {
  const club = state.clubs.find(({ id }) => id === clubId);
  assertOrReject(club, 'not_found');
  return club;
}

function getRole(club: StoredClub, userId: string): Club['viewerRole'] {
  const memberIndex = club.members.findIndex(
    member => member.userId === userId,
  );
  if (memberIndex === -1) {
    return 'none';
  }
  return memberIndex === 0 ? 'owner' : 'member';
}

function getOwnedClub(
  state: ServerState,
  clubId: string,
  viewerId: string,
): StoredClub {
  const club = getStoredClub(state, clubId);
  assertOrReject(getRole(club, viewerId) === 'owner', 'not_club_owner');
  return club;
}

function assertNameIsFree(
  state: ServerState,
  { id, city }: StoredClub,
  name: string,
) {
  const isNameTaken = state.clubs.some(
    other =>
      other.id !== id &&
      other.city.id === city.id &&
      other.name.toLowerCase() === name.toLowerCase(),
  );
  assertOrReject(!isNameTaken, 'club_name_taken');
}

function buildClub(
  state: ServerState,
  club: StoredClub,
  viewerId: string,
): Club {
  const viewerRole = getRole(club, viewerId);
  const cellCount = state.countHeldCells(
    club.members.map(member => member.userId),
  );
  return {
    ...club,
    viewerRole,
    cellCount,
    areaM2: computeAreaM2(cellCount),
    memberCount: club.members.length,
    members: club.members
      .map((member, index) => ({
        ...member,
        ...state.getDriver(member.userId),
        isOwner: index === 0,
      }))
      .filter(
        member =>
          viewerRole === 'owner' || state.isVisibleTo(member.userId, viewerId),
      ),
  };
}

function addMember(state: ServerState, club: StoredClub, userId: string) {
  assertOrReject(!state.findClubOf(userId), 'already_in_club');
  club.members.push({ userId, joinedAt: state.getTimestamp() });
}

/** Deletes `club` if `userId` was its last member. */
export function removeMember(
  state: ServerState,
  userId: string,
  club = state.findClubOf(userId),
): void {
  if (club) {
    club.members = club.members.filter(member => member.userId !== userId);
    state.clubs = state.clubs.filter(({ members }) => members.length > 0);
  }
}

export const clubHandlers: RouteHandlers<keyof typeof clubRoutes> = {
  searchClubs(state, { query, viewerId }) {
    const { cityId } = state.getProfile(viewerId);
    const clubs = state.clubs.map(club => buildClub(state, club, viewerId));
    return {
      clubs: clubs
        .filter(club =>
          club.name.toLowerCase().includes(query.query.toLowerCase()),
        )
        .sort(
          (first, second) =>
            Number(second.city.id === cityId) -
            Number(first.city.id === cityId),
        ),
      ownClub: clubs.find(club => club.viewerRole !== 'none') ?? null,
    };
  },

  async createClub(state, { body: { name, cityId }, viewerId }) {
    const club = {
      id: randomUUID(),
      name,
      city: await getCitySummary(cityId),
      createdAt: state.getTimestamp(),
      members: [],
    };
    addMember(state, club, viewerId);
    assertNameIsFree(state, club, name);
    state.clubs.push(club);
    return buildClub(state, club, viewerId);
  },

  getClub: (state, { params, viewerId }) =>
    buildClub(state, getStoredClub(state, params.clubId), viewerId),

  getClubLeaderboard(state, { params, query, viewerId }) {
    const { members } = getStoredClub(state, params.clubId);
    const profiles = members.map(member => state.getProfile(member.userId));
    return buildLeaderboardPage(state, profiles, query, viewerId);
  },

  joinClub(state, { params, viewerId }) {
    const club = getStoredClub(state, params.clubId);
    if (getRole(club, viewerId) === 'none') {
      addMember(state, club, viewerId);
    }
    return buildClub(state, club, viewerId);
  },

  leaveClub: (state, { params, viewerId }) =>
    removeMember(state, viewerId, getStoredClub(state, params.clubId)),

  renameClub(state, { params, body, viewerId }) {
    const club = getOwnedClub(state, params.clubId, viewerId);
    assertNameIsFree(state, club, body.name);
    club.name = body.name;
    return buildClub(state, club, viewerId);
  },

  deleteClub(state, { params, viewerId }) {
    const club = getOwnedClub(state, params.clubId, viewerId);
    state.clubs = state.clubs.filter(other => other !== club);
  },

  removeClubMember: (state, { params, viewerId }) =>
    removeMember(
      state,
      params.userId,
      getOwnedClub(state, params.clubId, viewerId),
    ),
};
