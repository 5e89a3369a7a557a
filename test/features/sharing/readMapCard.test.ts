import fc from 'fast-check';
import { offsetCoordinate } from '../../../common/geo';
import type { Database } from '../../../src/database/createDatabase';
import { listPlaces, updatePlace } from '../../../src/database/placeRepository';
import { computeRouteCells } from '../../../src/domain/geometry/computeRouteCells';
import {
  listPrivacyZones,
  listZoneCellIds,
} from '../../../src/domain/places/privacyZones';
import { readMapCard } from '../../../src/features/sharing/hooks/mapCardQueries';
import { convertInsetsToBox } from '../../../src/features/sharing/utils/cardLayout';
import type { Box } from '../../../src/shared/map/utils/cityLabels';
import { createTestDatabase } from '../../support/createTestDatabase';
import { createCellDisk, storeCells } from '../../support/testCells';
import { HOME, storeDriveBetween } from '../../support/testPlaces';

const SETTINGS = { hideParking: true };
const MONTEVIDEO_CENTER = { latitude: -34.903, longitude: -56.188 };
const SYDNEY = { latitude: -33.868, longitude: 151.18 };

let database: Database;

async function readDrawing() {
  return (await readMapCard(database, SETTINGS))!.drawings.everywhere;
}

/** Returns the bounding box of each polygon of `path`. */
function listCellBoxes(path: string): Box[] {
  return path
    .split('Z')
    .slice(0, -1)
    .map(polygon => {
      const values = polygon.match(/-?[\d.]+/g)!.map(Number);
      const xs = values.filter((_, index) => index % 2 === 0);
      const ys = values.filter((_, index) => index % 2 === 1);
      return {
        left: Math.min(...xs),
        top: Math.min(...ys),
        right: Math.max(...xs),
        bottom: Math.max(...ys),
      };
    });
}

function listCellsOutside(path: string, area: Box): Box[] {
  return listCellBoxes(path).filter(
    box =>
      box.left < area.left ||
      box.top < area.top ||
      box.right > area.right ||
      box.bottom > area.bottom,
  );
}

beforeEach(async () => {
  database = await createTestDatabase();
});

it('draws the same card at any scale, whichever cells are held inside a zone', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(8, 40, 120, 400),
      fc.constantFrom('standard', 'wide'),
      async (roadKm, zoneSize) => {
        database = await createTestDatabase();
        const end = offsetCoordinate(HOME, 6000, 0);
        const drive = await storeDriveBetween(database, HOME, end);
        await updatePlace(database, drive.startPlaceId!, { zoneSize });
        await storeCells(
          database,
          computeRouteCells([end, offsetCoordinate(end, 0, roadKm * 1000)]),
        );
        const expectedCard = await readMapCard(database, SETTINGS);

        const zones = listPrivacyZones(
          await listPlaces(database, { limit: 2 }),
          SETTINGS,
        );
        await storeCells(database, zones.flatMap(listZoneCellIds));

        expect((await readMapCard(database, SETTINGS))!.drawings).toEqual(
          expectedCard!.drawings,
        );
      },
    ),
    { seed: 1, numRuns: 12 },
  );
});

describe.each([
  ['1 cell', () => createCellDisk(HOME, 1)],
  [
    'a city in the far north',
    () => createCellDisk({ latitude: 70, longitude: 25 }, 30),
  ],
  [
    'a city on the antimeridian',
    () => createCellDisk({ latitude: -16.8, longitude: 180 }, 4000),
  ],
  [
    'a chain across 200° of longitude',
    () =>
      Array.from({ length: 1000 }, (_, index) =>
        createCellDisk({ latitude: 45, longitude: index / 5 - 30 }, 1),
      ).flat(),
  ],
])('the drawing of %s', (_name, createCellIds) => {
  beforeEach(() => storeCells(database, createCellIds()));

  it('stays between the header and the figures', async () => {
    const { cellPath, insetsPx } = await readDrawing();

    expect(listCellsOutside(cellPath, convertInsetsToBox(insetsPx))).toEqual(
      [],
    );
  });

  it('has cells at least 8 pixels wide', async () => {
    const widthsPx = listCellBoxes((await readDrawing()).cellPath).map(
      box => box.right - box.left,
    );

    expect(Math.min(...widthsPx)).toBeGreaterThanOrEqual(8);
  });
});

it('draws a territory on another continent in a tile with its town', async () => {
  await storeCells(database, createCellDisk(HOME, 100));
  await storeDriveBetween(database, SYDNEY, offsetCoordinate(SYDNEY, 6000, 0));

  const { tiles } = await readDrawing();

  expect(tiles).toMatchObject([{ townName: 'Sydney' }]);
  expect(listCellsOutside(tiles[0]!.cellPath, tiles[0]!.box)).toEqual([]);
});

it.each([
  [0, []],
  [3000, ['Montevideo']],
])('labels a town %d m from home with %j', async (distanceM, expectedNames) => {
  const home = offsetCoordinate(MONTEVIDEO_CENTER, distanceM, 0);
  await storeCells(database, createCellDisk(MONTEVIDEO_CENTER, 200));
  await storeDriveBetween(database, home, offsetCoordinate(home, 0, 4000));

  const { labels } = await readDrawing();

  expect(labels.map(label => label.city.name)).toEqual(expectedNames);
});
