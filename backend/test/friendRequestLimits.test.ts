import { FRIEND_REQUEST_PAGE_SIZE } from '../../common/api';
import { declinedRequests } from '../src/database/schema';
import { runMaintenance } from '../src/services/maintenanceService';
import { createFriendship } from './support/driverActions';
import { insertRequesters } from './support/insertRequesters';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';

const LAST_COOLDOWN_TIME = '2026-11-13T15:29:59.999Z';
const COOLDOWN_END_TIME = '2026-11-13T15:30:00.000Z';

const server = setUpTestServer();
let hana: TestDriver;
let requester: TestDriver;

beforeEach(async () => {
  hana = await server.createDriver('hana');
  requester = await server.createDriver('requester');
});

/** Returns the resulting relation, or the error code. */
async function sendRequest(): Promise<string> {
  const response = await requester.sendRequest(
    'sendFriendRequest',
    hana.asTarget,
  );
  return response.json().relation ?? response.json().code;
}

describe('after a decline', () => {
  beforeEach(async () => {
    await sendRequest();
    await hana.callRoute('declineFriendRequest', requester.asTarget);
  });

  it.each([
    [LAST_COOLDOWN_TIME, 'request_declined'],
    [COOLDOWN_END_TIME, 'outgoing'],
  ])('a request at %s gives %s', async (time, expectedResult) => {
    server.currentTime = time;
    expect(await sendRequest()).toBe(expectedResult);
  });

  it('the refusal states the remaining time', async () => {
    const { headers } = await requester.sendRequest(
      'sendFriendRequest',
      hana.asTarget,
    );
    expect(headers['retry-after']).toBe(String(30 * 24 * 3600));
  });

  it.each([
    [['cancelFriendRequest']],
    [['removeFriend']],
    [['declineFriendRequest']],
    [['blockDriver', 'unblockDriver']],
  ] as const)('the cooldown survives %j by the requester', async routeNames => {
    for (const name of routeNames) {
      await requester.callRoute(name, hana.asTarget);
    }
    expect(await sendRequest()).toBe('request_declined');
  });

  it('the cooldown survives blocking and unblocking by the recipient', async () => {
    await hana.callRoute('blockDriver', requester.asTarget);
    await hana.callRoute('unblockDriver', requester.asTarget);
    expect(await sendRequest()).toBe('request_declined');
  });

  it('a second decline starts a new cooldown', async () => {
    server.currentTime = COOLDOWN_END_TIME;
    await sendRequest();
    await hana.callRoute('declineFriendRequest', requester.asTarget);
    expect(await sendRequest()).toBe('request_declined');
  });

  it("a request that crosses the recipient's own creates a friendship", async () => {
    await hana.callRoute('sendFriendRequest', requester.asTarget);
    expect(await sendRequest()).toBe('friend');
  });

  it.each([
    [LAST_COOLDOWN_TIME, 1],
    [COOLDOWN_END_TIME, 0],
  ])('maintenance at %s leaves %i records', async (time, expectedCount) => {
    server.currentTime = time;
    await runMaintenance(server.context, new AbortController().signal);
    expect(await server.context.database.$count(declinedRequests)).toBe(
      expectedCount,
    );
  });
});

it('starts the cooldown if the request was cancelled just before the decline', async () => {
  await sendRequest();
  await requester.callRoute('cancelFriendRequest', hana.asTarget);
  await hana.callRoute('declineFriendRequest', requester.asTarget);
  expect(await sendRequest()).toBe('request_declined');
});

it('starts no cooldown for a cancelled request', async () => {
  await sendRequest();
  await requester.callRoute('cancelFriendRequest', hana.asTarget);
  expect(await sendRequest()).toBe('outgoing');
});

it('ignores a decline between friends', async () => {
  await createFriendship(requester, hana);
  await hana.callRoute('declineFriendRequest', requester.asTarget);
  expect(await sendRequest()).toBe('friend');
});

describe('incoming requests', () => {
  it('are counted, and only the newest page of 5,000 is listed', async () => {
    await insertRequesters(server.context.database, hana.userId, 5000);
    const list = await hana.callRoute('listFriends');
    expect(list.incomingRequestCount).toBe(5000);
    expect(list.incomingRequests).toHaveLength(FRIEND_REQUEST_PAGE_SIZE);
  });

  it.each([2 * FRIEND_REQUEST_PAGE_SIZE, 2 * FRIEND_REQUEST_PAGE_SIZE + 1])(
    'are each on one page if there are %i',
    async requestCount => {
      await insertRequesters(
        server.context.database,
        hana.userId,
        requestCount,
      );
      const names: string[] = [];
      let offset: number | null = 0;
      while (offset !== null) {
        const query: { offset: number } = { offset };
        const page = await hana.callRoute('listFriendRequests', { query });
        names.push(...page.rows.map(row => row.displayName));
        offset = page.nextOffset;
      }
      expect(names).toEqual(
        Array.from(
          { length: requestCount },
          (_, index) => `requester${index + 1}`,
        ),
      );
    },
  );
});
