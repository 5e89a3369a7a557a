import fc from 'fast-check';
import { getPentagons, latLngToCell } from 'h3-js';
import { CELL_RESOLUTION, MAX_CELLS_PER_UPLOAD } from '../../common/cells';
import { offsetCoordinate, type Coordinate } from '../../common/geo';
import {
  applyOffset,
  computeUploadFields,
  createOffsetArbitrary,
  createRouteArbitrary,
  getCellCenter,
} from './support/honestUploads';
import { setUpTestServer } from './support/setUpTestServer';
import { createUpload, getCellIds } from './support/testData';

const MONTEVIDEO = { latitude: -34.88, longitude: -56.16 };

const server = setUpTestServer();

const latitudeArbitrary = fc.integer({ min: -55, max: 78 });
const positionArbitrary = fc.record({
  latitude: latitudeArbitrary,
  longitude: fc.integer({ min: -180, max: 179 }),
});

/** Generates paths whose points all lie within `radiusM` of one centre. */
function createPathArbitrary(
  centerArbitrary: fc.Arbitrary<Coordinate>,
  radiusM: number,
  maxPointCount: number,
): fc.Arbitrary<Coordinate[]> {
  const offsetsArbitrary = fc.array(createOffsetArbitrary(0, radiusM), {
    minLength: 2,
    maxLength: maxPointCount,
    size: 'max',
  });
  return fc
    .tuple(centerArbitrary, offsetsArbitrary)
    .map(([center, offsets]) =>
      offsets.map(offset => applyOffset(center, offset)),
    );
}

async function assertUploadsAreAccepted(
  uploadArbitrary: fc.Arbitrary<ReturnType<typeof computeUploadFields>>,
  runCount: number,
): Promise<void> {
  let driverCount = 0;
  await fc.assert(
    fc.asyncProperty(uploadArbitrary, async upload => {
      const driver = await server.createDriver(`driver${driverCount++}`);
      const { claimedCellCount } = await driver.uploadDrive(upload);
      expect(claimedCellCount).toBe(upload.cellIds.length);
    }),
    { seed: 1, numRuns: runCount, unbiased: true, endOnFailure: true },
  );
}

describe('an honest upload', () => {
  const cityPathArbitrary = createPathArbitrary(positionArbitrary, 6000, 6);

  it.each([
    ['crosses a region', createPathArbitrary(positionArbitrary, 30_000, 4)],
    [
      'stays inside its privacy zones',
      createPathArbitrary(positionArbitrary, 400, 4),
    ],
    [
      'keeps crossing its privacy zones',
      createPathArbitrary(positionArbitrary, 2500, 30),
    ],
    [
      'returns to its start after each leg',
      createPathArbitrary(positionArbitrary, 2500, 20).map(path =>
        path.flatMap(point => [path[0]!, point]),
      ),
    ],
    [
      'has an estimated start of up to 5 km',
      fc
        .tuple(cityPathArbitrary, createOffsetArbitrary(250, 5000))
        .map(([path, offset]) => [applyOffset(path[0]!, offset), ...path]),
    ],
    [
      'circles a pentagon',
      createPathArbitrary(
        fc.constantFrom(...getPentagons(CELL_RESOLUTION)).map(getCellCenter),
        3000,
        20,
      ),
    ],
    [
      'crosses the antimeridian',
      createPathArbitrary(
        fc.record({
          latitude: latitudeArbitrary,
          longitude: fc.constant(-180),
        }),
        3000,
        20,
      ),
    ],
  ])('is accepted if the route %s', (_description, pathArbitrary) =>
    assertUploadsAreAccepted(
      createRouteArbitrary(pathArbitrary).map(computeUploadFields),
      25,
    ),
  );

  it('is accepted if it is cut at 5,000 cells', () =>
    assertUploadsAreAccepted(
      createRouteArbitrary(createPathArbitrary(positionArbitrary, 500_000, 5))
        .map(computeUploadFields)
        .filter(upload => upload.cellIds.length === MAX_CELLS_PER_UPLOAD),
      2,
    ));
});

describe('scattered cells', () => {
  function getCellIdsAt(eastOffsetsKm: number[]): string[] {
    return eastOffsetsKm.map(offsetKm => {
      const { latitude, longitude } = offsetCoordinate(
        MONTEVIDEO,
        offsetKm * 1000,
        0,
      );
      return latLngToCell(latitude, longitude, CELL_RESOLUTION);
    });
  }

  it.each([
    [
      'every 20th cell of a city',
      getCellIds(0, 5000).filter((_cellId, index) => index % 20 === 0),
    ],
    ['two cells 9 km apart', getCellIdsAt([0, 9])],
    ['three cells 5 km apart', getCellIdsAt([0, 5, 10])],
    [
      'one cell in each kilometre of a 12 km road',
      getCellIdsAt([...Array(12).keys()]),
    ],
    [
      'a district and a cell in another city',
      [...getCellIds(0, 300), ...getCellIdsAt([200])],
    ],
  ])('are refused if they are %s', async (_description, cellIds) => {
    const hana = await server.createDriver('hana');
    const error = await hana.getRouteError('uploadDrive', {
      body: createUpload({ cellIds }),
    });
    expect(error).toMatchObject({
      status: 400,
      field: 'cellIds',
      message: expect.stringContaining('too scattered'),
    });
  });
});
