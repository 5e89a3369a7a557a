import { createPlace } from '../../../src/domain/places/createPlace';
import { listPrivacyZones } from '../../../src/domain/places/privacyZones';
import type { ZoneSize } from '../../../src/shared/types/place';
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
