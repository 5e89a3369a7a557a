import fc from 'fast-check';
import {
  decodeElevationProfile,
  decodeMotionSamples,
  decodeTrackPoints,
  encodeElevationProfile,
  encodeMotionSamples,
  encodeTrackPoints,
} from '../../src/database/seriesCodec';

/** Generates multiples of 1 / `scale` in [-limit, limit]. */
function generateDecimal(limit: number, scale: number) {
  return fc
    .integer({ min: -limit * scale, max: limit * scale })
    .map(value => value / scale);
}

function assertRoundTrip<Item>(
  item: fc.Arbitrary<Item>,
  encode: (items: Item[]) => string,
  decode: (encoded: string) => unknown,
) {
  fc.assert(
    fc.property(fc.array(item), items => {
      expect(decode(encode(items))).toEqual(items);
    }),
    { seed: 1 },
  );
}

const timestampMs = fc.integer({ min: 0, max: Date.UTC(2100, 0) });
const coordinate = {
  latitude: generateDecimal(90, 1e6),
  longitude: generateDecimal(180, 1e6),
};

it('round-trips track points, including null fields', () => {
  const trackPoint = fc.record({
    ...coordinate,
    timestampMs,
    altitudeM: fc.option(generateDecimal(9000, 10)),
    speedMps: generateDecimal(90, 100),
    isSpeedDerived: fc.boolean(),
    headingDeg: fc.option(generateDecimal(360, 10)),
    accuracyM: fc.option(generateDecimal(50, 10)),
  });

  assertRoundTrip(trackPoint, encodeTrackPoints, decodeTrackPoints);
});

it('round-trips motion samples', () => {
  const component = generateDecimal(40, 1000);
  const vector = fc.tuple(component, component, component);
  const motionSample = fc.record({
    type: fc.constant('motion' as const),
    timestampMs,
    accelerationMps2: vector,
    gravityMps2: vector,
    rotationRateRadS: vector,
  });

  assertRoundTrip(motionSample, encodeMotionSamples, decodeMotionSamples);
});

it('does not accumulate rounding errors', () => {
  const profile = Array.from({ length: 1001 }, (_, index) => ({
    latitude: index * 1.4e-6,
    longitude: 0,
    distanceM: index * 1.4,
    altitudeM: index * 0.14,
  }));

  expect(
    decodeElevationProfile(encodeElevationProfile(profile)).at(-1),
  ).toEqual({
    latitude: 0.0014,
    longitude: 0,
    distanceM: 1400,
    altitudeM: 140,
  });
});
