import { screen } from '@testing-library/react-native';
import { offsetCoordinate } from '../../../common/geo';
import {
  updatePlace,
  type PlaceChanges,
} from '../../../src/database/placeRepository';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { pressControl, renderApp } from '../../support/renderApp';
import { HOME, storeDriveBetween, WORK } from '../../support/testPlaces';

let platform: TestPlatform;

async function storeCommute(homeChanges: PlaceChanges) {
  const drive = await storeDriveBetween(platform.database, HOME, WORK);
  await updatePlace(platform.database, drive.startPlaceId!, homeChanges);
}

async function openMapCard() {
  await renderApp(platform);
  await pressControl('Territory');
  await pressControl('Share my map');
}

beforeEach(async () => {
  platform = await createTestPlatform();
});

it('sends a card that names no place', async () => {
  await storeCommute({ name: 'Grandma' });
  await openMapCard();

  const card = await screen.findByTestId('share-card');
  await pressControl('Send');

  expect(card).toHaveTextContent(/My all-time map.*km².*Explored.*Cells1Town/);
  expect(card).not.toHaveTextContent(/Grandma/);
  expect(platform.shareSheet.sharedFiles).toMatchObject([
    { mimeType: 'image/png' },
  ]);
});

it.each([
  ['standard', 'Your most visited places are left out'],
  ['off', 'This card can show where you often park'],
] as const)(
  'describes the card if the zoneSize of home is %s',
  async (zoneSize, expectedNote) => {
    await storeCommute({ zoneSize });
    await openMapCard();

    expect(await screen.findByText(expectedNote)).toBeOnTheScreen();
  },
);

it('explains why a map of hidden cells has no card', async () => {
  await storeDriveBetween(
    platform.database,
    HOME,
    offsetCoordinate(HOME, 200, 0),
  );
  await openMapCard();

  expect(await screen.findByText('Nothing to show yet')).toBeOnTheScreen();
});
