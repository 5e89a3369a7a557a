import type { InfiniteData, Query } from '@tanstack/react-query';
import type {
  ClubSummary,
  Driver,
  FriendRelation,
  RouteName,
  RouteRequest,
  RouteResponse,
} from '../../../common/api';
import { computeAreaM2 } from '../../../common/cells';
import { hasErrorCode, isPermanentRejection } from './ApiError';

/** A value that several routes report. Two responses contradict if they differ in the value of a key. */
export type Fact = [key: string, value: string | number | boolean | null];

interface FactReader<Name extends RouteName> {
  readResponse(
    response: RouteResponse<Name>,
    request: RouteRequest<Name>,
  ): Fact[];
  readRejection?(error: unknown, request: RouteRequest<Name>): Fact[];
}

function listRelationFacts(
  drivers: Pick<Driver, 'userId'>[],
  relation: FriendRelation,
): Fact[] {
  return drivers.map(({ userId }) => [`relation/${userId}`, relation]);
}

function listClubFacts(club: ClubSummary, isMember: boolean): Fact[] {
  return [
    [`club/${club.id}`, [club.name, club.memberCount, club.cellCount].join()],
    [`membership/${club.id}`, isMember],
  ];
}

function listSeasonFacts(seasonId: string, heldCellCount?: number): Fact[] {
  return heldCellCount === undefined
    ? []
    : [
        ['seasonId', seasonId],
        ['heldAreaM2', computeAreaM2(heldCellCount)],
      ];
}

const FACT_READERS: { [Name in RouteName]?: FactReader<Name> } = {
  getSeason: {
    readResponse({ seasonId, cellCount, cityRanking }) {
      const facts = listSeasonFacts(seasonId, cellCount);
      return cityRanking === undefined
        ? facts
        : [...facts, ['cityRank', cityRanking?.rank ?? null]];
    },
  },
  getTerritory: {
    readResponse: ({ seasonId, heldCellCount }) =>
      listSeasonFacts(seasonId, heldCellCount),
  },
  getLeaderboard: {
    readResponse({ ownRow }, { query }) {
      const facts: Fact[] = [];
      const isHoldingsBoard =
        query.metric === 'area' && query.period === 'season';
      if (isHoldingsBoard && ownRow.rank !== null) {
        facts.push(['heldAreaM2', ownRow.value]);
      }
      if (isHoldingsBoard && query.scope === 'city') {
        facts.push(['cityRank', ownRow.rank]);
      }
      return facts;
    },
  },
  listFriends: {
    readResponse: ({ friends, incomingRequests, outgoingRequests }) => [
      ...listRelationFacts(friends, 'friend'),
      ...listRelationFacts(incomingRequests, 'incoming'),
      ...listRelationFacts(outgoingRequests, 'outgoing'),
    ],
  },
  listFriendRequests: {
    readResponse: ({ rows }) => listRelationFacts(rows, 'incoming'),
  },
  searchDrivers: {
    readResponse: ({ drivers }) =>
      drivers.flatMap(driver => listRelationFacts([driver], driver.relation)),
  },
  getFriendRelation: {
    readResponse: ({ relation }, { params }) =>
      listRelationFacts([params], relation),
  },
  getHeadToHead: {
    readResponse: ({ friend }) => listRelationFacts([friend], 'friend'),
    readRejection: (error, { params }) =>
      hasErrorCode(error, 'not_friends')
        ? listRelationFacts([params], 'none')
        : [],
  },
  searchClubs: {
    readResponse: ({ clubs, ownClub }) =>
      (ownClub ? [ownClub, ...clubs] : clubs).flatMap(club =>
        listClubFacts(club, club.id === ownClub?.id),
      ),
  },
  getClub: {
    readResponse: club => listClubFacts(club, club.viewerRole !== 'none'),
    readRejection: (error, { params }) =>
      hasErrorCode(error, 'not_found') ? [[`club/${params.clubId}`, null]] : [],
  },
};

/** Returns the facts of a server query's current result. */
export function listQueryFacts<Name extends RouteName>({
  queryKey,
  state: { data, error },
}: Query): Fact[] {
  const [, name, request] = queryKey as [string, Name, RouteRequest<Name>];
  const reader = FACT_READERS[name];
  if (isPermanentRejection(error)) {
    return reader?.readRejection?.(error, request) ?? [];
  }
  if (!reader || data === undefined) {
    return [];
  }
  const { pages = [data] } = data as Partial<InfiniteData<unknown>>;
  return pages.flatMap(page =>
    reader.readResponse(page as RouteResponse<Name>, request),
  );
}
