import { offsetCoordinate } from '../../common/geo';
import { backfillDriveIndex } from '../../src/database/driveIndexing';
import { getDrive } from '../../src/database/driveQueries';
import { deleteDrive, renameDrive } from '../../src/database/driveRepository';
import { driveTowns } from '../../src/database/schema';
import {
  createTestDatabase,
  type TestDatabase,
} from '../support/createTestDatabase';
import { storeDriveBetween, TOWNS } from '../support/testPlaces';

const { minas, rocha } = TOWNS;

let database: TestDatabase;

async function listTownNames(): Promise<string[]> {
  const towns = await database
    .select()
    .from(driveTowns)
    .orderBy(driveTowns.enteredAtMs);
  return towns.map(town => town.name);
}

beforeEach(async () => {
  database = await createTestDatabase();
});

it('stores the towns of a completed drive', async () => {
  await storeDriveBetween(database, minas, rocha);

  expect(await listTownNames()).toEqual(['Minas', 'Rocha']);
});

it('builds searchKey from the name and the towns', async () => {
  const drive = await storeDriveBetween(database, minas, rocha, {
    name: 'Año Nuevo',
  });

  expect(drive.searchKey).toBe('ano nuevo minas rocha');
});

it('adds to searchKey the town of a place in the countryside, which titles show', async () => {
  const drive = await storeDriveBetween(
    database,
    offsetCoordinate(minas, 8000, 0),
    offsetCoordinate(minas, 12_000, 0),
  );

  expect(await listTownNames()).toEqual([]);
  expect(drive.searchKey).toBe('minas');
});

it('replaces the name in searchKey on rename', async () => {
  const { id } = await storeDriveBetween(database, minas, rocha, {
    name: 'Old',
  });

  await renameDrive(database, id, 'New');

  expect((await getDrive(database, id))!.searchKey).toBe('new minas rocha');
});

it('deletes the towns with their drive', async () => {
  const { id } = await storeDriveBetween(database, minas, rocha);

  await deleteDrive(database, id);

  expect(await listTownNames()).toEqual([]);
});

it('does not index a drive twice', async () => {
  const { id } = await storeDriveBetween(database, minas, rocha);

  await backfillDriveIndex(database, id);

  expect(await listTownNames()).toEqual(['Minas', 'Rocha']);
});
