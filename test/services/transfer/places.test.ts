import { computeDistanceM, offsetCoordinate } from '../../../common/geo';
import { getDrive } from '../../../src/database/driveQueries';
import { getPlace, updatePlace } from '../../../src/database/placeRepository';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import {
  createPhoneWithHistory,
  driveFromHome,
  SHOP,
} from '../../support/testHistory';
import { HOME, storeDriveBetween } from '../../support/testPlaces';
import {
  exportAllDrives,
  exportOneDrive,
  importFile,
  readHistory,
} from '../../support/transferActions';

let oldPhone: TestPlatform;
let newPhone: TestPlatform;
let gpx: string;

beforeEach(async () => {
  oldPhone = await createPhoneWithHistory();
  newPhone = await createTestPlatform();
  gpx = await exportAllDrives(oldPhone);
});

async function listHomePlaces(platform: TestPlatform) {
  const { places } = await readHistory(platform);
  return places.filter(place => computeDistanceM(place, HOME) < 150);
}

describe('a home that the new phone has visited less often', () => {
  let localPlaceId: string;

  beforeEach(async () => {
    localPlaceId = (await driveFromHome(newPhone, 10)).startPlaceId!;
  });

  it('is replaced by the exported place', async () => {
    await importFile(newPhone, gpx);
    expect(await listHomePlaces(newPhone)).toEqual(
      await listHomePlaces(oldPhone),
    );
  });

  it('passes its drives to the exported place', async () => {
    await importFile(newPhone, gpx);
    const [home] = await listHomePlaces(oldPhone);
    expect(await getDrive(newPhone.database, 'drive-10')).toMatchObject({
      startPlaceId: home!.id,
    });
  });

  it('keeps its name', async () => {
    await updatePlace(newPhone.database, localPlaceId, { name: 'Casa' });
    await importFile(newPhone, gpx);
    expect(await listHomePlaces(newPhone)).toMatchObject([{ name: 'Casa' }]);
  });

  it("does not come back with the new phone's earlier export", async () => {
    const earlierGpx = await exportAllDrives(newPhone);
    await importFile(newPhone, gpx);
    await importFile(newPhone, earlierGpx);
    expect(await listHomePlaces(newPhone)).toEqual(
      await listHomePlaces(oldPhone),
    );
  });
});

describe('a home that the new phone has visited as often', () => {
  beforeEach(async () => {
    await driveFromHome(newPhone, 10);
    await driveFromHome(newPhone, 11);
  });

  it('keeps its zone centres, and takes the exported name and wider zone', async () => {
    const [home] = await listHomePlaces(newPhone);
    await importFile(newPhone, gpx);
    expect(await listHomePlaces(newPhone)).toEqual([
      { ...home, name: 'Home', zoneSize: 'wide' },
    ]);
  });

  it('takes the imported drives', async () => {
    const [home] = await listHomePlaces(newPhone);
    await importFile(newPhone, gpx);
    expect(await getDrive(newPhone.database, 'drive-1')).toMatchObject({
      startPlaceId: home!.id,
    });
  });
});

it('gives a drive its own place if the replacing place is over 150 m away', async () => {
  const { database } = newPhone;
  const farPosition = offsetCoordinate(HOME, -280, 0);
  await storeDriveBetween(database, offsetCoordinate(HOME, -140, 0), SHOP, {
    startedAtMs: 0,
  });
  await storeDriveBetween(database, SHOP, farPosition, { id: 'far' });

  await importFile(newPhone, gpx);

  const { endPlaceId } = (await getDrive(database, 'far'))!;
  expect(
    computeDistanceM((await getPlace(database, endPlaceId!))!, farPosition),
  ).toBeLessThan(1);
});

it("exports a single drive without places, zones, trips or other drives' cells", async () => {
  const { places, trips } = await readHistory(oldPhone);
  const ids = [...places, ...trips].map(({ id }) => id);
  expect(await exportOneDrive(oldPhone, 'drive-1')).not.toMatch(
    new RegExp(
      ['history', 'zone', 'Home', 'Errands', 'drive-[02]', ...ids].join('|'),
      'i',
    ),
  );
});
