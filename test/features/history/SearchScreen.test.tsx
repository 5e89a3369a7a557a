import { screen } from '@testing-library/react-native';
import { insertDrive } from '../../../src/database/driveRepository';
import { updatePlace } from '../../../src/database/placeRepository';
import { createTestDrive } from '../../support/createTestDrive';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { failStatement } from '../../support/failStatement';
import { pressControl, renderApp } from '../../support/renderApp';
import { HOME, storeDriveBetween, TOWNS, WORK } from '../../support/testPlaces';
import { typeText } from '../../support/typeText';

const FIELD_LABEL = 'Name, place or town';

let platform: TestPlatform;

async function openSearch() {
  await pressControl('Search drives');
  await screen.findByText('2 drives · 17.0 km');
}

beforeEach(async () => {
  platform = await createTestPlatform();
  const { database } = platform;
  const { endPlaceId } = await storeDriveBetween(database, HOME, WORK);
  await updatePlace(database, endPlaceId!, { name: 'Work' });
  await storeDriveBetween(database, TOWNS.pando, TOWNS.sauce, {
    startedAtMs: Date.UTC(2026, 7, 15),
    distanceM: 12_000,
    elevGainM: 300,
  });
  await renderApp(platform);
});

it('shows the date and the climb of each row under "Most climb"', async () => {
  await openSearch();

  await pressControl('Sort by, Newest');
  await pressControl(/Most climb/, 'radio');

  await screen.findByText('300 m');
  expect(screen.getAllByTestId('drive-row')[0]).toHaveTextContent(
    /Pando → Sauce15 Aug 2026 · 12.0 km/,
  );
});

it("opens with a place's drives from its panel", async () => {
  await pressControl(/Montevideo → Work/);
  await pressControl(/^Work/);
  await pressControl('Drives to and from here');

  expect(
    await screen.findByRole('button', { name: 'Place, Work' }),
  ).toBeVisible();
  expect(await screen.findByText('1 drive · 5.0 km')).toBeVisible();
});

it('clears the filters and keeps the text when nothing matches', async () => {
  await openSearch();
  await pressControl('Place');
  await pressControl(/^Work/, 'radio');
  await typeText(FIELD_LABEL, 'sauce');

  await pressControl('Clear filters');

  expect(await screen.findByText('1 drive · 12.0 km')).toBeVisible();
});

it('says how many drives await indexing', async () => {
  await insertDrive(platform.database, createTestDrive({ searchKey: null }));

  await pressControl('Search drives');

  expect(
    await screen.findByText(/^1 older drive can’t be found/),
  ).toBeVisible();
});

it('retries a search that failed', async () => {
  await openSearch();
  failStatement(platform.sqlExecutor, 0);
  await typeText(FIELD_LABEL, 'work');

  await pressControl('Try again');

  expect(await screen.findByText('1 drive · 5.0 km')).toBeVisible();
});
