import type { InfiniteData, Query } from '@tanstack/react-query';
import type {
  ClubSummary,
  Driver,
  FriendRelation,
  LeaderboardPage,
  RouteName,
  RouteRequest,
  RouteResponse,
} from '../../../common/api';
import { computeAreaM2 } from '../../../common/cells';
import { hasErrorCode, isPermanentRejection } from './ApiError';

/** A value that several routes report. Two responses contradict if they differ in the value of a key. */
export type Fact = [key: string, value: string | number | boolean | null];

type BoardQuery = RouteRequest<'getClubLeaderboard'>['query'];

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

/** `areaM2` is the area that the driver holds this season, if the response has it. */
function listDriverFacts(userId: string, areaM2?: number): Fact[] {
  const existence: Fact = [`driver/${userId}`, true];
  return areaM2 === undefined
    ? [existence]
    : [existence, [`areaM2/${userId}`, areaM2]];
}

function listClubFacts(club: ClubSummary, isMember: boolean): Fact[] {
  return [
    [`club/${club.id}`, [club.name, club.memberCount, club.cellCount].join()],
    [`membership/${club.id}`, isMember],
  ];
}

function listDirectoryFacts(
  clubs: ClubSummary[],
  ownClub: ClubSummary | null,
): Fact[] {
  return (ownClub ? [ownClub, ...clubs] : clubs).flatMap(club =>
    listClubFacts(club, club.id === ownClub?.id),
  );
}

function listSeasonFacts(seasonId: string, heldCellCount?: number): Fact[] {
  return heldCellCount === undefined
    ? []
    : [
        ['seasonId', seasonId],
        ['heldAreaM2', computeAreaM2(heldCellCount)],
      ];
}

function isHoldingsBoard({ metric, period }: BoardQuery): boolean {
  return metric === 'area' && period === 'season';
}

function listBoardFacts(
  { rows, ownRow }: LeaderboardPage,
  query: BoardQuery,
): Fact[] {
  const hasHeldAreas = isHoldingsBoard(query);
  // A hidden row has a new random ID in each response.
  const facts = rows
    .filter(row => !row.isHidden)
    .flatMap(({ userId, value }) =>
      listDriverFacts(userId, hasHeldAreas ? value : undefined),
    );
  return hasHeldAreas && ownRow.rank !== null
    ? [...facts, ['heldAreaM2', ownRow.value]]
    : facts;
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
    readResponse(page, { query }) {
      const facts = listBoardFacts(page, query);
      return isHoldingsBoard(query) && query.scope === 'city'
        ? [...facts, ['cityRank', page.ownRow.rank]]
        : facts;
    },
  },
  getClubLeaderboard: {
    readResponse: (page, { query }) => listBoardFacts(page, query),
  },
  listFriends: {
    readResponse: ({ friends, incomingRequests, outgoingRequests }) => [
      ...friends.flatMap(({ userId, season }) =>
        listDriverFacts(userId, season && computeAreaM2(season.cellCount)),
      ),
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
  getDriver: {
    readResponse: ({ relation, standing }, { params }) => [
      ...listDriverFacts(
        params.userId,
        standing ? computeAreaM2(standing.cellCount) : undefined,
      ),
      ...listRelationFacts([params], relation),
    ],
    readRejection: (error, { params }) =>
      hasErrorCode(error, 'not_found')
        ? [
            [`driver/${params.userId}`, false],
            ...listRelationFacts([params], 'none'),
          ]
        : [],
  },
  getHeadToHead: {
    readResponse({ own, friend }, { query }) {
      const facts = listRelationFacts([friend], 'friend');
      return query.period === 'season'
        ? [
            ...facts,
            ...listDriverFacts(friend.userId, friend.statistics.areaM2),
            ['heldAreaM2', own.statistics.areaM2],
          ]
        : facts;
    },
    readRejection: (error, { params }) =>
      hasErrorCode(error, 'not_friends')
        ? listRelationFacts([params], 'none')
        : [],
  },
  searchClubs: {
    readResponse: ({ clubs, ownClub }) => listDirectoryFacts(clubs, ownClub),
  },
  getClubStandings: {
    readResponse: ({ rows, ownRow }) => listDirectoryFacts(rows, ownRow),
  },
  getClub: {
    readResponse: club => [
      ...listClubFacts(club, club.viewerRole !== 'none'),
      ...club.members.flatMap(member => listDriverFacts(member.userId)),
    ],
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
