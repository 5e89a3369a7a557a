import { screen } from '@testing-library/react-native';
import { computeDistanceM } from '../../common/geo';
import { listDrivesByStatus } from '../../src/database/driveQueries';
import { renameDrive } from '../../src/database/driveRepository';
import { updatePlace } from '../../src/database/placeRepository';
import {
  driveRoutes,
  lifetimeTotals,
  localCells,
  places,
} from '../../src/database/schema';
import { CardArtwork } from '../../src/features/sharing/components/CardArtwork';
import {
  createTestPlatform,
  type TestPlatform,
} from '../support/createTestPlatform';
import { listCardCoordinates } from '../support/listCardCoordinates';
import { pressControl, renderApp } from '../support/renderApp';
import { storeDrivesThrough } from '../support/testEntries';
import { HOME, TOWNS, WORK } from '../support/testPlaces';

let platform: TestPlatform;

async function readStoredData() {
  const { database } = platform;
  const drives = await listDrivesByStatus(database, 'done');
  return {
    drives: drives.map(drive => ({
      ...drive,
      isTripSuggestionDismissed: undefined,
    })),
    routes: await database.select().from(driveRoutes),
    cells: await database.select().from(localCells),
    totals: await database.select().from(lifetimeTotals),
  };
}

async function combineAndOpenTrip() {
  await pressControl('Combine');
  await pressControl(/Home → Sauce/);
}

async function openCard() {
  await combineAndOpenTrip();
  await pressControl('Share');
  return screen.findByTestId('share-card');
}

// Three drives of 29 minutes in all, with two breaks of 20 minutes.
beforeEach(async () => {
  platform = await createTestPlatform();
  platform.networkStatus.setOnline(false);
  const { database } = platform;
  const [first, second] = await storeDrivesThrough(database, [
    HOME,
    WORK,
    TOWNS.pando,
    TOWNS.sauce,
  ]);
  await updatePlace(database, first!.startPlaceId!, { name: 'Home' });
  await renameDrive(database, second!.id, 'Fuel run');
  await renderApp(platform);
});

it('combines the suggested drives into one row, without the breaks in its time', async () => {
  await pressControl('Combine');

  expect(await screen.findByTestId('trip-row')).toHaveTextContent(
    /Home → Sauce3 drives · 29 min.*15.0 km/,
  );
  expect(screen.queryByTestId('drive-row')).toBeNull();
});

it("still counts each drive in the month's total", async () => {
  await pressControl('Combine');
  await screen.findByTestId('trip-row');

  expect(screen.getByTestId('month-header')).toHaveTextContent(
    /3 drives · 15.0 km/,
  );
});

it('sends one card that names towns and no place', async () => {
  const card = await openCard();
  await pressControl('Send');

  expect(card).toHaveTextContent(/Montevideo → Sauce.*15.0/);
  expect(card).not.toHaveTextContent(/Home/);
  expect(platform.shareSheet.sharedFiles).toHaveLength(1);
});

it('leaves the zones of the stops out of the card', async () => {
  await openCard();

  const { route } = screen.UNSAFE_getByType(CardArtwork).props;
  const storedPlaces = await platform.database.select().from(places);
  const distancesM = listCardCoordinates(route).flatMap(coordinate =>
    storedPlaces.map(place =>
      computeDistanceM(coordinate, place.standardZoneCenter),
    ),
  );
  expect(route.lines).toHaveLength(3);
  expect(Math.min(...distancesM)).toBeGreaterThan(499);
});

describe('after separation', () => {
  let expectedData: Awaited<ReturnType<typeof readStoredData>>;

  beforeEach(async () => {
    expectedData = await readStoredData();
    await combineAndOpenTrip();
    await pressControl('More actions');
    await pressControl('Separate drives');
    await screen.findByText('Separate this trip?');
    await pressControl('Separate drives');
    await screen.findAllByTestId('drive-row');
  });

  it('has every drive, route, cell and total as before', async () => {
    expect(await readStoredData()).toEqual(expectedData);
  });

  it('lists the drives without suggesting the trip again', () => {
    expect(screen.getAllByTestId('drive-row')).toHaveLength(3);
    expect(screen.queryByText('Was this one trip?')).toBeNull();
  });
});
