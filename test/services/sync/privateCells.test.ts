import type { DriveUpload } from '../../../common/api';
import { computeDistanceM, offsetCoordinate } from '../../../common/geo';
import { getDrive } from '../../../src/database/driveQueries';
import { resolveDrivePlaces } from '../../../src/database/placeAssignment';
import { updatePlace } from '../../../src/database/placeRepository';
import { createSettingsStore } from '../../../src/store/settingsStore';
import { createTestDriver } from '../../support/apiTestDrivers';
import { InMemoryApiServer } from '../../support/InMemoryApiServer';
import {
  createSignedInDevice,
  startIdleServices,
  type SignedInDevice,
} from '../../support/startAccountServices';
import { getCellCenter, getCellId } from '../../support/testCells';
import {
  HOME,
  removeAllPlaces,
  storeDriveBetween,
  storeEstimatedDrive,
  WORK,
} from '../../support/testPlaces';

jest.useFakeTimers();

let server: InMemoryApiServer;
let accountId: string;
let device: SignedInDevice;

function storePendingDrive(end = WORK) {
  return storeDriveBetween(device.database, HOME, end, {
    syncState: 'pending',
    syncAccountId: accountId,
  });
}

async function readUpload(): Promise<DriveUpload> {
  await startIdleServices(device);
  return server.listRequests('uploadDrive')[0]!.body as DriveUpload;
}

beforeEach(async () => {
  server = new InMemoryApiServer();
  const driver = await createTestDriver(server, 'Ana');
  accountId = driver.id;
  device = await createSignedInDevice(server, driver);
});

it('assigns the places of a drive that has none before it is uploaded', async () => {
  const drive = await storePendingDrive();
  await removeAllPlaces(device.database);

  const { cellIds } = await readUpload();

  const [home] = (await resolveDrivePlaces(device.database, drive.id))!;
  const distancesM = cellIds.map(cellId =>
    computeDistanceM(getCellCenter(cellId), home.standardZoneCenter),
  );
  expect(Math.min(...distancesM)).toBeGreaterThan(500);
});

it("uploads the cells in the zone of another drive's place", async () => {
  const shop = offsetCoordinate(HOME, 3000, 0);
  await storeDriveBetween(device.database, shop, HOME);
  await storePendingDrive();

  expect((await readUpload()).cellIds).toContain(getCellId(shop));
});

it('uploads every cell when hideParking is false', async () => {
  const drive = await storePendingDrive();
  await createSettingsStore(device.keyValueStore, 'IE').saveState({
    hideParking: false,
  });

  expect((await readUpload()).cellIds).toHaveLength(drive.cellCount);
});

it('sends the distance of a drive without a public cell', async () => {
  const drive = await storePendingDrive(offsetCoordinate(HOME, 500, 0));
  await updatePlace(device.database, drive.startPlaceId!, { zoneSize: 'wide' });

  expect(await readUpload()).toMatchObject({
    cellIds: [],
    distanceM: drive.distanceM,
  });
  expect(await getDrive(device.database, drive.id)).toMatchObject({
    syncState: 'sent',
    privateCellCount: drive.cellCount,
  });
});

it.each([
  ['standard', false],
  ['off', true],
] as const)(
  'uploads the cells of an estimated start from a %s zone: %s',
  async (zoneSize, isUploaded) => {
    const drive = await storeEstimatedDrive(device.database, {
      syncState: 'pending',
      syncAccountId: accountId,
    });
    await updatePlace(device.database, drive.startPlaceId!, { zoneSize });

    const { cellIds } = await readUpload();

    expect(cellIds.includes(getCellId(offsetCoordinate(HOME, 1800, 0)))).toBe(
      isUploaded,
    );
  },
);
