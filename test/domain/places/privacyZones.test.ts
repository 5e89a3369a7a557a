import fc from 'fast-check';
import { getPentagons, gridDisk } from 'h3-js';
import { CELL_RESOLUTION } from '../../../common/cells';
import { offsetCoordinate } from '../../../common/geo';
import { createPlace } from '../../../src/domain/places/createPlace';
import {
  isCellOutsideZones,
  listPrivacyZones,
  listZoneCellIds,
} from '../../../src/domain/places/privacyZones';
import type { ZoneSize } from '../../../src/shared/types/place';
import { getCellCenter, getCellId } from '../../support/testCells';
import { HOME, WORK } from '../../support/testPlaces';

const home = createPlace(HOME, null);
const work = createPlace(WORK, null);

function listHomeZones(zoneSize: ZoneSize) {
  return listPrivacyZones([{ ...home, zoneSize }], { hideParking: true });
}

it('returns a zone of 500 m for each standard place', () => {
  expect(listPrivacyZones([home, work], { hideParking: true })).toEqual([
    { center: home.standardZoneCenter, radiusM: 500 },
    { center: work.standardZoneCenter, radiusM: 500 },
  ]);
});

it('returns a zone of 1500 m around wideZoneCenter for a wide place', () => {
  expect(listHomeZones('wide')).toEqual([
    { center: home.wideZoneCenter, radiusM: 1500 },
  ]);
});

it('returns no zone for a place whose zoneSize is off', () => {
  expect(listHomeZones('off')).toEqual([]);
});

it('returns the wide zone for a corrupt zoneSize', () => {
  expect(listHomeZones('of' as ZoneSize)).toEqual(listHomeZones('wide'));
});

it('returns no zone when hideParking is false', () => {
  expect(listPrivacyZones([home, work], { hideParking: false })).toEqual([]);
});

it('lists every cell of a zone, also at the antimeridian and at a pentagon', () => {
  const origin = fc.constantFrom(
    HOME,
    { latitude: -16.8, longitude: 179.999 },
    getCellCenter(getPentagons(CELL_RESOLUTION)[0]!),
  );
  const offsetM = fc.integer({ min: -500, max: 500 });
  const center = fc
    .tuple(origin, offsetM, offsetM)
    .map(parameters => offsetCoordinate(...parameters));

  fc.assert(
    fc.property(
      fc.record({ center, radiusM: fc.constantFrom(500, 1500) }),
      zone => {
        const expectedIds = gridDisk(getCellId(zone.center), 14).filter(
          cellId => !isCellOutsideZones(cellId, [zone]),
        );
        expect(listZoneCellIds(zone).sort()).toEqual(expectedIds.sort());
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});
