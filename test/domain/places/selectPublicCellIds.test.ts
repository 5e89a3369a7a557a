import fc from 'fast-check';
import { assertCellsFormOneRoute } from '../../../backend/src/services/routeShape';
import {
  computeDistanceM,
  offsetCoordinate,
  type Coordinate,
} from '../../../common/geo';
import { computeRouteCells } from '../../../src/domain/geometry/computeRouteCells';
import { selectPublicCellIds } from '../../../src/domain/places/selectPublicCellIds';
import { ZONE_SIZES, type ZoneSize } from '../../../src/shared/types/place';
import { getCellCenter, getCellId } from '../../support/testCells';
import { createTestPlace, HOME, WORK } from '../../support/testPlaces';

function createGeometry(path: Coordinate[], zoneSize: ZoneSize) {
  const start = path[0]!;
  const end = path.at(-1)!;
  return {
    cellIds: computeRouteCells(path),
    endpoints: [start, end],
    places: [createTestPlace(start, zoneSize), createTestPlace(end, zoneSize)],
  } satisfies Parameters<typeof selectPublicCellIds>[0];
}

it.each([
  ['standard', 'standardZoneCenter', 500],
  ['wide', 'wideZoneCenter', 1500],
] as const)(
  'keeps the cells whose centre is outside both %s zones',
  (zoneSize, centerField, radiusM) => {
    const geometry = createGeometry([HOME, WORK], zoneSize);
    const expectedIds = geometry.cellIds.filter(cellId =>
      geometry.places.every(
        place =>
          computeDistanceM(getCellCenter(cellId), place[centerField]) > radiusM,
      ),
    );

    expect(selectPublicCellIds(geometry, { hideParking: true })).toEqual(
      expectedIds,
    );
  },
);

it('omits only the first and the last cell when both zones are off', () => {
  const geometry = createGeometry([HOME, WORK], 'off');

  expect(selectPublicCellIds(geometry, { hideParking: true })).toEqual(
    geometry.cellIds.slice(1, -1),
  );
});

it('omits the last cell of a drive that had crossed it before', () => {
  const end = offsetCoordinate(HOME, 3000, 0);
  const geometry = createGeometry([HOME, WORK, end], 'off');

  const publicIds = selectPublicCellIds(geometry, { hideParking: true });

  expect(geometry.cellIds.filter(id => !publicIds.includes(id))).toEqual([
    getCellId(HOME),
    getCellId(end),
  ]);
});

it('keeps every cell when hideParking is false', () => {
  const geometry = createGeometry([HOME, WORK], 'wide');

  expect(selectPublicCellIds(geometry, { hideParking: false })).toEqual(
    geometry.cellIds,
  );
});

it('leaves cells that the server accepts as one route', () => {
  const offsetM = fc.integer({ min: -4000, max: 4000 });
  const waypoint = fc
    .tuple(offsetM, offsetM)
    .map(([eastM, northM]) => offsetCoordinate(HOME, eastM, northM));

  fc.assert(
    fc.property(
      fc.array(waypoint, { minLength: 2, maxLength: 8 }),
      fc.constantFrom(...ZONE_SIZES),
      (path, zoneSize) => {
        const publicIds = selectPublicCellIds(createGeometry(path, zoneSize), {
          hideParking: true,
        });
        expect(() => assertCellsFormOneRoute(publicIds)).not.toThrow();
      },
    ),
    { seed: 1 },
  );
});
