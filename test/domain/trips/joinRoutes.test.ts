import { joinRoutes } from '../../../src/domain/trips/joinRoutes';
import { createTestRoute } from '../../support/createTestDrive';

const LEG = createTestRoute();

it('lists a cell of several legs once', () => {
  expect(joinRoutes([LEG, LEG], [5000]).cellIds).toEqual(LEG.cellIds);
});

it('keeps the elevation profile of a single leg', () => {
  expect(joinRoutes([LEG]).elevationProfile).toEqual(LEG.elevationProfile);
});

it('continues the profile after a leg without altitudes', () => {
  const { elevationProfile } = joinRoutes(
    [{ ...LEG, elevationProfile: [] }, LEG],
    [7000],
  );

  expect([elevationProfile[0], elevationProfile.at(-1)]).toMatchObject([
    { distanceM: 7000 },
    { distanceM: 12_000 },
  ]);
});

it("thins the profile of many legs to the size of one drive's", () => {
  const { elevationProfile } = joinRoutes(
    Array(20).fill(LEG),
    Array(20).fill(5000),
  );

  expect(elevationProfile.length).toBeCloseTo(200, -1);
});
