import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../../common/units';
import type { Drive } from '../../../src/shared/types/drive';
import { createCellIds, createTestDriver } from '../../support/apiTestDrivers';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import { storeTestDrive } from '../../support/createTestDrive';
import { pressControl, renderApp } from '../../support/renderApp';

let phone: Awaited<ReturnType<typeof createSignedInPlatform>>;

async function renderWithDrive(overrides: Partial<Drive> = {}, cellCount = 10) {
  await storeTestDrive(
    phone.platform.database,
    {
      name: 'Coast road',
      syncState: 'pending',
      syncAccountId: phone.driver.id,
      ...overrides,
    },
    { cellIds: createCellIds(cellCount) },
  );
  await renderApp(phone.platform);
}

beforeEach(async () => {
  phone = await createSignedInPlatform();
});

it('sends a skipped drive, and shows the cells taken in its detail and row', async () => {
  const rival = await createTestDriver(phone.server, 'Bruno');
  await rival.uploadDrive({
    cellIds: createCellIds(4),
    claimedAt: '2027-01-08T07:00:00Z',
  });
  await renderWithDrive({ syncState: 'skipped', syncAccountId: null });
  await pressControl(/Coast road/);
  await pressControl('Send this drive');

  expect(
    await screen.findByText(/^You took 4 cells from other drivers/),
  ).toBeOnTheScreen();
  await pressControl('Back');
  expect(await screen.findByText('4 taken from others')).toBeOnTheScreen();
});

it('retries a pending drive on request', async () => {
  phone.server.isUnreachable = true;
  await renderWithDrive();
  await screen.findByText('Waiting to sync');
  await pressControl(/Coast road/);
  await pressControl('Sync now');
  expect(await screen.findByText(/^Couldn’t sync yet/)).toBeOnTheScreen();

  phone.server.isUnreachable = false;
  await pressControl('Sync now');

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

it('says that the season ended before sync', async () => {
  phone.server.clock.advanceBy(30 * DAY_MS);
  await renderWithDrive();

  expect(await screen.findByText('Season ended before sync')).toBeOnTheScreen();
});

it('offers no retry for a drive past the daily limit', async () => {
  phone.server.refusal = {
    code: 'daily_limit_reached',
    routeName: 'uploadDrive',
  };
  await renderWithDrive();
  await pressControl(/Coast road/);

  await screen.findByText(/^This drive goes over the limit for one day/);
  expect(screen.queryByText('Send this drive')).toBeNull();
});

it('shows the message of another rejection', async () => {
  phone.server.refusal = { code: 'body_too_large', routeName: 'uploadDrive' };
  await renderWithDrive();
  await pressControl(/Coast road/);

  expect(
    await screen.findByText('That’s too large to send.'),
  ).toBeOnTheScreen();
});

it.each([
  [7, '7 cells near your parking stayed private.'],
  [10, /^All its cells .* Its distance still counts/],
])(
  'describes a privateCellCount of %d of 10 cells',
  async (privateCellCount, expectedText) => {
    await renderWithDrive({ syncState: 'sent', privateCellCount });
    await pressControl(/Coast road/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('says that only the first 5,000 cells were sent', async () => {
  await renderWithDrive({ durationS: 12_000 }, 5100);
  await pressControl(/Coast road/);

  await screen.findByText('Synced');
  expect(screen.getByText(/first 5,000 cells.*All 5,100/)).toBeOnTheScreen();
});
