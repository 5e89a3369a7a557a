import { screen } from '@testing-library/react-native';
import { getSeasonBounds } from '../../../common/seasons';
import { MINUTE_MS } from '../../../common/units';
import { ROLLOVER_CHECK_INTERVAL_MS } from '../../../src/shared/game/useSeasonCountdown';
import { runInAsyncAct } from '../../support/actScope';
import { advanceTime } from '../../support/advanceTime';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import type { TestPlatform } from '../../support/createTestPlatform';
import { openHomeLink } from '../../support/gameScreens';
import type { InMemoryApiServer } from '../../support/InMemoryApiServer';
import { closeApp, pressControl } from '../../support/renderApp';

const ROLLOVER_MS = getSeasonBounds('2027-01').endsAtMs;
const LEADER_ROW = {
  userId: 'bruno',
  displayName: 'Bruno',
  car: null,
  rank: 1,
  value: 840_000,
};

jest.useFakeTimers();

let server: InMemoryApiServer;
let platform: TestPlatform;

function setTime(timeMs: number): void {
  server.clock.timeMs = timeMs;
  jest.setSystemTime(timeMs);
}

async function endSeason(): Promise<void> {
  setTime(ROLLOVER_MS);
  delete server.fixtures.getLeaderboard;
  await advanceTime(ROLLOVER_CHECK_INTERVAL_MS);
}

async function expectOfflineBoard(): Promise<void> {
  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByText('Bruno')).toBeNull();
}

beforeEach(async () => {
  const phone = await createSignedInPlatform();
  ({ server, platform } = phone);
  setTime(ROLLOVER_MS - 30 * MINUTE_MS);
  server.fixtures.getLeaderboard = {
    rows: [LEADER_ROW],
    ownRow: { ...phone.driver.account.profile!, rank: null, value: 0 },
    nextOffset: null,
    scopeName: 'Montevideo',
  };
  await openHomeLink(platform, 'Leaderboards');
  await screen.findByText('Bruno');
});

it('shows the new season on an open board', async () => {
  await endSeason();

  expect(
    await screen.findByText('No drivers yet for this selection.'),
  ).toBeVisible();
});

it('removes the ended season from an open board while offline', async () => {
  await runInAsyncAct(async () => platform.networkStatus.setOnline(false));

  await endSeason();

  await expectOfflineBoard();
});

it("does not restore the ended season's board on an offline launch", async () => {
  await closeApp();
  platform.networkStatus.setOnline(false);
  await endSeason();

  await openHomeLink(platform, 'Leaderboards');

  await expectOfflineBoard();
});

it('opens the recap on return to the home screen', async () => {
  server.fixtures.getSeasonRecap = {
    recap: {
      seasonId: '2027-01',
      cellCount: 0,
      areaM2: 0,
      distanceM: 5000,
      driveCount: 1,
      city: null,
      cityRank: null,
      worldRank: null,
      trophies: [],
    },
  };
  await endSeason();

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeVisible();
});
