import { screen } from '@testing-library/react-native';
import { getSeasonBounds } from '../../../common/seasons';
import { MINUTE_MS } from '../../../common/units';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { ROLLOVER_CHECK_INTERVAL_MS } from '../../../src/shared/game/useSeasonCountdown';
import { advanceTime } from '../../support/advanceTime';
import { createCellIds } from '../../support/apiTestDrivers';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import { renderApp } from '../../support/renderApp';
import { openTerritory, waitForDrawnCells } from '../../support/territoryMap';

const ROLLOVER_MS = getSeasonBounds('2027-01').endsAtMs;
const CELL_IDS = createCellIds(3);

jest.useFakeTimers();

let serverClock: FakeClock;
let phoneClock: FakeClock;

async function advancePhoneClockTo(timeMs: number): Promise<void> {
  phoneClock.advanceTo(timeMs);
  await advanceTime(ROLLOVER_CHECK_INTERVAL_MS);
}

beforeEach(async () => {
  const { server, driver, platform } = await createSignedInPlatform();
  serverClock = server.clock;
  serverClock.advanceTo(ROLLOVER_MS - 30 * MINUTE_MS);
  phoneClock = new FakeClock(serverClock.timeMs);
  await driver.uploadDrive({ cellIds: CELL_IDS });
  await renderApp({ ...platform, clock: phoneClock });
  await openTerritory();
  await screen.findByText('30 min left');
  await waitForDrawnCells(CELL_IDS);
});

it('shows the new season on an open map at the rollover', async () => {
  serverClock.advanceTo(ROLLOVER_MS);
  await advancePhoneClockTo(ROLLOVER_MS);

  expect(await screen.findByLabelText('Your cells, 0')).toBeOnTheScreen();
  await waitForDrawnCells([]);
});

it("keeps the cells while only the phone's clock has reached the rollover", async () => {
  await advancePhoneClockTo(ROLLOVER_MS);

  expect(await screen.findByText('Season ended')).toBeOnTheScreen();
  await waitForDrawnCells(CELL_IDS);
});

it("shows the new season when the server reaches it after the phone's clock", async () => {
  await advancePhoneClockTo(ROLLOVER_MS);
  await screen.findByText('Season ended');
  await advanceTime(ROLLOVER_CHECK_INTERVAL_MS);

  serverClock.advanceTo(ROLLOVER_MS);
  await advancePhoneClockTo(ROLLOVER_MS + ROLLOVER_CHECK_INTERVAL_MS);

  expect(await screen.findByLabelText('Your cells, 0')).toBeOnTheScreen();
});
