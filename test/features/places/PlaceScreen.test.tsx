import { screen, waitFor } from '@testing-library/react-native';
import { computeDistanceM } from '../../../common/geo';
import { getPlace } from '../../../src/database/placeRepository';
import { ZONE_SOURCE_ID } from '../../../src/features/places/utils/placeSources';
import type { Drive } from '../../../src/shared/types/drive';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { failStatement } from '../../support/failStatement';
import { getMapFeatures } from '../../support/fakeMap';
import { openDriveDetail } from '../../support/openDriveDetail';
import { pressControl } from '../../support/renderApp';
import { HOME, storeDriveBetween, WORK } from '../../support/testPlaces';
import { typeText } from '../../support/typeText';

let platform: TestPlatform;
let drive: Drive;

async function getEndPlace() {
  return (await getPlace(platform.database, drive.endPlaceId!))!;
}

async function selectZoneSize(name: string): Promise<void> {
  await pressControl(name, 'tab');
  await screen.findByRole('tab', { name, selected: true });
}

// Opens the end place from the drive's detail.
beforeEach(async () => {
  platform = await createTestPlatform();
  drive = await storeDriveBetween(platform.database, HOME, WORK);
  await openDriveDetail(platform);
  await pressControl(/\bEnd\b/);
  await screen.findByText('Privacy zone');
  await waitFor(() => expect(getMapFeatures('territory')).not.toEqual([]));
});

afterEach(() => jest.restoreAllMocks());

it.each([
  ['Standard', 'standardZoneCenter', 500],
  ['Wide', 'wideZoneCenter', 1500],
] as const)('draws the %s zone', async (name, centerField, radiusM) => {
  await selectZoneSize(name);

  const [longitude, latitude] =
    getMapFeatures(ZONE_SOURCE_ID)[0]!.geometry.coordinates.flat(2);
  expect(
    computeDistanceM(
      { latitude: latitude!, longitude: longitude! },
      (await getEndPlace())[centerField],
    ),
  ).toBeCloseTo(radiusM, 0);
});

it('draws no zone and warns when the zone is off', async () => {
  await selectZoneSize('Off');

  expect(getMapFeatures(ZONE_SOURCE_ID)).toEqual([]);
  expect(screen.getByText(/can work out this place/)).toBeOnTheScreen();
});

it('restores the same zone when the size is changed back', async () => {
  const expectedFeatures = getMapFeatures(ZONE_SOURCE_ID);

  for (const name of ['Wide', 'Off', 'Standard']) {
    await selectZoneSize(name);
  }

  expect(getMapFeatures(ZONE_SOURCE_ID)).toEqual(expectedFeatures);
});

it('keeps the stored size selected if a change cannot be saved', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  failStatement(platform.sqlExecutor, 0);

  await pressControl('Wide', 'tab');

  expect(await screen.findByText(/^That didn’t work/)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Standard' })).toBeSelected();
});

it('names the place with a suggestion', async () => {
  await pressControl('Work');

  await screen.findByRole('heading', { name: 'Work' });
  expect((await getEndPlace()).name).toBe('Work');
});

it("shows a typed name in the drive's detail", async () => {
  await pressControl('Name this place');
  await typeText('Name', '  Café   Brasilero ');
  await pressControl('Save');
  await screen.findByRole('heading', { name: 'Café Brasilero' });

  await pressControl('Back');

  expect(
    await screen.findByRole('button', { name: /Café Brasilero/ }),
  ).toBeOnTheScreen();
});

it("keeps the place's name off the share card", async () => {
  await pressControl('Work');
  await pressControl('Back');

  await pressControl('Share');

  expect(await screen.findByTestId('share-card')).not.toHaveTextContent(/Work/);
});
