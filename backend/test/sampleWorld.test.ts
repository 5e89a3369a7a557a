import { TROPHY_KINDS } from '../../common/api';
import { createTestSession } from '../../dev/backend/createTestSession';
import { getLocalDay } from '../../dev/backend/seed/planDrives';
import { seedWorld } from '../../dev/backend/seed/seedWorld';
import { SAMPLE_DRIVER_EMAIL } from '../../dev/backend/testLogins';
import { readCounters } from './support/counters';
import { setUpSharedTestServer } from './support/setUpTestServer';
import type { TestClient } from './support/testClient';

const server = setUpSharedTestServer();

describe('the sample world in the first minute of a season', () => {
  let hana: TestClient;

  beforeAll(async () => {
    server.currentTime = '2027-03-01T00:01:00Z';
    await seedWorld(server.context);
    const { sessionToken } = await createTestSession(
      server.context,
      SAMPLE_DRIVER_EMAIL,
    );
    hana = server.createClient(sessionToken);
  });

  it('gives the sample driver a car and a city', async () => {
    expect((await hana.callRoute('getAccount')).profile).toMatchObject({
      car: { model: 'Octavia' },
      city: { name: 'Montevideo' },
    });
  });

  it("has at least 10 drivers on today's city board", async () => {
    const day = getLocalDay(Date.parse(server.currentTime));
    const { rows } = await hana.callRoute('getLeaderboard', {
      query: { metric: 'area', scope: 'city', period: 'today', day },
    });
    expect(rows.length).toBeGreaterThanOrEqual(10);
  });

  it('gives the sample driver each trophy kind', async () => {
    const { trophies } = await hana.callRoute('listTrophies');
    expect(new Set(trophies.map(trophy => trophy.kind))).toEqual(
      new Set(TROPHY_KINDS),
    );
  });

  it('has 8 cities in the standings', async () => {
    expect((await hana.callRoute('getCityStandings')).rows).toHaveLength(8);
  });

  it('gives the sample driver an incoming friend request', async () => {
    const { incomingRequests } = await hana.callRoute('listFriends');
    expect(incomingRequests).toHaveLength(1);
  });

  it('puts the sample driver in a club of 5', async () => {
    expect((await hana.callRoute('searchClubs')).ownClub?.memberCount).toBe(5);
  });

  it('keeps every counter when it is seeded again', async () => {
    const counters = await readCounters(server.context);
    server.currentTime = '2027-03-01T00:05:00Z';
    await seedWorld(server.context);
    expect(await readCounters(server.context)).toEqual(counters);
  });
});
