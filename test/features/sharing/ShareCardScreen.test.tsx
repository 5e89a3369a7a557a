import { screen } from '@testing-library/react-native';
import { offsetCoordinate } from '../../../common/geo';
import { updatePlace } from '../../../src/database/placeRepository';
import { createTestPlatform } from '../../support/createTestPlatform';
import { openDriveDetail } from '../../support/openDriveDetail';
import { pressControl } from '../../support/renderApp';
import { HOME, storeDriveBetween } from '../../support/testPlaces';

it.each([
  [5000, 'standard', 'Where you started and parked is left out'],
  [5000, 'off', 'This card shows where you started or parked'],
  [700, 'wide', 'Only the middle of this drive is shown'],
] as const)(
  'describes the card of %d m from a place whose zoneSize is %s',
  async (distanceM, zoneSize, expectedNote) => {
    const platform = await createTestPlatform();
    const end = offsetCoordinate(HOME, distanceM, 0);
    const drive = await storeDriveBetween(platform.database, HOME, end);
    await updatePlace(platform.database, drive.startPlaceId!, { zoneSize });

    await openDriveDetail(platform);
    await pressControl('Share');

    expect(await screen.findByText(expectedNote)).toBeOnTheScreen();
  },
);
