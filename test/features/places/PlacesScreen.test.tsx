import { screen, waitFor } from '@testing-library/react-native';
import { offsetCoordinate } from '../../../common/geo';
import { updatePlace } from '../../../src/database/placeRepository';
import {
  MAX_DRAWN_PLACE_COUNT,
  PLACE_SOURCE_ID,
  ZONE_SOURCE_ID,
} from '../../../src/features/places/utils/placeSources';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { getMapFeatures, moveMap, pressMap } from '../../support/fakeMap';
import { pressControl, renderApp } from '../../support/renderApp';
import { storeCityVisits } from '../../support/storeCityVisits';
import { HOME, storeDriveBetween, WORK } from '../../support/testPlaces';

const HIDE_PARKING = 'Hide where I park';

let platform: TestPlatform;

async function openSettings(): Promise<void> {
  await renderApp(platform);
  await pressControl('Settings');
}

async function openPlaces(): Promise<void> {
  await openSettings();
  await pressControl(/^Places/);
}

function waitForFeatureCount(sourceId: string, featureCount: number) {
  return waitFor(() =>
    expect(getMapFeatures(sourceId)).toHaveLength(featureCount),
  );
}

beforeEach(async () => {
  platform = await createTestPlatform();
});

it('explains places when there is none', async () => {
  await openPlaces();

  expect(await screen.findByText('No places yet')).toBeOnTheScreen();
});

it('lists the most visited place first', async () => {
  const drive = await storeDriveBetween(platform.database, HOME, WORK);
  await storeDriveBetween(
    platform.database,
    offsetCoordinate(HOME, 0, 2000),
    WORK,
  );
  await updatePlace(platform.database, drive.endPlaceId!, {
    name: 'Office',
    zoneSize: 'wide',
  });

  await openPlaces();

  expect((await screen.findAllByTestId('place-row'))[0]).toHaveTextContent(
    /OfficeYour top placeWide zone2visits$/,
  );
});

it('locates a place relative to the most visited one', async () => {
  const drive = await storeDriveBetween(platform.database, HOME, WORK);
  await storeDriveBetween(
    platform.database,
    HOME,
    offsetCoordinate(HOME, -300, 4000),
  );
  await updatePlace(platform.database, drive.startPlaceId!, { name: 'Home' });

  await openPlaces();

  expect(await screen.findByText('6.0 km E of Home')).toBeOnTheScreen();
  expect(screen.getByText('4.0 km N of Home')).toBeOnTheScreen();
});

it('opens the place that is tapped on the map', async () => {
  const drive = await storeDriveBetween(platform.database, HOME, WORK);
  await updatePlace(platform.database, drive.endPlaceId!, { name: 'Office' });
  await openPlaces();
  await waitForFeatureCount(PLACE_SOURCE_ID, 2);

  await pressMap(offsetCoordinate(WORK, 50, 0));

  expect(await screen.findByRole('heading', { name: 'Office' })).toBeVisible();
});

it('draws at most MAX_DRAWN_PLACE_COUNT places', async () => {
  await storeCityVisits(platform.database, 400);
  await openPlaces();
  await screen.findByLabelText('Map of your places');

  await moveMap({ center: HOME, zoom: 6 });

  await waitForFeatureCount(PLACE_SOURCE_ID, MAX_DRAWN_PLACE_COUNT);
});

it('lists the places after a failed read is retried', async () => {
  const renameTable = (from: string, to: string) =>
    platform.database.run(`ALTER TABLE ${from} RENAME TO ${to}`);
  await storeDriveBetween(platform.database, HOME, WORK);
  await renameTable('places', 'unreadable');
  await openPlaces();
  await screen.findByText('Couldn’t load this');
  await renameTable('unreadable', 'places');

  await pressControl('Try again');

  expect(await screen.findByText('2 places')).toBeOnTheScreen();
  await waitForFeatureCount(PLACE_SOURCE_ID, 2);
});

describe(HIDE_PARKING, () => {
  it('stays on unless switching it off is confirmed', async () => {
    await openSettings();

    await pressControl(HIDE_PARKING, 'switch');
    await pressControl('Cancel');

    expect(screen.getByRole('switch', { name: HIDE_PARKING })).toBeChecked();
  });

  it('removes every zone until it is turned on again', async () => {
    await storeDriveBetween(platform.database, HOME, WORK);
    await openSettings();
    await pressControl(HIDE_PARKING, 'switch');
    await pressControl('Turn off all zones');
    await pressControl(/^Places/);
    await waitForFeatureCount(PLACE_SOURCE_ID, 2);
    expect(getMapFeatures(ZONE_SOURCE_ID)).toEqual([]);

    await pressControl('Turn it on');

    await waitForFeatureCount(ZONE_SOURCE_ID, 2);
  });
});
