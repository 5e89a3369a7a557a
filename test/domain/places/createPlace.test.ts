import { computeDistanceM } from '../../../common/geo';
import { createRandom } from '../../../dev/simulation/random';
import { createPlace } from '../../../src/domain/places/createPlace';
import { HOME } from '../../support/testPlaces';

const SAMPLE_COUNT = 2000;

afterEach(() => jest.restoreAllMocks());

/** Returns places at HOME whose zones come from a seeded `crypto.getRandomValues`. */
function createSeededPlaces() {
  const random = createRandom(1);
  jest
    .spyOn(crypto, 'getRandomValues')
    .mockImplementation(() => Uint32Array.of(random.sampleUniform(0, 2 ** 32)));
  return Array.from({ length: SAMPLE_COUNT }, () => createPlace(HOME, null));
}

describe.each([
  ['standardZoneCenter', 250],
  ['wideZoneCenter', 750],
] as const)('%s', (field, maxOffsetM) => {
  const listOffsetsM = () =>
    createSeededPlaces().map(place => computeDistanceM(place[field], HOME));

  it(`is up to ${maxOffsetM} m from the position`, () => {
    expect(Math.max(...listOffsetsM())).toBeCloseTo(maxOffsetM, 0);
  });

  it('is in the inner quarter of that area for a quarter of the places', () => {
    const innerOffsetsM = listOffsetsM().filter(
      offsetM => offsetM < maxOffsetM / 2,
    );
    expect(innerOffsetsM.length / SAMPLE_COUNT).toBeCloseTo(0.25, 1);
  });

  it('is north-east of the position for a quarter of the places', () => {
    const northEastPlaces = createSeededPlaces().filter(
      place =>
        place[field].latitude > HOME.latitude &&
        place[field].longitude > HOME.longitude,
    );
    expect(northEastPlaces.length / SAMPLE_COUNT).toBeCloseTo(0.25, 1);
  });
});

it('draws the bearings of the two centres independently', () => {
  const sameSidePlaces = createSeededPlaces().filter(
    place =>
      Math.sign(place.standardZoneCenter.latitude - HOME.latitude) ===
      Math.sign(place.wideZoneCenter.latitude - HOME.latitude),
  );
  expect(sameSidePlaces.length / SAMPLE_COUNT).toBeCloseTo(0.5, 1);
});

it('draws the centres from crypto.getRandomValues alone', () => {
  const listCenters = () =>
    createSeededPlaces().map(place => [
      place.standardZoneCenter,
      place.wideZoneCenter,
    ]);
  expect(listCenters()).toEqual(listCenters());
});
