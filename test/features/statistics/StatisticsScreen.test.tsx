import { screen } from '@testing-library/react-native';
import { findLargestCitiesInBounds } from '../../../common/cities';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import type { Drive } from '../../../src/shared/types/drive';
import { createTestRoute, storeTestDrive } from '../../support/createTestDrive';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { failStatement } from '../../support/failStatement';
import { pressControl, renderApp } from '../../support/renderApp';

const UTC_OFFSET_MINUTES = -180;

let platform: TestPlatform;

function storeDrive(localTime: string, overrides: Partial<Drive>) {
  return storeTestDrive(platform.database, {
    startedAtMs: Date.parse(`${localTime}-03:00`),
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
    ...overrides,
  });
}

async function openStatistics() {
  await renderApp(platform);
  await pressControl(/^Statistics/);
}

beforeEach(async () => {
  const clock = new FakeClock(
    Date.parse('2027-01-08T12:00-03:00'),
    UTC_OFFSET_MINUTES,
  );
  platform = await createTestPlatform({ clock });
});

it('explains itself before the first drive', async () => {
  await openStatistics();

  expect(await screen.findByText('Your numbers start here')).toBeOnTheScreen();
});

it('lists every town on a screen of its own', async () => {
  const towns = await findLargestCitiesInBounds(
    { west: -58, south: -34.4, east: -54, north: -31.5 },
    6,
  );
  for (const [index, town] of towns.entries()) {
    const startedAtMs = Date.UTC(2027, 0, 1 + index);
    await storeTestDrive(
      platform.database,
      { startedAtMs },
      createTestRoute(startedAtMs, town),
    );
  }
  await openStatistics();

  await pressControl('Show all towns');

  expect(
    await screen.findByRole('button', {
      name: new RegExp(`^${towns[0]!.name}, New`),
    }),
  ).toBeOnTheScreen();
});

describe('with drives on both sides of the new year', () => {
  beforeEach(async () => {
    await storeDrive('2026-12-02T08:00', { name: 'Errand', distanceM: 4000 });
    await storeDrive('2026-12-31T23:30', { name: 'Party', distanceM: 30_000 });
    await storeDrive('2027-01-05T08:00', { name: 'Beach', distanceM: 10_000 });
    await openStatistics();
  });

  it('compares the running month with the same part of the month before', async () => {
    expect(
      await screen.findByLabelText('Distance, 10.0 km, Up by 6.0 km'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Drives, 1, Same')).toBeOnTheScreen();
    expect(
      screen.getByText('Compared with this point in December 2026'),
    ).toBeOnTheScreen();
  });

  it('steps back as far as the first drive', async () => {
    await pressControl('Previous month');

    expect(await screen.findByLabelText('Distance, 34.0 km')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Previous month' }),
    ).toBeDisabled();
  });

  it('lists the drives of a tapped bar', async () => {
    await pressControl('Previous month');
    await pressControl(/^28 Dec.*31 Dec 2026, 30.0\skm/);

    expect(await screen.findByTestId('drive-row')).toHaveTextContent(/Party/);
  });

  it('lists the drives of a tapped day in the calendar', async () => {
    await pressControl(/^Tuesday,? 5 Jan, 10.0\skm/);

    expect(await screen.findByTestId('drive-row')).toHaveTextContent(/Beach/);
  });

  it('opens a month from the calendar of all time', async () => {
    await pressControl('All time', 'tab');
    await pressControl('December 2026, 2 active days');

    expect(await screen.findByLabelText('Distance, 34.0 km')).toBeOnTheScreen();
  });

  it('opens the drive that holds a record', async () => {
    await pressControl('All time', 'tab');
    await pressControl(/^Longest drive, 30.0\skm, Party/);

    await screen.findByLabelText('Map of the route');
    expect(screen.getByLabelText('Distance, 30.0 km')).toBeOnTheScreen();
  });

  it('reads a period again after an error', async () => {
    await screen.findByText('Records');
    failStatement(platform.sqlExecutor, 0);
    await pressControl('All time', 'tab');

    await pressControl('Try again');

    expect(await screen.findByLabelText('Distance, 44.0 km')).toBeOnTheScreen();
  });

  it('saves the card of a year', async () => {
    await pressControl('Year', 'tab');
    await pressControl('Previous year');
    await pressControl('Share this year');

    expect(await screen.findByTestId('share-card')).toHaveTextContent(
      /My year on the road.*2026.*34.0\skm/,
    );
    await pressControl('Save image');
    expect(platform.photoLibrary.savedImages).toHaveLength(1);
  });
});
