import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../common/units';
import { insertDrive } from '../../src/database/driveRepository';
import { createTestDrive, storeTestDrive } from '../support/createTestDrive';
import {
  createTestPlatform,
  type TestPlatform,
} from '../support/createTestPlatform';
import { pressControl, renderApp } from '../support/renderApp';
import { HOME, storeDriveBetween } from '../support/testPlaces';
import { typeText } from '../support/typeText';

const SANTA_LUCIA = { latitude: -34.453, longitude: -56.391 };

let platform: TestPlatform;

// The phone is offline and signed out, and its date is 8 January 2027.
beforeEach(async () => {
  platform = await createTestPlatform();
  platform.networkStatus.setOnline(false);
});

it("finds last August's drive under 100 commutes, by its town typed without accents", async () => {
  await storeDriveBetween(platform.database, HOME, SANTA_LUCIA, {
    startedAtMs: Date.UTC(2026, 7, 15, 9),
  });
  for (let ageDays = 0; ageDays < 100; ageDays++) {
    const startedAtMs = platform.clock.timeMs - ageDays * DAY_MS;
    await insertDrive(
      platform.database,
      createTestDrive({ startedAtMs, searchKey: 'montevideo' }),
    );
  }
  await renderApp(platform);

  await pressControl('Search drives');
  await typeText('Name, place or town', 'SANTA lucia');
  await pressControl(/Montevideo → Santa Lucía/);

  expect(
    await screen.findByText(/Saturday,? 15 Aug 2026 · 09:00/),
  ).toBeVisible();
});

describe('around the new year in two time zones', () => {
  beforeEach(async () => {
    const drives = [
      {
        startedAtMs: Date.parse('2026-12-01T00:10-03:00'),
        utcOffsetMinutes: -180,
        distanceM: 10_000,
      },
      // In UTC, the next drive is in January and the one after it in December.
      {
        startedAtMs: Date.parse('2026-12-31T23:30-03:00'),
        utcOffsetMinutes: -180,
        distanceM: 20_000,
      },
      {
        startedAtMs: Date.parse('2027-01-01T00:30+13:00'),
        utcOffsetMinutes: 780,
        distanceM: 40_000,
      },
      {
        startedAtMs: Date.parse('2027-01-05T12:00-03:00'),
        utcOffsetMinutes: -180,
        distanceM: 1000,
      },
    ];
    for (const drive of drives) {
      await storeTestDrive(platform.database, drive);
    }
    await renderApp(platform);
  });

  it('totals each month on the home list by local dates', async () => {
    const [january, december] = await screen.findAllByTestId('month-header');

    expect(january).toHaveTextContent('January2 drives · 41.0 km');
    expect(december).toHaveTextContent('December 20262 drives · 30.0 km');
  });

  it("shows the same total in the month's statistics", async () => {
    await pressControl(/^Statistics/);
    await pressControl('Previous month');

    expect(await screen.findByLabelText('Distance, 30.0 km')).toBeOnTheScreen();
  });

  it("lists the same drives under the month's filter", async () => {
    await pressControl('Search drives');
    await pressControl('Month');
    await pressControl(/^December 2026/, 'radio');

    expect(await screen.findByText('2 drives · 30.0 km')).toBeVisible();
    const [newerRow, olderRow] = screen.getAllByTestId('drive-row');
    expect(newerRow).toHaveTextContent(/23:30/);
    expect(olderRow).toHaveTextContent(/00:10/);
  });
});
