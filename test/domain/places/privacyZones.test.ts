import { computeDistanceM } from '../../../common/geo';
import { computePrivacyZones } from '../../../src/domain/places/privacyZones';
import { createTestRoute } from '../../support/createTestDrive';

const { trackPoints } = createTestRoute();

const startZones = Array.from({ length: 200 }, (_, index) => {
  const { center, radiusM } = computePrivacyZones(
    trackPoints,
    `drive-${index}`,
  )[0]!;
  return { radiusM, offsetM: computeDistanceM(center, trackPoints[0]!) };
});

it('returns the same zones only for the same drive', () => {
  const zones = computePrivacyZones(trackPoints, 'drive-1');
  expect(computePrivacyZones(trackPoints, 'drive-1')).toEqual(zones);
  expect(computePrivacyZones(trackPoints, 'drive-2')).not.toEqual(zones);
});

it('keeps the edge of a zone between 200 and 500 m from its endpoint', () => {
  expect(
    Math.min(...startZones.map(zone => zone.radiusM - zone.offsetM)),
  ).toBeGreaterThan(199.9);
  expect(
    Math.max(...startZones.map(zone => zone.radiusM + zone.offsetM)),
  ).toBeLessThan(500.1);
});

it('centres most zones more than 40 m from their endpoint', () => {
  expect(startZones.filter(zone => zone.offsetM > 40).length).toBeGreaterThan(
    150,
  );
});
