import { TROPHY_KINDS } from '../../common/api';
import { createTestSession } from '../../dev/backend/createTestSession';
import { getLocalDay } from '../../dev/backend/seed/planDrives';
import { seedWorld } from '../../dev/backend/seed/seedWorld';
import { SAMPLE_DRIVER_EMAIL } from '../../dev/backend/testLogins';
import { readCounters } from './support/counters';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();

// One test, because each seeding takes seconds.
it('seeds every game screen in the first minute of a season, and changes nothing when repeated', async () => {
  server.currentTime = '2027-03-01T00:01:00Z';
  await seedWorld(server.context);
  const { sessionToken, account } = await createTestSession(
    server.context,
    SAMPLE_DRIVER_EMAIL,
  );
  const hana = server.createClient(sessionToken);

  const day = getLocalDay(Date.parse(server.currentTime));
  const board = await hana.callRoute('getLeaderboard', {
    query: { metric: 'area', scope: 'city', period: 'today', day },
  });
  const { trophies } = await hana.callRoute('listTrophies');
  expect(account.profile).toMatchObject({
    car: { model: 'Octavia' },
    city: { name: 'Montevideo' },
  });
  expect(board.rows.length).toBeGreaterThanOrEqual(10);
  expect(new Set(trophies.map(trophy => trophy.kind))).toEqual(
    new Set(TROPHY_KINDS),
  );
  expect((await hana.callRoute('getCityStandings')).rows).toHaveLength(8);
  expect((await hana.callRoute('listFriends')).incomingRequests).toHaveLength(
    1,
  );
  expect((await hana.callRoute('searchClubs')).ownClub?.memberCount).toBe(5);

  const counters = await readCounters(server.context);
  server.currentTime = '2027-03-01T00:05:00Z';
  await seedWorld(server.context);
  expect(await readCounters(server.context)).toEqual(counters);
});
