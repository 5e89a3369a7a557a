import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import type {
  FriendRelation,
  RouteName,
  RouteRequest,
  RouteResponse,
} from '../../../common/api';
import { ApiError } from '../../../src/services/api/ApiError';
import { invalidateOnContradiction } from '../../../src/services/api/invalidateOnContradiction';
import { getServerQueryKey } from '../../../src/services/api/serverQueries';
import { createQueryClient } from '../../../src/shared/utils/queryClient';
import { flushWork } from '../../support/startAccountServices';

jest.useFakeTimers();

const BRUNO = { userId: 'bruno', displayName: 'Bruno', car: null };
const params = { userId: BRUNO.userId };

let queryClient: QueryClient;

beforeEach(() => {
  queryClient = createQueryClient();
  invalidateOnContradiction(queryClient);
});

/** Mounts a query, and waits until all queries are idle. */
async function mountQuery<Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name>,
  createResponse: () => Promise<RouteResponse<Name>>,
) {
  const queryFn = jest.fn(createResponse);
  const observer = new QueryObserver(queryClient, {
    queryKey: getServerQueryKey(name, request),
    queryFn,
  });
  observer.subscribe(() => {});
  await flushWork();
  return { queryFn, refetch: () => observer.refetch().then(flushWork) };
}

/** The list always has Bruno as a friend. */
function mountFriendList() {
  return mountQuery('listFriends', {}, async () => ({
    friends: [BRUNO],
    incomingRequests: [],
    outgoingRequests: [],
  }));
}

function createDetails(relation: FriendRelation) {
  return { ...BRUNO, relation, isBlocked: false, standing: null };
}

function mountRelation(relation: FriendRelation) {
  return mountQuery('getDriver', { params }, async () =>
    createDetails(relation),
  );
}

it('refetches nothing after a response that agrees with the cache', async () => {
  const friendList = await mountFriendList();

  await mountRelation('friend');

  expect(friendList.queryFn).toHaveBeenCalledTimes(1);
});

it('refetches a contradicted query once, although the contradiction lasts', async () => {
  const friendList = await mountFriendList();

  await mountRelation('none');

  expect(friendList.queryFn).toHaveBeenCalledTimes(2);
});

it('refetches the queries that report no fact as well', async () => {
  await mountFriendList();
  const trophyList = await mountQuery('listTrophies', {}, async () => ({
    trophies: [],
  }));

  await mountRelation('none');

  expect(trophyList.queryFn.mock.calls.length).toBeGreaterThan(1);
});

it('refetches again when a resolved contradiction recurs', async () => {
  const friendList = await mountFriendList();
  const relation = await mountRelation('none');
  relation.queryFn.mockResolvedValueOnce(createDetails('friend'));
  await relation.refetch();

  await relation.refetch();

  expect(friendList.queryFn).toHaveBeenCalledTimes(3);
});

it.each([
  { code: 'not_friends', status: 403, expectedFetchCount: 2 },
  { code: 'internal_error', status: 500, expectedFetchCount: 1 },
])(
  'has fetched the friend list $expectedFetchCount times after a head-to-head fails with $code',
  async ({ code, status, expectedFetchCount }) => {
    const friendList = await mountFriendList();

    await mountQuery(
      'getHeadToHead',
      { params, query: { period: 'season' } },
      () => Promise.reject(new ApiError(code, code, status)),
    );

    expect(friendList.queryFn).toHaveBeenCalledTimes(expectedFetchCount);
  },
);
