import { screen } from '@testing-library/react-native';
import { offsetCoordinate } from '../../../common/geo';
import { HOUR_MS } from '../../../common/units';
import { renameDrive } from '../../../src/database/driveRepository';
import {
  combineDrives,
  listStoredTrips,
} from '../../../src/database/tripRepository';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { pressControl, renderApp } from '../../support/renderApp';
import { storeDrivesThrough } from '../../support/testEntries';
import { HOME, WORK } from '../../support/testPlaces';
import { typeText } from '../../support/typeText';

let platform: TestPlatform;

/** Stores "Leg 1" to "Leg 3", and returns their IDs. */
async function storeLegs(breakMs?: number): Promise<string[]> {
  const stops = [HOME, WORK, offsetCoordinate(WORK, 0, 2000), HOME];
  const drives = await storeDrivesThrough(platform.database, stops, {
    breakMs,
  });
  for (const [index, { id }] of drives.entries()) {
    await renameDrive(platform.database, id, `Leg ${index + 1}`);
  }
  return drives.map(drive => drive.id);
}

async function pressMenuItem(name: string) {
  await pressControl('More actions');
  await pressControl(name);
}

beforeEach(async () => {
  platform = await createTestPlatform();
});

afterEach(() => jest.restoreAllMocks());

it('keeps a suggestion dismissed after a restart', async () => {
  await storeLegs();
  await renderApp(platform);

  await pressControl('Keep these drives separate');
  await renderApp(platform);

  expect(await screen.findAllByTestId('drive-row')).toHaveLength(3);
  expect(screen.queryByText('Was this one trip?')).toBeNull();
});

describe('combining by hand', () => {
  beforeEach(async () => {
    await storeLegs(HOUR_MS);
    await renderApp(platform);
    await pressControl(/Leg 1/);
    await pressMenuItem('Combine drives');
  });

  it('needs a second drive', async () => {
    expect(
      await screen.findByRole('button', { name: 'Combine into a trip' }),
    ).toBeDisabled();
  });

  it("replaces the drive's detail with the trip up to the tapped drive", async () => {
    await pressControl(/Leg 3/, 'checkbox');
    await pressControl('Combine into a trip');

    expect(
      await screen.findByRole('heading', { name: '3 drives' }),
    ).toBeVisible();
    await pressControl('Back');
    expect(await screen.findByTestId('trip-row')).toBeOnTheScreen();
  });

  it('keeps the selection if the write fails', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    await pressControl(/Leg 2/, 'checkbox');
    platform.database.executor.writeError = new Error(
      'database or disk is full',
    );

    await pressControl('Combine into a trip');

    expect(await screen.findByText(/That didn’t work/)).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });
});

describe('the detail of a trip of two drives', () => {
  let driveIds: string[];

  beforeEach(async () => {
    driveIds = await storeLegs(HOUR_MS);
    await combineDrives(platform.database, driveIds.slice(0, 2));
    await renderApp(platform);
    await pressControl(/Morning trip/);
  });

  it('shows the break between the drives', async () => {
    expect(await screen.findByText('Parked for 1:00 h')).toBeVisible();
  });

  it('renames the trip', async () => {
    await pressMenuItem('Rename');
    await typeText('Name', ' Errands ');
    await pressControl('Save');

    expect(
      await screen.findByRole('heading', { name: 'Errands' }),
    ).toBeVisible();
  });

  it('changes its drives', async () => {
    await pressMenuItem('Change drives');
    await pressControl(/Leg 3/, 'checkbox');
    await pressControl(/Leg 1/, 'checkbox');
    await pressControl('Save trip');

    await screen.findByRole('button', { name: /Leg 3/ });
    expect(await listStoredTrips(platform.database)).toMatchObject([
      { driveIds: driveIds.slice(1) },
    ]);
  });

  it('returns from one of its drives through the link to the trip', async () => {
    await pressControl(/Leg 2/);
    await pressControl(/^Part of a trip/);
    await pressControl('Back');

    expect(await screen.findByTestId('trip-row')).toBeOnTheScreen();
  });

  it('says that the trip is gone once one of its drives is deleted', async () => {
    await pressControl(/Leg 2/);
    await pressMenuItem('Delete');
    await pressControl('Delete drive');

    expect(await screen.findByText('This trip is gone')).toBeVisible();
  });
});
